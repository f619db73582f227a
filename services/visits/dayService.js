import { subtractItems } from '../../utils/collections';
import { putRedemption } from '../perks/redemptionService';
import { isPlannedVisitLogged } from './plannedVisitService';
import { putVisits } from './visitService';

/**
 * Saves a day's form: its `visits` in place of `savedVisits`, and its discounts as `redemptions`.
 * A planned day that this logs is no longer planned.
 */
export const applyDay = (
  context,
  { visits, savedVisits, redemptions = [] },
) => {
  const ledgers = redemptions.reduce(
    (current, redemption) =>
      putRedemption({ ...context, ledgers: current }, redemption),
    putVisits(context, visits, savedVisits),
  );
  const loggedPlannedVisits = context.plannedVisits.filter(plannedVisit =>
    isPlannedVisitLogged(ledgers, plannedVisit),
  );
  return loggedPlannedVisits.length > 0
    ? {
        ledgers,
        plannedVisits: subtractItems(
          context.plannedVisits,
          loggedPlannedVisits,
        ),
      }
    : { ledgers };
};
