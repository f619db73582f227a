import { addDays } from '../../functions/contract/calendarDates';
import { applyPass } from '../passes/passService';
import { listWritablePasses } from '../passes/subscriptionService';
import { updatePass } from '../records/ledgerService';
import { arePassesParallel } from '../records/termRuleService';
import { previewActivities } from './previewService';
import { putVisits, removeActivities } from './visitService';

const OFFER_AFTER_DAYS = 7;

export const shouldOfferPastVisits = ({ pass, visits }, today) =>
  pass.kind === 'annual' &&
  visits.length === 0 &&
  addDays(pass.purchaseDate, OFFER_AFTER_DAYS) <= today;

/** One annual term for each person whose pass at the resort overlaps `leadPass`. */
export const listPastVisitPasses = (context, leadPass) =>
  context.holders
    .map(({ id }) =>
      id === leadPass.holderId
        ? leadPass
        : listWritablePasses(context).find(
            pass => pass.holderId === id && arePassesParallel(pass, leadPass),
          ),
    )
    .filter(Boolean);

/**
 * @typedef {object} TermChange New dates for the pass with this `id`.
 * @property {string} id
 * @property {string} purchaseDate
 * @property {string} expiryDate
 */

/** The ledgers with `termChanges` applied and no rule checked. */
export const previewTermChanges = (ledgers, termChanges) =>
  termChanges.reduce(
    (current, fields) => updatePass(current, fields.id, fields),
    ledgers,
  );

/** `visits` with the amounts that applyPastVisits would give them. */
export const previewPastVisits = (
  { catalog, ledgers },
  { termChanges, visits },
) =>
  previewActivities(
    { catalog, ledgers: previewTermChanges(ledgers, termChanges) },
    visits,
  );

/** Returns the ledgers. */
const applyTermChanges = (context, termChanges) =>
  termChanges.reduce(
    (ledgers, fields) => applyPass({ ...context, ledgers }, fields).ledgers,
    context.ledgers,
  );

export const applyPastVisits = (context, { termChanges, visits }) => ({
  ledgers: putVisits(
    { ...context, ledgers: applyTermChanges(context, termChanges) },
    visits,
  ),
});

/** @returns {TermChange[]} that undo `termChanges`, which `ledgers` does not have yet. */
export const invertTermChanges = (ledgers, termChanges) =>
  termChanges.map(({ id }) => {
    const { purchaseDate, expiryDate } = ledgers[id].pass;
    return { id, purchaseDate, expiryDate };
  });

/** `termChanges` comes from invertTermChanges. */
export const revertPastVisits = (context, { termChanges, visits }) => ({
  ledgers: applyTermChanges(
    { ...context, ...removeActivities(context, visits) },
    termChanges,
  ),
});
