// Forecasts crowds from the calendar, corrected by past days. Pure.
// A day is a number of days from today, and a series is a Map from days to points.
// docs/crowds.md explains the method and how its constants were chosen.
import { addDays } from '../contract/calendarDates.js';
import { getCalendarLevel } from './calendarLevelService.js';
import {
  classifyScore,
  computeQuantiles,
  HISTORY_DAY_COUNT,
  MIN_HISTORY_DAY_COUNT,
} from './crowdModelService.js';

// One point is about 1% of the usual waits.
const POINTS_PER_LOG_RATIO = 100;
// 52 weeks, so that weekdays match.
export const YEAR_LAG_DAYS = 364;
const SEASON_RADIUS_DAYS = 14;
const TREND_RADIUS_DAYS = 56;
const SAME_WEEKDAY_WEIGHT = 5;
const DISTANCE_EXPONENT = 1.25;
const KERNEL_PRIOR_WEIGHT = 0.5;
const WEEKDAY_PRIOR_COUNT = 8;
const FORECAST_SPREAD_POINTS = 14;

/** How many past days a forecast can use. */
export const OUTLOOK_HISTORY_DAY_COUNT =
  YEAR_LAG_DAYS + TREND_RADIUS_DAYS + SEASON_RADIUS_DAYS;

const KERNEL_WEIGHTS = Array.from(
  { length: TREND_RADIUS_DAYS + 1 },
  (_, distance) =>
    (distance % 7 === 0 ? SAME_WEEKDAY_WEIGHT : 1) /
    (1 + distance) ** DISTANCE_EXPONENT,
);

const listDays = (startDay, endDay) =>
  Array.from({ length: endDay - startDay }, (_, index) => startDay + index);

const computeSum = values => values.reduce((total, value) => total + value, 0);

const computeMean = values => computeSum(values) / values.length;

const subtractEffect = (series, getEffect) =>
  new Map([...series].map(([day, points]) => [day, points - getEffect(day)]));

/** The weighted mean of `series` around `centerDay`, which tends to 0 where its days are few or far. */
const computeKernelMean = (series, centerDay, radius) => {
  let total = 0;
  let totalWeight = KERNEL_PRIOR_WEIGHT;
  for (let offset = -radius; offset <= radius; offset += 1) {
    const points = series.get(centerDay + offset);
    if (points !== undefined) {
      const weight = KERNEL_WEIGHTS[Math.abs(offset)];
      total += weight * points;
      totalWeight += weight;
    }
  }
  return total / totalWeight;
};

/** Returns a function that gives the mean of `series` on a day's weekday. */
const fitWeekdayMeans = series => {
  const getWeekdayIndex = day => ((day % 7) + 7) % 7;
  const overallMean = series.size > 0 ? computeMean([...series.values()]) : 0;
  const samples = Array.from({ length: 7 }, () =>
    Array(WEEKDAY_PRIOR_COUNT).fill(overallMean),
  );
  series.forEach((points, day) => samples[getWeekdayIndex(day)].push(points));
  const means = samples.map(computeMean);
  return day => means[getWeekdayIndex(day)];
};

const averageSeries = seriesList => {
  const days = new Set(seriesList.flatMap(series => [...series.keys()]));
  return new Map(
    [...days].map(day => [
      day,
      computeMean(seriesList.flatMap(series => series.get(day) ?? [])),
    ]),
  );
};

/** Empty for a park with fewer than MIN_HISTORY_DAY_COUNT days. */
const readHistory = (ratiosByDate, datesByDay) => {
  const entries = [...datesByDay]
    .filter(([day, date]) => day < 0 && ratiosByDate?.[date])
    .map(([day, date]) => [
      day,
      POINTS_PER_LOG_RATIO * Math.log(ratiosByDate[date]),
    ]);
  return new Map(entries.length < MIN_HISTORY_DAY_COUNT ? [] : entries);
};

/** The base level is the calendar's, plus the park's usual departure from it on that weekday. */
const fitBaseModel = (park, ratiosByDate, datesByDay) => {
  const history = readHistory(ratiosByDate, datesByDay);
  const calendar = new Map(
    [...datesByDay].map(([day, date]) => [day, getCalendarLevel(park, date)]),
  );
  const getWeekdayMean = fitWeekdayMeans(
    subtractEffect(history, day => calendar.get(day)),
  );
  const getBaseLevel = day => calendar.get(day) + getWeekdayMean(day);
  return {
    park,
    history,
    getBaseLevel,
    residuals: subtractEffect(history, getBaseLevel),
  };
};

// A water park's seasons follow the weather, unlike those of the theme parks beside it.
const haveSameSeasons = (first, second) =>
  first.resortId === second.resortId &&
  first.isWaterPark === second.isWaterPark;

/** Returns a function that gives a day's base level, corrected by last year and by recent weeks. */
const fitLevels = ({ park, getBaseLevel, residuals }, allModels) => {
  const resortResiduals = averageSeries(
    allModels
      .filter(model => haveSameSeasons(model.park, park))
      .map(model => model.residuals),
  );
  const seasonResiduals = averageSeries([residuals, resortResiduals]);
  const getSeasonEffect = day =>
    computeKernelMean(seasonResiduals, day - YEAR_LAG_DAYS, SEASON_RADIUS_DAYS);
  const trendResiduals = subtractEffect(residuals, getSeasonEffect);
  return day =>
    getBaseLevel(day) +
    getSeasonEffect(day) +
    computeKernelMean(trendResiduals, day, TREND_RADIUS_DAYS);
};

// Real days vary more than forecasts do, so a day without waits is sampled above and below its forecast.
const computeQuartiles = (history, getLevel) =>
  computeQuantiles(
    listDays(-HISTORY_DAY_COUNT, 0).flatMap(day => {
      const level = history.get(day) ?? getLevel(day);
      const spread = history.has(day) ? 0 : FORECAST_SPREAD_POINTS;
      return [level - spread, level + spread];
    }),
    [0.25, 0.75],
  );

/**
 * Forecasts `dayCount` days from `today`. `dailyRatios` holds past waits relative to the
 * usual, as { [parkId]: { [date]: ratio } }. Returns { [parkId]: { [date]: { outlook, ratio } } },
 * without the `parks` that have neither levels nor history.
 */
export const forecastCrowds = ({ parks, dailyRatios, today, dayCount }) => {
  const datesByDay = new Map(
    listDays(-OUTLOOK_HISTORY_DAY_COUNT, dayCount).map(day => [
      day,
      addDays(today, day),
    ]),
  );
  const models = parks
    .map(park => fitBaseModel(park, dailyRatios[park.id], datesByDay))
    .filter(
      ({ park, history }) =>
        park.monthLevels || park.weekdayLevels || history.size > 0,
    );

  const forecastPark = model => {
    const getLevel = fitLevels(model, models);
    const thresholds = computeQuartiles(model.history, getLevel);
    return Object.fromEntries(
      listDays(0, dayCount).map(day => {
        const level = getLevel(day);
        return [
          datesByDay.get(day),
          {
            outlook: classifyScore(level, thresholds),
            ratio: Math.exp(level / POINTS_PER_LOG_RATIO),
          },
        ];
      }),
    );
  };
  return Object.fromEntries(
    models.map(model => [model.park.id, forecastPark(model)]),
  );
};
