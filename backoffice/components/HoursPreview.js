import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import Notice from '../../components/common/Notice';
import DateOrderField from '../../components/spreadsheets/DateOrderField';
import { getHoursExceptionId } from '../../functions/contract/recordTypes';
import { statusColors } from '../../theme';
import { formatCount } from '../../utils/text';
import { RECORD_LABELS } from '../services/recordLabels';
import PagedList from './PagedList';
import ParkMatcher from './ParkMatcher';
import TimeQuestions from './TimeQuestions';

const ERROR_COLOR = statusColors.error.onDark;
const { getName, describe } = RECORD_LABELS.hoursExceptions;

const renderError = ({ line, error }) => (
  <ListRow
    key={line}
    icon="alert-circle-outline"
    iconColor={ERROR_COLOR}
    title={`Line ${line}`}
    detail={error}
  />
);

/** `hoursImport` comes from useHoursImport. */
const HoursPreview = ({ workspace, hoursImport }) => {
  const { index } = workspace;
  const { preview, choices, matchPark, chooseTime, chooseDateOrder } =
    hoursImport;
  const {
    parkIds,
    dateFormat,
    timeQuestions,
    changes,
    rowErrors,
    unchangedCount,
  } = preview;

  const renderChange = ({ record }) => {
    const { parkId, date } = record;
    const id = getHoursExceptionId(record);
    const hours = describe(record, workspace);
    const currentHours = describe(
      index.hoursExceptions.get(id) ?? { parkId, date },
      workspace,
    );
    return (
      <ListRow
        key={id}
        icon="time-outline"
        title={getName(record, index)}
        detail={
          hours === currentHours ? hours : `${hours} (now: ${currentHours})`
        }
      />
    );
  };

  return (
    <>
      {parkIds.size > 0 && (
        <ParkMatcher
          parks={[...index.parks.values()]}
          parkIds={parkIds}
          onMatch={matchPark}
        />
      )}
      {dateFormat && (
        <Card>
          <DateOrderField
            dateFormat={dateFormat}
            chosenOrder={choices.dateOrder}
            onChange={chooseDateOrder}
          />
        </Card>
      )}
      {timeQuestions.length > 0 && (
        <TimeQuestions questions={timeQuestions} onAnswer={chooseTime} />
      )}
      <PagedList
        title="Will be skipped"
        color={ERROR_COLOR}
        rows={rowErrors}
        renderRow={renderError}
      />
      <PagedList
        title="Ready to import"
        rows={changes}
        renderRow={renderChange}
      />
      {unchangedCount > 0 && (
        <Notice
          message={`Already saved or repeated: ${formatCount(unchangedCount, 'row')}.`}
        />
      )}
    </>
  );
};

export default HoursPreview;
