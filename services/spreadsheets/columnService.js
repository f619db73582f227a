// Works out, once for a table, what each column holds and how it is written.
import {
  createColumnFinder,
  normalizeHeader,
} from '../../functions/contract/csvTable';
import { parseDateCell } from '../../functions/contract/dateParser';
import { sumBy } from '../../utils/collections';
import {
  inferDecimalMark,
  isBlankCell,
  parseAmountCell,
} from './amountCellService';
import { COLUMN_NAMES, VALUE_NAMES } from './columnNames';
import { isHistoryExport } from './exportService';

const SAMPLE_ROW_COUNT = 100;
const MIN_RISING_ROW_COUNT = 6;
const PART_ROLES = [
  'ticket',
  'saving',
  'parking',
  'parkingSaving',
  'otherSaving',
];

// These match normalized headers. Several columns can have such a role.
const ROLE_PATTERNS = [
  {
    role: null,
    pattern:
      /total|running|cumulative|sofar|todate|ytd|^net|average|percent|rate$|code/,
  },
  {
    role: 'park',
    pattern: /^(park\d|(first|second|third|1st|2nd|3rd|other)park|hoppedto)$/,
  },
  { role: 'parkingSaving', pattern: /parking.*(sav|discount)|sav.*parking/ },
  {
    role: 'ticket',
    pattern:
      /^(day|1day|oneday)?(ticket|gate|admission|entry)(price|value|cost|fee|savings?)$/,
  },
  { role: 'otherSaving', pattern: /saving|saved|discount/ },
];

/**
 * @typedef {object} Column
 * @property {number} index
 * @property {string} header
 * @property {string} example Its first cell that is not empty.
 * @property {?string} role A key of COLUMN_NAMES, or null where the column is ignored.
 * @property {'.' | ','} decimalMark
 * @property {boolean} [mayBeTotal] It could be either the row's total or a further saving.
 */

const findByRole = (columns, role) =>
  columns.find(column => column.role === role);

export const hasRequiredRoles = columns =>
  Boolean(
    findByRole(columns, 'date') &&
    (findByRole(columns, 'park') ?? findByRole(columns, 'perk')),
  );

/** Returns `columns` with `changes` made to the one at `index`. */
export const changeColumn = (columns, index, changes) =>
  columns.map(column =>
    column.index === index ? { ...column, ...changes } : column,
  );

const isTrueOfMost = (items, predicate) =>
  items.filter(predicate).length > items.length / 2;

const listTexts = (rows, index) =>
  rows
    .map(({ cells }) => cells[index] ?? '')
    .filter(text => !isBlankCell(text));

const getCents = ({ cells }, { index, decimalMark }) =>
  parseAmountCell(cells[index] ?? '', decimalMark).cents ?? 0;

const isDateText = text => {
  const { monthFirst, dayFirst } = parseDateCell(text ?? '');
  return Boolean(monthFirst ?? dayFirst);
};

// "Entry #" and "Discount %" would otherwise match the headers of amounts.
const isCountOrRate = (header, texts) =>
  /%|#\s*$|^#/.test(header) ||
  (['entry', 'ticket'].includes(normalizeHeader(header)) &&
    texts[0] === '1' &&
    /^[12]$/.test(texts[1] ?? '1'));

const findPatternRole = (header, texts) => {
  const role = ROLE_PATTERNS.find(({ pattern }) =>
    pattern.test(normalizeHeader(header)),
  )?.role;
  const hasWords = isTrueOfMost(
    texts,
    text => parseAmountCell(text, '.').error,
  );
  return role && (role === 'park' || !hasWords) ? role : null;
};

