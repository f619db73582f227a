import { findById, removeById, upsertById } from '../../utils/collections';
import { formatDate } from '../../utils/dateFormats';
import { formatCount } from '../../utils/text';
import { requireWritableLedger } from '../passes/subscriptionService';
import { assertWithinTerm, getTierIdOnDate } from '../passes/termService';
import { requireLedger, updateLedger } from '../records/ledgerService';
import { RedemptionSchema } from '../records/recordSchemas';
import { RuleError, validateRecord } from '../records/ruleError';
import { getPerkAllowance } from './allowanceService';
import {
  findPerk,
  isLimited,
  isPerkOffered,
  listPassPerks,
} from './perkService';

const describeShortage = ({ usesLeft, refillDate }, today) => {
  if (usesLeft > 0) {
    return `Only ${formatCount(usesLeft, 'use')} left.`;
  }
  if (!refillDate) {
    return 'No uses left, and no more arrive on this pass.';
  }
  return refillDate > today
    ? `No uses left. More arrive on ${formatDate(refillDate)}.`
    : 'No uses were left on that date.';
};

/** Why the allowance cannot take this use, or null. A saved use with the same id is not counted. */
export const getAllowanceRefusal = (
  { catalog, today },
  ledger,
  { id, perkId, date, quantity },
) => {
  const perk = findPerk(catalog, ledger.pass, perkId);
  if (!perk || !isLimited(perk)) {
    return null;
  }
  const savedUse = findById(ledger.redemptions, id);
  // A saved use stays editable whatever the catalog now says of its perk.
  if (
    savedUse?.perkId === perkId &&
    savedUse.date === date &&
    savedUse.quantity >= quantity
  ) {
    return null;
  }
  const allowance = getPerkAllowance(
    catalog,
    { ...ledger, redemptions: removeById(ledger.redemptions, id) },
    perk,
    date,
  );
  return allowance.usesLeft < quantity
    ? describeShortage(allowance, today)
    : null;
};

export const assertUsesLeft = (context, ledger, redemption) => {
  const refusal = getAllowanceRefusal(context, ledger, redemption);
  if (refusal) {
    throw new RuleError(refusal, { field: 'perkId' });
  }
};

const assertPerkHeld = (catalog, pass, { perkId, date }, savedUse) => {
  const perk = findPerk(catalog, pass, perkId);
  const isSamePerk = savedUse?.perkId === perkId && savedUse.passId === pass.id;
  const isSameTier =
    isSamePerk &&
    getTierIdOnDate(pass, savedUse.date) === getTierIdOnDate(pass, date);
  if (!isSameTier && !listPassPerks(catalog, pass, date).includes(perk)) {
    throw new RuleError('This pass doesn’t have that perk on that date.', {
      field: 'perkId',
    });
  }
  if (
    perk &&
    !isPerkOffered(perk, date) &&
    !(isSamePerk && savedUse.date === date)
  ) {
    throw new RuleError('This offer isn’t running on that date.', {
      field: 'date',
    });
  }
};

/** Adds a perk use or replaces `savedRedemption`, which can be on another term. Returns the ledgers. */
export const putRedemption = (context, fields, savedRedemption) => {
  const ledger = requireWritableLedger(context, fields.passId);
  const redemption = validateRecord(RedemptionSchema, fields);
  assertWithinTerm(ledger.pass, redemption.date);
  assertPerkHeld(context.catalog, ledger.pass, redemption, savedRedemption);
  assertUsesLeft(context, ledger, redemption);
  const ledgers = updateLedger(context.ledgers, redemption.passId, {
    redemptions: upsertById(ledger.redemptions, redemption),
  });
  if (!savedRedemption || savedRedemption.passId === redemption.passId) {
    return ledgers;
  }
  return updateLedger(ledgers, savedRedemption.passId, {
    redemptions: removeById(
      requireLedger(ledgers, savedRedemption.passId).redemptions,
      redemption.id,
    ),
  });
};
