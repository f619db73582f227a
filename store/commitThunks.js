import { listPassIdsToCelebrate } from '../services/payback/paybackService';
import {
  assertWithinLimits,
  countLoggedRecords,
} from '../services/records/limitService';
import { revalueChangedDays } from '../services/visits/dayValueService';
import { sumBy, toggleItem } from '../utils/collections';
import { getActionContext } from './contexts';
import { recordsStored } from './recordsSlice';
import { replaceRecords, writeRecordChanges } from './recordStorage';
import { selectLoadStatus, selectRecords } from './selectors';
import { celebrationChanged } from './transientSlice';

// Keeps the object's identity where nothing differs, so that it is not written again.
export const mergeChanges = (value, changes) =>
  Object.keys(changes).every(
    key => JSON.stringify(value[key]) === JSON.stringify(changes[key]),
  )
    ? value
    : { ...value, ...changes };

const countAddedRecords = (previousLedgers, ledgers) =>
  sumBy(
    Object.keys(ledgers).filter(
      passId =>
        previousLedgers[passId] && previousLedgers[passId] !== ledgers[passId],
    ),
    passId =>
      countLoggedRecords(ledgers[passId]) -
      countLoggedRecords(previousLedgers[passId]),
  );

/** The settings that follow from a change of ledgers. */
const deriveSettings = (
  previousRecords,
  { ledgers, settings },
  paidBackIds,
) => {
  // What a restore adds is already in a backup.
  const isBackedUp =
    settings.lastBackupAt !== previousRecords.settings.lastBackupAt;
  const addedCount = isBackedUp
    ? 0
    : countAddedRecords(previousRecords.ledgers, ledgers);
  return mergeChanges(settings, {
    celebratedPassIds: [
      ...settings.celebratedPassIds.filter(passId => ledgers[passId]),
      ...paidBackIds,
    ],
    unbackedRecordCount: Math.max(settings.unbackedRecordCount + addedCount, 0),
  });
};

const assertLoaded = state => {
  if (selectLoadStatus(state) !== 'ready') {
    throw new Error(
      `Cannot write records while the load status is "${selectLoadStatus(state)}"`,
    );
  }
};

/**
 * The one path by which records change. `getChanges(actionContext)` returns the parts of
 * Records to replace, or throws RuleError. The state changes only after the write has
 * succeeded, so a screen never shows a record that is not stored. Resolves whether anything changed.
 */
export const commitRecords =
  getChanges =>
  (dispatch, getState, { clock, storage, writeQueue }) =>
    writeQueue.enqueue(async () => {
      assertLoaded(getState());
      const previousRecords = selectRecords(getState());
      const changes = getChanges(getActionContext(getState(), clock.now()));
      if (
        Object.keys(changes).every(
          part => previousRecords[part] === changes[part],
        )
      ) {
        return false;
      }
      const changedRecords = { ...previousRecords, ...changes };
      assertWithinLimits(changedRecords);
      const paidBackIds = listPassIdsToCelebrate(
        previousRecords.ledgers,
        changedRecords,
      );
      const records = {
        ...changedRecords,
        settings: deriveSettings(previousRecords, changedRecords, paidBackIds),
      };
      await (getState().records.isStored
        ? writeRecordChanges(storage, previousRecords, records)
        : replaceRecords(storage, records));
      dispatch(recordsStored(records));
      if (paidBackIds.length > 0) {
        dispatch(celebrationChanged(paidBackIds));
      }
      return true;
    });

/** Commits `applyRule(actionContext, payload)`, and revalues each day that it changes. */
export const commitRule = (applyRule, payload) =>
  commitRecords(context => {
    const { ledgers = context.ledgers, ...otherChanges } = applyRule(
      context,
      payload,
    );
    return {
      ...otherChanges,
      ledgers: revalueChangedDays(context.catalog, context.ledgers, ledgers),
    };
  });

export const updateSettings = changes =>
  commitRecords(({ settings }) => ({
    settings: mergeChanges(settings, changes),
  }));

export const dismissPrompt = promptId =>
  commitRecords(({ settings }) => ({
    settings: mergeChanges(settings, {
      dismissedPromptIds: toggleItem(
        settings.dismissedPromptIds,
        promptId,
        true,
      ),
    }),
  }));

/** Does nothing where the data was erased after `installId` was read. */
export const updateDeliveryLog = (installId, changes) =>
  commitRecords(({ settings, deliveryLog }) =>
    settings.installId === installId
      ? { deliveryLog: mergeChanges(deliveryLog, changes) }
      : {},
  );