const createColumns = (headers, rows) => {
  const width = Math.max(
    headers.length,
    ...rows.map(({ cells }) => cells.length),
  );
  const textLists = Array.from({ length: width }, (_, index) =>
    listTexts(rows, index),
  );
  const usableHeaders = textLists.map((texts, index) =>
    !headers[index] || isCountOrRate(headers[index], texts)
      ? ''
      : headers[index],
  );
  const indexesByRole = createColumnFinder(COLUMN_NAMES)(usableHeaders);
  indexesByRole.date ??= textLists.findIndex(texts =>
    isTrueOfMost(
      texts.slice(0, 5),
      text => !/^\$?\d+([.,]\d+)?$/.test(text) && isDateText(text),
    ),
  );
  return textLists.map((texts, index) => {
    const namedRole = Object.keys(indexesByRole).find(
      role => indexesByRole[role] === index,
    );
    const patternRole = findPatternRole(usableHeaders[index], texts);
    // Two ticket prices are two views of one amount, and must not be added.
    const isSecondTicket =
      patternRole === 'ticket' && (indexesByRole.ticket ??= index) !== index;
    return {
      index,
      header: headers[index] ?? '',
      example: texts[0] ?? '',
      role: namedRole ?? (isSecondTicket ? null : patternRole),
    };
  });
};

/** For each row with an amount in `column`: that amount, and the sum of the row's other amounts. */
const compareWithParts = (columns, column, rows) => {
  const partColumns = columns.filter(
    other => other !== column && PART_ROLES.includes(other.role),
  );
  return rows
    .map(row => ({
      cents: getCents(row, column),
      partsCents: sumBy(partColumns, part => getCents(row, part)),
    }))
    .filter(({ cents }) => cents > 0);
};

/** "Savings" is the entry saving by itself. Beside other amounts it may be their sum, or one more. */
const resolveSavingColumn = (columns, rows) => {
  const saving = findByRole(columns, 'saving');
  const ticket = findByRole(columns, 'ticket');
  if (!saving) {
    const isLoneValue =
      ticket &&
      VALUE_NAMES.map(normalizeHeader).includes(normalizeHeader(ticket.header));
    return isLoneValue
      ? changeColumn(columns, ticket.index, { role: 'saving' })
      : columns;
  }
  const amounts = compareWithParts(columns, saving, rows).filter(
    ({ partsCents }) => partsCents > 0,
  );
  const hasTotal = Boolean(findByRole(columns, 'total'));
  if (isTrueOfMost(amounts, ({ cents, partsCents }) => cents === partsCents)) {
    return changeColumn(columns, saving.index, {
      role: hasTotal ? null : 'total',
    });
  }
  if (!ticket) {
    return columns;
  }
  const isLarger = isTrueOfMost(
    amounts,
    ({ cents, partsCents }) => cents >= partsCents,
  );
  return changeColumn(columns, saving.index, {
    role: isLarger && !hasTotal ? 'total' : 'otherSaving',
    mayBeTotal: !hasTotal && amounts.length > 0,
  });
};

const isRunningTotal = amounts => {
  const hasParts = amounts.some(({ partsCents }) => partsCents > 0);
  const isRising = list =>
    list
      .slice(1)
      .every(
        ({ cents, partsCents }, index) =>
          cents >= list[index].cents + Math.max(partsCents, 1),
      );
  return (
    amounts.length >= (hasParts ? 2 : MIN_RISING_ROW_COUNT) &&
    (isRising(amounts) || isRising([...amounts].reverse()))
  );
};

const ignoreRunningTotal = (columns, rows) => {
  const total = findByRole(columns, 'total');
  const entryColumn =
    findByRole(columns, 'ticket') ?? findByRole(columns, 'saving');
  return total &&
    isRunningTotal(
      compareWithParts(entryColumn ? [entryColumn] : [], total, rows),
    )
    ? changeColumn(columns, total.index, { role: null })
    : columns;
};

/** @returns {Column[]} */
export const inferColumns = (headers, allRows) => {
  const firstRows = allRows.slice(0, SAMPLE_ROW_COUNT);
  const namedColumns = createColumns(headers, firstRows);
  // A row without a date, or with an extra cell, is refused and must not decide a format.
  const dateIndex = findByRole(namedColumns, 'date')?.index;
  const rows = firstRows.filter(
    ({ cells }) =>
      isDateText(cells[dateIndex]) &&
      (headers.length === 0 || cells.length <= headers.length),
  );
  const columns = namedColumns.map(column => ({
    ...column,
    decimalMark: inferDecimalMark(listTexts(rows, column.index)),
  }));
  // An export's total is only a sum, and is out of date once the user edits an amount.
  return isHistoryExport(headers)
    ? changeColumn(columns, findByRole(columns, 'total')?.index, { role: null })
    : resolveSavingColumn(ignoreRunningTotal(columns, rows), rows);
};
