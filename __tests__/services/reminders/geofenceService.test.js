import {
  findPassAtPosition,
  listRemindablePasses,
} from '../../../services/reminders/geofenceService';
import {
  buildContext,
  buildLedger,
  buildPass,
  buildVisit,
} from '../../support/builders';
import { LAKESIDE_POSITION, SAFARI_POSITION } from '../../support/testCatalog';

const countRemindablePasses = (ledgerList, time) =>
  listRemindablePasses(
    buildContext(ledgerList, { time, settings: { notifyOnProperty: true } }),
  ).length;

test.each([
  ['07:59', 0],
  ['08:00', 1],
  ['23:00', 1],
  ['23:01', 0],
])('at %s, %i passes can be reminded', (time, count) => {
  expect(countRemindablePasses([buildLedger()], time)).toBe(count);
});

test('a visit logged today ends the reminder', () => {
  expect(
    countRemindablePasses([buildLedger({}, { visits: [buildVisit()] })]),
  ).toBe(0);
});

test('a pass that takes no logs is not reminded', () => {
  expect(
    countRemindablePasses([buildLedger(), buildLedger({ id: 'second' })]),
  ).toBe(1);
});

test.each([
  ['inside the resort', 'gold', { ...LAKESIDE_POSITION, lat: 28.426 }, true],
  ['just outside it', 'gold', { ...LAKESIDE_POSITION, lat: 28.428 }, false],
  ['at a distant park of the resort', 'ocean', SAFARI_POSITION, true],
  ['at another resort', 'gold', SAFARI_POSITION, false],
])('a position %s', (_name, tierId, position, expected) => {
  expect(
    Boolean(
      findPassAtPosition(buildContext([]), [buildPass({ tierId })], position),
    ),
  ).toBe(expected);
});
