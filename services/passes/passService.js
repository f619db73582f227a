import { addDays } from '../../functions/contract/calendarDates';
import { findById, sumBy } from '../../utils/collections';
import { formatDate } from '../../utils/dateFormats';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { FIRST_HOLDER } from '../records/defaultRecords';
import {
  createLedger,
  requireLedger,
  updatePass,
} from '../records/ledgerService';
import { PassSchema } from '../records/recordSchemas';
import { RuleError, validateRecord } from '../records/ruleError';
import {
  findRenewalFault,
  hasOrderedDates,
  isWithinTerm,
  listActivitiesOutsideTerm,
} from '../records/termRuleService';
import { applyHolder, removeUnusedHolders } from './holderService';
import { canAddPass, requireWritableLedger } from './subscriptionService';
import {
  clampToTerm,
  findNextTerm,
  getNextPaymentDate,
  listTerms,
} from './termService';

const assertSubscriptionAllows = (context, pass) => {
  if (pass.kind === 'event' && !context.isPro) {
    throw new RuleError('Event passes need Pro.', { requiresPro: true });
  }
  const heldPassId = context.ledgers[pass.id] ? pass.id : pass.renewedFromId;
  if (heldPassId) {
    requireWritableLedger(context, heldPassId);
  } else if (!canAddPass(context)) {
    throw new RuleError('The free plan tracks one pass.', {
      requiresPro: true,
    });
  }
};

const assertRecordsWithinTerm = (ledger, pass) => {
  const getField = ({ date }) =>
    date < pass.purchaseDate ? 'purchaseDate' : 'expiryDate';
  const outsideActivities = listActivitiesOutsideTerm(ledger, pass);
  if (outsideActivities.length > 0) {
    throw new RuleError(
      `${formatCount(outsideActivities.length, 'entry', 'entries')} would fall outside these dates. Change the dates, or edit History first.`,
      { field: getField(outsideActivities[0]) },
    );
  }
  const outsideUpgrade = pass.upgrades.find(
    ({ date }) => !isWithinTerm(pass, date),
  );
  if (outsideUpgrade) {
    throw new RuleError(
      `The upgrade of ${formatDate(outsideUpgrade.date)} would fall outside these dates.`,
      { field: getField(outsideUpgrade) },
    );
  }
};

const assertTermsInSequence = (ledgers, pass) => {
  const previousTerm = ledgers[pass.renewedFromId]?.pass;
  const nextTerm = findNextTerm(ledgers, pass.id);
  const previousFault = previousTerm && findRenewalFault(previousTerm, pass);
  const nextFault = nextTerm && findRenewalFault(pass, nextTerm);
  if ([previousFault, nextFault].includes('eventPass')) {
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
  if (previousFault) {
    throw new RuleError(
      `The previous term runs through ${formatDate(previousTerm.expiryDate)}. Start this one after it.`,
      { field: 'purchaseDate' },
    );
  }
  if (nextFault) {
    throw new RuleError(
      `The next term starts ${formatDate(nextTerm.purchaseDate)}. End this one before it.`,
      { field: 'expiryDate' },
    );
  }
};

export const sumUpgradeCosts = upgrades =>
  sumBy(upgrades, upgrade => upgrade.extraCents);

const assertValidPass = (context, ledger, pass) => {
  assertSubscriptionAllows(context, pass);
  if (!hasOrderedDates(pass)) {
    throw new RuleError('The expiry date can’t be before the purchase date.', {
      field: 'expiryDate',
    });
  }
  if (pass.pricePaid < sumUpgradeCosts(pass.upgrades)) {
    throw new RuleError(
      `The price includes ${formatMoney(sumUpgradeCosts(pass.upgrades))} paid to upgrade, so it can’t be less.`,
      { field: 'pricePaid' },
    );
  }
  if (
    pass.upgrades.length > 0 &&
    (pass.resortId !== ledger.pass.resortId || pass.kind === 'event')
  ) {
    throw new RuleError(
      'Remove this pass’s upgrade before changing its resort or kind.',
      { field: 'tierId' },
    );
  }
  assertTermsInSequence(context.ledgers, pass);
  assertRecordsWithinTerm(ledger, pass);
};

const createPassDefaults = (previousTerm, now) => ({
  holderId: previousTerm?.holderId ?? FIRST_HOLDER.id,
  monthlyCents: null,
  renewedFromId: null,
  upgrades: [],
  ownPerks: previousTerm?.ownPerks.filter(perk => !perk.retired) ?? [],
  mutedPerkIds: previousTerm?.mutedPerkIds ?? [],
  createdAt: new Date(now).toISOString(),
});

/** Adds, edits or renews a pass. `holderName` names the person where `holderId` is new. */
export const applyPass = (
  context,
  { holderName = FIRST_HOLDER.name, ...fields },
) => {
  const savedLedger = context.ledgers[fields.id];
  const pass = validateRecord(PassSchema, {
    ...(savedLedger?.pass ??
      createPassDefaults(
        context.ledgers[fields.renewedFromId]?.pass,
        context.now,
      )),
    ...fields,
  });
  const ledger = savedLedger ?? createLedger(pass);
  assertValidPass(context, ledger, pass);

  let ledgers = { ...context.ledgers, [pass.id]: { ...ledger, pass } };
  listTerms(ledgers, pass)
    .filter(term => term.holderId !== pass.holderId)
    .forEach(term => {
      ledgers = updatePass(ledgers, term.id, { holderId: pass.holderId });
    });
  const holders = findById(context.holders, pass.holderId)
    ? context.holders
    : applyHolder(context, { id: pass.holderId, name: holderName }).holders;
  return removeUnusedHolders(
    { ledgers, holders, plannedVisits: context.plannedVisits },
    pass.holderId,
  );
};

/** The last day of the month that is already paid for. */
export const getMonthlyStopDate = (pass, today) =>
  addDays(getNextPaymentDate(pass, clampToTerm(pass, today)), -1);

export const removePass = (context, passId) => {
  const { renewedFromId, createdAt } = requireLedger(
    context.ledgers,
    passId,
  ).pass;
  const nextTerm = findNextTerm(context.ledgers, passId);
  const { [passId]: removedLedger, ...ledgers } = context.ledgers;
  return removeUnusedHolders({
    ...context,
    // The next term inherits createdAt, which decides the free plan's one pass.
    ledgers: nextTerm
      ? updatePass(ledgers, nextTerm.id, { renewedFromId, createdAt })
      : ledgers,
  });
};
