import { findById } from '../../utils/collections';
import { listPasses, requireLedger } from '../records/ledgerService';
import { RuleError } from '../records/ruleError';
import { listLatestTerms, listTerms } from './termService';

export const PRO_PRODUCT_ID = 'app.gateworth.pro.yearly';

export const hasPro = ({ plan, proExpiresAt }, now) =>
  plan === 'pro' && (proExpiresAt === null || now < Date.parse(proExpiresAt));

export const canAddPass = ({ ledgers, isPro }) =>
  isPro || !listPasses(ledgers).some(pass => pass.kind === 'annual');

/** With Pro, every term. Otherwise the terms of the oldest annual pass, preferring one that has not expired. */
export const listWritablePasses = ({ ledgers, isPro, today }) => {
  if (isPro) {
    return listPasses(ledgers);
  }
  const annualTerms = listLatestTerms(ledgers, today).filter(
    term => term.kind === 'annual',
  );
  const freeTerm =
    annualTerms.find(term => term.expiryDate >= today) ?? annualTerms[0];
  return freeTerm ? listTerms(ledgers, freeTerm) : [];
};

export const isWritable = (context, passId) =>
  context.isPro || Boolean(findById(listWritablePasses(context), passId));

/** Why the pass takes no new logs, or null where it does. */
export const getLockReason = (context, pass) => {
  if (isWritable(context, pass.id)) {
    return null;
  }
  return pass.kind === 'event'
    ? 'Event passes need Pro to take new logs. Everything you logged is still here.'
    : 'On the free plan only your oldest annual pass that hasn’t expired takes new logs. Everything you logged is still here.';
};

export const requireWritableLedger = (context, passId) => {
  const ledger = requireLedger(context.ledgers, passId);
  const lockReason = getLockReason(context, ledger.pass);
  if (lockReason) {
    throw new RuleError(lockReason, { requiresPro: true });
  }
  return ledger;
};
