import { listDates } from '../../../functions/contract/calendarDates';
import { compareRenewalOptions } from '../../../services/payback/renewalService';
import { buildLedger, buildVisits } from '../../support/builders';
import { catalog } from '../../support/testCatalog';

const JULY_DATES = listDates('2026-07-01', '2026-07-08');

const compareVisits = (dates, visitFields, passFields) =>
  compareRenewalOptions(
    catalog,
    buildLedger(passFields, { visits: buildVisits(dates, visitFields) }),
  );

test('a $900 tier beats a $500 tier that blocks three $169 days, by $107', () => {
  expect(compareVisits(JULY_DATES)).toMatchObject({
    verdict: {
      winner: { name: 'Gold' },
      reason: expect.stringContaining('beats Silver by $107'),
    },
    options: [
      { totalCents: 90000 },
      { totalCents: 100700, blockedDayCount: 3 },
      { name: 'Day tickets', totalCents: 135200 },
    ],
  });
});

test('parking is charged where the tier does not include it', () => {
  const { options } = compareVisits(JULY_DATES, { parkingCents: 3500 });
  expect(options.map(option => option.parkingCents)).toEqual([0, 28000, 28000]);
});

test('a resident also sees resident tiers, with the days that they do not cover', () => {
  const { options } = compareVisits(
    JULY_DATES,
    { parkIds: ['future'] },
    { isResident: true },
  );
  expect(options.find(({ name }) => name === 'Local')).toMatchObject({
    uncoveredDayCount: 8,
    ticketCents: 127200,
  });
});

test.each([
  ['two visits', JULY_DATES.slice(0, 2), /at least three visits/],
  [
    'blockouts not published yet',
    listDates('2026-12-01', '2026-12-08'),
    /aren’t known for 8 days/,
  ],
  [
    'a year before the listed blockouts',
    listDates('2025-12-01', '2025-12-08'),
    /aren’t known for 8 days/,
  ],
])('there is no verdict with %s', (_name, dates, reason) => {
  expect(
    compareVisits(dates, {}, { purchaseDate: '2025-11-01' }).verdict,
  ).toEqual({ reason: expect.stringMatching(reason) });
});

test('a tier that ends on December 31 does not cover January', () => {
  const tiers = { gold: { ...catalog.tiers.gold, endsWithCalendarYear: true } };
  const { options } = compareRenewalOptions(
    { ...catalog, tiers },
    buildLedger({}, { visits: buildVisits(['2026-12-31', '2027-01-01']) }),
  );
  expect(options.find(({ name }) => name === 'Gold').uncoveredDayCount).toBe(1);
});
