import { findById } from '../../utils/collections';
import { putRedemption } from '../perks/redemptionService';
import { listOpenPlannedVisits } from './plannedVisitService';
import { putVisits, removeActivities } from './visitService';

/**
 * Saves a day's form: its `visits` in place of `savedVisits`, and its discounts' `redemptions` in
 * place of `savedRedemptions`. A planned day that everyone has now logged is no longer planned.
 */
export const applyDay = (
  context,
  { visits, savedVisits, redemptions = [], savedRedemptions = [] },
) => {
  const withoutDropped = removeActivities(
    context,
    savedRedemptions.filter(({ id }) => !findById(redemptions, id)),
  );
  const ledgers = redemptions.reduce(
    (current, redemption) =>
      putRedemption(
        { ...context, ledgers: current },
        redemption,
        findById(savedRedemptions, redemption.id),
      ),
    putVisits({ ...context, ...withoutDropped }, visits, savedVisits),
  );
  const plannedVisits = listOpenPlannedVisits({ ...context, ledgers });
  return plannedVisits.length < context.plannedVisits.length
    ? { ledgers, plannedVisits }
    : { ledgers };
};
