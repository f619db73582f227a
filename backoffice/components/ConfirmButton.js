import { useState } from 'react';
import AppText from '../../components/common/AppText';
import ButtonRow from '../../components/common/ButtonRow';
import Dialog from '../../components/common/Dialog';
import PillButton from '../../components/common/PillButton';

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
