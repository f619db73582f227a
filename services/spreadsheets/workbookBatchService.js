// Cuts a workbook into small, uncompressed workbooks. Given a whole one, read-excel-file
// inflates in a Worker, which Hermes lacks, parses in one task, and allocates every empty
// cell up to the last one used.
import { sumBy } from '../../utils/collections';
import {
  assertColumnCount,
  assertUnzippedByteCount,
} from './spreadsheetLimits';
import { storeParts } from './zipService';

const COMMON_PATHS = [
  'xl/workbook.xml',
  'xl/_rels/workbook.xml.rels',
  'xl/styles.xml',
];
const STRINGS_PATH_PATTERN = /^xl\/sharedStrings\.xml$/i;
const WORKSHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;
const MIN_BATCH_LENGTH = 48 * 1024;

// An element's name may have a namespace prefix.
const ROWS_START = /<(?:\w+:)?sheetData>/;
const ROW_END = /<\/(?:\w+:)?row>|<(?:\w+:)?row\b[^<>]*\/>/g;
const STRING_END = /<\/(?:\w+:)?si>|<(?:\w+:)?si\s*\/>/g;
const STRING_START = /(?=<(?:\w+:)?si[\s/>])/;
// Captures the tag up to its address, the column's letters and the row's number.
const ADDRESS = /(<(?:\w+:)?(?:row|c)\b[^<>]*?\sr=["'])([^\d"'<>]*)([^"'<>]*)/g;
// Captures the cell up to its value, and the value, which is an index of a shared string.
const STRING_REFERENCE = /(\st=["']s["'][^<>]{0,200}>\s*<(?:\w+:)?v>)(\d+)/g;

export const isWorkbookPath = path =>
  COMMON_PATHS.includes(path) ||
  STRINGS_PATH_PATTERN.test(path) ||
  WORKSHEET_PATH_PATTERN.test(path);

const getEndIndex = match => match.index + match[0].length;

/** Regroups `chunks` of XML into pieces of about `length` characters that end at a match of `endPattern`. */
function* sliceElements(chunks, endPattern, length) {
  let xml = '';
  for (const chunk of chunks) {
    xml += chunk;
    // Otherwise a long stretch without a match would be searched again for every chunk.
    if (chunk.search(endPattern) < 0) {
      continue;
    }
    let startIndex = 0;
    for (const match of xml.matchAll(endPattern)) {
      if (getEndIndex(match) - startIndex >= length) {
        yield xml.slice(startIndex, getEndIndex(match));
        startIndex = getEndIndex(match);
      }
    }
    xml = xml.slice(startIndex);
  }
  const lastMatch = [...xml.matchAll(endPattern)].at(-1);
  if (lastMatch) {
    yield xml.slice(0, getEndIndex(lastMatch));
  }
}

/** A generator. Returns the `path` of the shared strings, and their `elements` as XML. */
export function* splitSharedStrings(parts) {
  const path = [...parts.keys()].find(key => STRINGS_PATH_PATTERN.test(key));
  const elements = [];
  for (const piece of sliceElements(
    parts.get(path) ?? [],
    STRING_END,
    MIN_BATCH_LENGTH,
  )) {
    elements.push(
      ...piece.slice(piece.search(STRING_START)).split(STRING_START),
    );
    yield;
  }
  return { path, elements };
}

/** Returns the position of `value` in the Map `indexes`, adding it if it is new. */
const assignIndex = (indexes, value) => {
  if (!indexes.has(value)) {
    indexes.set(value, indexes.size);
  }
  return indexes.get(value);
};

const getColumnNumber = letters =>
  [...letters].reduce(
    (number, letter) => number * 26 + letter.charCodeAt(0) - 64,
    0,
  );

// Formatting alone makes such cells, also far to the right of the data.
const removeEmptyCells = xml =>
  xml.replace(/<(?:\w+:)?c\b[^<>]*(?:\/>|><\/(?:\w+:)?c>)/g, '');

/** Numbers a batch's rows from 1 and its shared strings from 0. Also returns their original numbers. */
const renumberBatch = rowsXml => {
  const rowIndexes = new Map();
  const stringIndexes = new Map();
  const xml = removeEmptyCells(rowsXml)
    .replace(ADDRESS, (_match, prefix, letters, rowNumber) => {
      assertColumnCount(getColumnNumber(letters));
      return prefix + letters + (assignIndex(rowIndexes, rowNumber) + 1);
    })
    .replace(
      STRING_REFERENCE,
      (_match, prefix, stringIndex) =>
        prefix + assignIndex(stringIndexes, stringIndex),
    );
  return {
    xml,
    rowNumbers: [...rowIndexes.keys()].map(Number),
    stringIndexes: [...stringIndexes.keys()],
  };
};

const createWorksheetXml = rowsXml =>
  `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`;

/**
 * Yields { bytes, rowNumbers }: a workbook in which one worksheet has some of its rows
 * and the others are empty, and the numbers that those rows have in the original.
 */
export function* createWorkbookBatches(parts, sharedStrings) {
  const commonParts = [...parts]
    .filter(([path]) => COMMON_PATHS.includes(path))
    .map(([path, chunks]) => [path, chunks.join('')]);
  const worksheetPaths = [...parts.keys()].filter(path =>
    WORKSHEET_PATH_PATTERN.test(path),
  );
  const commonLength = sumBy(commonParts, ([, content]) => content.length);
  // Every batch repeats the common parts, so large ones call for larger batches.
  const batchLength = Math.max(MIN_BATCH_LENGTH, 2 * commonLength);
  let repeatedLength = 0;

  for (const worksheetPath of worksheetPaths) {
    for (const piece of sliceElements(
      parts.get(worksheetPath),
      ROW_END,
      batchLength,
    )) {
      const { xml, rowNumbers, stringIndexes } = renumberBatch(
        piece.split(ROWS_START).at(-1),
      );
      const stringsXml = stringIndexes
        .map(index => sharedStrings.elements[index])
        .join('');
      repeatedLength += commonLength + stringsXml.length;
      assertUnzippedByteCount(repeatedLength);
      const bytes = storeParts([
        ...commonParts,
        ...worksheetPaths.map(path => [
          path,
          createWorksheetXml(path === worksheetPath ? xml : ''),
        ]),
        [
          sharedStrings.path ?? 'xl/sharedStrings.xml',
          `<sst>${stringsXml}</sst>`,
        ],
      ]);
      yield { bytes, rowNumbers };
    }
  }
}
