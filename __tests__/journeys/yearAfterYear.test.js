import { SAMPLE_FACTS } from '../../dev/sampleData/sampleFacts.mjs';
import { addDays } from '../../functions/contract/calendarDates';
import { formatDate, formatLongDate } from '../../utils/dateFormats';
import { getToday, setUpJourneys } from '../support/journey';

const { perkTier } = SAMPLE_FACTS;
const { openHome } = setUpJourneys();

test('a family logs a day with one Save, and parking counts once', async () => {
  const app = await openHome();
  await app.buyPro();
  for (const nickname of ['Mom', 'Dad', 'Kid']) {
    await app.addPass(perkTier, { Nickname: nickname });
    await app.press('Back');
  }
  await app.press('Log visit');
  for (const label of ['Dad', 'Kid', 'Parking used']) {
    await app.press(label, 'checkbox');
  }
  await app.fillFields({ 'Entry saving': '249' });
  await app.submitForm('Save visit');
  await app.press('Back');
  expect(await app.readFigure('Total recovered')).toBe('$782');
});

test('a free user renews and keeps last year', async () => {
  const app = await openHome();
  await app.addPass(perkTier, { 'Purchase date': addDays(getToday(), -370) });
  await app.logVisit({ 'Entry saving': '160' });
  await app.press('Back');
  await app.press('Renew');
  await app.submitForm('Save pass');
  await app.press('Back');
  expect(await app.readFigure('Visits')).toBe('0');
  await app.press(/^Past passes/);
  expect(await app.readFigure('Visit')).toBe('1');
});

test('back up, erase and restore gives the same figures', async () => {
  const app = await openHome();
  await app.addPass(perkTier, { 'Price paid': '800' });
  await app.logVisit({ 'Entry saving': '160.25' });
  await app.press('Back');
  await app.press('Settings');
  const backup = await app.downloadFile('Back up');
  for (const label of ['Erase all data', 'Erase', 'Skip']) {
    await app.press(label);
  }
  await app.uploadFile('Restore backup', backup);
  await app.submitForm('Restore');
  expect([
    await app.readFigure('Total recovered'),
    await app.readFigure('Cost per visit'),
  ]).toEqual(['$160.25', '$800']);
});

test('a messy sheet of 60 visits comes in', async () => {
  const dateFormats = [
    formatDate,
    formatLongDate,
    date => date,
    date => `${date.slice(5, 7)}/${date.slice(8)}/${date.slice(2, 4)}`,
  ];
  const parkNames = ['MK', 'epcot', 'Hollywood Studios', ' AK ', 'Epcot + DHS'];
  const rows = Array.from(
    { length: 60 },
    (_, index) =>
      `${dateFormats[index % 4](addDays(getToday(), -index))};${parkNames[index % 5]};$10,50`,
  );
  const text = [
    '\ufeffOur Disney days',
    '',
    'DATE;Where;Saved',
    ...rows,
    ';;',
    'someday;MK;5',
    'Total;;630',
  ].join('\r\n');

  const app = await openHome();
  await app.addPass(perkTier, { 'Purchase date': addDays(getToday(), -100) });
  await app.press('Back');
  await app.press('Settings');
  await app.uploadFile('Import visits', {
    name: 'days.csv',
    buffer: Buffer.from(text),
  });
  expect(await app.readText(/^Line \d+$/)).toBe('Line 65');
  await app.submitForm('Import');
  expect([
    await app.readFigure('Visits'),
    await app.readFigure('Total recovered'),
  ]).toEqual(['60', '$630']);
});
