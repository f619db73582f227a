import { SAMPLE_FACTS } from '../../dev/sampleData/sampleFacts.mjs';
import { addDays } from '../../functions/contract/calendarDates';
import { groupBy, sumBy } from '../../utils/collections';
import { formatLongDate } from '../../utils/dateFormats';
import { formatMoney } from '../../utils/money';
import { getToday, setUpJourneys } from '../support/journey';

const { perkTier } = SAMPLE_FACTS;
const { openHome } = setUpJourneys();

const PARK_PRICES = {
  'Magic Kingdom': 194,
  EPCOT: 189,
  'Hollywood Studios': 189,
  'Animal Kingdom': 169,
};
const PARK_NAMES = Object.keys(PARK_PRICES);

const tickDay = (app, date) =>
  app.press(new RegExp(`^${formatLongDate(date)}`), 'checkbox');

test('25 visits to four parks, mixed over eight months, take at most 45 taps and have one Undo', async () => {
  const visits = Array.from({ length: 25 }, (_, index) => ({
    date: addDays(getToday(), -1 - index * 10),
    parkName: PARK_NAMES[index % 4],
  }));
  const app = await openHome();
  await app.addPass(perkTier, { 'Purchase date': addDays(getToday(), -245) });
  app.tapCount = 0;
  await app.press('Add past visits');
  await app.press('Parking used', 'checkbox');
  for (const [parkName, parkVisits] of groupBy(
    visits,
    visit => visit.parkName,
  )) {
    await app.press(parkName, 'radio');
    for (const { date } of parkVisits) {
      await tickDay(app, date);
    }
  }
  await app.submitForm('Save visits');
  await app.submitForm('Keep going');
  expect(app.tapCount).toBeLessThanOrEqual(45);
  await app.readText(
    formatMoney(
      100 * sumBy(visits, ({ parkName }) => PARK_PRICES[parkName] + 35),
    ),
  );
  await app.submitForm('Undo');
  await app.readText('Been already?');
});

test('a day before the pass began moves its start and expiry', async () => {
  const app = await openHome();
  await app.setClock('2027-01-08', '12:00');
  await app.addPass(perkTier);
  await app.press('Add past visits');
  await app.press('Earlier months');
  await tickDay(app, '2026-02-01');
  await app.press('Move start');
  await app.submitForm('Save visits');
  expect(await app.readText(/Expires/)).toBe(
    'Walt Disney World · Expires Jan 31, 2027',
  );
});
