import { createHash } from 'node:crypto';
import {
  addDays,
  getWeekday,
  listDates,
} from '../../functions/contract/calendarDates.js';
import { buildParkDay, isOpenAt } from '../../functions/contract/parkDays.js';
import {
  getParkDate,
  getParkTime,
  toTimestamp,
} from '../../functions/contract/parkTime.js';
import { MIN_HISTORY_DAY_COUNT } from '../../functions/services/crowdModelService.js';
import { TEST_FEED_KEY } from './testKeys.mjs';

const PEAK_MINUTES_BY_RIDE = { Coaster: 80, 'Dark ride': 45, Carousel: 20 };
const PEAK_HOUR = 14;
const HOURLY_TIMES = Array.from(
  { length: 24 },
  (_, hour) => `${String(hour).padStart(2, '0')}:00`,
);
// From Sunday. A weekly pattern gives every week's outlook some quieter and busier days.
const WEEKDAY_CROWD_FACTORS = [1.05, 1, 0.75, 0.7, 0.95, 1.1, 1.45];
const CROWD_FACTOR_NOISE = 0.1;
// Quiet, normal and packed, against those past days.
const CURRENT_CROWD_FACTORS = [0.35, 1, 1.8];

const getPastCrowdFactor = (parkId, date) => {
  const [hashByte] = createHash('sha256')
    .update(parkId + date)
    .digest();
  return (
    WEEKDAY_CROWD_FACTORS[getWeekday(date)] +
    CROWD_FACTOR_NOISE * (hashByte / 255 - 0.5)
  );
};

const simulateRides = (time, crowdFactor) => {
  const hourFactor = 1 - Math.abs(parseInt(time, 10) - PEAK_HOUR) / 20;
  return Object.entries(PEAK_MINUTES_BY_RIDE).map(([ride, peakMinutes]) => ({
    ride,
    minutes: Math.round(peakMinutes * hourFactor * crowdFactor),
  }));
};

/** Returns rows for loadHistory. A date's rows are the same on every run. */
export const buildSampleHistory = (parks, today) =>
  listDates(addDays(today, -MIN_HISTORY_DAY_COUNT), addDays(today, -1)).flatMap(
    date =>
      parks.flatMap(park => {
        const parkDay = buildParkDay(park, date);
        const crowdFactor = getPastCrowdFactor(park.id, date);
        return HOURLY_TIMES.filter(time => isOpenAt(parkDay, time)).flatMap(
          time =>
            simulateRides(time, crowdFactor).map(wait => ({
              ...wait,
              park: park.id,
              date,
              time,
            })),
        );
      }),
  );

/** Returns today's waits up to `now`. The server ignores those of parks that are closed. */
export const buildSampleWaits = (parks, now) => {
  const currentTime = getParkTime(now);
  return [
    ...HOURLY_TIMES.filter(time => time < currentTime),
    currentTime,
  ].flatMap(time => {
    const timestamp = new Date(
      toTimestamp(getParkDate(now), time),
    ).toISOString();
    return parks.flatMap(({ id }, index) =>
      simulateRides(
        time,
        CURRENT_CROWD_FACTORS[index % CURRENT_CROWD_FACTORS.length],
      ).map(wait => ({ ...wait, parkId: id, time: timestamp })),
    );
  });
};

export const postWaits = async (serverUrl, waits) => {
  const response = await fetch(`${serverUrl}/waitTimes`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${TEST_FEED_KEY}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({ waits }),
  });
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`waitTimes returned ${response.status}: ${body}`);
  }
};
