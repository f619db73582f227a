import { addDays } from '../contract/calendarDates.js';
import { getParkDate } from '../contract/parkTime.js';
import { openCsvFile } from '../repositories/csvFileRepository.js';
import {
  HISTORY_DAY_COUNT,
  MIN_HISTORY_DAY_COUNT,
} from '../services/crowdModelService.js';
import { readWaitsCsv } from '../services/waitCsvService.js';
import { createProgressLogger } from './progressLogger.js';
import { runCommand } from './runCommand.js';

await runCommand(async ({ waitHistoryService }, { positionals }) => {
  if (positionals.length !== 1) {
    throw new Error('Usage: loadWaits.js --project PROJECT_ID WAITS.csv');
  }
  const csvFile = await openCsvFile(positionals[0]);
  const logProgress = createProgressLogger();
  const { rowCount, skippedRowCount, dates } =
    await waitHistoryService.loadHistory(
      onRows => readWaitsCsv(csvFile, onRows, logProgress),
      logProgress,
    );
  const startDate = addDays(getParkDate(Date.now()), -HISTORY_DAY_COUNT);
  const recentDayCount = dates.filter(date => date >= startDate).length;
  return [
    `Loaded ${rowCount} rows on ${dates.length} days.`,
    `Skipped ${skippedRowCount} rows of closed rides, today or later dates.`,
    `${recentDayCount} of the days are in the past year; a park needs ${MIN_HISTORY_DAY_COUNT} for a crowd word.`,
  ].join('\n');
});
