import {
  addDays,
  addMonths,
  addYears,
  countWholeMonths,
  getEarlierDate,
  getLaterDate,
  getMonthStart,
} from '../../functions/contract/calendarDates';
import { listUnique, subtractItems, sumBy } from '../../utils/collections';
import { listWritablePasses } from '../passes/subscriptionService';
import { listHeldTierIds } from '../passes/termService';
import { isLimited, isPerkOffered, listPassPerks } from './perkService';

const getPeriodBounds = (perk, pass, date) => {
  // An unlimited perk never refills, whatever its `period`.
  const period = isLimited(perk) ? perk.period : 'none';
  if (period === 'month') {
    const startDate = getMonthStart(date);
    return { startDate, nextStartDate: addMonths(startDate, 1) };
  }
  if (period === 'year') {
    // Anniversaries count from the purchase date, so that February 29 does not drift.
    const yearIndex = Math.floor(
      countWholeMonths(pass.purchaseDate, date) / 12,
    );
    return {
      startDate: addYears(pass.purchaseDate, yearIndex),
      nextStartDate: addYears(pass.purchaseDate, yearIndex + 1),
    };
  }
  return {
    startDate: pass.purchaseDate,
    nextStartDate: addDays(pass.expiryDate, 1),
  };
};

/** The perks whose uses count against `perk`: itself, and its counterparts in the pass's other tiers. */
const listSharedPerkIds = (catalog, pass, perk) => {
  const perkIdLists = listHeldTierIds(pass).map(
    tierId => catalog.tiers[tierId]?.perkIds ?? [],
  );
  const siblingIds = perkIdLists
    .filter(perkIds => perkIds.includes(perk.id))
    .flat();
  const counterpartIds = subtractItems(perkIdLists.flat(), siblingIds).filter(
    id =>
      catalog.perks[id]?.category === perk.category &&
      catalog.perks[id].period === perk.period,
  );
  return [perk.id, ...counterpartIds];
};

/**
 * @typedef {object} Allowance A perk's uses in one period.
 * @property {number} usedCount
 * @property {number | null} usesLeft null where unlimited.
 * @property {string} endDate
 * @property {string | null} refillDate null where no refill comes within the term.
 */

/** @returns {Allowance} for the period that holds `date`. */
export const getPerkAllowance = (
  catalog,
  { pass, redemptions },
  perk,
  date,
) => {
  const { startDate, nextStartDate } = getPeriodBounds(perk, pass, date);
  const lastValidDate = getEarlierDate(
    pass.expiryDate,
    perk.validTo ?? pass.expiryDate,
  );
  const perkIds = listSharedPerkIds(catalog, pass, perk);
  const usedCount = sumBy(
    redemptions.filter(
      use =>
        use.date >= startDate &&
        use.date < nextStartDate &&
        perkIds.includes(use.perkId),
    ),
    use => use.quantity,
  );
  return {
    usedCount,
    usesLeft: isLimited(perk)
      ? Math.max(perk.usesPerPeriod - usedCount, 0)
      : null,
    endDate: getEarlierDate(addDays(nextStartDate, -1), lastValidDate),
    refillDate:
      isLimited(perk) && nextStartDate <= lastValidDate ? nextStartDate : null,
  };
};

export const canExpire = perk => isLimited(perk) || Boolean(perk.validTo);

const listUnusedPeriods = (catalog, ledger, perk, { startDate, endDate }) => {
  const { pass } = ledger;
  const periods = [];
  let date = [startDate, pass.purchaseDate, perk.validFrom ?? startDate].reduce(
    getLaterDate,
  );
  while (
    date &&
    date <= getEarlierDate(endDate, pass.expiryDate) &&
    isPerkOffered(perk, date)
  ) {
    const allowance = getPerkAllowance(catalog, ledger, perk, date);
    // An unlimited offer counts as one use, until it has been used.
    const unusedCount =
      allowance.usesLeft ?? (allowance.usedCount === 0 ? 1 : 0);
    const isHeldAtEnd = listPassPerks(
      catalog,
      pass,
      allowance.endDate,
    ).includes(perk);
    if (unusedCount > 0 && allowance.endDate <= endDate && isHeldAtEnd) {
      periods.push({
        passId: pass.id,
        perk,
        endDate: allowance.endDate,
        unusedCount,
        cents: unusedCount * perk.defaultSavingCents,
      });
    }
    date = allowance.refillDate;
  }
  return periods;
};

/** The periods that end within `range` with uses left, as { passId, perk, endDate, unusedCount, cents }. Muted perks are omitted. */
export const listUnusedAllowances = (catalog, ledger, range) => {
  const { pass } = ledger;
  const tierStartDates = [
    pass.purchaseDate,
    ...pass.upgrades.map(({ date }) => date),
  ];
  return listUnique(
    tierStartDates.flatMap(date => listPassPerks(catalog, pass, date)),
  )
    .filter(perk => canExpire(perk) && !pass.mutedPerkIds.includes(perk.id))
    .flatMap(perk => listUnusedPeriods(catalog, ledger, perk, range));
};

/** The unused allowances of every writable pass that end within `dayCount` days. */
export const listExpiringAllowances = (context, dayCount) => {
  const range = {
    startDate: context.today,
    endDate: addDays(context.today, dayCount),
  };
  return listWritablePasses(context)
    .filter(pass => pass.expiryDate >= context.today)
    .flatMap(pass =>
      listUnusedAllowances(context.catalog, context.ledgers[pass.id], range),
    );
};
