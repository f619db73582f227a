import Card from '../common/Card';
import ChipField from '../common/ChipField';
import DateOrderField from './DateOrderField';

/** The choices that apply to a whole table. Draws nothing where the table leaves none open. */
const ImportQuestions = ({
  dateFormat,
  totalQuestion,
  choiceQuestions,
  choices,
  onChangeChoices,
  onChangeRole,
}) => {
  if (!dateFormat && !totalQuestion && choiceQuestions.length === 0) {
    return null;
  }
  return (
    <Card>
      {dateFormat && (
        <DateOrderField
          dateFormat={dateFormat}
          chosenOrder={choices.dateOrder}
          onChange={dateOrder => onChangeChoices({ dateOrder })}
        />
      )}
      {totalQuestion && (
        <ChipField
          label={totalQuestion.label}
          options={totalQuestion.options}
          value={totalQuestion.value}
          onChange={role => onChangeRole(totalQuestion.index, role)}
        />
      )}
      {choiceQuestions.map(({ name, ...field }) => (
        <ChipField
          key={name}
          {...field}
          value={choices[name]}
          onChange={value => onChangeChoices({ [name]: value })}
        />
      ))}
    </Card>
  );
};

export default ImportQuestions;
