import fc from 'fast-check';
import { addDays } from '../../../functions/contract/calendarDates';
import {
  buildBaseline,
  determineCrowdWord,
  MIN_HISTORY_DAY_COUNT,
} from '../../../functions/services/crowdModelService';
import {
  groupObservations,
  mergeReadings,
} from '../../../functions/services/readingService';

const TODAY = '2027-01-08';
const NOON_MINUTES_BY_RIDE = { coaster: 100, carousel: 10 };
const FACTORS_BY_HOUR = [
  [9, 0.3],
  [12, 1],
  [15, 0.8],
];

const createReadings = crowdFactor =>
  FACTORS_BY_HOUR.flatMap(([hour, hourFactor]) =>
    Object.entries(NOON_MINUTES_BY_RIDE).map(([ride, minutes]) => ({
      ride,
      hour,
      minutes: minutes * hourFactor * crowdFactor,
    })),
  );

/** Days before TODAY, newest first, with crowd factors from 0.5 to 1.5. */
const createHistory = dayCount =>
  Array.from({ length: dayCount }, (_, index) => ({
    date: addDays(TODAY, -1 - index),
    readings: createReadings(0.5 + ((index + 5) % 11) / 10),
  }));

const removeCoaster = readings =>
  readings.filter(({ ride }) => ride !== 'coaster');

describe('determineCrowdWord', () => {
  const baseline = buildBaseline(createHistory(365), TODAY);

  describe.each([
    [0.55, 'quiet'],
    [1, 'normal'],
    [1.45, 'packed'],
  ])('at %d times the usual waits', (crowdFactor, expectedWord) => {
    const readings = createReadings(crowdFactor);

    it.each([9, 12, 15])(`is ${expectedWord} at hour %i`, hour => {
      expect(determineCrowdWord(baseline, readings, hour)).toBe(expectedWord);
    });

    it('is unchanged when the top ride is closed', () => {
      expect(determineCrowdWord(baseline, removeCoaster(readings), 12)).toBe(
        expectedWord,
      );
    });

    it('is unchanged when the top ride reopens after six months', () => {
      const history = createHistory(365).map((day, index) =>
        index < 180 ? { ...day, readings: removeCoaster(day.readings) } : day,
      );
      expect(
        determineCrowdWord(buildBaseline(history, TODAY), readings, 12),
      ).toBe(expectedWord);
    });

    it('is unchanged by a ride without history', () => {
      expect(
        determineCrowdWord(
          baseline,
          [...readings, { ride: 'new', hour: 12, minutes: 300 }],
          12,
        ),
      ).toBe(expectedWord);
    });
  });

  it.each([
    [0, null],
    [MIN_HISTORY_DAY_COUNT - 1, null],
    [MIN_HISTORY_DAY_COUNT, 'normal'],
  ])('with %i days of history is %s', (dayCount, expectedWord) => {
    expect(
      determineCrowdWord(
        buildBaseline(createHistory(dayCount), TODAY),
        createReadings(1),
        12,
      ),
    ).toBe(expectedWord);
  });

  it.each([
    [9, 'packed'],
    [20, 'normal'],
  ])(
    'at hour %i, a busy normal day with a packed outlook is %s',
    (hour, expectedWord) => {
      expect(
        determineCrowdWord(
          { ...baseline, expectedRatio: 2 },
          createReadings(1.2),
          hour,
        ),
      ).toBe(expectedWord);
    },
  );

  it('is null without a reading', () => {
    expect(determineCrowdWord(baseline, [], 12)).toBeNull();
  });
});

describe('buildBaseline', () => {
  it('uses only the 365 days before the date', () => {
    const laterDays = [0, 1].map(offset => ({
      date: addDays(TODAY, offset),
      readings: createReadings(5),
    }));
    expect(buildBaseline([...createHistory(500), ...laterDays], TODAY)).toEqual(
      buildBaseline(createHistory(365), TODAY),
    );
  });
});

describe('mergeReadings', () => {
  const toReadings = observations =>
    groupObservations(
      observations.map(fields => ({ parkId: 'epcot', date: TODAY, ...fields })),
    )[TODAY].epcot;

  it('does not depend on order or repeats', () => {
    const arbitraryObservation = fc.record({
      ride: fc.constantFrom('a', 'b'),
      time: fc.constantFrom('09:00', '09:30', '10:00'),
      minutes: fc.integer({ min: 1, max: 99 }),
    });
    fc.assert(
      fc.property(
        fc.array(arbitraryObservation, { minLength: 1 }).map(toReadings),
        readings => {
          const repeatedReadings = mergeReadings(
            mergeReadings([], [...readings].reverse()),
            readings.slice(1),
          );
          expect(new Set(repeatedReadings)).toEqual(
            new Set(mergeReadings([], readings)),
          );
        },
      ),
      { seed: 6 },
    );
  });

  it.each([
    ['Soarin’', 'SOARIN'],
    ['12', '12.0'],
  ])('treats %s and %s as one ride', (...rides) => {
    const readings = toReadings(
      rides.map(ride => ({ ride, time: '09:00', minutes: 5 })),
    );
    expect(mergeReadings([], readings)).toHaveLength(1);
  });
});
