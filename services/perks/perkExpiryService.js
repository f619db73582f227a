import {
  compareDates,
  getLaterDate,
} from '../../functions/contract/calendarDates';
import { groupBy, listUnique, sumBy } from '../../utils/collections';
import { formatShortDate } from '../../utils/dateFormats';
import { formatMoney } from '../../utils/money';
import { formatList } from '../../utils/text';
import { listTierPerks } from '../catalog/catalogService';
import { listWritablePasses } from '../passes/subscriptionService';
import { getPerkAllowance, isPerkOffered } from './perkService';

const listUnusedAllowances = (perk, ledger, today, horizonDate) => {
  const { pass } = ledger;
  const allowances = [];
  let date = [today, pass.purchaseDate, perk.validFrom ?? today].reduce(
    getLaterDate,
  );
  while (
    date &&
    date <= horizonDate &&
    date <= pass.expiryDate &&
    isPerkOffered(perk, date)
  ) {
    const { usedCount, usesLeft, endDate, refillDate } = getPerkAllowance(
      perk,
      ledger,
      date,
    );
    // An unlimited offer counts as one use, until it has been used.
    const unusedCount = usesLeft ?? Number(usedCount === 0);
    if (unusedCount > 0 && endDate <= horizonDate) {
      allowances.push({
        passId: pass.id,
        title: perk.title,
        endDate,
        cents: unusedCount * perk.defaultSavingCents,
      });
    }
    date = refillDate;
  }
  return allowances;
};

const summarizeExpiry = ([endDate, allowances]) => {
  const cents = sumBy(allowances, allowance => allowance.cents);
  const byValue = [...allowances].sort(
    (first, second) => second.cents - first.cents,
  );
  const subject =
    cents > 0 ? `${formatMoney(cents)} in perks ends` : 'Unused perks end';
  return {
    endDate,
    passId: byValue[0].passId,
    title: `${subject} ${formatShortDate(endDate)}`,
    detail: formatList(listUnique(byValue.map(({ title }) => title))),
  };
};

/** Unused, unmuted perks that end by `horizonDate`: one item an end date, for all passes. */
export const listPerkExpiries = (context, horizonDate) => {
  const { ledgers, catalog, today } = context;
  const allowances = listWritablePasses(context).flatMap(pass =>
    listTierPerks(catalog, pass.tierId)
      .filter(
        perk =>
          (perk.usesPerPeriod !== null || perk.validTo) &&
          !pass.mutedPerkIds.includes(perk.id),
      )
      .flatMap(perk =>
        listUnusedAllowances(perk, ledgers[pass.id], today, horizonDate),
      ),
  );
  return [...groupBy(allowances, allowance => allowance.endDate)]
    .map(summarizeExpiry)
    .sort((first, second) => compareDates(first.endDate, second.endDate));
};
