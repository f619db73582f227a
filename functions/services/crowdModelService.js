// Pure functions that compare a park's day so far with its own past year.
// A reading is { ride, hour, minutes }, at most one for each ride and hour.
// docs/crowds.md explains the method and how its constants were chosen.
import { addDays } from '../contract/calendarDates.js';
import { OPERATING_HOUR_COUNT } from '../contract/operatingDays.js';

export const HISTORY_DAY_COUNT = 365;
export const MIN_HISTORY_DAY_COUNT = 56;
const MIN_SAMPLE_COUNT = 7;

const HOURS = Array.from({ length: OPERATING_HOUR_COUNT }, (_, hour) => hour);
const DAY_END_HOUR = 20;
const MAX_REMAINING_HOURS = 9;
const WEIGHT_PER_REMAINING_HOUR = 0.15;
const MAX_PRIOR_WEIGHT = 0.4;
const MAX_QUANTILE_MARGIN = 0.06;

/** Returns the quantile of `values` at each of `fractions`, by linear interpolation. */
export const computeQuantiles = (values, fractions) => {
  const sorted = Float64Array.from(values).sort();
  return fractions.map(fraction => {
    const position = (sorted.length - 1) * fraction;
    const lower = sorted[Math.floor(position)];
    return lower + (sorted[Math.ceil(position)] - lower) * (position % 1);
  });
};

const countRemainingHours = hour =>
  Math.min(Math.max(DAY_END_HOUR - hour, 0), MAX_REMAINING_HOURS);

/** 1 until 11:00, falling to 0 at DAY_END_HOUR. */
const getUncertainty = hour => countRemainingHours(hour) / MAX_REMAINING_HOURS;

const computeMedianWaits = days => {
  const samples = new Map();
  for (const { readings } of days) {
    for (const { ride, hour, minutes } of readings) {
      if (!samples.has(ride)) {
        samples.set(
          ride,
          HOURS.map(() => []),
        );
      }
      samples.get(ride)[hour].push(minutes);
    }
  }
  const computeMedian = waits =>
    waits.length < MIN_SAMPLE_COUNT ? null : computeQuantiles(waits, [0.5])[0];
  return new Map(
    [...samples].map(([ride, waitsByHour]) => [
      ride,
      waitsByHour.map(computeMedian),
    ]),
  );
};

/**
 * For each hour, the waits so far divided by the same rides' medians for the same
 * hours, or NaN without any. A missing ride is left out of both sums.
 */
const computeRatiosByHour = (medianWaits, readings) => {
  const totals = HOURS.map(() => ({ actual: 0, expected: 0 }));
  for (const { ride, hour, minutes } of readings) {
    const median = medianWaits.get(ride)?.[hour];
    if (median) {
      totals[hour].actual += minutes;
      totals[hour].expected += median;
    }
  }
  let actualSoFar = 0;
  let expectedSoFar = 0;
  return totals.map(({ actual, expected }, hour) => {
    actualSoFar += actual;
    expectedSoFar += expected;
    // The current hour is the best predictor of the remaining ones.
    const extraWeight = WEIGHT_PER_REMAINING_HOUR * countRemainingHours(hour);
    return (
      (actualSoFar + extraWeight * actual) /
      (expectedSoFar + extraWeight * expected)
    );
  });
};

// `expectedRatio` is the outlook's, which a baseline may lack.
const computeScore = (
  ratio,
  { previousDayRatio, expectedRatio = ratio },
  hour,
) => {
  const weight = MAX_PRIOR_WEIGHT * getUncertainty(hour) ** 2;
  return (
    (1 - weight) * ratio + (weight * (previousDayRatio + expectedRatio)) / 2
  );
};

const getPreviousDayRatio = (ratiosByDate, date) =>
  ratiosByDate.get(addDays(date, -1))?.at(-1) || 1;

const computeThresholds = (pastDays, hour) => {
  const scores = pastDays
    .map(day => computeScore(day.ratios[hour], day, hour))
    .filter(Number.isFinite);
  const margin = MAX_QUANTILE_MARGIN * getUncertainty(hour);
  return scores.length < MIN_HISTORY_DAY_COUNT
    ? null
    : computeQuantiles(scores, [0.25 - margin, 0.75 + margin]);
};

/**
 * Summarizes, as JSON-safe data, those of one park's `days` ({ date, readings })
 * that fall in the HISTORY_DAY_COUNT days before `date`.
 */
export const buildBaseline = (days, date) => {
  const startDate = addDays(date, -HISTORY_DAY_COUNT);
  const history = days.filter(day => day.date >= startDate && day.date < date);
  const medianWaits = computeMedianWaits(history);
  const ratiosByDate = new Map(
    history.map(day => [
      day.date,
      computeRatiosByHour(medianWaits, day.readings),
    ]),
  );
  const pastDays = [...ratiosByDate].map(([pastDate, ratios]) => ({
    ratios,
    previousDayRatio: getPreviousDayRatio(ratiosByDate, pastDate),
    // A past day's own ratio takes the place of its outlook.
    expectedRatio: ratios.at(-1),
  }));
  return {
    medianWaits: [...medianWaits],
    previousDayRatio: getPreviousDayRatio(ratiosByDate, date),
    thresholdsByHour: HOURS.map(hour => computeThresholds(pastDays, hour)),
  };
};

/** Returns { [date]: ratio } of the whole day's waits to the baseline's, for the `days` that have one. */
export const computeDailyRatios = (baseline, days) => {
  const medianWaits = new Map(baseline.medianWaits);
  return Object.fromEntries(
    days
      .map(({ date, readings }) => [
        date,
        computeRatiosByHour(medianWaits, readings).at(-1),
      ])
      .filter(([, ratio]) => ratio > 0)
      .map(([date, ratio]) => [date, Number(ratio.toPrecision(3))]),
  );
};

export const classifyScore = (score, [quietBelow, packedAbove]) => {
  if (score < quietBelow) {
    return 'quiet';
  }
  return score > packedAbove ? 'packed' : 'normal';
};

/** Returns the word for a day's `readings` up to `hour`, or null with too little to compare. */
export const determineCrowdWord = (baseline, readings, hour) => {
  const thresholds = baseline.thresholdsByHour[hour];
  const ratio = computeRatiosByHour(new Map(baseline.medianWaits), readings)[
    hour
  ];
  return thresholds && Number.isFinite(ratio)
    ? classifyScore(computeScore(ratio, baseline, hour), thresholds)
    : null;
};
