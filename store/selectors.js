import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { getParkDate, getTonightDate } from '../functions/contract/parkTime';
import { hasPro } from '../services/passes/subscriptionService';

export const selectLoadStatus = state => state.records.status;
export const selectRecords = state => state.records.data;
export const selectLedgers = state => selectRecords(state).ledgers;
export const selectSettings = state => selectRecords(state).settings;
export const selectCatalog = state => state.catalog.index;
export const selectCachedParkDays = state => state.parkDays.index;
export const selectNow = state => state.transient.now;
export const selectRefreshStatus = state => state.transient.refreshStatus;
export const selectPendingLink = state => state.transient.pendingLink;
export const selectLocationPermission = state =>
  state.transient.locationPermission;

// Only the latest instant is kept: the default cache would grow by one entry a minute.
const createClockSelector = getValue => {
  const getMemoizedValue = lruMemoize(getValue);
  return state => getMemoizedValue(selectNow(state));
};

export const selectToday = createClockSelector(getParkDate);

export const selectTonightDate = createClockSelector(getTonightDate);

export const selectParkDays = createSelector(
  [selectCachedParkDays, state => state.parkDays.year],
  (index, year) => ({ index, year }),
);

export const selectIsPro = state =>
  hasPro(selectSettings(state), selectNow(state));

export const selectHasCatalog = createSelector(
  [selectCatalog],
  catalog => Object.keys(catalog.parks).length > 0,
);

export const selectIsRefreshing = state =>
  ['idle', 'pending'].includes(selectRefreshStatus(state));

/** The time of the oldest of the last good catalog and park-day replies, or null. */
export const selectUpdatedAt = ({
  parkDays: { fetchedAt, yearCheckedAt, catalogCheckedAt },
}) =>
  catalogCheckedAt &&
  Math.min(...[fetchedAt, yearCheckedAt, catalogCheckedAt].filter(Boolean));

// Android reports "denied" before the first request too.
export const selectNotificationPermission = state => {
  const permission = state.transient.notificationPermission;
  return permission === 'denied' &&
    !selectSettings(state).hasAskedForNotifications
    ? 'undetermined'
    : permission;
};

/** True for a copy in the phone's backup that this install did not write. */
export const selectHasFoundDeviceBackup = state =>
  state.transient.hasDeviceBackup &&
  selectSettings(state).deviceBackup === 'unanswered';
