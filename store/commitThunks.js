import { nanoid } from '@reduxjs/toolkit';
import { listPassIdsToCelebrate } from '../services/payback/paybackService';
import { assertWithinLimits } from '../services/records/ledgerService';
import { recordsStored } from './recordsSlice';
import { writeRecordChanges } from './recordStorage';
import { getChangeContext, selectLoadStatus, selectRecords } from './selectors';
import { celebrationChanged } from './transientSlice';

const RECORD_ID_LENGTH = 12;

// The prefix is needed because nanoid can start with "__", which IdSchema reserves.
export const createRecordId = () => `r${nanoid(RECORD_ID_LENGTH - 1)}`;

// Keeps the object's identity where nothing differs, so that it is not written again.
export const mergeChanges = (value, changes) =>
  Object.keys(changes).every(
    key => JSON.stringify(value[key]) === JSON.stringify(changes[key]),
  )
    ? value
    : { ...value, ...changes };

const markCelebrated = (records, passIds) => {
  const heldIds = records.settings.celebratedPassIds.filter(
    passId => records.ledgers[passId],
  );
  return {
    ...records,
    settings: mergeChanges(records.settings, {
      celebratedPassIds: [...heldIds, ...passIds],
    }),
  };
};

const assertLoaded = state => {
  if (selectLoadStatus(state) !== 'ready') {
    throw new Error(
      `Cannot write records while the load status is "${selectLoadStatus(state)}"`,
    );
  }
};

/**
 * The one path by which records change. `getChanges(context)` returns the parts
 * to replace, or throws RuleError. The state changes only after the write has
 * succeeded, so a screen never shows a record that is not stored.
 */
export const commitRecords =
  getChanges =>
  (dispatch, getState, { clock, storage, writeQueue }) =>
    writeQueue.enqueue(async () => {
      assertLoaded(getState());
      const previousRecords = selectRecords(getState());
      const changedRecords = {
        ...previousRecords,
        ...getChanges(getChangeContext(getState(), clock.now())),
      };
      if (
        Object.keys(previousRecords).every(
          part => previousRecords[part] === changedRecords[part],
        )
      ) {
        return;
      }
      assertWithinLimits(Object.values(changedRecords.ledgers));
      const paidBackIds = listPassIdsToCelebrate(
        previousRecords.ledgers,
        changedRecords,
      );
      const nextRecords = markCelebrated(changedRecords, paidBackIds);
      await writeRecordChanges(storage, previousRecords, nextRecords);
      dispatch(recordsStored(nextRecords));
      if (paidBackIds.length > 0) {
        dispatch(celebrationChanged(paidBackIds));
      }
    });

export const updateSettings = changes =>
  commitRecords(({ settings }) => ({
    settings: mergeChanges(settings, changes),
  }));

/** Does nothing where the data was erased after `installId` was read. */
export const updateDeliveryLog = (installId, changes) =>
  commitRecords(({ settings, deliveryLog }) =>
    settings.installId === installId
      ? { deliveryLog: mergeChanges(deliveryLog, changes) }
      : {},
  );
