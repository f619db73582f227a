import fc from 'fast-check';
import {
  addDays,
  getWeekday,
  listDates,
} from '../../../functions/contract/calendarDates';
import { summarizePark } from '../../../functions/services/historySummaryService';
import { forecastCrowds } from '../../../functions/services/outlookService';

const TODAY = '2027-01-08';
const SATURDAY = 6;
const PARK = { id: 'park', resortId: 'resort', isWaterPark: false };
const FLAT_MONTH_LEVELS = Array(12).fill(50);

const listPastDates = dayCount =>
  listDates(addDays(TODAY, -dayCount), addDays(TODAY, -1));

/** Ratios that vary from 0.9 to 1.1 times `getFactor(date)`. */
const createRatios = (dayCount, getFactor = () => 1) =>
  Object.fromEntries(
    listPastDates(dayCount).map((date, index) => [
      date,
      getFactor(date) * (0.9 + (index % 5) / 20),
    ]),
  );

const forecastYear = (parks, dailyRatios = {}) =>
  forecastCrowds({ parks, dailyRatios, today: TODAY, dayCount: 366 }).park;

describe('from levels alone', () => {
  const forecast = forecastYear([
    { ...PARK, monthLevels: FLAT_MONTH_LEVELS.with(6, 80).with(8, 20) },
  ]);

  it.each([
    ['a quiet month', '2027-09-15', 'quiet'],
    ['a usual month', '2027-06-09', 'normal'],
    ['a busy month', '2027-07-14', 'packed'],
    ['Labor Day, in a quiet month', '2027-09-06', 'normal'],
    ['Thanksgiving', '2027-11-25', 'packed'],
    ['the week after Christmas', '2027-12-28', 'packed'],
  ])('gives %s (%s) the outlook %s', (_description, date, expectedOutlook) => {
    expect(forecast[date].outlook).toBe(expectedOutlook);
  });

  it('reads weekday levels from Sunday', () => {
    const weekForecast = forecastYear([
      { ...PARK, weekdayLevels: [50, 50, 50, 10, 50, 50, 90] },
    ]);
    expect(
      listDates('2027-06-06', '2027-06-12')
        .map(date => weekForecast[date].outlook)
        .join(' '),
    ).toBe('normal normal normal quiet normal normal packed');
  });
});

describe('from history', () => {
  const forecastFromHistory = (dayCount, getFactor) =>
    forecastYear([PARK], { park: createRatios(dayCount, getFactor) });
  const getJuneFactor = date => (date.startsWith('2026-06') ? 2 : 1);

  it.each([
    [0, false],
    [55, false],
    [56, true],
  ])(
    'with %i days and no levels, gives an outlook: %s',
    (dayCount, expected) => {
      expect(Boolean(forecastFromHistory(dayCount))).toBe(expected);
    },
  );

  it('learns a busy weekday', () => {
    const forecast = forecastFromHistory(400, date =>
      getWeekday(date) === SATURDAY ? 2 : 1,
    );
    expect(forecast['2027-06-11'].outlook).toBe('normal');
    expect(forecast['2027-06-12'].outlook).toBe('packed');
  });

  it('prefers last year’s busy month to the level that calls it quiet', () => {
    const forecast = forecastYear(
      [{ ...PARK, monthLevels: FLAT_MONTH_LEVELS.with(5, 20) }],
      { park: createRatios(400, getJuneFactor) },
    );
    expect(forecast['2027-06-15'].outlook).toBe('packed');
  });

  it('carries a quiet week into tomorrow, but not into summer', () => {
    const forecast = forecastFromHistory(400, date =>
      date >= '2027-01-01' ? 0.5 : 1,
    );
    expect(forecast['2027-01-09'].outlook).toBe('quiet');
    expect(forecast['2027-06-15'].outlook).toBe('normal');
  });

  it.each([
    ['a theme park of its resort', {}, true],
    ['another resort', { resortId: 'other' }, false],
    ['a water park', { isWaterPark: true }, false],
  ])(
    'takes a new park’s seasons from %s: %j, %s',
    (_description, fields, expected) => {
      const forecast = forecastYear(
        [PARK, { ...PARK, id: 'older', ...fields }],
        {
          park: createRatios(60),
          older: createRatios(400, getJuneFactor),
        },
      );
      expect(forecast['2027-06-15'].outlook === 'packed').toBe(expected);
    },
  );

  it('is unchanged when the top ride is closed for six months', () => {
    const forecastFromWaits = isCoasterOpen => {
      const days = listPastDates(400).map(date => {
        const factor = getWeekday(date) === SATURDAY ? 2 : 1;
        const carousel = { ride: 'carousel', hour: 12, minutes: 10 * factor };
        const coaster = { ride: 'coaster', hour: 12, minutes: 100 * factor };
        return {
          date,
          readings: isCoasterOpen(date) ? [carousel, coaster] : [carousel],
        };
      });
      return forecastYear([PARK], {
        park: summarizePark(days, TODAY).dailyRatios,
      });
    };
    expect(forecastFromWaits(date => date < '2026-07')).toEqual(
      forecastFromWaits(() => true),
    );
  });
});

it('forecasts a finite ratio for any levels and any gaps in the history', () => {
  const createLevels = length =>
    fc.array(fc.integer({ min: 0, max: 100 }), {
      minLength: length,
      maxLength: length,
    });
  const ratios = fc.dictionary(
    fc.constantFrom(...listPastDates(500)),
    fc.double({ min: 0.01, max: 100, noNaN: true }),
    { maxKeys: 200, size: 'max' },
  );
  fc.assert(
    fc.property(
      createLevels(12),
      createLevels(7),
      ratios,
      (monthLevels, weekdayLevels, park) => {
        const forecast = forecastYear(
          [{ ...PARK, monthLevels, weekdayLevels }],
          { park },
        );
        expect(
          Object.values(forecast).filter(({ ratio }) => Number.isFinite(ratio)),
        ).toHaveLength(366);
      },
    ),
    { seed: 17, numRuns: 50 },
  );
});
