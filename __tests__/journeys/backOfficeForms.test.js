import { EDITOR_NAME, setUpBackOffice } from '../support/backOfficeJourney';

const { openBackOffice } = setUpBackOffice();

const openForm = async (tileTitle, query) => {
  const office = await openBackOffice();
  await office.openRecord(tileTitle, query);
  return office;
};

test('a save over a newer one is refused, and a second save keeps both edits', async () => {
  const first = await openForm('Tiers', 'platinum');
  const second = await openForm('Tiers', 'platinum');
  await first.fillFields({ Price: '333' });
  await first.submitForm('Save tier');

  await second.fillFields({ Name: 'Platinum Plus' });
  await second.press('Save tier');
  expect(await second.readText(/^Not saved/)).toContain('Price (to “333”)');
  await second.submitForm('Save tier');
  expect(await second.findControl(/^Platinum Plus/).innerText()).toContain(
    '$333',
  );
});

test('a saved record shows its editor', async () => {
  const office = await openForm('Parks', 'water');
  await office.fillFields({ 'Closes on Monday': '4pm' });
  await office.submitForm('Save park');
  expect(await office.findControl(/^LEGOLAND Water/).innerText()).toContain(
    `Saved by ${EDITOR_NAME}`,
  );
});

test('an error that only the server finds appears under its field', async () => {
  const office = await openBackOffice({ resortIds: ['legoland', 'disney'] });
  await office.openRecord('Parks', 'peppa');
  await office.chooseOption('Resort', 'Walt Disney World');
  await office.press('Save park');
  const fieldError = office.findText('Resort').locator('..').getByRole('alert');
  expect(await fieldError.innerText()).toContain(
    'can’t move to another resort',
  );
});

test('a failed save keeps the typing and can be repeated', async () => {
  const office = await openForm('Perks', '20% merch');
  await office.fillFields({ 'Usual saving': '11' });
  await office.page.context().setOffline(true);
  await office.press('Save perk');
  await office.readText(/^Can’t reach the server/);
  await office.page.context().setOffline(false);
  await office.submitForm('Save perk');
  expect(await office.findControl(/^20% off merch/).innerText()).toContain(
    '$11',
  );
});

test.each([
  ['the Back button', office => office.press('Back')],
  ['the browser’s back button', office => office.page.goBack()],
])('%s asks before discarding typing', async (_description, goBack) => {
  const office = await openForm('Tiers', 'gold');
  await office.fillFields({ Name: 'Typed' });
  await goBack(office);
  await office.press('Keep editing');
  expect(await office.findField('Name').inputValue()).toBe('Typed');
});

test('a reload asks before discarding typing', async () => {
  const office = await openForm('Tiers', 'gold');
  await office.fillFields({ Name: 'Typed' });
  const dialogTypes = [];
  office.page.on('dialog', dialog => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });
  await office.restart();
  expect(dialogTypes).toEqual(['beforeunload']);
});

test('a record is retired after a confirmation', async () => {
  const office = await openForm('Perks', '20% dining');
  await office.pressAndConfirm('Retire perk');
  expect(await office.findControl(/^20% off select/).innerText()).toContain(
    'Retired',
  );
});

test('an event is copied to next season', async () => {
  const office = await openForm('Events', 'brick-or-treat 2027');
  await office.pressAndConfirm('Copy to next season');
  await office.findControl('Brick-or-Treat 2028', 'heading').waitFor();
  expect(await office.readText(/^18 days/)).toBe(
    '18 days · Sep 2 – Oct 29, 2028',
  );
});

describe('painting an event of 17 days', () => {
  let office;

  beforeEach(async () => {
    office = await openForm('Events', 'brick-or-treat 2026');
  });

  test('a range crosses months and skips unchecked weekdays', async () => {
    await office.press('Range', 'radio');
    await office.press('Mon', 'checkbox');
    await office.press('Friday, October 30, 2026', 'checkbox');
    await office.press('Next month');
    await office.press('Tuesday, November 3, 2026', 'checkbox');
    expect(await office.readText(/^\d+ days/)).toBe(
      '20 days · Sep 5 – Nov 3, 2026',
    );
  });

  test('a weekday is cleared for the month', async () => {
    await office.press('Weekday', 'radio');
    await office.press('Saturday, October 3, 2026', 'checkbox');
    expect(await office.readText(/^\d+ days/)).toBe(
      '12 days · Sep 5 – Oct 25, 2026',
    );
  });
});
