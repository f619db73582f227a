import { HOUR_MS } from '../../../functions/contract/calendarDates';
import { buildParkDay } from '../../../functions/contract/parkDays';
import { toTimestamp } from '../../../functions/contract/parkTime';
import {
  describeParkDay,
  describeParkNow,
  formatOutlookCredit,
  groupRowsByResort,
} from '../../../services/parks/parkDayPresenter';
import { indexParkDays } from '../../../services/parks/parkDayService';
import { buildContext, buildLedger, TODAY } from '../../support/builders';
import { catalog } from '../../support/testCatalog';

const { castle, future } = catalog.parks;
const NOON = toTimestamp(TODAY, '12:00');

const createContext = (parkDays, today) =>
  buildContext([buildLedger()], {
    today,
    parkDays: { index: indexParkDays(parkDays) },
  });

const describeCrowdedDay = (ageMs, exception) =>
  describeParkNow(
    createContext([
      {
        ...buildParkDay(castle, TODAY, exception),
        crowd: 'packed',
        outlook: 'quiet',
        updatedAt: new Date(NOON - ageMs).toISOString(),
      },
    ]),
    castle,
    NOON,
  );

test('a crowd word of two hours ago is shown without the outlook', () => {
  expect(describeCrowdedDay(2 * HOUR_MS)).toMatchObject({
    crowdBadge: { label: 'Packed' },
    outlook: undefined,
  });
});

test('an older word is unavailable, with the outlook beside it', () => {
  expect(describeCrowdedDay(2 * HOUR_MS + 1)).toMatchObject({
    badges: [{ label: 'Allowed' }, { label: 'Crowd unavailable' }],
    outlook: 'quiet',
  });
});

test('a closed park has no crowd word, outlook or "Allowed"', () => {
  const { hours, crowdBadge, outlook, badges } = describeCrowdedDay(0, {
    closed: true,
  });
  expect([hours, crowdBadge, outlook, badges]).toEqual([
    'Closed',
    undefined,
    undefined,
    [],
  ]);
});

test('a day that the server has not sent is marked as usual hours', () => {
  expect(describeParkDay(createContext([]), castle, TODAY).hours).toBe(
    'Usually 9:00 AM – 9:00 PM',
  );
});

test('an event’s hours show beside the day’s', () => {
  expect(describeParkDay(createContext([]), castle, TODAY).details).toEqual([
    'Fright Nights: 6:30 PM – 2:00 AM',
  ]);
});

test.each([
  ['00:20', /^Open until 1:00 AM/],
  ['01:00', /^9:00 AM/],
])('at %s a park that was open until 01:00 reads %s', (time, hours) => {
  const context = createContext(
    [
      buildParkDay(castle, TODAY, { close: '01:00' }),
      buildParkDay(castle, '2026-10-02'),
    ],
    '2026-10-02',
  );
  expect(
    describeParkNow(context, castle, toTimestamp('2026-10-02', time)).hours,
  ).toMatch(hours);
});

test('what is true of every park is said once', () => {
  const context = createContext([
    buildParkDay(future, TODAY, { close: '17:00' }),
  ]);
  expect(
    groupRowsByResort(
      catalog,
      [castle, future].map(park => describeParkDay(context, park, TODAY)),
    ),
  ).toMatchObject([
    {
      sharedBadges: [{ label: 'Allowed' }],
      rows: [
        { badges: [] },
        { badges: [{ label: 'Closes early at 5:00 PM' }] },
      ],
    },
  ]);
});

describe('formatOutlookCredit', () => {
  test('names each source once', () => {
    const parks = [{ levelsCredit: 'A.com' }, {}, { levelsCredit: 'A.com' }];
    expect(formatOutlookCredit(parks)).toBe('Typical crowds from A.com.');
  });

  test('is empty where no park has a source', () => {
    expect(formatOutlookCredit([castle])).toBe('');
  });
});
