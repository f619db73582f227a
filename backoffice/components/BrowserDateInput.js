import { colors, inputBox, typography } from '../../theme';

/** `value` is `YYYY-MM-DD`, or '' while the date is incomplete. */
const BrowserDateInput = ({ label, value, onChange }) => (
  <input
    type="date"
    aria-label={label}
    value={value}
    max="9999-12-31"
    onChange={event => onChange(event.target.value)}
    style={inputStyle}
  />
);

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
