import { createSelector } from '@reduxjs/toolkit';
import { addDays } from '../functions/contract/calendarDates';
import {
  describeParkDay,
  hasClosedForToday,
  listCoveredParks,
} from '../services/parks/parkDayService';
import { selectCurrentPasses } from './passSelectors';
import {
  selectCachedParkDays,
  selectCatalog,
  selectNow,
  selectToday,
} from './selectors';

const selectUnexpiredPasses = createSelector(
  [selectCurrentPasses, selectToday],
  (passes, today) => passes.filter(pass => pass.expiryDate >= today),
);

const selectParkDays = createSelector(
  [state => state.transient.monthParkDays, selectCachedParkDays],
  (monthParkDays, cachedParkDays) => ({ ...monthParkDays, ...cachedParkDays }),
);

/** What the services need to describe a park's day. */
export const selectParkContext = createSelector(
  [selectCatalog, selectParkDays, selectCurrentPasses, selectToday],
  (catalog, parkDays, passes, today) => ({ catalog, parkDays, passes, today }),
);

export const selectUserParks = createSelector(
  [selectCatalog, selectUnexpiredPasses],
  listCoveredParks,
);

const createUserParkDaysSelector = dayOffset =>
  createSelector([selectParkContext, selectUserParks], (context, parks) =>
    parks.map(park =>
      describeParkDay(context, park, addDays(context.today, dayOffset)),
    ),
  );

export const selectUserParksToday = createUserParkDaysSelector(0);

const selectUserParksTomorrow = createUserParkDaysSelector(1);

/** Null until all of the user's parks have closed for the day. */
export const selectTomorrowOnceClosed = state =>
  selectUserParksToday(state).every(({ parkDay }) =>
    hasClosedForToday(parkDay, selectNow(state)),
  )
    ? selectUserParksTomorrow(state)
    : null;
