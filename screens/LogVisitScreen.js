import { useMemo, useState } from 'react';
import ParkField from '../components/catalog/ParkField';
import CheckboxRow from '../components/common/CheckboxRow';
import ChipGroup from '../components/common/ChipGroup';
import ConfirmDialog from '../components/common/ConfirmDialog';
import DateField from '../components/common/DateField';
import MoneyField from '../components/common/MoneyField';
import Notice from '../components/common/Notice';
import PillButton from '../components/common/PillButton';
import ActivityFormFrame from '../components/visits/ActivityFormFrame';
import DayTotal from '../components/visits/DayTotal';
import EntrySavingSection from '../components/visits/EntrySavingSection';
import NoteField from '../components/visits/NoteField';
import PartyField from '../components/visits/PartyField';
import { useActivityDateField } from '../hooks/useActivityDateField';
import { useActivityDeletion } from '../hooks/useActivityDeletion';
import { usePassLedger } from '../hooks/usePassLedger';
import { useVisitForm } from '../hooks/useVisitForm';
import { getParkNames } from '../services/catalog/catalogService';
import {
  formatPassTitle,
  listHolderOptions,
} from '../services/passes/passPresenter';
import { getLockReason } from '../services/passes/subscriptionService';
import { listVisitedParkIds } from '../services/records/activityService';
import { findOwningNight } from '../services/records/ledgerService';
import { MAX_NOTE_LENGTH } from '../services/records/recordSchemas';
import { listDayDiscounts } from '../services/visits/discountService';
import { getActivityHolderId } from '../services/visits/groupService';
import {
  formatActivityHolders,
  getActivityRoute,
} from '../services/visits/historyPresenter';
import { partitionGroupVisits } from '../services/visits/visitForm';
import {
  describeDiscount,
  describeParty,
  formatPartySuffix,
  listBlockoutWarnings,
  listParkOptions,
  listResortChoices,
} from '../services/visits/visitPresenter';
import { createRecordId } from '../store/contexts';
import { savePlannedVisit } from '../store/ledgerThunks';
import { findById } from '../utils/collections';
import { useToast } from '../utils/useToast';

