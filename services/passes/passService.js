import { formatDate } from '../../utils/dateFormats';
import { formatCount } from '../../utils/text';
import {
  createLedger,
  getPassName,
  isWithinTerm,
  listPasses,
  requireLedger,
  updatePass,
} from '../records/ledgerService';
import { MAX_NICKNAME_LENGTH, PassSchema } from '../records/recordSchemas';
import { RuleError, validateRecord } from '../records/ruleError';
import { assertWritable, canAddPass } from './subscriptionService';
import { doTermsOverlap, findNextTerm } from './termService';

const assertPlanAllows = (context, pass) => {
  if (pass.kind === 'event' && !context.isPro) {
    throw new RuleError('Event passes need Pro.', { requiresPro: true });
  }
  const heldLedger =
    context.ledgers[pass.id] ?? context.ledgers[pass.renewedFromId];
  if (heldLedger) {
    assertWritable(context, heldLedger.pass);
  } else if (!canAddPass(context)) {
    throw new RuleError('The free plan tracks one pass.', {
      requiresPro: true,
    });
  }
};

const assertEntriesWithinTerm = ({ visits, redemptions }, pass) => {
  const outsideEntries = [...visits, ...redemptions].filter(
    entry => !isWithinTerm(pass, entry.date),
  );
  if (outsideEntries.length > 0) {
    throw new RuleError(
      `${formatCount(outsideEntries.length, 'entry', 'entries')} would fall outside these dates. Change the dates, or edit History first.`,
      {
        field:
          outsideEntries[0].date < pass.purchaseDate
            ? 'purchaseDate'
            : 'expiryDate',
      },
    );
  }
};

const assertTermsInSequence = (ledgers, pass) => {
  const previousTerm =
    pass.renewedFromId && requireLedger(ledgers, pass.renewedFromId).pass;
  const nextTerm = findNextTerm(ledgers, pass.id);
  if (
    (previousTerm || nextTerm) &&
    [pass.kind, previousTerm?.kind].includes('event')
  ) {
    throw new RuleError('Only annual passes can be renewed.', {
      field: 'tierId',
    });
  }
  if (
    previousTerm &&
    !ledgers[pass.id] &&
    findNextTerm(ledgers, previousTerm.id)
  ) {
    throw new RuleError('This pass has already been renewed.');
  }
  if (previousTerm && pass.purchaseDate <= previousTerm.expiryDate) {
    throw new RuleError(
      `The previous term runs through ${formatDate(previousTerm.expiryDate)}. Start this one after it.`,
      { field: 'purchaseDate' },
    );
  }
  if (nextTerm && pass.expiryDate >= nextTerm.purchaseDate) {
    throw new RuleError(
      `The next term starts ${formatDate(nextTerm.purchaseDate)}. End this one before it.`,
      { field: 'expiryDate' },
    );
  }
};

// A family's passes share a tier, and lists and spreadsheets tell them apart by name.
export const getDistinctNickname = (ledgers, pass) => {
  const usedNames = listPasses(ledgers)
    .filter(
      other =>
        other.id !== pass.id &&
        other.tierId === pass.tierId &&
        doTermsOverlap(other, pass),
    )
    .map(getPassName);
  if (!usedNames.includes(getPassName(pass))) {
    return pass.nickname;
  }
  const baseName = getPassName(pass).slice(0, MAX_NICKNAME_LENGTH - 4);
  let suffix = 2;
  while (usedNames.includes(`${baseName} ${suffix}`)) {
    suffix += 1;
  }
  return `${baseName} ${suffix}`;
};

/** Adds, edits or renews a pass. Returns the new ledgers. */
export const applyPass = (context, fields) => {
  const { ledgers, now } = context;
  const previousTerm = ledgers[fields.renewedFromId]?.pass;
  const pass = validateRecord(PassSchema, {
    renewedFromId: null,
    mutedPerkIds: previousTerm?.mutedPerkIds ?? [],
    companionPassIds: previousTerm?.companionPassIds ?? [],
    createdAt: new Date(now).toISOString(),
    ...ledgers[fields.id]?.pass,
    ...fields,
  });
  const ledger = ledgers[pass.id] ?? createLedger(pass);
  assertPlanAllows(context, pass);
  if (pass.expiryDate < pass.purchaseDate) {
    throw new RuleError('The expiry date can’t be before the purchase date.', {
      field: 'expiryDate',
    });
  }
  assertTermsInSequence(ledgers, pass);
  assertEntriesWithinTerm(ledger, pass);
  const nickname = getDistinctNickname(ledgers, pass);
  return { ...ledgers, [pass.id]: { ...ledger, pass: { ...pass, nickname } } };
};

export const removePass = ({ ledgers }, passId) => {
  const { pass } = requireLedger(ledgers, passId);
  const nextTerm = findNextTerm(ledgers, passId);
  let remainingLedgers = { ...ledgers };
  delete remainingLedgers[passId];
  if (nextTerm) {
    // The next term inherits createdAt, which decides the free plan's one pass.
    const { renewedFromId, createdAt } = pass;
    remainingLedgers = updatePass(remainingLedgers, nextTerm.id, {
      renewedFromId,
      createdAt,
    });
  }
  listPasses(remainingLedgers)
    .filter(other => other.companionPassIds.includes(passId))
    .forEach(other => {
      remainingLedgers = updatePass(remainingLedgers, other.id, {
        companionPassIds: other.companionPassIds.filter(id => id !== passId),
      });
    });
  return remainingLedgers;
};
