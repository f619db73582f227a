import {
  describeCalendarDay,
  listParkFilters,
} from '../../../services/parks/calendarPresenter';
import { buildCalendarMonth } from '../../../services/parks/calendarService';
import {
  describeEvent,
  listEventMonths,
} from '../../../services/parks/eventPresenter';
import { listEventsInRange } from '../../../services/parks/eventService';
import { buildContext, buildLedger } from '../../support/builders';
import { catalog } from '../../support/testCatalog';

const context = buildContext([buildLedger({ tierId: 'silver' })]);

const buildMonth = (monthStart, parkIds = ['castle']) =>
  buildCalendarMonth(context, { parkIds, holderIds: ['me'] }, monthStart);

test('a one-night event is listed before festivals that continue', () => {
  expect(
    buildMonth('2026-10-01').timeline.map(({ event }) => event.id),
  ).toEqual(['concert', 'fright', 'feast']);
});

test.each([
  [
    'a one-night event, and no continuing festival',
    '2026-10-01',
    ['2026-10-17'],
  ],
  ['a festival’s opening day only', '2026-08-01', ['2026-08-27']],
])('the month marks %s', (_name, monthStart, dates) => {
  const { days } = buildMonth(monthStart);
  expect(
    Object.keys(days).filter(date => days[date].markedEvents.length > 0),
  ).toEqual(dates);
});

test.each([
  [['castle'], false, null],
  [['future'], true, null],
  [['castle', 'future'], false, '½'],
])(
  'filtered to %j, a blockout of one park is full: %s, with the tag %s',
  (parkIds, isFullyBlocked, blockoutTag) => {
    expect(
      describeCalendarDay(
        context,
        '2026-08-01',
        buildMonth('2026-08-01', parkIds).days['2026-08-01'],
      ),
    ).toMatchObject({ isFullyBlocked, blockoutTag });
  },
);

test.each([
  [['me', 'Sam'], 'Saturday, July 4, 2026. Partly blocked out: Sam'],
  [['Sam'], 'Saturday, July 4, 2026. Fully blocked out: Sam'],
  [['me'], 'Saturday, July 4, 2026'],
])('filtered to %j, a day reads "%s"', (holderIds, label) => {
  const family = buildContext([
    buildLedger(),
    buildLedger({ id: 'second', holderId: 'Sam', tierId: 'silver' }),
  ]);
  const { days } = buildCalendarMonth(
    family,
    { parkIds: ['castle'], holderIds },
    '2026-07-01',
  );
  expect(
    describeCalendarDay(family, '2026-07-04', days['2026-07-04']).label,
  ).toBe(label);
});

test('a person whose blockouts are not published is listed', () => {
  expect(buildMonth('2026-12-01').unpublishedHolders).toMatchObject([
    { id: 'me' },
  ]);
});

test('an event with partly known dates says so in a month that has none of them', () => {
  const party = {
    ...catalog.events.concert,
    provisional: false,
    partialDates: true,
    dates: ['2026-08-07', '2026-10-31'],
  };
  const partyCatalog = { ...catalog, events: { party } };
  const [{ event }] = listEventsInRange(
    partyCatalog,
    ['castle'],
    '2026-09-01',
    '2026-09-30',
  );
  expect(describeEvent(partyCatalog, event).badges).toMatchObject([
    { label: 'Not all dates are known' },
  ]);
});

test('with no pass the default filter holds all parks', () => {
  expect(listParkFilters(catalog, [])[0].parkIds).toEqual([
    'castle',
    'future',
    'reef',
    'safari',
  ]);
});

test('consecutive event dates are joined into ranges', () => {
  expect(
    listEventMonths({
      dates: ['2026-10-01', '2026-10-02', '2026-10-03', '2026-10-07'],
    }),
  ).toEqual([{ title: 'October 2026', days: '1–3, 7' }]);
});
