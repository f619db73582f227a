// Stores an ImportPreview, and takes it back.
import { findById } from '../../utils/collections';
import { requireWritableLedger } from '../passes/subscriptionService';
import { listActivities } from '../records/activityService';
import { updatePass } from '../records/ledgerService';
import { countLoggedRecords } from '../records/limitService';
import { RuleError } from '../records/ruleError';
import { revalueChangedDays } from '../visits/dayValueService';
import { removeActivities } from '../visits/visitService';

/** An import only appends to a ledger's lists. */
export const listAddedActivities = (savedLedger, ledger) => [
  ...ledger.visits.slice(savedLedger.visits.length),
  ...ledger.redemptions.slice(savedLedger.redemptions.length),
];

/** Returns the previewed ledgers, after checking the subscription for each pass that gains an activity. */
export const applyImport = (context, { sourceLedgers, ledgers }) => {
  if (context.ledgers !== sourceLedgers) {
    throw new RuleError(
      'Your passes changed since this preview. Choose the file again.',
    );
  }
  Object.keys(ledgers)
    .filter(
      passId =>
        countLoggedRecords(ledgers[passId]) >
        countLoggedRecords(sourceLedgers[passId]),
    )
    .forEach(passId => requireWritableLedger(context, passId));
  return { ledgers };
};

/** Removes what an import added, from ledgers that may have changed since. */
export const revertImport = (
  context,
  { sourceLedgers, ledgers: importedLedgers },
) => {
  if (context.ledgers === importedLedgers) {
    return { ledgers: sourceLedgers };
  }
  const passIds = Object.keys(importedLedgers).filter(
    passId => context.ledgers[passId],
  );
  const importedIds = new Set(
    passIds
      .flatMap(passId =>
        listAddedActivities(sourceLedgers[passId], importedLedgers[passId]),
      )
      .map(({ id }) => id),
  );
  // An edit can have moved an activity to another term.
  const remaining = removeActivities(
    context,
    Object.values(context.ledgers)
      .flatMap(listActivities)
      .filter(({ id }) => importedIds.has(id)),
  );
  const ledgers = passIds.reduce((current, passId) => {
    const { pass, redemptions } = current[passId];
    const ownPerks = pass.ownPerks.filter(
      ({ id }) =>
        findById(sourceLedgers[passId].pass.ownPerks, id) ||
        !findById(importedLedgers[passId].pass.ownPerks, id) ||
        redemptions.some(use => use.perkId === id),
    );
    return ownPerks.length < pass.ownPerks.length
      ? updatePass(current, passId, { ownPerks })
      : current;
  }, remaining.ledgers);
  return {
    ledgers: revalueChangedDays(context.catalog, context.ledgers, ledgers),
  };
};
