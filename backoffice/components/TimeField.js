import TextField from '../../components/common/TextField';
import { parseTime } from '../../functions/contract/timeParser';
import { formatTime } from '../../utils/dateFormats';

/** Shows how shorthand such as "5" or "17:00" is being read. */
const TimeField = ({ hint, ...fieldProps }) => {
  const time = parseTime(fieldProps.value);
  const isShorthand = time && formatTime(time) !== fieldProps.value;
  return (
    <TextField
      maxLength={20}
      autoComplete="off"
      hint={isShorthand ? `Reads as ${formatTime(time)}` : hint}
      {...fieldProps}
    />
  );
};

export default TimeField;
