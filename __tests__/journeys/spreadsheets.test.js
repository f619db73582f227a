import { SAMPLE_FACTS } from '../../dev/sampleData/sampleFacts.mjs';
import { listAccessibilityFaults } from '../support/accessibility';
import { getToday, setUpJourneys } from '../support/journey';
import { buildTextWorkbook } from '../support/testWorkbook';

const { openHome } = setUpJourneys();
const YEAR = getToday().slice(0, 4);

const MESSY_FILE = {
  name: 'days.csv',
  buffer: Buffer.from(
    [
      'Date,Park,Ticket price,Savings,Parking,Note',
      `3/4/${YEAR},The Magic Kingdom,100,12.60,Uber,Café Mom\x92s day`,
      `4/11/${YEAR},MK to EPCOT,200`,
      `4/11/${YEAR},MK to EPCOT,200`,
      `6/7/${YEAR},Golf ball,50`,
      `13/6/${YEAR},AK,1`,
    ].join('\r\n'),
    'latin1',
  ),
};

const openPreview = async file => {
  const app = await openHome({ viewport: { width: 320, height: 1400 } });
  await app.addPass(SAMPLE_FACTS.perkTier, {
    'Price paid': '900',
    'Purchase date': `${YEAR}-01-01`,
  });
  await app.press('Back');
  await app.press('Settings');
  await app.uploadFile('Import visits', file);
  return app;
};

test('a workbook is imported, and undone as a whole', async () => {
  const rows = [
    ['Date', 'Park', 'Saving'],
    ['4-Mar', 'EPCOT', '150'],
    ['Jun 7', 'MK', '160'],
  ];
  const app = await openPreview({
    name: 'days.xlsx',
    buffer: Buffer.from(buildTextWorkbook(rows)),
  });
  await app.submitForm('Import');
  expect(await app.readFigure('Total recovered')).toBe('$310');
  await app.press('Undo');
  await app.findControl('Visits: 0', 'group').waitFor();
  expect(await app.readFigure('Total recovered')).toBe('$0');
});

test('nothing can be imported until the order of dates is answered', async () => {
  const app = await openPreview(MESSY_FILE);
  await app.readText(/^Line 6 has “13\/6/);
  expect(await app.findControl('Import').isDisabled()).toBe(true);
});

test('the answers in the preview decide what is imported', async () => {
  const app = await openPreview(MESSY_FILE);
  await app.press('Month first', 'radio');
  await app.chooseOption('Which park is “Golf ball”?', 'EPCOT');
  await app.press('Keep line 4', 'checkbox');
  await app.submitForm('Import');
  expect(await app.readFigure('Total recovered')).toBe('$562.60');
});

test('an unknown person is matched in the preview', async () => {
  const app = await openPreview({
    name: 'days.csv',
    buffer: Buffer.from(
      'Date,Park,Who,Saving\nMar 4,MK,Sam,150\nMar 5,MK,Sammy,160',
    ),
  });
  await app
    .findControl('Who is “Sammy”?', 'group')
    .getByRole('checkbox')
    .click();
  await app.readText('$310');
  await app.submitForm('Import');
  expect(await app.readFigure('Total recovered')).toBe('$310');
});

test('each state of the preview is accessible', async () => {
  const app = await openPreview(MESSY_FILE);
  await app.readText('Dates');
  expect(await listAccessibilityFaults(app.page)).toEqual([]);
  await app.press('Month first', 'radio');
  await app.readText('“Café Mom’s day”');
  expect(await listAccessibilityFaults(app.page)).toEqual([]);
  await app.press(/^Change columns/);
  expect(await listAccessibilityFaults(app.page)).toEqual([]);
});
