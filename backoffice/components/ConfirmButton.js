import { useState } from 'react';
import ConfirmDialog from '../../components/common/ConfirmDialog';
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
  const confirmAction = () => {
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
        <ConfirmDialog
          title={`${label}?`}
          message={message}
          confirmLabel={label}
          confirmVariant={isDestructive ? 'danger' : 'primary'}
          onConfirm={confirmAction}
          onCancel={closeDialog}
        />
      )}
    </>
  );
};

export default ConfirmButton;
