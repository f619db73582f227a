import {
  buildCalendarMonth,
  listParkFilters,
} from '../../../services/parks/calendarService';
import { listEventMonths } from '../../../services/parks/eventService';
import { buildPass } from '../../support/builders';
import { catalog } from '../../support/testCatalog';

const buildMonth = (monthStart, parkIds = ['castle']) =>
  buildCalendarMonth(
    { catalog, passes: [buildPass({ tierId: 'silver' })] },
    parkIds,
    monthStart,
  );

test('a one-night event is listed before festivals that continue', () => {
  expect(
    buildMonth('2026-10-01').timeline.map(({ event }) => event.id),
  ).toEqual(['concert', 'fright', 'feast']);
});

test('a one-night event has its own mark', () => {
  const { days } = buildMonth('2026-10-01');
  expect(Object.keys(days).filter(date => days[date].hasShortEvent)).toEqual([
    '2026-10-17',
  ]);
});

test.each([
  [['castle'], null],
  [['future'], 'all'],
  [['castle', 'future'], 'some'],
])(
  'filtered to %j, a blockout of future is marked: %s',
  (parkIds, expected) => {
    expect(
      buildMonth('2026-08-01', parkIds).days['2026-08-01'].blockoutExtent,
    ).toBe(expected);
  },
);

test('a pass whose blockouts are not published is named', () => {
  expect(buildMonth('2026-12-01').unpublishedPassNames).toEqual(['Silver']);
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
