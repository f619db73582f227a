import { StyleSheet } from 'react-native';
import { colors } from '../theme';
import ListRow from './ListRow';
import Touchable from './Touchable';

const CheckboxRow = ({ label, detail, isChecked, onChange }) => (
  <Touchable
    role="checkbox"
    label={label}
    accessibilityHint={detail}
    aria-checked={isChecked}
    onPress={() => onChange(!isChecked)}
    style={styles.row}
  >
    <ListRow
      icon={isChecked ? 'checkbox' : 'square-outline'}
      iconColor={isChecked ? colors.sage : colors.textMuted}
      title={label}
      detail={detail}
    />
  </Touchable>
);

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});

export default CheckboxRow;
