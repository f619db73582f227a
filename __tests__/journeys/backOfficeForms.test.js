import { EDITOR_NAME, setUpBackOffice } from '../support/backOfficeJourney';

const { openBackOffice } = setUpBackOffice();

const openForm = async (tileTitle, query) => {
  const office = await openBackOffice();
  await office.openRecord(tileTitle, query);
  return office;
};

test('a saved record shows its editor', async () => {
  const office = await openForm('Parks', 'water');
  await office.fillFields({ 'Closes on Monday': '4pm' });
  await office.submitForm('Save park');
  expect(await office.findControl(/^LEGOLAND Water/).innerText()).toContain(
    `Saved by ${EDITOR_NAME}`,
  );
});

test('a park’s crowd levels are saved once each is in range', async () => {
  const office = await openForm('Parks', 'llf');
  const marchLevel = office.findControl('March', 'textbox');
  await marchLevel.fill('150');
  await office.press('Save park');
  await office.readText('Enter a whole number from 0 to 100.');
  await marchLevel.fill('15');
  await office.submitForm('Save park');
  await office.press(/Saved by/);
  expect(await marchLevel.inputValue()).toBe('15');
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

describe('after a save whose response was lost', () => {
  const addPerk = async title => {
    const office = await openBackOffice();
    await office.openTile('Perks');
    await office.page.getByRole('searchbox').fill(title);
    await office.press('Add perk');
    await office.fillFields({ Title: title, 'Usual saving': '5' });
    await office.chooseOption('Category', 'Dining');
    await office.saveAndDropResponse('Save perk');
    return office;
  };

  test('a retry succeeds', async () => {
    const office = await addPerk('Churro');
    await office.submitForm('Save perk');
    expect(await office.findControl(/^Churro/).count()).toBe(1);
  });

  test('a retry with another title adds no duplicate', async () => {
    const office = await addPerk('Pretzel');
    await office.fillFields({ Title: 'Pretzel bites' });
    await office.submitForm('Save perk');
    expect(await office.findText(/^Pretzel/).allInnerTexts()).toEqual([
      'Pretzel bites',
    ]);
  });
});

test.each([
  ['Blockouts', 'gold', 'Blockouts known through', ['Backspace']],
  ['Perks', 'parking', 'Last day', [...'02302027']],
])(
  '%s refuses an incomplete date instead of saving it as blank',
  async (tileTitle, query, label, keys) => {
    const office = await openForm(tileTitle, query);
    await office.findField(label).focus();
    for (const key of keys) {
      await office.page.keyboard.press(key);
    }
    await office.press(/^Save /);
    const fieldError = office.findText(label).locator('..').getByRole('alert');
    expect(await fieldError.innerText()).toMatch(/^Enter a real date/);
  },
);

test('a refused save scrolls to its first error', async () => {
  const office = await openForm('Parks', 'peppa');
  await office.fillFields({ Name: '' });
  await office.findControl('Retire park').scrollIntoViewIfNeeded();
  await office.press('Save park');
  const errorBox = await office.findText('Fill this in.').boundingBox();
  expect(errorBox.y).toBeGreaterThan(0);
});

test('Back from a reloaded form leads to its list', async () => {
  const office = await openForm('Tiers', 'gold');
  await office.restart();
  await office.press('Back');
  expect(await office.page.getByRole('heading').innerText()).toBe('Tiers');
});

test('a double click does not press a control of the screen that it opens', async () => {
  const office = await openBackOffice({ resortIds: ['universal'] });
  await office.findControl(/^Tiers/).dblclick({ delay: 80 });
  expect(await office.page.getByRole('heading').innerText()).toBe('Tiers');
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

test('a copy that finishes after its form has closed does not navigate', async () => {
  const office = await openForm('Events', 'bricktacular 2027');
  await office.delayNextRequest('changes');
  await office.pressAndConfirm('Copy to next season');
  await office.press('Back');
  await office.readText('Copied to next season');
  expect(await office.page.getByRole('heading').innerText()).toBe('Events');
});

test('typing during a slow save is not accepted', async () => {
  const office = await openForm('Perks', '10% merch');
  await office.fillFields({ 'Usual saving': '7' });
  await office.delayNextRequest('changes');
  await office.press('Save perk');
  const field = office.findField('Usual saving');
  await field.click({ force: true });
  await office.page.keyboard.type('99');
  expect(await field.inputValue()).toBe('7');
});

test('Enter in a text field saves the form', async () => {
  const office = await openForm('Perks', '10% dining');
  await office.fillFields({ 'Usual saving': '13' });
  await office.page.keyboard.press('Enter');
  expect(await office.findControl(/^10% off/).innerText()).toContain('$13');
});

describe('painting an event of 17 days on a phone', () => {
  let office;

  beforeEach(async () => {
    office = await openBackOffice({ viewport: { width: 390, height: 844 } });
    await office.openRecord('Events', 'brick-or-treat 2026');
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

  test('a range with one end is not saved', async () => {
    await office.press('Range', 'radio');
    await office.press('Friday, October 30, 2026', 'checkbox');
    await office.press('Save event');
    expect(await office.page.getByRole('alert').innerText()).toMatch(
      /^The range from Oct 30 has no last day/,
    );
  });

  test('a double click on Next month moves two months', async () => {
    await office.findControl('Next month').dblclick();
    expect(await office.readText(/^[A-Z][a-z]+ 2026$/)).toBe('December 2026');
  });

  test('a weekday is cleared for the month', async () => {
    await office.press('Weekday', 'radio');
    await office.press('Saturday, October 3, 2026', 'checkbox');
    expect(await office.readText(/^\d+ days/)).toBe(
      '12 days · Sep 5 – Oct 25, 2026',
    );
  });
});
