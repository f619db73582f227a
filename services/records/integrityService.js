// The rules between records. Each fault is a clause in the user's words.
import { indexById } from '../../utils/collections';
import { getPassName, getStampKey, isWithinTerm } from './ledgerService';

const hasDuplicates = values => new Set(values).size < values.length;

const findPassFault = (pass, passesById) => {
  const previousTerm = passesById[pass.renewedFromId];
  if (pass.expiryDate < pass.purchaseDate) {
    return 'expires before it was bought';
  }
  if ((pass.kind === 'event') !== Boolean(pass.eventId)) {
    return 'is neither an annual pass nor an event pass';
  }
  if (
    (pass.renewedFromId && !previousTerm) ||
    pass.companionPassIds.some(id => !passesById[id])
  ) {
    return 'points to a pass that is missing';
  }
  if (pass.renewedFromId && previousTerm.expiryDate >= pass.purchaseDate) {
    return 'overlaps the term before it';
  }
  if (pass.renewedFromId && [pass.kind, previousTerm.kind].includes('event')) {
    return 'renews an event pass';
  }
  return null;
};

const findEntryFault = ({ pass, visits, redemptions, nights }) => {
  const records = [...visits, ...redemptions, ...nights];
  if (records.some(record => record.passId !== pass.id)) {
    return 'holds an entry of another pass';
  }
  if (records.some(record => !isWithinTerm(pass, record.date))) {
    return 'has an entry outside its dates';
  }
  if (
    visits.some(
      visit =>
        visit.parkingCents > (visit.parkingUsed ? visit.extraSavingCents : 0),
    )
  ) {
    return 'has a visit whose parking doesn’t add up';
  }
  return null;
};

const findNightFault = ({ visits, nights, stamps }) => {
  const visitsById = indexById(visits);
  const nightsById = indexById(nights);
  if (nights.some(night => visitsById[night.visitId]?.date !== night.date)) {
    return 'has a night without its visit';
  }
  if (hasDuplicates(nights.map(night => night.date))) {
    return 'has two nights on one date';
  }
  if (stamps.some(stamp => !nightsById[stamp.nightId])) {
    return 'has a house stamp without its night';
  }
  if (hasDuplicates(stamps.map(getStampKey))) {
    return 'has a house stamped twice in one night';
  }
  return null;
};

/** Returns the first broken rule, or null. */
export const findIntegrityFault = ledgerList => {
  const passes = ledgerList.map(ledger => ledger.pass);
  const passesById = indexById(passes);
  const recordIds = ledgerList
    .flatMap(ledger => Object.values(ledger).flat())
    .map(record => record.id);
  if (hasDuplicates(recordIds)) {
    return 'a record appears twice';
  }
  if (hasDuplicates(passes.map(pass => pass.renewedFromId).filter(Boolean))) {
    return 'a pass is renewed twice';
  }
  for (const ledger of ledgerList) {
    const fault =
      findPassFault(ledger.pass, passesById) ??
      findEntryFault(ledger) ??
      findNightFault(ledger);
    if (fault) {
      return `“${getPassName(ledger.pass)}” ${fault}`;
    }
  }
  return null;
};

/** Clears links to passes that are not in `ledgerList`. */
export const removeDanglingLinks = ledgerList => {
  const passIds = new Set(ledgerList.map(({ pass }) => pass.id));
  return ledgerList.map(({ pass, ...records }) => ({
    pass: {
      ...pass,
      renewedFromId: passIds.has(pass.renewedFromId)
        ? pass.renewedFromId
        : null,
      companionPassIds: pass.companionPassIds.filter(id => passIds.has(id)),
    },
    ...records,
  }));
};
