import { listUnique } from '../../utils/collections';
import { forEachInSteps, RECORDS_PER_STEP } from '../../utils/tasks';
import {
  indexByDate,
  listActivities,
  listOnDate,
} from '../records/activityService';
import { indexLedgers } from '../records/ledgerService';
import { countLoggedRecords } from '../records/limitService';
import { revalueChangedDays } from '../visits/dayValueService';
import { getFirstVisitDate } from '../visits/parkingService';

const sliceLedger = (ledger, dates) => ({
  ...ledger,
  visits: dates.flatMap(date => listOnDate(ledger.visits, date)),
  redemptions: dates.flatMap(date => listOnDate(ledger.redemptions, date)),
});

/** Yields Sets of dates that hold about RECORDS_PER_STEP activities. */
function* batchDates(activityCountsByDate) {
  let dates = new Set();
  let batchCount = 0;
  for (const [date, activityCount] of activityCountsByDate) {
    dates.add(date);
    batchCount += activityCount;
    if (batchCount >= RECORDS_PER_STEP) {
      yield dates;
      dates = new Set();
      batchCount = 0;
    }
  }
  yield dates;
}

/** A list or ledger without a replacement keeps its identity, so that it is not written again. */
const replaceInLedger = (ledger, activitiesById) => {
  const replaceInList = activities => {
    const replacements = activities.map(activity =>
      activitiesById.get(activity.id),
    );
    return replacements.some(
      (activity, index) => activity !== activities[index],
    )
      ? replacements
      : activities;
  };
  const visits = replaceInList(ledger.visits);
  const redemptions = replaceInList(ledger.redemptions);
  return visits === ledger.visits && redemptions === ledger.redemptions
    ? ledger
    : { ...ledger, visits, redemptions };
};

/**
 * A generator with the result of revalueChangedDays, for ledgers of the same passes. A day's
 * amounts depend only on that day and on each pass's first visit, so a step gets only those.
 */
export function* revalueInSteps(catalog, previousLedgers, ledgers) {
  const forEachLedger = visitLedger =>
    forEachInSteps(Object.values(ledgers), visitLedger, countLoggedRecords);
  const firstDatesByPassId = {};
  const activityCountsByDate = new Map();
  yield* forEachLedger(ledger => {
    const { pass, visits, redemptions } = ledger;
    firstDatesByPassId[pass.id] = [previousLedgers[pass.id], ledger].map(
      getFirstVisitDate,
    );
    [...indexByDate(visits), ...indexByDate(redemptions)].forEach(
      ([date, { length }]) =>
        activityCountsByDate.set(
          date,
          (activityCountsByDate.get(date) ?? 0) + length,
        ),
    );
  });

  const activitiesById = new Map();
  for (const dates of batchDates(activityCountsByDate)) {
    const [previousSlices, slices] = [previousLedgers, ledgers].map(source =>
      indexLedgers(
        Object.values(source).map(ledger =>
          sliceLedger(
            ledger,
            listUnique([...dates, ...firstDatesByPassId[ledger.pass.id]]),
          ),
        ),
      ),
    );
    const isRevalued = (_resortId, date) => dates.has(date);
    Object.values(
      revalueChangedDays(catalog, previousSlices, slices, isRevalued),
    )
      .flatMap(listActivities)
      .filter(activity => dates.has(activity.date))
      .forEach(activity => activitiesById.set(activity.id, activity));
    yield;
  }

  const ledgerList = [];
  yield* forEachLedger(ledger =>
    ledgerList.push(replaceInLedger(ledger, activitiesById)),
  );
  return indexLedgers(ledgerList);
}
