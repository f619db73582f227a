import { formatDate, formatShortDate } from '../../utils/dateFormats';
import ChipField from '../common/ChipField';

const OPTIONS = [
  { value: 'monthFirst', label: 'Month first' },
  { value: 'dayFirst', label: 'Day first' },
];

const describeQuestion = ({ example, outlier }) => {
  const leadingField = outlier.order === 'dayFirst' ? 'day' : 'month';
  const cause = `Line ${outlier.line} has “${outlier.text}”, with the ${leadingField} first.`;
  return example.monthFirst && example.dayFirst
    ? `${cause} Is “${example.text}” ${formatShortDate(example.monthFirst)} or ${formatShortDate(example.dayFirst)}?`
    : `${cause} Which comes first in this file?`;
};

const describeReading = (example, order) => {
  const formatExample = example.hasYear ? formatDate : formatShortDate;
  return example[order]
    ? `“${example.text}” is read as ${formatExample(example[order])}.`
    : `“${example.text}” can’t be read this way.`;
};

/** The switch for a file's DateFormat, which is a question where the file does not settle it. */
const DateOrderField = ({ dateFormat, chosenOrder, onChange }) => {
  const order = chosenOrder ?? dateFormat.order;
  return (
    <ChipField
      label="Dates"
      hint={order && describeReading(dateFormat.example, order)}
      error={order ? undefined : describeQuestion(dateFormat)}
      options={OPTIONS}
      value={order}
      onChange={onChange}
    />
  );
};

export default DateOrderField;
