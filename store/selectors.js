import { createSelector } from '@reduxjs/toolkit';
import { getParkDate } from '../functions/contract/parkTime';
import { getTonightDate } from '../services/nights/seasonService';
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

export const selectToday = state => getParkDate(selectNow(state));

export const selectTonightDate = state => getTonightDate(selectNow(state));

export const selectIsPro = state =>
  hasPro(selectSettings(state), selectNow(state));

export const selectHasCatalog = createSelector(
  [selectCatalog],
  catalog => Object.keys(catalog.parks).length > 0,
);

export const selectIsRefreshing = state =>
  ['idle', 'pending'].includes(selectRefreshStatus(state));

/** The time of the older of the last good catalog and park-day replies, or null. */
export const selectUpdatedAt = ({
  parkDays: { fetchedAt, catalogCheckedAt },
}) =>
  fetchedAt && catalogCheckedAt
    ? Math.min(fetchedAt, catalogCheckedAt)
    : catalogCheckedAt;

// Android reports "denied" before the first request too.
export const selectNotificationPermission = state => {
  const permission = state.transient.notificationPermission;
  return permission === 'denied' &&
    !selectSettings(state).hasAskedForNotifications
    ? 'undetermined'
    : permission;
};

/** What the services need to answer a screen. It changes with the day, not the minute. */
export const selectContext = createSelector(
  [selectLedgers, selectCatalog, selectToday, selectTonightDate, selectIsPro],
  (ledgers, catalog, today, tonightDate, isPro) => ({
    ledgers,
    catalog,
    today,
    tonightDate,
    isPro,
  }),
);

/** What the services need to make a change at the instant `now`. */
export const getChangeContext = (state, now) => ({
  ...selectRecords(state),
  catalog: selectCatalog(state),
  parkDays: selectCachedParkDays(state),
  now,
  today: getParkDate(now),
  isPro: hasPro(selectSettings(state), now),
});
