import { findMaxBy, groupBy } from '../../utils/collections';
import {
  findPerk,
  isBillDiscount,
  isLimited,
  listOfferedPerks,
} from '../perks/perkService';
import { listGroupRedemptions } from './groupService';

// The discounts that a day's form takes as bills. Each is saved as a redemption with the day's `visitGroupId`.
const getDiscountKind = perk =>
  ['dining', 'merch'].includes(perk.category) ? perk.category : perk.id;

/** The best dining, shopping and own discounts among `passes`, each as { kind, pass, perk }. */
export const listDayDiscounts = (catalog, passes, date) => {
  const discounts = passes.flatMap(pass =>
    listOfferedPerks(catalog, pass, date)
      .filter(perk => isBillDiscount(perk) && !isLimited(perk))
      .map(perk => ({ kind: getDiscountKind(perk), pass, perk })),
  );
  return [...groupBy(discounts, ({ kind }) => kind).values()].map(group =>
    findMaxBy(group, ({ perk }) => perk.percentOff),
  );
};

/** { kind, redemption } for each bill that was saved with `visits` and that their form still has a field for. */
export const listSavedBills = ({ catalog, ledgers }, visits) => {
  const redemptions = listGroupRedemptions(ledgers, visits);
  if (redemptions.length === 0) {
    return [];
  }
  const hasKind = ({ passId, perkId, billCents }, kind) => {
    const perk = findPerk(catalog, ledgers[passId].pass, perkId);
    return perk && billCents !== null && getDiscountKind(perk) === kind;
  };
  const passes = visits.map(visit => ledgers[visit.passId].pass);
  return listDayDiscounts(catalog, passes, visits[0].date)
    .map(({ kind }) => ({
      kind,
      redemption: redemptions.find(use => hasKind(use, kind)),
    }))
    .filter(({ redemption }) => redemption);
};
