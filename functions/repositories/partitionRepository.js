// Synchronous, as the CSV parser's callbacks are. Only commands use it.
import {
  appendFileSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const MAX_BUFFERED_ROWS = 20000;

const createDatePartitions = directory => {
  const bufferedLines = new Map();
  let bufferedRowCount = 0;

  const flushBuffer = () => {
    for (const [date, lines] of bufferedLines) {
      appendFileSync(path.join(directory, date), `${lines.join('\n')}\n`);
    }
    bufferedLines.clear();
    bufferedRowCount = 0;
  };

  return {
    addRows(rows) {
      for (const row of rows) {
        if (!bufferedLines.has(row.date)) {
          bufferedLines.set(row.date, []);
        }
        bufferedLines.get(row.date).push(JSON.stringify(row));
      }
      bufferedRowCount += rows.length;
      if (bufferedRowCount >= MAX_BUFFERED_ROWS) {
        flushBuffer();
      }
    },

    listDates() {
      flushBuffer();
      return readdirSync(directory).sort();
    },

    readRows(date) {
      flushBuffer();
      return readFileSync(path.join(directory, date), 'utf8')
        .trimEnd()
        .split('\n')
        .map(line => JSON.parse(line));
    },
  };
};

/**
 * Runs `task(partitions)`, which groups rows by their `date` in temporary files. So rows
 * can arrive in any order while memory holds only one date's.
 */
export const runWithDatePartitions = async task => {
  const directory = mkdtempSync(path.join(tmpdir(), 'gateworth-waits-'));
  try {
    return await task(createDatePartitions(directory));
  } finally {
    rmSync(directory, { recursive: true });
  }
};
