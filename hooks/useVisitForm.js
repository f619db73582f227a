import { useMemo, useState } from 'react';
import { getHolderName } from '../services/passes/holderService';
import { listOnDate, sumSavings } from '../services/records/activityService';
import {
  changeDayEntrySaving,
  changeDayParks,
  createSavedVisitValues,
  createVisitValues,
  getMemberEntryText,
  prefillVisitValues,
} from '../services/visits/visitForm';
import {
  readVisitForm,
  sumTypedSavings,
} from '../services/visits/visitFormReader';
import {
  createParkOption,
  describeVisitDraft,
} from '../services/visits/visitPresenter';
import { createRecordId } from '../store/contexts';
import { saveDay } from '../store/ledgerThunks';
import { listUnique, subtractItems } from '../utils/collections';
import { formatAmount } from '../utils/money';
import { useForm } from './useForm';
import { useFrozenValue } from './useFrozenValue';
import { useStableValue } from './useStableValue';

/** Log Visit's form with everything derived from it. `savedVisits` makes it an edit. */
export const useVisitForm = (liveContext, liveSavedVisits, request) => {
  const form = useForm(
    () =>
      liveSavedVisits.length > 0
        ? createSavedVisitValues(liveContext, liveSavedVisits)
        : createVisitValues(liveContext, request),
    values => prefillVisitValues(liveContext, values),
  );
  const { context, savedVisits, values } = useFrozenValue(
    { context: liveContext, savedVisits: liveSavedVisits, values: form.values },
    form.isSaving,
  );
  const [isParkGuessed, setIsParkGuessed] = useState(savedVisits.length === 0);
  // No other amount depends on these fields, so typing in them does not recompute the draft.
  const draftValues = useStableValue({
    ...values,
    otherSaving: '',
    bills: {},
    note: '',
  });
  const { visits, members, parkingDetail } = useMemo(
    () => describeVisitDraft(context, savedVisits, draftValues, createRecordId),
    [context, savedVisits, draftValues],
  );
  const includedMembers = members.filter(member => member.isIncluded);

  // The first tap on another park replaces the form's guess.
  const changeParks = parkIds => {
    const addedIds = subtractItems(parkIds, values.parkIds);
    setIsParkGuessed(false);
    form.changeValues(
      changeDayParks(
        values,
        isParkGuessed && addedIds.length > 0 ? addedIds : parkIds,
      ),
    );
  };

  const changeLeadPass = passId => {
    setIsParkGuessed(true);
    form.changeValues({
      ...createVisitValues(context, { passId, date: values.date }),
      date: values.date,
      note: values.note,
    });
  };

  const getMemberFields = (member, index) => {
    const { holderId } = member.pass;
    const entryText = getMemberEntryText(values, member);
    const changeOverride = changes =>
      form.changeValues({
        overrides: {
          ...values.overrides,
          [holderId]: { ...values.overrides[holderId], ...changes },
        },
      });
    return {
      name: getHolderName(context, holderId),
      entrySaving: {
        value: entryText ?? formatAmount(visits[index].entrySavingCents),
        isTyped: entryText !== null,
        error: form.errors[`overrides.${holderId}`],
        onChange: entrySaving => changeOverride({ entrySaving }),
      },
      parks: {
        options: member.availableParkIds.map(parkId =>
          createParkOption(context.catalog, parkId),
        ),
        value: member.parkIds,
        onChange: parkIds => changeOverride({ parkIds }),
      },
    };
  };

  const memberFields = includedMembers.map(getMemberFields);
  const entryTexts = listUnique(
    memberFields.map(({ entrySaving }) => entrySaving.value),
  );
  return {
    form,
    context,
    values,
    members,
    includedMembers,
    memberFields,
    totalCents:
      sumSavings(visits) +
      sumTypedSavings(context, savedVisits, includedMembers, values),
    parkingDetail,
    changeParks,
    changeLeadPass,
    entrySavingField: {
      value:
        entryTexts.length === 1 ? entryTexts[0] : (values.entrySaving ?? ''),
      placeholder: entryTexts.length > 1 ? 'Differs by person' : undefined,
      isTyped: memberFields.some(({ entrySaving }) => entrySaving.isTyped),
      error:
        form.errors.entrySaving ??
        (memberFields.length === 1
          ? memberFields[0].entrySaving.error
          : undefined),
      onChange: entrySaving =>
        form.changeValues(changeDayEntrySaving(values, entrySaving)),
    },
    sameDayVisit: includedMembers
      .flatMap(({ pass }) =>
        listOnDate(context.ledgers[pass.id].visits, values.date),
      )
      .find(visit => !savedVisits.includes(visit)),
    saveVisits: onSaved => {
      const { errors, day } = readVisitForm(
        context,
        savedVisits,
        values,
        createRecordId,
      );
      form.submitThunk({
        fieldErrors: errors,
        thunk: saveDay(day),
        onSaved: () => onSaved(day.visits),
      });
    },
  };
};
