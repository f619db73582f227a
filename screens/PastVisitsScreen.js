import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import AppText from '../components/common/AppText';
import CheckboxRow from '../components/common/CheckboxRow';
import ChipField from '../components/common/ChipField';
import ConfirmDialog from '../components/common/ConfirmDialog';
import FormFrame from '../components/common/FormFrame';
import Legend from '../components/common/Legend';
import PillButton from '../components/common/PillButton';
import { BLOCKED_MARK } from '../components/parks/CalendarDay';
import SmallRing from '../components/payback/SmallRing';
import ParkPickerBar from '../components/visits/ParkPickerBar';
import { HOLIDAY_MARK, LOGGED_MARK } from '../components/visits/PastDayCell';
import PastMonthCard from '../components/visits/PastMonthCard';
import { useForm } from '../hooks/useForm';
import { useFrozenValue } from '../hooks/useFrozenValue';
import { usePassLedger } from '../hooks/usePassLedger';
import { useUndoToast } from '../hooks/useUndoToast';
import { listHolderOptions } from '../services/passes/passPresenter';
import {
  formatTerm,
  getMovedExpiryDate,
  getTermPrice,
} from '../services/passes/termService';
import {
  getPaybackPercent,
  getRecoveredCents,
} from '../services/payback/paybackService';
import { sumSavings } from '../services/records/activityService';
import {
  createPastVisitsValues,
  readPastVisitsForm,
  toggleParkOnDate,
} from '../services/visits/pastVisitsForm';
import {
  describeHolidays,
  describePastDay,
  describeSkippedDays,
  listPastMonths,
} from '../services/visits/pastVisitsPresenter';
import {
  invertTermChanges,
  listPastVisitPasses,
  previewPastVisits,
} from '../services/visits/pastVisitsService';
import { listParkOptions } from '../services/visits/visitPresenter';
import { createRecordId } from '../store/contexts';
import { savePastVisits, undoPastVisits } from '../store/ledgerThunks';
import { layout, statusColors } from '../theme';
import { findById, listUnique } from '../utils/collections';
import { formatDate } from '../utils/dateFormats';
import { formatMoney } from '../utils/money';
import { formatCount } from '../utils/text';
import { useStableCallback } from '../utils/useStableCallback';
import CatalogWaitScreen from './CatalogWaitScreen';

const LEGEND_ITEMS = [
  { label: 'Logged', symbol: LOGGED_MARK },
  { label: 'Blocked', symbol: BLOCKED_MARK },
  { label: 'Holiday', symbol: HOLIDAY_MARK },
];

