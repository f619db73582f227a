import { colors } from '../../theme';
import Dialog from '../common/Dialog';
import ListRow from '../common/ListRow';
import PillButton from '../common/PillButton';

/** `options` are { title, icon, onPress }. Choosing one closes the dialog. */
const HouseOptionsDialog = ({ houseName, options, onClose }) => (
  <Dialog
    title={houseName}
    footer={<PillButton label="Close" variant="secondary" onPress={onClose} />}
    onClose={onClose}
  >
    {options.map(({ title, icon, onPress }) => (
      <ListRow
        key={title}
        icon={icon}
        iconColor={colors.halloween}
        title={title}
        onPress={() => {
          onClose();
          onPress();
        }}
      />
    ))}
  </Dialog>
);

export default HouseOptionsDialog;
