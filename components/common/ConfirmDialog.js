import AppText from './AppText';
import ButtonRow from './ButtonRow';
import Dialog from './Dialog';
import PillButton from './PillButton';

const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}) => (
  <Dialog title={title} onClose={onCancel}>
    <AppText isCentered>{message}</AppText>
    <ButtonRow>
      <PillButton label={cancelLabel} variant="secondary" onPress={onCancel} />
      <PillButton
        label={confirmLabel}
        variant={confirmVariant}
        onPress={onConfirm}
      />
    </ButtonRow>
  </Dialog>
);

export default ConfirmDialog;
