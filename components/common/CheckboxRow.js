import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import CaptionedRow from './CaptionedRow';
import ListRow from './ListRow';
import Touchable from './Touchable';

const CheckboxRow = ({ label, detail, isChecked, onChange }) => (
  <CaptionedRow caption={detail}>
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <ListRow
        icon={isChecked ? 'checkbox' : 'square-outline'}
        iconColor={isChecked ? colors.sage : colors.textMuted}
        title={label}
      />
    </Touchable>
  </CaptionedRow>
);

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});

export default CheckboxRow;
