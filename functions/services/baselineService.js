import { addDays } from '../contract/calendarDates.js';
import { getParkDay } from '../contract/operatingDays.js';
import { addCrowdWords } from './crowdWordService.js';
import { combineSummaries, summarizePark } from './historySummaryService.js';
import { OUTLOOK_HISTORY_DAY_COUNT } from './outlookService.js';
import { selectOpenReadings } from './readingService.js';

/** Derives a date's baselines, and the outlook's daily ratios, from the stored waits. */
export const createBaselineService = ({ waitRepository }) => {
  const summarizeHistory = async (index, date) => {
    const summaries = await waitRepository.summarizeHistory(
      addDays(date, -OUTLOOK_HISTORY_DAY_COUNT),
      date,
      (parkId, days) => {
        const openDays = days.map(day => ({
          date: day.date,
          readings: selectOpenReadings(
            getParkDay(index, parkId, day.date),
            day.readings,
          ),
        }));
        return summarizePark(openDays, date);
      },
    );
    return combineSummaries([...index.parks.values()], summaries, date);
  };

  /** Also stores the words of `parkDays`. Returns the stored day. */
  const saveBaselines = async (index, { date, historyVersion, parkDays }) => {
    // Outside the transaction, whose locks Firestore releases after 20 s.
    const summary = await summarizeHistory(index, date);
    // Where history was loaded meanwhile, the loader stores a newer summary.
    const days = await waitRepository.updateDays([date], day =>
      day.historyVersion === historyVersion
        ? addCrowdWords({ ...day, ...summary }, parkDays)
        : day,
    );
    return days[date];
  };

  /** For use after past waits have changed. */
  const rebuildBaselines = async (index, date) => {
    const days = await waitRepository.updateDays([date], day => ({
      ...day,
      baselines: null,
      historyVersion: day.historyVersion + 1,
    }));
    const { historyVersion } = days[date];
    await saveBaselines(index, { date, historyVersion, parkDays: [] });
  };

  return { saveBaselines, rebuildBaselines };
};
