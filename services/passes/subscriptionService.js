import { compareDates } from '../../functions/contract/calendarDates';
import { listPasses } from '../records/ledgerService';
import { RuleError } from '../records/ruleError';
import { listTerms } from './termService';

export const PRO_PRODUCT_ID = 'app.gateworth.pro.yearly';

export const hasPro = ({ plan, proExpiresAt }, now) =>
  plan === 'pro' && (proExpiresAt === null || now < Date.parse(proExpiresAt));

const listAnnualPasses = ledgers =>
  listPasses(ledgers).filter(pass => pass.kind === 'annual');

/** Oldest first. The id breaks ties, so that the order survives a restart. */
export const compareCreationTimes = (first, second) =>
  compareDates(first.createdAt + first.id, second.createdAt + second.id);

export const canAddPass = ({ ledgers, isPro }) =>
  isPro || listAnnualPasses(ledgers).length === 0;

/** Every pass with Pro; otherwise the terms of the oldest annual pass. */
export const listWritablePasses = ({ ledgers, isPro }) => {
  if (isPro) {
    return listPasses(ledgers).sort(compareCreationTimes);
  }
  const annualPasses = listAnnualPasses(ledgers).sort(compareCreationTimes);
  const oldestPass = annualPasses.find(pass => !pass.renewedFromId);
  return oldestPass
    ? listTerms(ledgers, oldestPass).sort(compareCreationTimes)
    : [];
};

/** Why the pass takes no new logs, or null where it does. */
export const getLockReason = (context, pass) => {
  if (
    context.isPro ||
    listWritablePasses(context).some(({ id }) => id === pass.id)
  ) {
    return null;
  }
  return pass.kind === 'event'
    ? 'Event passes need Pro to take new logs. Everything you logged is still here.'
    : 'On the free plan only your oldest annual pass takes new logs. Everything you logged is still here.';
};

export const assertWritable = (context, pass) => {
  const lockReason = getLockReason(context, pass);
  if (lockReason) {
    throw new RuleError(lockReason, { requiresPro: true });
  }
};
