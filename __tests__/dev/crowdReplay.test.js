import { collectParkHistories } from '../../dev/bench/crowds/parkHistories.mjs';
import {
  createModelPredictor,
  findLastYear,
  listCases,
} from '../../dev/bench/crowds/replay.mjs';
import { listDates } from '../../functions/contract/calendarDates';

const MINUTES_CYCLE = [10, 40, 40, 40, 40, 40, 40, 120];

const ROWS = [
  ...listDates('2021-10-01', '2022-02-09').map((date, index) => ({
    park: 'MK',
    ride: '1',
    date,
    time: '19:00',
    minutes: MINUTES_CYCLE[index % MINUTES_CYCLE.length],
  })),
  { park: 'MK', ride: '1', date: '2023-01-01', time: '00:00', minutes: 5 },
];

let parks;

beforeAll(async () => {
  parks = await collectParkHistories(onRows => onRows(ROWS));
});

it('scores the last year that has a scored hour', () => {
  expect(findLastYear(parks)).toBe('2022');
});

it('lists a case only for the hours that have a reading', () => {
  expect(listCases(parks, '2022').map(({ hour }) => hour)).toEqual(
    Array(40).fill(19),
  );
});

it('predicts the quiet and packed days of a regular history', () => {
  const cases = listCases(parks, '2022').filter(
    ({ expectedWord }) => expectedWord !== 'normal',
  );
  expect(cases).toHaveLength(10);
  expect(cases.map(createModelPredictor(parks))).toEqual(
    cases.map(({ expectedWord }) => expectedWord),
  );
});
