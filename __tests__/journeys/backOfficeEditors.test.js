// Two editors at once.
import { setUpBackOffice } from '../support/backOfficeJourney';

const { startOwnServer } = setUpBackOffice();

let server;
let ana;
let ben;

const runForBoth = step => Promise.all([ana, ben].map(step));

beforeEach(async () => {
  server = await startOwnServer();
  ana = await server.signInAs('Ana');
  ben = await server.signInAs('Ben');
});

describe('after Ana changes Monday’s close', () => {
  const readCloses = async () =>
    (await server.readIndex()).parks
      .get('epcot')
      .usualHours.map(({ close }) => close);

  beforeEach(async () => {
    await runForBoth(office => office.openRecord('Parks', 'epcot'));
    await ana.fillFields({ 'Closes on Monday': '10pm' });
    await ana.submitForm('Save park');
  });

  test('Ben’s change to Saturday keeps both', async () => {
    await ben.fillFields({ 'Closes on Saturday': '11pm' });
    await ben.press('Save park');
    await ben.readText(/^Not saved: Ana changed this first. Monday’s close/);
    await ben.submitForm('Save park');
    const closes = await readCloses();
    expect([closes[1], closes[6]]).toEqual(['22:00', '23:00']);
  });

  test('Ben’s change to Monday shows both values, and saves his choice', async () => {
    await ben.fillFields({ 'Closes on Monday': '8pm' });
    await ben.press('Save park');
    await ben.findControl('Ana: 10:00 PM', 'radio').waitFor();
    await ben.press('Yours: 8:00 PM', 'radio');
    await ben.submitForm('Save park');
    expect((await readCloses())[1]).toBe('20:00');
  });
});

test('the second to copy a season is taken to the first’s copy', async () => {
  const COPY_NAME = 'Halloween Horror Nights 2028';
  await runForBoth(office => office.openRecord('Events', 'horror nights 2027'));
  await ana.pressAndConfirm('Copy to next season');
  await ana.findControl(COPY_NAME, 'heading').waitFor();
  await ben.pressAndConfirm('Copy to next season');
  await ben.findControl(COPY_NAME, 'heading').waitFor();
  expect(await ben.readText(/^Saved by/)).toMatch(/^Saved by Ana/);
  const { tiers } = await server.readIndex();
  expect(
    [...tiers.values()].filter(({ name }) => name.endsWith('2028')),
  ).toHaveLength(4);
});

test.each([
  ['a future', '2027-03-14', office => office.press('Save park day')],
  [
    'a past',
    '2026-03-14',
    async office => {
      await office.press('Save park day');
      await office.press('Save anyway');
    },
  ],
])(
  'the second to add %s park day is taken to the first’s record',
  async (_description, date, saveDay) => {
    await runForBoth(async office => {
      await office.openTile('Park days');
      await office.press('Add park day');
      await office.chooseOption('Park', 'EPCOT');
      await office.fillFields({ Date: date });
    });
    await ana.fillFields({ Closes: '11pm' });
    await saveDay(ana);
    await ana.readText('Saved');
    await ben.fillFields({ Opens: '8am' });
    await saveDay(ben);
    await ben.readText(/^Not saved: Ana already added this/);
    await ben.submitForm('Save park day');
    expect(
      (await server.readIndex()).hoursExceptions.get(`epcot_${date}`),
    ).toMatchObject({
      open: '08:00',
      close: '23:00',
    });
  },
);

describe('while Ana adds a house', () => {
  beforeEach(async () => {
    await ana.openTile('Houses');
    await ana.press('Add house');
    await ana.chooseOption('Event', 'Halloween Horror Nights 2027');
    await ana.fillFields({ Name: 'Crypt' });
  });

  test('Ben saves its event without a conflict', async () => {
    await ben.openRecord('Events', 'horror nights 2027');
    await ben.press('Only some dates are known', 'switch');
    await ana.submitForm('Save house');
    await ben.submitForm('Save event');
    expect(
      (await server.readIndex()).events.get('horror-nights-2027'),
    ).toMatchObject({
      partialDates: true,
      houseIds: [expect.stringMatching(/^crypt/)],
    });
  });

  test('her next house starts with the same event', async () => {
    await ana.submitForm('Save house');
    await ana.press('Add house');
    expect(await ana.findField('Event').inputValue()).toBe(
      'horror-nights-2027',
    );
  });

  test('Save and add another keeps the event and clears the name', async () => {
    await ana.press('Save and add another');
    await ana.readText('Saved');
    expect(await ana.findField('Name').inputValue()).toBe('');
    expect(await ana.findField('Event').inputValue()).toBe(
      'horror-nights-2027',
    );
  });
});

describe('Recent changes', () => {
  const savePrice = async price => {
    await ana.openRecord('Tiers', 'pirate');
    await ana.fillFields({ Price: price });
    await ana.submitForm('Save tier');
    await ana.press('Back');
  };

  const readPrice = async () =>
    (await server.readIndex()).tiers.get('disney-pirate').listPriceCents;

  test('Ben reads and undoes Ana’s save', async () => {
    await savePrice('90');
    await ben.openTile('Recent changes');
    expect(
      await ben
        .findControl('Changed the tier Pirate Pass', 'group')
        .innerText(),
    ).toMatch(/Price: from \$909 to \$90\s+Ana · 2:0\d PM/);
    await ben.press('Undo');
    await ben.press('Undo change');
    await ben.readText('Undone');
    expect(await readPrice()).toBe(90900);
  });

  test('Undo says that a record has changed since', async () => {
    await savePrice('90');
    await savePrice('91');
    await ben.openTile('Recent changes');
    await ben.findControl('Undo').nth(1).click();
    await ben.press('Undo change');
    await ben.readText(/^Pirate Pass has changed since. Saved by Ana/);
    expect(await readPrice()).toBe(9100);
  });

  test('an import is undone except for a day that has changed since', async () => {
    await ana.openTile('Park days');
    await ana.press('Import hours');
    await ana.fillFields({
      'Paste rows':
        'park,date,open,close\nEPCOT,2031-07-04,9am,11pm\nEPCOT,2031-07-05,9am,11pm',
    });
    await ana.submitForm('Import 2 days');
    await ana.page.getByRole('searchbox').fill('7/5/2031');
    await ana.press(/Jul 5, 2031/);
    await ana.fillFields({ Opens: '8am' });
    await ana.submitForm('Save park day');

    await ben.openTile('Recent changes');
    await ben.pressInGroup('Imported 2 park days', 'Undo');
    await ben.press('Undo change');
    await ben.press('Undo the rest');
    await ben.readText('Change undone');
    const { hoursExceptions } = await server.readIndex();
    expect(hoursExceptions.get('epcot_2031-07-04')).not.toHaveProperty('close');
    expect(hoursExceptions.get('epcot_2031-07-05').close).toBe('23:00');
  });
});
