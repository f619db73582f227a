import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_CHARACTERS = 20000;
export const HEADER_SEARCH_ROWS = 30;
const ZIP_SIGNATURE = 'PK\u0003\u0004';

/** The whole file is unreadable. The message is in the user's words. */
export class CsvError extends Error {}

/** Reduces a name to its lower-case letters and digits, for matching. */
export const normalizeName = name =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s\u0300-\u036f\u2000-\u206f\u00ae\ufffd!-/:-@[-`{-~]/g, '');

/** As normalizeName, without a remark such as "($)". */
export const normalizeHeader = header =>
  normalizeName(header.replace(/\([^()]*\)/, ''));

/**
 * `columnNames` maps each column to the headers that it may have, preferred first.
 * Returns a function from a row's cells to the index of each column that they name.
 */
export const createColumnFinder = columnNames => {
  const namesByColumn = Object.entries(columnNames).map(([column, names]) => [
    column,
    names.map(normalizeName),
  ]);
  return cells => {
    const headers = cells.map(cell => cell && normalizeHeader(cell));
    const headerSet = new Set(headers);
    const columnIndexes = {};
    namesByColumn.forEach(([column, names]) => {
      const header = names.find(name => headerSet.has(name));
      if (header) {
        columnIndexes[column] = headers.indexOf(header);
      }
    });
    return columnIndexes;
  };
};

/** Returns the first of the `candidates` whose `cells` name the most columns, with its `columnIndexes`, or null. */
export const findHeaderRow = (candidates, columnNames) => {
  const findColumnIndexes = createColumnFinder(columnNames);
  let headerRow = null;
  let bestMatchCount = 0;
  candidates.forEach(candidate => {
    const { cells } = candidate;
    const columnIndexes = findColumnIndexes(cells);
    const matchCount = Object.keys(columnIndexes).length;
    // A title, or a data row's note, can equal one column name.
    const isCoincidence =
      matchCount === 1 &&
      (cells.length === 1 || cells.some(cell => /^\d/.test(cell)));
    if (matchCount > bestMatchCount && !isCoincidence) {
      headerRow = { ...candidate, columnIndexes };
      bestMatchCount = matchCount;
    }
  });
  return headerRow;
};

// Papa Parse's own guess fails on a narrow table with a title above its header.
const findHeader = (text, columnNames) => {
  const opening = text.slice(0, HEADER_SEARCH_CHARACTERS);
  const candidates = DELIMITERS.flatMap(delimiter =>
    Papa.parse(opening, { delimiter, preview: HEADER_SEARCH_ROWS }).data.map(
      (cells, rowIndex) => ({ delimiter, rowIndex, cells }),
    ),
  );
  return (
    findHeaderRow(candidates, columnNames) ?? {
      rowIndex: -1,
      columnIndexes: {},
    }
  );
};

const guessDelimiter = text =>
  Papa.parse(text.slice(0, HEADER_SEARCH_CHARACTERS), {
    delimitersToGuess: DELIMITERS,
    skipEmptyLines: 'greedy',
  }).meta.delimiter;

const countLineBreaks = cells =>
  cells.reduce(
    (count, cell) =>
      count + (cell.includes('\n') ? cell.split('\n').length - 1 : 0),
    0,
  );

export const normalizeLineBreaks = text => text.replace(/\r\n?/g, '\n');

/**
 * Prepares to read in chunks the table whose text starts with `opening`.
 * Give Papa Parse the `parseOptions` and text with normalized line breaks, and pass its
 * results in order to `readChunk`. That returns `headers` (empty where no row names a known
 * column), `columnIndexes`, the non-empty `rows` as { line, cells }, and the `nextLine`.
 * Both throw CsvError.
 */
export const createTableReader = (opening, columnNames) => {
  if (opening.startsWith(ZIP_SIGNATURE) || opening.includes('\0')) {
    throw new CsvError(
      'This looks like a workbook or another kind of file. In your spreadsheet app, save it as CSV (UTF-8) and try again.',
    );
  }
  const header = findHeader(opening, columnNames);
  let headers = [];
  let rowCount = 0;
  let nextLine = 1;

  const numberRow = cells => {
    const line = nextLine;
    nextLine += 1 + countLineBreaks(cells);
    return { line, cells: cells.map(cell => cell.trim()) };
  };

  const readChunk = ({ data, errors }) => {
    const allRows = data.map(numberRow);
    // A chunk's unfinished last row is not in `data`; it is parsed again with the next.
    const quoteError = errors.find(
      ({ type, row }) => type === 'Quotes' && row < allRows.length,
    );
    if (quoteError) {
      throw new CsvError(
        `Line ${allRows[quoteError.row].line} has a quotation mark that is misplaced or never closed.`,
      );
    }
    const headerIndex = header.rowIndex - rowCount;
    headers = allRows[headerIndex]?.cells ?? headers;
    rowCount += allRows.length;
    return {
      headers,
      columnIndexes: header.columnIndexes,
      nextLine,
      rows: allRows.filter(
        ({ cells }, index) => index > headerIndex && cells.some(Boolean),
      ),
    };
  };

  const parseOptions = {
    delimiter: header.delimiter ?? guessDelimiter(opening),
    newline: '\n',
    // Fast mode splits the whole text into lines before it applies `preview`.
    fastMode: false,
  };
  return { parseOptions, readChunk };
};
