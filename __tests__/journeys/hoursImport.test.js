import { listAccessibilityFaults } from '../support/accessibility';
import { setUpBackOffice } from '../support/backOfficeJourney';

const { openBackOffice } = setUpBackOffice();

// In UTF-16, as Excel saves "Unicode Text".
const uploadRows = async (...rows) => {
  const office = await openBackOffice();
  await office.openTile('Park days');
  await office.press('Import hours');
  await office.uploadFile('Choose a file', {
    name: 'hours.txt',
    buffer: Buffer.from(
      ['\ufeffpark,date,open,close', ...rows].join('\r\n'),
      'utf16le',
    ),
  });
  return office;
};

test('unclear dates and times are imported as the editor answers', async () => {
  const office = await uploadRows(
    'Peppa,4/5/2032,09:00,11:00',
    'Peppa,14/3/2032,9am,5pm',
  );
  await office.press('Month first', 'radio');
  await office.press('11:00 PM', 'radio');
  await office.submitForm('Import 1 day');
  expect(await office.findControl(/Apr 5, 2032/).innerText()).toContain(
    '9:00 AM – 11:00 PM',
  );
});

test('a park match can be set back to skip', async () => {
  const office = await uploadRows('P1,2032-04-06,9am,5pm');
  await office.chooseOption('“P1” is', 'Peppa Pig');
  await office.findControl('Import 1 day').waitFor();
  await office.chooseOption('“P1” is', 'Skip these rows');
  expect(await office.findControl('Import').isDisabled()).toBe(true);
});

test('the questions are accessible', async () => {
  const office = await uploadRows('Peppa,4/7/2032,1:00,9:00 PM');
  await office.readText('Opening at “1:00” means');
  expect(await listAccessibilityFaults(office.page)).toEqual([]);
});
