import TextField from './TextField';

const MoneyField = props => (
  <TextField
    prefix="$"
    inputMode="decimal"
    maxLength={80}
    selectTextOnFocus
    {...props}
  />
);

export default MoneyField;
