import { colors, inputBox, typography } from '../../theme';
import { INCOMPLETE_DATE } from '../services/fieldKinds';

/** `value` is `YYYY-MM-DD`, '' where blank, or INCOMPLETE_DATE. */
const BrowserDateInput = ({ label, value, onChange }) => {
  const reportValue = ({ target }) => {
    const newValue = target.validity.badInput ? INCOMPLETE_DATE : target.value;
    if (newValue !== value) {
      onChange(newValue);
    }
  };
  return (
    <input
      type="date"
      aria-label={label}
      value={value === INCOMPLETE_DATE ? '' : value}
      max="9999-12-31"
      onChange={reportValue}
      // No change event fires between blank and incomplete, as both have the value ''.
      onKeyUp={reportValue}
      onBlur={reportValue}
      style={inputStyle}
    />
  );
};

const { paddingHorizontal, ...boxStyle } = inputBox;

const inputStyle = {
  ...boxStyle,
  ...typography.input,
  width: '100%',
  boxSizing: 'border-box',
  borderStyle: 'solid',
  paddingInline: paddingHorizontal,
  color: colors.text,
  colorScheme: 'dark',
};

export default BrowserDateInput;