const PastVisitsScreen = ({ navigation, route }) => {
  const showUndoToast = useUndoToast();
  const livePassLedger = usePassLedger(route.params.passId);
  const form = useForm(() => createPastVisitsValues(livePassLedger.pass));
  const { context, ledger, pass } = useFrozenValue(
    livePassLedger,
    form.isSaving,
  );
  const { catalog, today } = context;
  const { values } = form;
  const partyPasses = listPastVisitPasses(context, pass);
  const parkOptions = listParkOptions(catalog, partyPasses, pass.expiryDate);
  const [chosenParkId, setChosenParkId] = useState(null);
  const parkId = chosenParkId ?? parkOptions[0]?.value;
  const [earlierYearCount, setEarlierYearCount] = useState(0);
  const [earlyDate, setEarlyDate] = useState(null);

  const { monthStarts, hasEarlierMonths } = useMemo(
    () => listPastMonths(context, pass, earlierYearCount),
    [context, pass, earlierYearCount],
  );
  // The months below the first screen render after it has appeared.
  const renderedMonthCount = useDeferredValue(monthStarts.length, 2);
  const describeDay = useCallback(
    (date, tickedParkIds) =>
      describePastDay(context, pass, { date, parkId, tickedParkIds }),
    [context, pass, parkId],
  );
  const { termChanges, visits } = readPastVisitsForm(
    context,
    pass,
    values,
    createRecordId,
  );
  const valuedVisits = previewPastVisits(context, { termChanges, visits });
  const recoveredCents =
    getRecoveredCents(ledger) +
    sumSavings(valuedVisits.filter(visit => visit.passId === pass.id));
  const movedPass = { ...pass, ...findById(termChanges, pass.id) };
  const priceCents = getTermPrice(movedPass, today);
  const dayCount = listUnique(visits.map(visit => visit.date)).length;
  const skippedNote = describeSkippedDays(context, values, visits);

  const tickDate = date =>
    form.changeValues({
      parkIdsByDate: toggleParkOnDate(values.parkIdsByDate, date, parkId),
    });
  const toggleDate = useStableCallback(date =>
    date < pass.purchaseDate && termChanges.length === 0
      ? setEarlyDate(date)
      : tickDate(date),
  );

  const moveStart = () => {
    tickDate(earlyDate);
    setEarlyDate(null);
  };

  const submitVisits = () => {
    const previousTerms = invertTermChanges(context.ledgers, termChanges);
    form.submitThunk({
      thunk: savePastVisits({ termChanges, visits }),
      onSaved: () => {
        showUndoToast(
          `${formatCount(dayCount, 'day')} added`,
          undoPastVisits({ termChanges: previousTerms, visits }),
        );
        navigation.goBack();
      },
    });
  };

  if (parkOptions.length === 0) {
    return (
      <CatalogWaitScreen title="Add past visits" onBack={navigation.goBack} />
    );
  }

  const summary = (
    <View accessible style={layout.row}>
      <SmallRing
        percent={getPaybackPercent([movedPass], recoveredCents, today)}
      />
      <View style={layout.fill}>
        <AppText variant="cardTitle">{`${formatCount(dayCount, 'day')} · ${formatMoney(sumSavings(valuedVisits))}`}</AppText>
        <AppText variant="caption">{`This pass: ${formatMoney(recoveredCents)} of ${formatMoney(priceCents)}`}</AppText>
        {skippedNote ? (
          <AppText variant="caption">{skippedNote}</AppText>
        ) : null}
        {termChanges.length > 0 && (
          <AppText
            variant="caption"
            color={statusColors.warning.onDark}
          >{`New term: ${formatTerm(movedPass)}`}</AppText>
        )}
      </View>
    </View>
  );

  return (
    <FormFrame
      title="Add past visits"
      form={form}
      header={
        <ParkPickerBar
          options={parkOptions}
          value={parkId}
          onChange={setChosenParkId}
        />
      }
      summary={summary}
      saveLabel="Save visits"
      isSaveDisabled={visits.length === 0}
      onSave={submitVisits}
      onBack={navigation.goBack}
    >
      {partyPasses.length > 1 && (
        <ChipField
          label="Who went"
          options={listHolderOptions(
            partyPasses.map(({ holderId }) =>
              findById(context.holders, holderId),
            ),
          )}
          {...form.getFieldProps('holderIds')}
        />
      )}
      <CheckboxRow
        label="Parking used"
        isChecked={values.parkingUsed}
        onChange={parkingUsed => form.changeValues({ parkingUsed })}
      />
      <Legend items={LEGEND_ITEMS} />
      {monthStarts.slice(0, renderedMonthCount).map(monthStart => (
        <PastMonthCard
          key={monthStart}
          monthStart={monthStart}
          holidays={describeHolidays(monthStart)}
          parkIdsByDate={values.parkIdsByDate}
          describeDay={describeDay}
          onToggle={toggleDate}
        />
      ))}
      {hasEarlierMonths && (
        <PillButton
          label="Earlier months"
          variant="secondary"
          onPress={() => setEarlierYearCount(earlierYearCount + 1)}
        />
      )}
      {earlyDate && (
        <ConfirmDialog
          title="Move the pass’s start?"
          message={`It begins on ${formatDate(pass.purchaseDate)}. To hold this day, its term becomes ${formatTerm({ ...pass, purchaseDate: earlyDate, expiryDate: getMovedExpiryDate(catalog, pass, earlyDate) })}.`}
          confirmLabel="Move start"
          confirmVariant="primary"
          onConfirm={moveStart}
          onCancel={() => setEarlyDate(null)}
        />
      )}
    </FormFrame>
  );
};

export default PastVisitsScreen;
