import TextField from '../../components/common/TextField';
import { formatTime } from '../../utils/dateFormats';
import { readTypedTime } from '../services/fieldKinds';

/** Shows how shorthand such as "5p" or "17:00" is being read. */
const TimeField = ({ hint, ...fieldProps }) => {
  const { time } = readTypedTime(fieldProps.value);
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
