import { createSelector } from '@reduxjs/toolkit';
import { addDays } from '../functions/contract/calendarDates';
import { listHeldParks } from '../services/parks/admissionService';
import {
  describeParkDay,
  describeParkNow,
  groupRowsByResort,
} from '../services/parks/parkDayPresenter';
import { hasClosed, resolveParkDay } from '../services/parks/parkDayService';
import { selectContextWithoutVisits } from './passSelectors';
import { selectNow } from './selectors';

export const selectHeldParks = createSelector(
  [selectContextWithoutVisits],
  context => listHeldParks(context),
);

/** The user's parks today, grouped by resort. */
export const selectHeldParksToday = createSelector(
  [selectContextWithoutVisits, selectHeldParks, selectNow],
  (context, parks, now) =>
    groupRowsByResort(
      context.catalog,
      parks.map(park => describeParkNow(context, park, now)),
    ),
);

/** As selectHeldParksToday for tomorrow. Null until all of those parks have closed. */
export const selectTomorrowOnceClosed = createSelector(
  [selectContextWithoutVisits, selectHeldParks, selectNow],
  (context, parks, now) => {
    const { catalog, parkDays, today } = context;
    return parks.every(park =>
      hasClosed(resolveParkDay(parkDays, park, today), now),
    )
      ? groupRowsByResort(
          catalog,
          parks.map(park => describeParkDay(context, park, addDays(today, 1))),
        )
      : null;
  },
);
