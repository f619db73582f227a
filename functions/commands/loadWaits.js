import { readFile } from 'node:fs/promises';
import { addDays } from '../contract/calendarDates.js';
import { getParkDate } from '../contract/parkTime.js';
import {
  HISTORY_DAY_COUNT,
  MIN_HISTORY_DAY_COUNT,
} from '../services/crowdModelService.js';
import { readWaitsCsv } from '../services/waitCsvService.js';
import { runCommand } from './runCommand.js';

await runCommand(async ({ waitService }, { positionals }) => {
  if (positionals.length !== 1) {
    throw new Error('Usage: loadWaits.js --project PROJECT_ID WAITS.csv');
  }
  const rows = readWaitsCsv(await readFile(positionals[0], 'utf8'));
  const { rowCount, dates } = await waitService.loadHistory(rows);
  const startDate = addDays(getParkDate(Date.now()), -HISTORY_DAY_COUNT);
  const recentDayCount = dates.filter(date => date >= startDate).length;
  return [
    `Loaded ${rowCount} rows on ${dates.length} days.`,
    `Skipped ${rows.length - rowCount} rows of closed rides, today or later dates.`,
    `${recentDayCount} of the days are in the past year; a park needs ${MIN_HISTORY_DAY_COUNT} for a crowd word.`,
  ].join('\n');
});
