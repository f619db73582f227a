import { CsvError, readCsvTable } from './csvTable.js';

/**
 * Returns a table's data rows as { line, [column]: text }, for the `columnNames` of
 * readCsvTable. Throws CsvError where there are none, or a required column is missing.
 */
export const readCsvRows = (
  text,
  columnNames,
  requiredColumns = Object.keys(columnNames),
) => {
  const { headers, columnIndexes, rows } = readCsvTable(text, columnNames);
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
  if (dataRows.length === 0) {
    throw new CsvError('There are no rows under the column names.');
  }
  return dataRows.map(({ line, cells }) => ({
    line,
    ...Object.fromEntries(
      Object.keys(columnNames).map(column => [
        column,
        cells[columnIndexes[column]] ?? '',
      ]),
    ),
  }));
};
