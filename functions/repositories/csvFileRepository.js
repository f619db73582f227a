import { isAscii } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { assertHasRows, listDataRows } from '../contract/csvRows.js';
import {
  createTableReader,
  normalizeLineBreaks,
} from '../contract/csvTable.js';
import { createTextDecoder } from '../contract/textDecoding.js';

// ASCII does not tell encodings apart, so the sample is the first chunk with other bytes.
const readEncodingSample = async path => {
  for await (const bytes of createReadStream(path)) {
    if (!isAscii(bytes)) {
      return bytes;
    }
  }
  return new Uint8Array();
};

async function* readTextChunks(path, encodingSample) {
  const decoder = createTextDecoder(encodingSample);
  let isAfterCarriageReturn = false;
  for await (const bytes of createReadStream(path)) {
    const text = decoder.decode(bytes, { stream: true });
    // A CRLF can span two chunks.
    yield normalizeLineBreaks(
      isAfterCarriageReturn ? text.replace(/^\n/, '') : text,
    );
    isAfterCarriageReturn = text.endsWith('\r');
  }
  yield decoder.decode();
}

const readFirstChunk = async chunks => {
  const { value } = await chunks.next();
  await chunks.return();
  return value;
};

const parseChunks = (chunks, options) => {
  const stream = Readable.from(chunks);
  return new Promise((resolve, reject) =>
    Papa.parse(stream, { ...options, complete: resolve, error: reject }),
  ).finally(() => stream.destroy());
};

/** Opens a CSV file of any size, which can then be read more than once. */
export const openCsvFile = async path => {
  const encodingSample = await readEncodingSample(path);
  const opening = await readFirstChunk(readTextChunks(path, encodingSample));

  return {
    /** Calls the synchronous `onRows` with each chunk's rows of listDataRows. Throws CsvError. */
    async readRows({ columnNames, requiredColumns }, onRows) {
      const { parseOptions, readChunk } = createTableReader(
        opening,
        columnNames,
      );
      let rowCount = 0;
      await parseChunks(readTextChunks(path, encodingSample), {
        ...parseOptions,
        chunk: result => {
          const rows = listDataRows(
            readChunk(result),
            columnNames,
            requiredColumns,
          );
          if (rows.length > 0) {
            rowCount += rows.length;
            onRows(rows);
          }
        },
      });
      assertHasRows(rowCount);
    },
  };
};
