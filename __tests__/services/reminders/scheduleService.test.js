import { listDates } from '../../../functions/contract/calendarDates';
import { buildParkDay } from '../../../functions/contract/parkDays';
import { toTimestamp } from '../../../functions/contract/parkTime';
import { indexParkDays } from '../../../services/parks/parkDayService';
import { buildNotificationSchedule } from '../../../services/reminders/scheduleService';
import {
  buildContext,
  buildLedger,
  buildRedemption,
} from '../../support/builders';
import { catalog, CATALOG_RECORDS } from '../../support/testCatalog';

const listPending = (...contextArguments) =>
  buildNotificationSchedule(buildContext(...contextArguments)).pending;
const filterById = (notifications, idPrefix) =>
  notifications.filter(({ id }) => id.startsWith(idPrefix));

const buildEarlyCloses = (dates, exception = { close: '17:00' }) => ({
  index: indexParkDays(
    dates.flatMap(date =>
      CATALOG_RECORDS.parks.map(park => buildParkDay(park, date, exception)),
    ),
  ),
});

test('one perk reminder for all passes fires three days ahead, in the daytime', () => {
  const pending = listPending([buildLedger(), buildLedger({ id: 'second' })], {
    isPro: true,
  });
  expect(filterById(pending, 'perks:2026-10-31')).toMatchObject([
    {
      title: '$48 in perks ends Oct 31',
      fireAt: toTimestamp('2026-10-28', '10:00'),
      link: 'gateworth://pass/pass',
    },
  ]);
});

test('a used-up perk has no reminder', () => {
  const ledger = buildLedger(
    {},
    { redemptions: [buildRedemption(), buildRedemption()] },
  );
  expect(filterById(listPending([ledger]), 'perks:2026-10-31')).toEqual([]);
});

test('an expired pass has no reminder', () => {
  expect(listPending([buildLedger()], { today: '2027-01-10' })).toEqual([]);
});

test('the renewal reminder fires once, 30 days before expiry', () => {
  expect(filterById(listPending([buildLedger()]), 'renewal')).toMatchObject([
    { fireAt: toTimestamp('2026-12-10', '10:00') },
  ]);
});

test('an early close is announced that morning, for the user’s parks only', () => {
  const pending = listPending([buildLedger({ tierId: 'local' })], {
    parkDays: buildEarlyCloses(['2026-10-02']),
  });
  expect(filterById(pending, 'early-close')).toMatchObject([
    {
      title: 'Castle Park closes early',
      fireAt: toTimestamp('2026-10-02', '08:00'),
      link: 'gateworth://park/castle',
    },
  ]);
});

test('the nearest 48 are kept, under Android’s limit of 50', () => {
  const parkDays = buildEarlyCloses(listDates('2026-10-02', '2026-10-16'));
  const pending = listPending(
    [buildLedger(), buildLedger({ id: 'second', tierId: 'ocean' })],
    { parkDays },
  );
  expect([pending.length, pending.at(-1).fireAt]).toEqual([
    48,
    toTimestamp('2026-10-13', '08:00'),
  ]);
});

test('a yearly perk is also reminded a month before it ends', () => {
  expect(
    filterById(listPending([buildLedger()]), 'yearly-perks'),
  ).toMatchObject([
    {
      body: 'Still unused: Guest ticket.',
      fireAt: toTimestamp('2026-12-09', '10:00'),
    },
  ]);
});

test('a read-only pass keeps its renewal reminder', () => {
  expect(
    filterById(
      listPending([
        buildLedger(),
        buildLedger({ id: 'second', expiryDate: '2027-02-01' }),
      ]),
      'renewal',
    ),
  ).toHaveLength(2);
});

test('an early close has no alert on a day when every pass is blocked', () => {
  const pending = listPending([buildLedger({ tierId: 'silver' })], {
    today: '2026-07-01',
    parkDays: buildEarlyCloses(['2026-07-04']),
  });
  expect(filterById(pending, 'early-close')).toEqual([]);
});

test('the second day of a short closure has an alert', () => {
  const { castle } = catalog.parks;
  const parkDays = [
    buildParkDay(castle, '2026-10-01', { closed: true }),
    buildParkDay(castle, '2026-10-02', { closed: true }),
    buildParkDay(castle, '2026-10-03'),
  ];
  const pending = listPending([buildLedger()], {
    parkDays: { index: indexParkDays(parkDays) },
  });
  expect(filterById(pending, 'early-close')).toHaveLength(1);
});

test('a park that stays shut has no daily alert', () => {
  const pending = listPending([buildLedger()], {
    parkDays: buildEarlyCloses(listDates('2026-09-30', '2026-10-16'), {
      closed: true,
    }),
  });
  expect(filterById(pending, 'early-close')).toEqual([]);
});
