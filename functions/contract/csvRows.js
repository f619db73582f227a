import { readCsvChunks } from './csvChunks.js';
import { CsvError } from './csvTable.js';

/**
 * Returns the data rows of a table, or of a chunk of one, as { line, [column]: text }.
 * Throws CsvError where a required column is missing.
 */
export const listDataRows = (
  { headers, columnIndexes, rows },
  columnNames,
  requiredColumns = Object.keys(columnNames),
) => {
  const missingColumns = requiredColumns.filter(
    column => !(column in columnIndexes),
  );
  if (missingColumns.length > 0) {
    throw new CsvError(
      `Start with a row that names the columns. Missing: ${missingColumns.join(', ')}.`,
    );
  }
  // Concatenated exports repeat their header row.
  const dataRows = rows.filter(({ cells }) =>
    cells.some((cell, index) => cell !== headers[index]),
  );
  const columns = Object.keys(columnNames);
  return dataRows.map(({ line, cells }) => {
    const row = { line };
    for (const column of columns) {
      row[column] = cells[columnIndexes[column]] ?? '';
    }
    return row;
  });
};

export const assertHasRows = rowCount => {
  if (rowCount === 0) {
    throw new CsvError('There are no rows under the column names.');
  }
};

/** As listDataRows, for a whole `text` that must have all of `columnNames` and a row. */
export const readCsvRows = (text, columnNames) => {
  const chunks = [...readCsvChunks(text, columnNames)];
  const rows = listDataRows(
    { ...chunks.at(-1), rows: chunks.flatMap(chunk => chunk.rows) },
    columnNames,
  );
  assertHasRows(rows.length);
  return rows;
};
