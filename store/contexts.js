import { createSelector, nanoid } from '@reduxjs/toolkit';
import { getParkDate, getTonightDate } from '../functions/contract/parkTime';
import { hasPro } from '../services/passes/subscriptionService';
import {
  selectCatalog,
  selectIsPro,
  selectLedgers,
  selectParkDays,
  selectRecords,
  selectToday,
  selectTonightDate,
} from './selectors';

const RECORD_ID_LENGTH = 12;

// The prefix is needed because nanoid can start with "__", which IdSchema reserves.
export const createRecordId = () => `r${nanoid(RECORD_ID_LENGTH - 1)}`;

/**
 * @typedef {object} ViewContext What the services need to answer a screen. It changes with the
 * day, not the minute.
 * @property {Object<string, Ledger>} ledgers
 * @property {object[]} holders
 * @property {object[]} ownHouses
 * @property {object[]} plannedVisits
 * @property {Catalog} catalog
 * @property {ParkDays} parkDays
 * @property {string} today
 * @property {string} tonightDate
 * @property {boolean} isPro
 */

export const createViewContextSelector = selectContextLedgers =>
  createSelector(
    [
      selectContextLedgers,
      state => selectRecords(state).holders,
      state => selectRecords(state).ownHouses,
      state => selectRecords(state).plannedVisits,
      selectCatalog,
      selectParkDays,
      selectToday,
      selectTonightDate,
      selectIsPro,
    ],
    (
      ledgers,
      holders,
      ownHouses,
      plannedVisits,
      catalog,
      parkDays,
      today,
      tonightDate,
      isPro,
    ) => ({
      ledgers,
      holders,
      ownHouses,
      plannedVisits,
      catalog,
      parkDays,
      today,
      tonightDate,
      isPro,
    }),
  );

/** @returns {ViewContext} */
export const selectViewContext = createViewContextSelector(selectLedgers);

/**
 * @typedef {ViewContext} ActionContext What the services need to act at one instant.
 * @property {number} now Epoch milliseconds.
 * @property {object} settings
 * @property {object} deliveryLog
 * @property {() => string} createId
 */

/** @returns {ActionContext} */
export const getActionContext = (state, now) => {
  const { settings, deliveryLog } = selectRecords(state);
  return {
    ...selectViewContext(state),
    // The state's clock stands still in the background.
    today: getParkDate(now),
    tonightDate: getTonightDate(now),
    isPro: hasPro(settings, now),
    now,
    settings,
    deliveryLog,
    createId: createRecordId,
  };
};
