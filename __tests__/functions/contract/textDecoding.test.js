import { decodeText } from '../../../functions/contract/textDecoding';

const TEXT = 'park,ride,time,minutes\nEPCOT,Café,2026-07-04T14:30,45\n';

it.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${TEXT}`)],
  ['Windows-1252', Buffer.from(TEXT, 'latin1')],
  ['UTF-16LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
])('decodes %s', (_encoding, bytes) => {
  expect(decodeText(new Uint8Array(bytes))).toBe(TEXT);
});

it('decodes an empty file', () => {
  expect(decodeText(new Uint8Array())).toBe('');
});

it.each(['utf8', 'latin1'])(
  'detects %s where only the middle of a long file shows it',
  encoding => {
    const asciiText = 'EPCOT,Soarin,2026-07-04T14:30,45\n'.repeat(2000);
    const text = asciiText + TEXT + asciiText;
    expect(decodeText(new Uint8Array(Buffer.from(text, encoding)))).toContain(
      'Café',
    );
  },
);
