import { collectParkHistories } from '../../dev/bench/crowds/parkHistories.mjs';
import {
  createLiveWordPredictor,
  findLastYear,
  listLiveWordCases,
} from '../../dev/bench/crowds/liveWordReplay.mjs';
import {
  createOutlookPredictor,
  listOutlookCases,
} from '../../dev/bench/crowds/outlookReplay.mjs';
import { scoreOutlooks } from '../../dev/bench/crowds/scoring.mjs';
import { createSummarizer } from '../../dev/bench/crowds/summarizer.mjs';
import { addDays, listDates } from '../../functions/contract/calendarDates';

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
  expect(listLiveWordCases(parks, '2022').map(({ hour }) => hour)).toEqual(
    Array(40).fill(19),
  );
});

it('predicts the quiet and packed days of a regular history', () => {
  const cases = listLiveWordCases(parks, '2022').filter(
    ({ expectedWord }) => expectedWord !== 'normal',
  );
  expect(cases).toHaveLength(10);
  expect(
    cases.map(createLiveWordPredictor(parks, createSummarizer(parks))),
  ).toEqual(cases.map(({ expectedWord }) => expectedWord));
});

it('makes an outlook without the waits of the day on which it is made, or later ones', async () => {
  const cutoffDate = '2022-01-05';
  const alteredParks = await collectParkHistories(onRows =>
    onRows(
      ROWS.map(row => (row.date < cutoffDate ? row : { ...row, minutes: 600 })),
    ),
  );
  const predictMadeOn = (histories, madeOn) =>
    listOutlookCases(histories, '2022')
      .filter(({ date, daysAhead }) => addDays(date, -daysAhead) === madeOn)
      .map(createOutlookPredictor(histories, createSummarizer(histories)));
  const nextDate = addDays(cutoffDate, 1);
  expect(predictMadeOn(alteredParks, cutoffDate)).toEqual(
    predictMadeOn(parks, cutoffDate),
  );
  expect(predictMadeOn(alteredParks, nextDate)).not.toEqual(
    predictMadeOn(parks, nextDate),
  );
});

it('scores a missing outlook as wrong, but not as opposite', () => {
  const results = ['packed', 'normal', 'quiet', undefined].map(word => ({
    daysAhead: 7,
    expectedWord: 'packed',
    word,
  }));
  expect(scoreOutlooks(results)).toMatchObject({
    '7 ahead': 0.25,
    'opposite at 7': 0.25,
    'no word': 1,
  });
});
