// The rules for a term's dates, shared by the pass form and by the check of stored records.
import { listActivities } from './activityService';

export const isWithinTerm = (pass, date) =>
  pass.purchaseDate <= date && date <= pass.expiryDate;

export const hasOrderedDates = pass => pass.purchaseDate <= pass.expiryDate;

export const doTermsOverlap = (first, second) =>
  first.purchaseDate <= second.expiryDate &&
  second.purchaseDate <= first.expiryDate;

/** True for passes that one person would not hold at once. */
export const arePassesParallel = (first, second) =>
  first.kind === second.kind &&
  first.resortId === second.resortId &&
  doTermsOverlap(first, second);

/** Why `nextTerm` cannot renew `term`: 'eventPass', 'overlap', or null where it can. */
export const findRenewalFault = (term, nextTerm) => {
  if (term.kind === 'event' || nextTerm.kind === 'event') {
    return 'eventPass';
  }
  return nextTerm.purchaseDate <= term.expiryDate ? 'overlap' : null;
};

export const listActivitiesOutsideTerm = (ledger, pass) =>
  listActivities(ledger).filter(activity => !isWithinTerm(pass, activity.date));
