// Reads a hand-made CSV text in chunks, so that a caller can pause between them.
import Papa from 'papaparse';
import {
  createTableReader,
  CsvError,
  normalizeLineBreaks,
} from './csvTable.js';

const CHUNK_LENGTH = 50000;

/** Matches a cell that opens with a quotation mark. Captures what precedes it, and then it as valid or as stray. */
const createQuotedCellPattern = (delimiter, isEndOfFile) => {
  const boundary = `[${delimiter}\\n]`;
  // A cell that is still open at the end of a chunk may be closed in the next.
  const cellEnd = isEndOfFile ? '"' : '(?:"|$)';
  const validCell = `"[^"]*(?:""[^"]*)*${cellEnd}`;
  const strayCell = `"(?:[^"\\n]*")?[^${delimiter}\\n]*`;
  return new RegExp(
    `(^|${boundary}) *(?:(${validCell}) *(?=${boundary}|$)|(${strayCell}))`,
    'g',
  );
};

/** Quotes a cell such as `"Soarin" was great`, from which Papa Parse would read on into the next rows. */
const escapeStrayQuotes = (text, delimiter, isEndOfFile) => {
  const strayCells = new Set();
  const escapedText = text.replace(
    createQuotedCellPattern(delimiter, isEndOfFile),
    (_match, prefix, validCell, strayCell) => {
      if (validCell) {
        return prefix + validCell;
      }
      strayCells.add(strayCell.trim());
      return `${prefix}"${strayCell.replace(/"/g, '""')}"`;
    },
  );
  return { escapedText, strayCells };
};

const skipLines = (text, startIndex, lineCount) => {
  let index = startIndex;
  for (let count = 0; count < lineCount; count += 1) {
    index = text.indexOf('\n', index) + 1;
  }
  return index;
};

/**
 * Yields at least one chunk, as `readChunk` of createTableReader returns it. A row has
 * `hasStrayQuote` where a quotation mark was read as text. Throws CsvError.
 */
export function* readCsvChunks(fileText, columnNames) {
  const text = normalizeLineBreaks(fileText);
  const { parseOptions, readChunk } = createTableReader(text, columnNames);
  let startIndex = 0;
  let line = 1;
  let isEndOfFile = false;
  while (!isEndOfFile) {
    isEndOfFile = startIndex + CHUNK_LENGTH >= text.length;
    const { escapedText, strayCells } = escapeStrayQuotes(
      text.slice(startIndex, startIndex + CHUNK_LENGTH),
      parseOptions.delimiter,
      isEndOfFile,
    );
    const result = Papa.parse(escapedText, parseOptions);
    // The last row may be cut off, so the next chunk starts with it.
    const data = isEndOfFile ? result.data : result.data.slice(0, -1);
    if (data.length === 0 && !isEndOfFile) {
      throw new CsvError(
        `Line ${line} has a quotation mark that is never closed, or over 50,000 characters.`,
      );
    }
    const chunk = readChunk({ ...result, data });
    const markStrayQuote = row =>
      row.cells.some(cell => strayCells.has(cell))
        ? { ...row, hasStrayQuote: true }
        : row;
    yield strayCells.size > 0
      ? { ...chunk, rows: chunk.rows.map(markStrayQuote) }
      : chunk;
    startIndex = skipLines(text, startIndex, chunk.nextLine - line);
    line = chunk.nextLine;
  }
}
