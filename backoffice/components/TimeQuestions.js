import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import ChipField from '../../components/common/ChipField';
import { formatTime } from '../../utils/dateFormats';
import { formatCount } from '../../utils/text';

const COLUMN_LABELS = { open: 'Opening', close: 'Closing' };

/** Asks each TimeQuestion. `onAnswer` gets its key and the chosen time. */
const TimeQuestions = ({ questions, onAnswer }) => (
  <Card>
    <AppText variant="cardTitle">AM or PM?</AppText>
    {questions.map(({ key, column, text, line, rowCount, readings, time }) => (
      <ChipField
        key={key}
        label={`${COLUMN_LABELS[column]} at “${text}” means`}
        hint={
          rowCount > 1
            ? `Line ${line} and ${formatCount(rowCount - 1, 'more row')}`
            : `Line ${line}`
        }
        options={[readings.am, readings.pm].map(value => ({
          value,
          label: formatTime(value),
        }))}
        value={time}
        onChange={chosenTime => onAnswer(key, chosenTime)}
      />
    ))}
  </Card>
);

export default TimeQuestions;
