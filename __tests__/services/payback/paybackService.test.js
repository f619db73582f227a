import { listDates } from '../../../functions/contract/calendarDates';
import { buildPaybackChart } from '../../../services/payback/chartPresenter';
import {
  listSavingSources,
  summarizePass,
} from '../../../services/payback/paybackPresenter';
import { computePayback } from '../../../services/payback/paybackService';
import {
  buildContext,
  buildLedger,
  buildRedemption,
  buildVisit,
  buildVisits,
  TODAY,
} from '../../support/builders';
import { catalog } from '../../support/testCatalog';

const fiveVisits = buildVisits(listDates('2026-02-01', '2026-02-05'));
const slowLedger = buildLedger(
  { pricePaid: 92500 },
  {
    visits: buildVisits(['2026-02-01', '2026-06-01'], {
      entrySavingCents: 16900,
    }),
  },
);

const summarizeLedger = (ledger, today) =>
  summarizePass(buildContext([ledger], { today }), ledger);

test('five $160 visits pay back an $800 pass on the fifth', () => {
  expect(computePayback(buildLedger({}, { visits: fiveVisits }))).toMatchObject(
    {
      recoveredCents: 80000,
      costPerVisitCents: 16000,
      breakEvenDate: '2026-02-05',
    },
  );
});

test('four of them leave $640 recovered and $200 a visit', () => {
  expect(
    computePayback(buildLedger({}, { visits: fiveVisits.slice(1) })),
  ).toMatchObject({
    recoveredCents: 64000,
    costPerVisitCents: 20000,
    breakEvenDate: null,
  });
});

test('break-even follows the dates, not the order of entry', () => {
  expect(
    computePayback(buildLedger({}, { visits: [...fiveVisits].reverse() }))
      .breakEvenDate,
  ).toBe('2026-02-05');
});

test('a $0 pass is paid back on its purchase date', () => {
  expect(computePayback(buildLedger({ pricePaid: 0 })).breakEvenDate).toBe(
    '2026-01-10',
  );
});

test('one cent short is 99 percent', () => {
  expect(
    computePayback(buildLedger({ pricePaid: 80001 }, { visits: fiveVisits }))
      .percent,
  ).toBe(99);
});

test('one visit gives no projection', () => {
  expect(
    summarizeLedger(buildLedger({}, { visits: [fiveVisits[0]] }), '2026-03-01')
      .breakEven.value,
  ).toBe('—');
});

test('the projection extends the average value per day', () => {
  const ledger = buildLedger(
    {},
    {
      visits: buildVisits(['2026-01-12', '2026-01-15'], {
        entrySavingCents: 20000,
      }),
    },
  );
  expect(summarizeLedger(ledger, '2026-01-20').projection).toMatchObject({
    status: 'onTrack',
    projectedDate: '2026-01-30',
  });
});

test('a projection after expiry says what would close the gap', () => {
  expect(summarizeLedger(slowLedger, '2026-07-09').progressNote).toBe(
    'At this pace it pays back in May 2027, after it expires on Jan 9, 2027. 4 more visits would close the $587 gap.',
  );
});

test('a negligible pace gives no date', () => {
  const ledger = buildLedger(
    { pricePaid: 10000000 },
    {
      visits: buildVisits(['2026-02-01', '2026-06-01'], {
        entrySavingCents: 1,
      }),
    },
  );
  expect(summarizeLedger(ledger, '2026-07-09').projection).toMatchObject({
    status: 'afterExpiry',
    projectedDate: null,
  });
});

test('an expired pass shows its result and no projection', () => {
  expect(summarizeLedger(slowLedger, '2027-01-10')).toMatchObject({
    progressNote: 'It ended $587 short of its price.',
    breakEven: { value: 'Not reached' },
  });
});

test('the chart ends a late projection at expiry, below the price', () => {
  const { projectionEnd } = buildPaybackChart(
    summarizeLedger(slowLedger, '2026-07-09'),
    '2026-07-09',
  );
  expect(projectionEnd).toEqual({
    date: '2027-01-09',
    cents: expect.closeTo(68351, 0),
  });
});

test('the sources split the recovered value by kind', () => {
  const ledger = buildLedger(
    {},
    {
      visits: [buildVisit({ parkingCents: 3500 })],
      redemptions: [buildRedemption({ perkId: 'dining' })],
    },
  );
  expect(listSavingSources(catalog, ledger)).toEqual([
    { label: 'Entry', cents: 16000 },
    { label: 'Parking', cents: 3500 },
    { label: 'Dining', cents: 1200 },
  ]);
});

test('a $0 repeat of a day does not raise the visits needed', () => {
  const visits = [
    buildVisit({ entrySavingCents: 19400 }),
    buildVisit({ entrySavingCents: 0 }),
  ];
  expect(
    summarizeLedger(buildLedger({}, { visits }), TODAY).projection.visitsNeeded,
  ).toBe(4);
});
