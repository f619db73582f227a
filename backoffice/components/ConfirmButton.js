import { useState } from 'react';
import AppText from '../../components/AppText';
import ButtonRow from '../../components/ButtonRow';
import Dialog from '../../components/Dialog';
import PillButton from '../../components/PillButton';

/** A button that asks first. The dialog's own button repeats its `label`. */
const ConfirmButton = ({
  label,
  message,
  isDestructive,
  disabled,
  onConfirm,
}) => {
  const [isAsking, setIsAsking] = useState(false);
  const closeDialog = () => setIsAsking(false);
  const confirm = () => {
    closeDialog();
    onConfirm();
  };
  return (
    <>
      <PillButton
        label={label}
        variant={isDestructive ? 'danger' : 'secondary'}
        disabled={disabled}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Dialog title={`${label}?`} onClose={closeDialog}>
          <AppText isCentered>{message}</AppText>
          <ButtonRow>
            <PillButton
              label="Cancel"
              variant="secondary"
              onPress={closeDialog}
            />
            <PillButton
              label={label}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={confirm}
            />
          </ButtonRow>
        </Dialog>
      )}
    </>
  );
};

export default ConfirmButton;
