import {
  findVisitAtPosition,
  listRemindablePasses,
} from '../../../services/reminders/geofenceService';
import {
  buildContext,
  buildLedger,
  buildVisit,
  EVENT_PASS_FIELDS,
} from '../../support/builders';
import { starterCatalog } from '../../support/starterCatalog';
import { LAKESIDE_POSITION, SAFARI_POSITION } from '../../support/testCatalog';
import { TestHousehold } from '../../support/testHousehold';

const settings = { notifyOnProperty: true };

const countRemindablePasses = (ledgerList, time) =>
  listRemindablePasses(buildContext(ledgerList, { time, settings })).length;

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
  [
    'inside the resort',
    'gold',
    { ...LAKESIDE_POSITION, lat: 28.426 },
    'castle',
  ],
  ['just outside it', 'gold', { ...LAKESIDE_POSITION, lat: 28.428 }, undefined],
  ['at a distant park of the resort', 'ocean', SAFARI_POSITION, 'safari'],
  ['at another resort', 'gold', SAFARI_POSITION, undefined],
])('a position %s', (_name, tierId, position, parkId) => {
  expect(
    findVisitAtPosition(
      buildContext([buildLedger({ tierId })], { settings }),
      position,
    )?.park.id,
  ).toBe(parkId);
});

test.each([
  ['seaworld-platinum', 'busch-gardens-tampa-bay', 'busch-gardens-tampa-bay'],
  ['disney-incredi-pass', 'epcot', 'epcot'],
  ['universal-2-park-premier', 'islands-of-adventure', 'islands-of-adventure'],
  ['universal-2-park-premier', 'epic-universe', undefined],
  ['disney-incredi-pass', 'typhoon-lagoon', undefined],
])('%s at %s is reminded of %s', (tierId, parkId, expected) => {
  const { context } = new TestHousehold({ settings }).addPass('Ann', tierId);
  expect(
    findVisitAtPosition(context, starterCatalog.parks[parkId].position)?.park
      .id,
  ).toBe(expected);
});

test.each([
  ['10:00', 'pass'],
  ['19:00', 'event-pass'],
])('at %s on an event night the reminder is for %s', (time, passId) => {
  const context = buildContext(
    [buildLedger(), buildLedger(EVENT_PASS_FIELDS)],
    { time, settings, isPro: true },
  );
  expect(findVisitAtPosition(context, LAKESIDE_POSITION).pass.id).toBe(passId);
});
