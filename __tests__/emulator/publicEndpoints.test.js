import fc from 'fast-check';
import { fetchFromServer, postJson, readError } from './support/testServer';

const FUZZ_OPTIONS = { seed: 20270107, numRuns: 60 };
const ORIGIN = 'http://127.0.0.1:5173';

const queryValueArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.integer({ min: -5, max: 70 }).map(String),
  fc.constantFrom(
    '2000-01-01',
    '2028-02-29',
    '2099-12-31',
    'epcot',
    'epcot,,',
    '__proto__',
  ),
);
const queryArbitrary = fc
  .array(
    fc.tuple(
      fc.constantFrom(
        'date',
        'days',
        'parkIds',
        'date[]',
        'parkIds[a]',
        'other',
      ),
      queryValueArbitrary,
    ),
    { maxLength: 3 },
  )
  .map(entries => new URLSearchParams(entries).toString());

const registrationArbitrary = fc.record(
  {
    installId: fc.oneof(fc.uuid(), fc.jsonValue()),
    resortIds: fc.oneof(
      fc.array(
        fc.oneof(fc.constantFrom('disney', '__proto__'), fc.jsonValue()),
        { maxLength: 2 },
      ),
      fc.jsonValue(),
    ),
  },
  { requiredKeys: [] },
);

const expectNoServerError = (arbitrary, sendRequest) =>
  fc.assert(
    fc.asyncProperty(arbitrary, async input => {
      const response = await sendRequest(input);
      await response.arrayBuffer();
      expect(response.status).toBeLessThan(500);
    }),
    FUZZ_OPTIONS,
  );

describe.each([
  ['catalog', 'GET'],
  ['parkDays', 'GET'],
  ['registerInstall', 'POST'],
])('%s', (name, method) => {
  it('refuses another method and names its own', async () => {
    const response = await fetchFromServer(name, { method: 'PUT' });
    expect(await readError(response)).toMatchObject({
      status: 405,
      code: 'method_not_allowed',
    });
    expect(response.headers.get('Allow')).toBe(method);
  });

  it('allows a cross-origin preflight', async () => {
    const { headers } = await fetchFromServer(name, {
      method: 'OPTIONS',
      headers: {
        Origin: ORIGIN,
        'Access-Control-Request-Method': method,
        'Access-Control-Request-Headers': 'if-none-match',
      },
    });
    expect(headers.get('Access-Control-Allow-Origin')).toBe(ORIGIN);
    expect(headers.get('Access-Control-Allow-Headers')).toBe('if-none-match');
  });

  it('returns no 5xx for arbitrary queries and headers', () =>
    expectNoServerError(
      fc.tuple(
        queryArbitrary,
        fc.record({
          'Accept-Encoding': fc.string(),
          'If-None-Match': fc.string(),
        }),
      ),
      ([query, headers]) =>
        fetchFromServer(`${name}?${query}`, { method, headers }),
    ));
});

describe('registerInstall bodies', () => {
  it('returns no 5xx for arbitrary JSON', () =>
    expectNoServerError(fc.oneof(registrationArbitrary, fc.jsonValue()), body =>
      postJson('registerInstall', body),
    ));

  it('returns no 5xx for arbitrary bytes', () =>
    expectNoServerError(
      fc.tuple(
        fc.uint8Array(),
        fc.constantFrom(
          'application/json',
          'application/json; charset=x',
          'application/x-www-form-urlencoded',
          'text/plain',
          'image/png',
        ),
      ),
      ([body, contentType]) =>
        fetchFromServer('registerInstall', {
          method: 'POST',
          headers: { 'Content-Type': contentType },
          body,
        }),
    ));
});
