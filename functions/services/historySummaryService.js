// What the server keeps of the past waits for one date. Pure.
import { buildBaseline, computeDailyRatios } from './crowdModelService.js';
import { forecastCrowds } from './outlookService.js';

/** Reduces one park's `days` ({ date, readings }) to { baseline, dailyRatios } for `date`. */
export const summarizePark = (days, date) => {
  const baseline = buildBaseline(days, date);
  const pastDays = days.filter(day => day.date < date);
  return { baseline, dailyRatios: computeDailyRatios(baseline, pastDays) };
};

/**
 * Turns the results of summarizePark, by park id, into { baselines, dailyRatios }, each by
 * park id. Every baseline gains the outlook's `expectedRatio`, which depends on other parks.
 */
export const combineSummaries = (parks, summaries, date) => {
  const entries = Object.entries(summaries);
  const dailyRatios = Object.fromEntries(
    entries.map(([parkId, summary]) => [parkId, summary.dailyRatios]),
  );
  const forecasts = forecastCrowds({
    parks,
    dailyRatios,
    today: date,
    dayCount: 1,
  });
  const baselines = Object.fromEntries(
    entries.map(([parkId, { baseline }]) => [
      parkId,
      { ...baseline, expectedRatio: forecasts[parkId]?.[date].ratio },
    ]),
  );
  return { baselines, dailyRatios };
};
