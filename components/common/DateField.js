import { View } from 'react-native';
import { layout } from '../../theme';
import Chip from './Chip';
import Field from './Field';

/** `DateInput` is the platform's date control; `shortcuts` are { label, date }. */
const DateField = ({
  DateInput,
  label,
  value,
  hint,
  error,
  shortcuts = [],
  onChange,
}) => (
  <Field label={label} hint={hint} error={error}>
    <DateInput label={label} value={value} onChange={onChange} />
    {shortcuts.length > 0 && (
      <View style={layout.wrap}>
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
  </Field>
);

export default DateField;
