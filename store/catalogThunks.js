import { addDays } from '../functions/contract/calendarDates';
import { getParkDate } from '../functions/contract/parkTime';
import { indexCatalog } from '../services/catalog/catalogService';
import {
  FORECAST_DAY_COUNT,
  indexParkDays,
  packParkDays,
} from '../services/parks/parkDayService';
import { catalogReceived } from './catalogSlice';
import { parkDataReceived } from './parkDaysSlice';
import { selectHasCatalog, selectRefreshStatus } from './selectors';
import { clockTicked, refreshStatusChanged } from './transientSlice';

// Yesterday, whose hours can run past midnight; today; the forecast; and one day more for after midnight.
const NEAR_DAY_COUNT = FORECAST_DAY_COUNT + 3;
// The rest of the year ahead.
const LATER_DAY_COUNT = 350;

const getNearStartDate = clock => addDays(getParkDate(clock.now()), -1);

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
    dispatch(parkDataReceived({ catalogCheckedAt: clock.now() }));
  };

// The later days have no live word, so their reply is usually a 304.
const refreshLaterDays =
  () =>
  async (dispatch, getState, { catalogRepository, clock }) => {
    const startDate = addDays(getNearStartDate(clock), NEAR_DAY_COUNT);
    const reply = await catalogRepository.fetchParkDays(
      startDate,
      LATER_DAY_COUNT,
      getState().parkDays.yearEtag,
    );
    dispatch(
      parkDataReceived({
        ...(reply && {
          year: packParkDays(reply.records, startDate),
          yearEtag: reply.etag,
        }),
        yearCheckedAt: clock.now(),
      }),
    );
  };

const refreshParkDays =
  () =>
  async (dispatch, getState, { catalogRepository, clock }) => {
    // Without a catalog nothing can show them, and a second timeout would delay the retry button.
    if (!selectHasCatalog(getState())) {
      return;
    }
    const { records } = await catalogRepository.fetchParkDays(
      getNearStartDate(clock),
      NEAR_DAY_COUNT,
    );
    dispatch(
      parkDataReceived({
        index: indexParkDays(records),
        fetchedAt: clock.now(),
      }),
    );
    await dispatch(refreshLaterDays());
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
