import { groupDigits } from '../../utils/money';
import { MAX_LOGGED_RECORD_COUNT } from '../records/limitService';
import { RuleError } from '../records/ruleError';

export const MAX_FILE_MEGABYTES = 30;
const MAX_UNZIPPED_MEGABYTES = 50;
const MAX_COLUMN_COUNT = 100;
const MAX_WORKBOOK_PART_COUNT = 1000;
// Leaves room for titles, totals and a workbook's other worksheets.
const MAX_ROW_COUNT = 2 * MAX_LOGGED_RECORD_COUNT;
// Above Excel's 1,048,576 rows, all of which it can save as empty lines.
const MAX_LINE_COUNT = 1100000;

const createLimitCheck = (maxValue, message) => value => {
  if (value > maxValue) {
    throw new RuleError(message);
  }
};

export const assertRowCount = createLimitCheck(
  MAX_ROW_COUNT,
  `This file has too many rows. The limit is ${groupDigits(MAX_ROW_COUNT)}.`,
);

export const assertLineCount = createLimitCheck(
  MAX_LINE_COUNT,
  `This file has too many lines, counting empty ones. The limit is ${groupDigits(MAX_LINE_COUNT)}.`,
);

export const assertColumnCount = createLimitCheck(
  MAX_COLUMN_COUNT,
  `This file has too many columns. The limit is ${MAX_COLUMN_COUNT}.`,
);

export const assertUnzippedByteCount = createLimitCheck(
  MAX_UNZIPPED_MEGABYTES * 1024 * 1024,
  `This workbook is over ${MAX_UNZIPPED_MEGABYTES} MB once unpacked. Save your visits as CSV and try again.`,
);

export const assertWorkbookPartCount = createLimitCheck(
  MAX_WORKBOOK_PART_COUNT,
  `This workbook has over ${groupDigits(MAX_WORKBOOK_PART_COUNT)} tabs, pictures and other parts. Save your visits as CSV and try again.`,
);
