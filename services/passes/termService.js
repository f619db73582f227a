// A pass record is one term. `renewedFromId` chains the terms of one pass.
import {
  addDays,
  addMonths,
  addYears,
  clampDate,
  countDaysBetween,
  countWholeMonths,
  getEarlierDate,
  MAX_DATE,
} from '../../functions/contract/calendarDates';
import {
  memoizeByObject,
  sortBy,
  subtractItems,
  sumNumbers,
} from '../../utils/collections';
import { formatDate, formatDateRange } from '../../utils/dateFormats';
import { listPasses } from '../records/ledgerService';
import { RuleError } from '../records/ruleError';
import { isWithinTerm } from '../records/termRuleService';

const RENEWAL_WINDOW_DAYS = 30;
const ANNUAL_PASS_GRACE_DAYS = 60;
const EVENT_PASS_GRACE_DAYS = 120;

export const isMonthly = pass => pass.monthlyCents !== null;

export const isOpenEnded = pass =>
  isMonthly(pass) && pass.expiryDate === MAX_DATE;

export const clampToTerm = (pass, date) =>
  clampDate(date, pass.purchaseDate, pass.expiryDate);

export const formatTerm = pass =>
  isOpenEnded(pass)
    ? `${formatDate(pass.purchaseDate)} onward`
    : formatDateRange(pass.purchaseDate, pass.expiryDate);

export const assertWithinTerm = (pass, date) => {
  if (!isWithinTerm(pass, date)) {
    throw new RuleError(
      `Choose a date within this pass’s term, ${formatTerm(pass)}.`,
      { field: 'date' },
    );
  }
};

export const getDefaultExpiryDate = (purchaseDate, tier) =>
  tier?.endsWithCalendarYear
    ? `${purchaseDate.slice(0, 4)}-12-31`
    : addDays(addYears(purchaseDate, 1), -1);

/** The tier that the pass holds on `date`, which an upgrade changes. */
export const getTierIdOnDate = (pass, date) =>
  pass.upgrades.find(upgrade => upgrade.date > date)?.fromTierId ?? pass.tierId;

export const listHeldTierIds = pass => [
  ...pass.upgrades.map(upgrade => upgrade.fromTierId),
  pass.tierId,
];

/** The expiry once the term starts on `purchaseDate`: a usual term follows, and any other stays. */
export const getMovedExpiryDate = (catalog, pass, purchaseDate) => {
  const tier = catalog.tiers[pass.tierId];
  const isUsualTerm =
    pass.kind === 'annual' &&
    !isMonthly(pass) &&
    pass.expiryDate === getDefaultExpiryDate(pass.purchaseDate, tier);
  return isUsualTerm
    ? getDefaultExpiryDate(purchaseDate, tier)
    : pass.expiryDate;
};

/** The payments of a month-to-month term up to `today`. The first is on its first day. */
const countPayments = (pass, today) =>
  Math.max(
    countWholeMonths(
      pass.purchaseDate,
      getEarlierDate(today, pass.expiryDate),
    ) + 1,
    0,
  );

export const getNextPaymentDate = (pass, today) =>
  addMonths(pass.purchaseDate, countPayments(pass, today));

/** The cents of each payment up to `today`. An upgrade changes those from its date on. */
export const listPayments = (pass, today) =>
  Array.from({ length: countPayments(pass, today) }, (_, index) => {
    const date = addMonths(pass.purchaseDate, index);
    return (
      pass.upgrades.find(upgrade => upgrade.date > date)?.fromMonthlyCents ??
      pass.monthlyCents
    );
  });

/** All that the term has cost by `today`. */
export const getTermPrice = (pass, today) =>
  isMonthly(pass)
    ? pass.pricePaid + sumNumbers(listPayments(pass, today))
    : pass.pricePaid;

export const getCostPerVisit = ({ pass, visits }, today) =>
  Math.round(getTermPrice(pass, today) / Math.max(visits.length, 1));

const indexNextTerms = memoizeByObject(
  ledgers =>
    new Map(
      Object.values(ledgers).map(({ pass }) => [pass.renewedFromId, pass]),
    ),
);

export const findNextTerm = (ledgers, passId) =>
  indexNextTerms(ledgers).get(passId);

export const getFirstTerm = (ledgers, pass) =>
  pass.renewedFromId
    ? getFirstTerm(ledgers, ledgers[pass.renewedFromId].pass)
    : pass;

/** `term` and the terms after it, in order. */
export const listTermsFrom = (ledgers, term) =>
  term ? [term, ...listTermsFrom(ledgers, findNextTerm(ledgers, term.id))] : [];

/** Every term of the pass that `term` belongs to, in order. */
export const listTerms = (ledgers, term) =>
  listTermsFrom(ledgers, getFirstTerm(ledgers, term));

/** The term of the same pass that holds `date`, or else `term` itself. */
export const getTermOnDate = (ledgers, term, date) =>
  listTerms(ledgers, term).find(other => isWithinTerm(other, date)) ?? term;

export const isRenewable = (ledgers, pass) =>
  pass.kind === 'annual' &&
  pass.expiryDate < MAX_DATE &&
  !findNextTerm(ledgers, pass.id);

export const getRenewalOfferDate = pass =>
  addDays(pass.expiryDate, -RENEWAL_WINDOW_DAYS);

export const isRenewalDue = (ledgers, pass, today) =>
  today >= getRenewalOfferDate(pass) && isRenewable(ledgers, pass);

export const hasGracePeriodEnded = (pass, today) =>
  pass.expiryDate < today &&
  countDaysBetween(pass.expiryDate, today) >
    (pass.kind === 'event' ? EVENT_PASS_GRACE_DAYS : ANNUAL_PASS_GRACE_DAYS);

/** One term for each pass, oldest pass first: the first that has not expired, or else the last. */
export const listLatestTerms = (ledgers, today) =>
  listPasses(ledgers)
    .filter(pass => !pass.renewedFromId)
    .map(firstTerm => {
      let term = firstTerm;
      while (term.expiryDate < today && findNextTerm(ledgers, term.id)) {
        term = findNextTerm(ledgers, term.id);
      }
      return term;
    });

/** The terms on Home, those valid today first. A lone annual pass stays, so that it can be renewed. */
export const listCurrentTerms = ({ ledgers, today }) => {
  const terms = listLatestTerms(ledgers, today);
  const recentTerms = terms.filter(term => !hasGracePeriodEnded(term, today));
  if (recentTerms.length > 0) {
    return sortBy(recentTerms, term => !isWithinTerm(term, today));
  }
  const annualTerms = terms.filter(term => term.kind === 'annual');
  return annualTerms.length === 1 ? annualTerms : [];
};

/** The ended terms that are not on Home, latest first. */
export const listPastTerms = context => {
  const endedTerms = listPasses(context.ledgers).filter(
    pass => pass.expiryDate < context.today,
  );
  return sortBy(
    subtractItems(endedTerms, listCurrentTerms(context)),
    pass => -Date.parse(pass.expiryDate),
  );
};
