import {
  countDaysBetween,
  getMonthEnd,
  getMonthStart,
} from '../functions/contract/calendarDates';
import { getParkDate } from '../functions/contract/parkTime';
import { indexCatalog } from '../services/catalog/catalogService';
import {
  FORECAST_DAY_COUNT,
  indexParkDays,
} from '../services/parks/parkDayService';
import { catalogReceived } from './catalogSlice';
import { catalogChecked, parkDaysReceived } from './parkDaysSlice';
import { selectParkContext } from './parkSelectors';
import { selectHasCatalog, selectRefreshStatus } from './selectors';
import {
  clockTicked,
  monthParkDaysReceived,
  refreshStatusChanged,
} from './transientSlice';

// Today, the forecast, and one day more so that the forecast is whole after midnight.
const CACHED_DAY_COUNT = FORECAST_DAY_COUNT + 2;

const refreshCatalog =
  () =>
  async (dispatch, getState, { catalogRepository, clock }) => {
    const reply = await catalogRepository.fetchCatalog(getState().catalog.etag);
    if (reply) {
      dispatch(
        catalogReceived({
          index: indexCatalog(reply.records),
          etag: reply.etag,
        }),
      );
    }
    dispatch(catalogChecked(clock.now()));
  };

const refreshParkDays =
  () =>
  async (dispatch, getState, { catalogRepository, clock }) => {
    // Without a catalog nothing can show them, and a second timeout would delay the retry button.
    if (!selectHasCatalog(getState())) {
      return;
    }
    const parkDays = await catalogRepository.fetchParkDays(
      getParkDate(clock.now()),
      CACHED_DAY_COUNT,
    );
    dispatch(
      parkDaysReceived({
        index: indexParkDays(parkDays),
        fetchedAt: clock.now(),
      }),
    );
  };

/** Never rejects: a failure leaves the caches as they are and sets the refresh status. */
export const refreshParkData =
  () =>
  async (dispatch, getState, { clock, requestQueue }) => {
    if (selectRefreshStatus(getState()) === 'pending') {
      return;
    }
    dispatch(refreshStatusChanged('pending'));
    const results = await Promise.allSettled([
      requestQueue.enqueue(() => dispatch(refreshCatalog())),
      requestQueue.enqueue(() => dispatch(refreshParkDays())),
    ]);
    dispatch(clockTicked(clock.now()));
    dispatch(
      refreshStatusChanged(
        results.every(({ status }) => status === 'fulfilled')
          ? 'succeeded'
          : 'failed',
      ),
    );
  };

/** Fetches the month that holds `date`, unless that day's hours are already known. */
export const loadParkDaysForDate =
  date =>
  (dispatch, getState, { catalogRepository, requestQueue }) =>
    requestQueue.enqueue(async () => {
      if (
        selectParkContext(getState()).parkDays[date] ||
        selectRefreshStatus(getState()) === 'failed'
      ) {
        return;
      }
      const monthStart = getMonthStart(date);
      try {
        const parkDays = await catalogRepository.fetchParkDays(
          monthStart,
          countDaysBetween(monthStart, getMonthEnd(date)) + 1,
        );
        dispatch(monthParkDaysReceived(indexParkDays(parkDays)));
      } catch {
        // The day shows the park's usual hours, marked as such.
      }
    });
