import { removeById } from '../../utils/collections';
import { requireWritableLedger } from '../passes/subscriptionService';
import { assertWithinTerm } from '../passes/termService';
import { assertUsesLeft } from '../perks/redemptionService';
import { getListName, isRedemption } from '../records/activityService';
import { updateLedger } from '../records/ledgerService';

/**
 * @typedef {object} Placement A deleted activity with its position in its ledger. The order
 * of a day's visits decides their default amounts, so Undo restores it.
 * @property {object} activity
 * @property {number} index
 */

/** @returns {Placement[]} */
export const listPlacements = (ledgers, activities) =>
  activities.map(activity => ({
    activity,
    index: ledgers[activity.passId][getListName(activity)].findIndex(
      ({ id }) => id === activity.id,
    ),
  }));

const reinstateActivity = (context, { activity, index }) => {
  const ledger = requireWritableLedger(context, activity.passId);
  const listName = getListName(activity);
  assertWithinTerm(ledger.pass, activity.date);
  if (isRedemption(activity)) {
    assertUsesLeft(context, ledger, activity);
  }
  const others = removeById(ledger[listName], activity.id);
  return updateLedger(context.ledgers, activity.passId, {
    [listName]: [...others.slice(0, index), activity, ...others.slice(index)],
  });
};

/** Undoes deletes, given in the order in which they were made, also where the tier has since lost a park or perk. */
export const reinstateActivities = (context, placements) => ({
  ledgers: placements.reduceRight(
    (ledgers, placement) =>
      reinstateActivity({ ...context, ledgers }, placement),
    context.ledgers,
  ),
});
