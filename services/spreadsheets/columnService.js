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
// Most park days are worth more than this, and most discounts less.
const MIN_TOTAL_CENTS = 10000;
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
      /total|running|cumulative|sofar|todate|ytd|^net|average|avg|percent|rate$|code/,
  },
  { role: null, pattern: /(before|after|with|without)discount|discounted/ },
  {
    role: 'park',
    pattern: /^(park\d|(first|second|third|1st|2nd|3rd|other)park|hoppedto)$/,
  },
  { role: 'parkingSaving', pattern: /parking.*(sav|discount)|sav.*parking/ },
  {
    role: 'ticket',
    pattern:
      /^(day|1day|oneday)?(ticket|gate|admission|entry)s?(price|value|cost|fee|savings?|saved)+$/,
  },
  { role: 'ticket', pattern: /^(savings?|saved)on(tickets?|admission|entry)$/ },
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

// "Entry #", "Discount %" and a number of "People" would otherwise get a role by their headers.
const isCountOrRate = (header, texts) => {
  const name = normalizeHeader(header);
  const isUsualText = pattern =>
    isTrueOfMost(texts, text => pattern.test(text));
  const isRowCounter =
    ['entry', 'ticket'].includes(name) &&
    texts[0] === '1' &&
    /^[12]$/.test(texts[1] ?? '1');
  const isPeopleCount = name === 'people' && isUsualText(/^\d+$/);
  // A workbook stores 10% as 0.1.
  const isRate = name.includes('discount') && isUsualText(/%$|^0\.\d*[1-9]$/);
  return /%|#\s*$|^#/.test(header) || isRowCounter || isPeopleCount || isRate;
};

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

/** "Daily savings" is headed like "Food savings", so only its amounts show that it covers the whole visit. */
const findLargeOtherSaving = (columns, rows) =>
  columns
    .filter(column => column.role === 'otherSaving')
    .find(column => {
      const largeAmounts = compareWithParts(columns, column, rows).filter(
        ({ cents, partsCents }) =>
          cents >= Math.max(partsCents, MIN_TOTAL_CENTS),
      );
      return largeAmounts.length > rows.length / 2;
    });

/** "Savings" is the entry saving by itself. Beside other amounts it may be their sum, or one more. */
const resolveSavingColumn = (columns, rows) => {
  const largeSaving = findLargeOtherSaving(columns, rows);
  const saving = largeSaving ?? findByRole(columns, 'saving');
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
  if (!ticket && !largeSaving) {
    return columns;
  }
  const isLarger =
    saving === largeSaving ||
    isTrueOfMost(amounts, ({ cents, partsCents }) => cents >= partsCents);
  return changeColumn(columns, saving.index, {
    role: isLarger && !hasTotal ? 'total' : 'otherSaving',
    mayBeTotal: !hasTotal && amounts.length > 0,
  });
};

const isRunningTotal = allAmounts => {
  const hasParts = allAmounts.some(({ partsCents }) => partsCents > 0);
  // A row without an entry saving, such as a day's second park, need not raise the total.
  const amounts = hasParts
    ? allAmounts.filter(({ partsCents }) => partsCents > 0)
    : allAmounts;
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
    ? changeColumn(columns, total.index, { role: null, mayBeTotal: false })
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
  if (isHistoryExport(headers)) {
    return changeColumn(columns, findByRole(columns, 'total')?.index, {
      role: null,
    });
  }
  const resolvedColumns = resolveSavingColumn(
    ignoreRunningTotal(columns, rows),
    rows,
  );
  // Savings that were resolved as the total can be a running total too.
  return ignoreRunningTotal(resolvedColumns, rows);
};
