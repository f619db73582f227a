// A pass record is one term. `renewedFromId` chains the terms of one pass.
import {
  addDays,
  addYears,
  clampDate,
  countDaysBetween,
} from '../../functions/contract/calendarDates';
import { formatDateRange } from '../../utils/dateFormats';
import { isWithinTerm, listPasses } from '../records/ledgerService';
import { RuleError } from '../records/ruleError';

const RENEWAL_WINDOW_DAYS = 30;
const EVENT_PASS_ARCHIVE_DAYS = 120;

export const clampToTerm = (pass, date) =>
  clampDate(date, pass.purchaseDate, pass.expiryDate);

export const formatTerm = pass =>
  formatDateRange(pass.purchaseDate, pass.expiryDate);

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

export const getFirstTerm = (ledgers, pass) =>
  pass.renewedFromId
    ? getFirstTerm(ledgers, ledgers[pass.renewedFromId].pass)
    : pass;

/** Every term of the pass that `term` belongs to. */
export const listTerms = (ledgers, term) => {
  const firstTerm = getFirstTerm(ledgers, term);
  return listPasses(ledgers).filter(
    pass => getFirstTerm(ledgers, pass) === firstTerm,
  );
};

export const doTermsOverlap = (first, second) =>
  first.purchaseDate <= second.expiryDate &&
  second.purchaseDate <= first.expiryDate;

export const findNextTerm = (ledgers, passId) =>
  listPasses(ledgers).find(pass => pass.renewedFromId === passId);

export const isRenewable = (ledgers, pass) =>
  pass.kind === 'annual' && !findNextTerm(ledgers, pass.id);

export const getRenewalOfferDate = pass =>
  addDays(pass.expiryDate, -RENEWAL_WINDOW_DAYS);

export const isRenewalDue = (ledgers, pass, today) =>
  today >= getRenewalOfferDate(pass) && isRenewable(ledgers, pass);

/** An expired annual pass stays current until renewed, so that Home can offer the renewal. */
export const isPastTerm = (ledgers, pass, today) =>
  pass.kind === 'event'
    ? countDaysBetween(pass.expiryDate, today) > EVENT_PASS_ARCHIVE_DAYS
    : today > pass.expiryDate && !isRenewable(ledgers, pass);
