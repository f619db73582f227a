import fc from 'fast-check';
import Papa from 'papaparse';
import { readCsvChunks } from '../../../functions/contract/csvChunks';

const COLUMN_NAMES = { park: ['park'], note: ['note'] };

const readRows = text =>
  [...readCsvChunks(`park,note\n${text}`, COLUMN_NAMES)].flatMap(
    chunk => chunk.rows,
  );

it.each([
  '"Soarin" was great',
  '"Soarin, again" was great',
  '"never closed',
  '"One" and "two"',
])('reads the unquoted cell %s as text', note => {
  expect(readRows(`MK,${note}\nEP,"a, b"`)).toEqual([
    { line: 2, cells: ['MK', note], hasStrayQuote: true },
    { line: 3, cells: ['EP', 'a, b'] },
  ]);
});

it('reads a quoted cell after a space', () => {
  expect(readRows('MK, "a, b"')).toEqual([{ line: 2, cells: ['MK', 'a, b'] }]);
});

it('numbers the lines of later chunks', () => {
  expect(readRows('MK,"two\r\nlines"\r\n'.repeat(10000)).at(-1).line).toBe(
    20000,
  );
});

it('refuses a row over the length limit by its line', () => {
  expect(() => readRows(`MK,ok\nEP,${'x'.repeat(60000)}`)).toThrow(
    /^Line 3 .* over 50,000 characters/,
  );
});

it('reads any valid cell wherever a chunk ends', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[a",\n ]{0,12}$/),
      fc.nat(30),
      (innerText, shift) => {
        const rows = [
          ['MK', 'x'.repeat(49950 + shift)],
          ['EP', `a${innerText}z`],
          ['AK', 'x'.repeat(50)],
        ];
        expect(readRows(Papa.unparse(rows)).map(({ cells }) => cells)).toEqual(
          rows,
        );
      },
    ),
    { seed: 7, numRuns: 1000 },
  );
});
