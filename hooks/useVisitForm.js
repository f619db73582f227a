import {
  describeRestriction,
  listAdmissionWarnings,
} from '../services/parks/admissionService';
import { getPassName } from '../services/records/ledgerService';
import {
  isUsualCompanion,
  listCompanionPasses,
} from '../services/visits/familyService';
import {
  createVisitValues,
  getEntrySavingText,
  getParkingOffer,
  listParkOptions,
  listSameDayVisits,
  readVisitForm,
} from '../services/visits/visitForm';
import { editVisit, logVisits } from '../store/ledgerThunks';
import { useForm } from './useForm';
import { useFrozenValue } from './useFrozenValue';

/** Log Visit's form with everything derived from it. `liveContext.savedVisit` makes it an edit. */
export const useVisitForm = (liveContext, requestedDate) => {
  const form = useForm(() => createVisitValues(liveContext, requestedDate));
  const context = useFrozenValue(liveContext, form.isSaving);
  const { catalog, ledgers, pass, savedVisit } = context;
  const { values } = form;

  const companionPasses =
    savedVisit || values.parkIds.length === 0
      ? []
      : listCompanionPasses(context, pass, values);
  const chosenCompanions = companionPasses.filter(
    companion =>
      values.companionPassIds?.includes(companion.id) ??
      isUsualCompanion(ledgers, pass, companion),
  );
  const passes = [pass, ...chosenCompanions];
  const parking = getParkingOffer(context, passes, values.date);

  const saveVisit = onSaved => {
    const { errors, visits } = readVisitForm(context, passes, values);
    form.submitThunk({
      fieldErrors: errors,
      thunk: savedVisit
        ? editVisit({ ...visits[0], id: savedVisit.id })
        : logVisits(visits),
      onSaved: () => onSaved(visits.length),
    });
  };

  return {
    form,
    saveVisit,
    parkOptions: listParkOptions(context),
    companionOptions: companionPasses.map(companion => ({
      value: companion.id,
      label: getPassName(companion),
      detail: describeRestriction(catalog, companion, values),
    })),
    companionPassIds: chosenCompanions.map(companion => companion.id),
    entrySaving: getEntrySavingText(context, values),
    defaultEntrySaving: getEntrySavingText(context, {
      ...values,
      entrySaving: null,
    }),
    parkingDetail:
      passes.length > 1 && parking.cents > 0
        ? `${parking.detail} to ${getPassName(parking.pass)}`
        : parking.detail,
    sameDayVisit: listSameDayVisits(context, values.date)[0],
    warnings: listAdmissionWarnings(catalog, passes, values),
  };
};
