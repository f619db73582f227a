import { Firestore, Transaction } from 'firebase-admin/firestore';
import { listDates, MINUTE_MS } from '../../functions/contract/calendarDates';
import { createBackend } from '../../functions/createBackend';
import { createChange, createHoursChange } from '../support/storedRecords';
import { startKeyedServer, stopKeyedServers } from './support/keyedServer';

const PAGE_ROUTE = 'workspace?hours=current';

let now;
let server;
let key;

const sendRequest = (route, body, headers) =>
  server.sendRequest(`backoffice/api/${route}`, key, body, headers);

const saveChanges = changes => sendRequest('changes', { changes });

beforeEach(async () => {
  now = Date.parse('2027-01-08T17:00:00.000Z');
  server = await startKeyedServer({ now: () => now });
  key = await server.issueKey('editor', 'disney');
});

afterEach(() => jest.restoreAllMocks());

afterAll(stopKeyedServers);

describe.each(['workspace', PAGE_ROUTE])('revalidating %s', route => {
  let etag;

  const revalidate = () =>
    sendRequest(route, undefined, { 'If-None-Match': etag });

  beforeEach(async () => {
    etag = (await sendRequest(route)).headers.get('ETag');
    now += MINUTE_MS;
  });

  it('answers 304, with the server’s time, while nothing has changed', async () => {
    const { status, headers } = await revalidate();
    expect(status).toBe(304);
    expect(Date.parse(headers.get('Date'))).toBe(now);
  });

  it.each([
    [
      'a record',
      'changes',
      { changes: [createChange('parks', 'epcot', { name: 'New' })] },
    ],
    [
      'a park day',
      'changes',
      { changes: [createHoursChange('epcot', '2027-01-09')] },
    ],
    ['a crowd word', 'crowdWord', { parkId: 'epcot', crowd: 'quiet' }],
  ])(
    'answers 200 after a change of %s',
    async (_description, writeRoute, body) => {
      await sendRequest(writeRoute, body);
      expect((await revalidate()).status).toBe(200);
    },
  );
});

describe('with a year of past hours', () => {
  const PAST_DATES = listDates('2020-01-01', '2020-12-31');
  let earlierWorkspace;

  const countPastDays = exceptions =>
    exceptions.filter(({ date }) => date.startsWith('2020')).length;

  const listMonthPaths = spy =>
    spy.mock.calls
      .flat()
      .map(({ path }) => path)
      .filter(path => path?.startsWith('hoursMonths/'));

  beforeEach(async () => {
    earlierWorkspace = (await sendRequest(PAGE_ROUTE)).body;
    await saveChanges(PAST_DATES.map(date => createHoursChange('epcot', date)));
  });

  it('the page’s workspace is the same as without them', async () => {
    expect((await sendRequest(PAGE_ROUTE)).body).toEqual(earlierWorkspace);
  });

  it('the default workspace includes them', async () => {
    const { body } = await sendRequest('workspace');
    expect(countPastDays(body.records.hoursExceptions)).toBe(366);
  });

  it('pastHours returns them', async () => {
    const { body } = await sendRequest('pastHours');
    expect(countPastDays(body.hoursExceptions)).toBe(366);
  });

  it('parkDays serves an edited day beside the rest of its month', async () => {
    await saveChanges([
      {
        ...createHoursChange('epcot', '2020-03-14', { close: '15:00' }),
        baseVersion: 1,
      },
    ]);
    const { json } = await server.backend.parkDayService.getParkDaysPayload({
      parkIds: 'epcot',
      date: '2020-03-13',
      days: '2',
    });
    expect(JSON.parse(json).parkDays).toMatchObject([
      { close: '17:00' },
      { close: '15:00' },
    ]);
  });

  it('a save on a new instance reads and writes only its own month', async () => {
    const readSpy = jest.spyOn(Transaction.prototype, 'getAll');
    const writeSpy = jest.spyOn(Transaction.prototype, 'set');
    await createBackend(server.firestore).editorService.saveChanges(key, {
      changes: [createHoursChange('magic-kingdom', '2020-03-14')],
    });
    expect(listMonthPaths(readSpy)).toEqual(['hoursMonths/2020-03']);
    expect(listMonthPaths(writeSpy)).toEqual(['hoursMonths/2020-03']);
  });

  it('an instance reads again only a month that has changed', async () => {
    const { recordRepository } = createBackend(server.firestore);
    await recordRepository.readHoursExceptions();
    await saveChanges([createHoursChange('magic-kingdom', '2020-03-14')]);
    const readSpy = jest.spyOn(Firestore.prototype, 'getAll');
    expect(countPastDays(await recordRepository.readHoursExceptions())).toBe(
      367,
    );
    expect(listMonthPaths(readSpy)).toEqual(['hoursMonths/2020-03']);
  });
});

it('keeps every day that separate instances add to a new month at once', async () => {
  const dates = listDates('2031-07-01', '2031-07-04');
  await Promise.all(
    dates.map(date =>
      createBackend(server.firestore).editorService.saveChanges(key, {
        changes: [createHoursChange('epcot', date)],
      }),
    ),
  );
  const { hoursExceptions } = (await sendRequest(PAGE_ROUTE)).body.records;
  expect(hoursExceptions.map(({ date }) => date)).toEqual(
    expect.arrayContaining(dates),
  );
});
