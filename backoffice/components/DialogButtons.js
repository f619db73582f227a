import ButtonRow from '../../components/common/ButtonRow';
import PillButton from '../../components/common/PillButton';

const DialogButtons = ({ onConfirm, onCancel, ...confirmProps }) => (
  <ButtonRow>
    <PillButton label="Cancel" variant="secondary" onPress={onCancel} />
    <PillButton onPress={onConfirm} {...confirmProps} />
  </ButtonRow>
);

export default DialogButtons;
