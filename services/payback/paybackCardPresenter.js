import { formatDate, formatDateRange } from '../../utils/dateFormats';
import { formatMoney, groupDigits } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';
import { isHousehold } from '../passes/holderService';
import {
  formatCardName,
  formatHolderNames,
  formatPassTitle,
} from '../passes/passPresenter';
import { getPassName } from '../records/ledgerService';
import { computePayback } from './paybackService';
import { buildYearGrid, formatReturn, listParkBars } from './recapPresenter';
import { computeRecap, listHouseholdYearTerms } from './recapService';

const TOP_PARK_COUNT = 4;

/**
 * @typedef {object} ShareCard What a shared image shows. A card with `houses` lists them, one
 * with `grid` draws the year, and any other shows its `statement`.
 * @property {'halloween' | 'payback'} theme
 * @property {string} fileName
 * @property {boolean} [offersNames] True where the card has names that the user can leave off.
 * @property {boolean} [offersAmounts]
 * @property {string} headline
 * @property {string} subheadline
 * @property {string} title
 * @property {string} subtitle
 * @property {{ value: string, label: string }[]} figures
 */

const formatNamedTitle = (context, pass) =>
  formatCardName(context, pass)
    ? formatPassTitle(context, pass)
    : getPassName(pass);

const getCardTitle = (context, pass, hasNames) =>
  hasNames ? formatNamedTitle(context, pass) : pass.tierName;

const createDayFigure = (count, noun) => ({
  value: groupDigits(count),
  label: count === 1 ? noun : `${noun}s`,
});

export const buildPaidBackCard = (
  context,
  { passId },
  { hasNames, hasAmounts },
) => {
  const { pass, visits } = context.ledgers[passId];
  const payback = computePayback(context.ledgers[passId], context.today);
  const noun = pass.kind === 'event' ? 'night' : 'visit';
  const visitsToBreakEven = visits.filter(
    visit => visit.date <= payback.breakEvenDate,
  ).length;
  return {
    theme: 'payback',
    fileName: `paid-back-${payback.breakEvenDate}`,
    offersNames: formatNamedTitle(context, pass) !== pass.tierName,
    offersAmounts: true,
    headline: 'Paid back',
    subheadline:
      visitsToBreakEven > 0
        ? `in ${formatCount(visitsToBreakEven, noun)}`
        : 'in perks alone',
    title: getCardTitle(context, pass, hasNames),
    subtitle: `Broke even on ${formatDate(payback.breakEvenDate)}`,
    statement: hasAmounts
      ? {
          value: formatMoney(payback.recoveredCents),
          label: `from a pass that cost ${formatMoney(payback.priceCents)}`,
        }
      : {
          value: `${groupDigits(payback.percent)}%`,
          label: 'of its price recovered',
        },
    figures: [
      createDayFigure(payback.visitCount, noun),
      hasAmounts && {
        value: formatMoney(payback.costPerVisitCents),
        label: `a ${noun}`,
      },
      hasAmounts && {
        value: formatReturn(payback.percent),
        label: 'its price',
      },
    ].filter(Boolean),
  };
};

export const buildRecapCard = (
  context,
  { passId, isHouseholdYear },
  { hasNames, hasAmounts },
) => {
  const { catalog, ledgers } = context;
  const { pass } = ledgers[passId];
  const terms = isHouseholdYear
    ? listHouseholdYearTerms(context, pass)
    : [pass];
  const recap = computeRecap(context, terms);
  const names = formatHolderNames(
    context,
    terms.map(term => term.holderId),
  );
  const householdTitle =
    (hasNames && names) ||
    `${isHousehold(context) ? 'Our' : 'My'} year at the parks`;
  return {
    theme: 'payback',
    fileName: `recap-${recap.endDate}`,
    offersNames: isHouseholdYear
      ? Boolean(names)
      : formatNamedTitle(context, pass) !== pass.tierName,
    offersAmounts: true,
    headline: hasAmounts
      ? formatMoney(recap.recoveredCents)
      : formatCount(recap.days.length, recap.isSeason ? 'night' : 'day'),
    subheadline: hasAmounts
      ? `back on ${formatMoney(recap.priceCents)} paid`
      : 'at the parks',
    title: isHouseholdYear
      ? householdTitle
      : getCardTitle(context, pass, hasNames),
    subtitle: joinDetails([
      formatDateRange(recap.startDate, recap.endDate),
      recap.isRunning && 'so far',
    ]),
    grid: buildYearGrid(catalog, recap),
    parks: listParkBars(catalog, recap).slice(0, TOP_PARK_COUNT),
    figures: [
      createDayFigure(recap.days.length, recap.isSeason ? 'night' : 'park day'),
      {
        value: formatReturn(recap.percent),
        label: recap.percent >= 100 ? 'the price' : 'paid back',
      },
      recap.weekStreak > 1 && {
        value: String(recap.weekStreak),
        label: 'weeks in a row',
      },
    ].filter(Boolean),
  };
};
