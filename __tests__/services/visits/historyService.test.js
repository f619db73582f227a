import {
  describeEntry,
  listHistorySections,
} from '../../../services/visits/historyService';
import {
  buildContext,
  buildLedger,
  buildRedemption,
  buildVisit,
  buildVisits,
} from '../../support/builders';

test('entries are grouped by month, newest first, with each month’s total', () => {
  const visits = buildVisits(['2026-09-30', '2026-10-02', '2026-09-01']);
  expect(
    listHistorySections([
      buildLedger({}, { visits, redemptions: [buildRedemption()] }),
    ]),
  ).toMatchObject([
    {
      key: '2026-10',
      totalCents: 17200,
      data: [{ date: '2026-10-02' }, { date: '2026-10-01' }],
    },
    {
      key: '2026-09',
      totalCents: 32000,
      data: [{ date: '2026-09-30' }, { date: '2026-09-01' }],
    },
  ]);
});

test('an entry whose park is missing from the catalog still shows its saving', () => {
  expect(
    describeEntry(
      buildContext([buildLedger()]),
      buildVisit({ parkIds: ['demolished'] }),
    ),
  ).toMatchObject({ title: 'Unlisted park', cents: 16000 });
});