/** Logs a day or, with `visitId`, edits that visit's group. */
const LogVisitScreen = ({ navigation, route }) => {
  const { passId, visitId, date, visitedParkId } = route.params;
  const showToast = useToast();
  const dateField = useActivityDateField();
  const deletion = useActivityDeletion();
  const { context: liveContext, ledger } = usePassLedger(passId);
  const savedVisit = findById(ledger.visits, visitId);
  const { savedVisits, lockedVisits } = useMemo(
    () => partitionGroupVisits(liveContext, savedVisit),
    [liveContext, savedVisit],
  );
  const visitForm = useVisitForm(liveContext, savedVisits, {
    passId,
    date,
    parkIds: [visitedParkId],
  });
  const { form, context, values, members, includedMembers, sameDayVisit } =
    visitForm;
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const { catalog, ledgers } = context;
  const leadPass = ledgers[values.passId].pass;
  const lockReason = getLockReason(context, leadPass);
  const resortOptions = savedVisit ? [] : listResortChoices(context, leadPass);
  const warnings = listBlockoutWarnings(context, includedMembers, values.date);
  const discounts = listDayDiscounts(
    catalog,
    includedMembers.map(({ pass }) => pass),
    values.date,
  );
  const lockedNames = formatActivityHolders(context, lockedVisits);
  const removedNightVisits = members
    .filter(
      member =>
        !member.isIncluded &&
        findOwningNight(ledgers[member.pass.id], member.savedVisit?.id),
    )
    .map(member => member.savedVisit);

  const leaveAfterSave = visits => {
    showToast({
      message: `Visit saved${formatPartySuffix(visits)}`,
    });
    if (!savedVisit) {
      const leadVisit = visits.find(
        visit => getActivityHolderId(ledgers, visit) === leadPass.holderId,
      );
      navigation.popTo('PassDetail', {
        passId: (leadVisit ?? visits[0]).passId,
      });
      return;
    }
    const isRouteVisitKept =
      lockedVisits.includes(savedVisit) ||
      findById(visits, visitId)?.passId === passId;
    // Where the route's visit is gone, TargetGuard goes back instead.
    if (isRouteVisitKept) {
      navigation.goBack();
    }
  };

  const saveVisits = () => {
    setIsConfirmingRemoval(false);
    visitForm.saveVisits(leaveAfterSave);
  };

  const planDay = () =>
    form.submitThunk({
      thunk: savePlannedVisit({
        ...values,
        id: createRecordId(),
        hasReservation: false,
      }),
      onSaved: () => {
        showToast({ message: 'Day planned' });
        navigation.popTo('Tabs', { screen: 'Home' });
      },
    });

  return (
    <ActivityFormFrame
      activityName="visit"
      heading={
        members.length === 1 &&
        resortOptions.length < 2 &&
        formatPassTitle(context, members[0].pass)
      }
      lockReason={lockReason}
      deletePrompt={deletion.prompt}
      form={form}
      summary={
        <DayTotal
          label={getParkNames(catalog, values.parkIds) || 'This day'}
          cents={visitForm.totalCents}
        />
      }
      primaryButton={
        !savedVisit &&
        values.date > context.today && (
          <PillButton label="Plan this day" onPress={planDay} />
        )
      }
      isSaveDisabled={Boolean(lockReason)}
      onSave={
        removedNightVisits.length > 0
          ? () => setIsConfirmingRemoval(true)
          : saveVisits
      }
      onDelete={savedVisit && (() => deletion.requestDelete(savedVisit))}
      onBack={navigation.goBack}
      onUpgrade={() => navigation.navigate('Paywall')}
    >
      {lockedNames ? (
        <Notice
          message={`Without Pro, changes here leave out ${lockedNames}.`}
        />
      ) : null}
      {resortOptions.length > 1 && (
        <ChipGroup
          label="Resort"
          options={resortOptions}
          value={values.passId}
          onChange={visitForm.changeLeadPass}
        />
      )}
      <DateField {...dateField} {...form.getFieldProps('date')} />
      <ParkField
        label="Parks"
        options={listParkOptions(
          catalog,
          members.map(member => member.pass),
          values.date,
          [...listVisitedParkIds(savedVisits), ...values.parkIds],
        )}
        {...form.getFieldProps('parkIds')}
        onChange={visitForm.changeParks}
      />
      {(members.length > 1 ||
        includedMembers.length === 0 ||
        form.errors.holderIds) && (
        <PartyField
          hint={describeParty(context, members, values)}
          options={listHolderOptions(
            context.holders.filter(({ id }) =>
              members.some(({ pass }) => pass.holderId === id),
            ),
          )}
          {...form.getFieldProps('holderIds')}
          value={values.holderIds}
        />
      )}
      {sameDayVisit && (
        <Notice
          message="This day is already logged. A park counts once a day."
          action={{
            label: 'Open that visit',
            onPress: () =>
              navigation.replace(...getActivityRoute(ledgers, sameDayVisit)),
          }}
        />
      )}
      {warnings.length > 0 && (
        <Notice
          tone="warning"
          message={`${warnings.join(' ')} You can still save.`}
        />
      )}
      <CheckboxRow
        label="Parking used"
        detail={visitForm.parkingDetail}
        isChecked={values.parkingUsed}
        onChange={parkingUsed => form.changeValues({ parkingUsed })}
      />
      <EntrySavingSection
        fieldProps={visitForm.entrySavingField}
        memberFields={visitForm.memberFields}
      />
      {discounts.map(discount => (
        <MoneyField
          key={discount.kind}
          placeholder="Optional"
          {...describeDiscount(discount, values.bills[discount.kind])}
          value={values.bills[discount.kind] ?? ''}
          error={form.errors[`bills.${discount.kind}`]}
          onChange={bill =>
            form.changeValues({
              bills: { ...values.bills, [discount.kind]: bill || undefined },
            })
          }
        />
      ))}
      <MoneyField
        label="Other saving"
        placeholder="0"
        {...form.getFieldProps('otherSaving')}
      />
      <NoteField maxLength={MAX_NOTE_LENGTH} {...form.getFieldProps('note')} />
      {isConfirmingRemoval && (
        <ConfirmDialog
          title={`Take ${formatActivityHolders(context, removedNightVisits)} off this night?`}
          message="Their house stamps and ratings for it go too. This can’t be undone."
          confirmLabel="Take off"
          onConfirm={saveVisits}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </ActivityFormFrame>
  );
};

export default LogVisitScreen;
