import { StyleSheet, View } from 'react-native';
import { colors, layout } from '../../theme';
import AppText from './AppText';
import Chip from './Chip';
import Field from './Field';

/** `DateInput` is the platform's date control; `shortcuts` are { label, date }. */
const DateField = ({
  DateInput,
  label,
  value,
  hint,
  error,
  shortcuts,
  onChange,
}) => (
  <Field label={shortcuts ? undefined : label} hint={hint} error={error}>
    {shortcuts && (
      <View style={[layout.wrap, styles.labelRow]}>
        <AppText variant="label" color={colors.textSoft} style={styles.label}>
          {label}
        </AppText>
        {shortcuts.map(shortcut => (
          <Chip
            key={shortcut.label}
            label={shortcut.label}
            isSelected={shortcut.date === value}
            onPress={() => onChange(shortcut.date)}
          />
        ))}
      </View>
    )}
    <DateInput label={label} value={value} onChange={onChange} />
  </Field>
);

const styles = StyleSheet.create({
  labelRow: { alignItems: 'flex-end' },
  label: { flexGrow: 1 },
});

export default DateField;
