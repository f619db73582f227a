import { findById, removeById, upsertById } from '../../utils/collections';
import { formatDate } from '../../utils/dateFormats';
import { assertWritable } from '../passes/subscriptionService';
import { assertWithinTerm } from '../passes/termService';
import { requireLedger, updateLedger } from '../records/ledgerService';
import { RedemptionSchema } from '../records/recordSchemas';
import { RuleError, validateRecord } from '../records/ruleError';
import { getPerkAllowance, isPerkOffered } from './perkService';

/** Why the use with this `id` cannot be on `date`, or null. The use itself is not counted. */
export const getAllowanceRefusal = (perk, ledger, { id, date }) => {
  if (!perk || perk.usesPerPeriod === null) {
    return null;
  }
  const redemptions = removeById(ledger.redemptions, id);
  const { usesLeft, refillDate } = getPerkAllowance(
    perk,
    { ...ledger, redemptions },
    date,
  );
  if (usesLeft > 0) {
    return null;
  }
  return refillDate
    ? `No uses left. More arrive on ${formatDate(refillDate)}.`
    : 'No uses left, and no more arrive on this pass.';
};

const assertUseLeft = (perk, ledger, redemption) => {
  const refusal = getAllowanceRefusal(perk, ledger, redemption);
  if (refusal) {
    throw new RuleError(refusal, { field: 'perkId' });
  }
};

/** The rules for one perk use, typed or imported. Returns it normalized. */
export const validateRedemption = (
  catalog,
  ledger,
  fields,
  savedRedemption,
) => {
  const redemption = validateRecord(RedemptionSchema, fields);
  const { perkId, date } = redemption;
  const perk = catalog.perks[perkId];
  const isSamePerk = savedRedemption?.perkId === perkId;
  assertWithinTerm(ledger.pass, date);
  // A saved use stays editable whatever the catalog now says of its perk.
  if (isSamePerk && savedRedemption.date === date) {
    return redemption;
  }
  if (
    !isSamePerk &&
    !catalog.tiers[ledger.pass.tierId]?.perkIds.includes(perkId)
  ) {
    throw new RuleError('This pass doesn’t have that perk.', {
      field: 'perkId',
    });
  }
  if (perk && !isPerkOffered(perk, date)) {
    throw new RuleError('This offer isn’t running on that date.', {
      field: 'date',
    });
  }
  assertUseLeft(perk, ledger, redemption);
  return redemption;
};

const putRedemption = (ledgers, redemption) =>
  updateLedger(ledgers, redemption.passId, {
    redemptions: upsertById(ledgers[redemption.passId].redemptions, redemption),
  });

/** Adds or edits a perk use. Returns the new ledgers. */
export const applyRedemption = (context, fields) => {
  const ledger = requireLedger(context.ledgers, fields.passId);
  assertWritable(context, ledger.pass);
  const savedRedemption = findById(ledger.redemptions, fields.id);
  return putRedemption(
    context.ledgers,
    validateRedemption(context.catalog, ledger, fields, savedRedemption),
  );
};

/** Undoes a delete, also where the pass's tier has since lost the perk. */
export const reinstateRedemption = (context, deletedRedemption) => {
  const ledger = requireLedger(context.ledgers, deletedRedemption.passId);
  assertWritable(context, ledger.pass);
  assertWithinTerm(ledger.pass, deletedRedemption.date);
  assertUseLeft(
    context.catalog.perks[deletedRedemption.perkId],
    ledger,
    deletedRedemption,
  );
  return putRedemption(context.ledgers, deletedRedemption);
};

export const removeRedemption = ({ ledgers }, { passId, id }) =>
  updateLedger(ledgers, passId, {
    redemptions: removeById(requireLedger(ledgers, passId).redemptions, id),
  });
