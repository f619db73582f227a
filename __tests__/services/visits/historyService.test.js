import { describeActivities } from '../../../services/visits/historyPresenter';
import {
  filterHistoryItems,
  groupItemsByMonth,
  listHistoryItems,
} from '../../../services/visits/historyService';
import { buildContext, buildLedger, buildVisit } from '../../support/builders';
import { TestHousehold } from '../../support/testHousehold';

const { context } = new TestHousehold()
  .addPass('Ann', 'disney-incredi-pass')
  .addPass('Bo', 'disney-incredi-pass')
  .logDay('Ann', {
    date: '2027-01-02',
    parkIds: ['magic-kingdom'],
    holderIds: ['Ann', 'Bo'],
    note: 'Café at dusk, fish & chips',
  })
  .logDay('Ann', { date: '2026-12-01', parkIds: ['epcot'], holderIds: ['Ann'] })
  .logPerkUse('Bo', { date: '2027-01-01', perkId: 'disney-dining-10' });

const items = listHistoryItems(Object.values(context.ledgers));

test('a group is one row with its people and total', () => {
  expect(describeActivities(context, items[0].activities)).toMatchObject({
    title: 'Magic Kingdom',
    detail: 'Ann and Bo',
    cents: 38800,
  });
});

test('items are grouped by month, newest first, with each month’s total', () => {
  expect(groupItemsByMonth(items)).toMatchObject([
    {
      key: '2027-01',
      totalCents: 39300,
      data: [{ date: '2027-01-02' }, { date: '2027-01-01' }],
    },
    { key: '2026-12', totalCents: 18900 },
  ]);
});

test.each([
  [{ query: 'cafe' }, ['2027-01-02']],
  [{ query: 'fish & chips' }, ['2027-01-02']],
  [{ query: 'MK' }, ['2027-01-02']],
  [{ query: 'epc' }, ['2026-12-01']],
  [{ query: 'dining' }, ['2027-01-01']],
  [{ query: 'dusk magic' }, ['2027-01-02']],
  [{ query: 'dusk epcot' }, []],
  [{ query: '', parkId: 'epcot' }, ['2026-12-01']],
])('the filter %j finds %j', (filter, dates) => {
  expect(
    filterHistoryItems(context, items, filter).map(({ date }) => date),
  ).toEqual(dates);
});

test('with one person a row has no name', () => {
  expect(
    describeActivities(buildContext([buildLedger()]), [buildVisit()]).detail,
  ).toBe('');
});

test('a visit whose park is missing from the catalog still shows its saving', () => {
  expect(
    describeActivities(buildContext([buildLedger()]), [
      buildVisit({ parkIds: ['demolished'] }),
    ]),
  ).toMatchObject({ title: 'Unlisted park', cents: 16000 });
});
