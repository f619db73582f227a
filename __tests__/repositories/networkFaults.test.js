import { once } from 'node:events';
import { createServer } from 'node:http';
import { refreshParkData } from '../../store/catalogThunks';
import { savePass } from '../../store/ledgerThunks';
import {
  selectCachedParkDays,
  selectCatalog,
  selectRefreshStatus,
  selectUpdatedAt,
} from '../../store/selectors';
import { buildPassFields, buildVisit, TODAY } from '../support/builders';
import { catalog, CATALOG_RECORDS } from '../support/testCatalog';
import { flushListeners, launchPhone, logVisits } from '../support/testPhone';

// The timers also advance in real time, because a retry waits on one.
beforeEach(() => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate'],
  });
});

const CATALOG_BODY = {
  ...CATALOG_RECORDS,
  serverTime: '2026-10-01T16:00:00.000Z',
};
let server;
let requestedPaths;

const startServer = async sendResponse => {
  requestedPaths = [];
  server = createServer((request, response) => {
    requestedPaths.push(request.url);
    sendResponse(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    server: {
      baseURL: `http://127.0.0.1:${server.address().port}`,
      proxy: false,
    },
  };
};

afterEach(() => server?.close().closeAllConnections());

const FAULTS = [
  ['a dropped connection', 2, response => response.destroy()],
  ['a 500', 2, response => response.writeHead(500).end()],
  ['a 403', 1, response => response.writeHead(403).end()],
  [
    'cut-off JSON',
    1,
    response => response.end(JSON.stringify(CATALOG_BODY).slice(0, 500)),
  ],
  [
    'a malformed record',
    1,
    response =>
      response.end(JSON.stringify({ ...CATALOG_BODY, parks: [{ id: 1 }] })),
  ],
  [
    'a Wi-Fi login page',
    1,
    response => response.end('<html>Sign in to Guest Wi-Fi</html>'),
  ],
];

describe.each(FAULTS)('%s', (_name, attemptCount, sendResponse) => {
  test('leaves the caches in place', async () => {
    const phone = await launchPhone();
    const parkDays = phone.select(selectCachedParkDays);
    phone.adapterOverrides = await startServer(sendResponse);
    await phone.launchApp();
    expect(
      [selectRefreshStatus, selectCatalog, selectCachedParkDays].map(selector =>
        phone.select(selector),
      ),
    ).toEqual(['failed', catalog, parkDays]);
  });

  test(`is attempted ${attemptCount} times`, async () => {
    await launchPhone({ adapters: await startServer(sendResponse) });
    expect(requestedPaths.filter(path => path === '/catalog')).toHaveLength(
      attemptCount,
    );
  });
});

test('unknown fields are ignored', async () => {
  const body = {
    ...CATALOG_BODY,
    rides: [],
    parks: CATALOG_BODY.parks.map(park => ({ ...park, mascot: 'owl' })),
  };
  const phone = await launchPhone({
    adapters: await startServer(response => response.end(JSON.stringify(body))),
  });
  expect(phone.select(selectCatalog)).toEqual(catalog);
});

test('a 304 counts as an update', async () => {
  const phone = await launchPhone();
  await phone.setClock(TODAY, '15:00');
  await phone.dispatch(refreshParkData());
  expect(phone.select(selectUpdatedAt)).toBe(phone.now);
});

describe('a server that never answers', () => {
  let phone;

  beforeEach(async () => {
    jest.useFakeTimers();
    phone = await launchPhone();
    await phone.dispatch(savePass(buildPassFields()));
    phone.answerRequest = jest.fn(({ signal }) =>
      once(signal, 'abort').then(() => Promise.reject(new Error('aborted'))),
    );
    phone.runtime.store.dispatch(refreshParkData());
  });

  test('is retried once, after 10 seconds', async () => {
    await jest.advanceTimersByTimeAsync(9999);
    expect(phone.answerRequest).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(60000);
    expect(phone.answerRequest.mock.calls.map(([{ url }]) => url)).toEqual([
      '/catalog',
      '/catalog',
      '/parkDays',
      '/parkDays',
    ]);
  });

  test('gets no second request from another refresh', async () => {
    phone.runtime.store.dispatch(refreshParkData());
    await flushListeners();
    expect(phone.answerRequest).toHaveBeenCalledTimes(1);
  });

  test('does not block logging', async () => {
    await phone.dispatch(logVisits([buildVisit()]));
    expect(phone.getRecords().ledgers.pass.visits).toHaveLength(1);
  });
});
