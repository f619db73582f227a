// Painting and park hours, on a desktop at 2 PM on January 8, 2027.
import { indexCatalog } from '../../services/catalog/catalogService';
import { getAdmission } from '../../services/parks/admissionService';
import { setUpBackOffice } from '../support/backOfficeJourney';
import { buildPass } from '../support/builders';

const viewport = { width: 1440, height: 900 };
const { startOwnServer } = setUpBackOffice();

let server;
let office;

beforeEach(async () => {
  server = await startOwnServer();
  await server.backend.publishingService.saveRecords('Ben', () => ({
    hoursExceptions: [
      { parkId: 'epcot', date: '2027-01-08', close: '00:00' },
      { parkId: 'epcot', date: '2025-03-14', close: '23:00' },
    ],
  }));
  office = await server.signInAs('Ana', { viewport });
});

const answerForEachPass = async answer => {
  await office.press('Save event');
  await office.readText('Which passes get in?');
  for (const option of await office.findControl(answer, 'radio').all()) {
    await option.click();
  }
};

test.each([
  ['Today’s table', () => office.openTile('Today'), 'Walt Disney World'],
  [
    'a tier’s calendar',
    () => office.openRecord('Blockouts', 'pirate'),
    'January 2027',
  ],
  [
    'an event’s calendar',
    () => office.openRecord('Events', 'horror nights 2027'),
    'August 2027',
  ],
])('the header is aligned with %s', async (_name, openScreen, firstHeading) => {
  await openScreen();
  const heading = await office
    .findControl(firstHeading, 'heading')
    .boundingBox();
  const backButton = await office.findControl('Back').boundingBox();
  expect(Math.abs(heading.x - backButton.x)).toBeLessThan(backButton.width);
});

describe('the painter', () => {
  test('shows twelve months', async () => {
    await office.openRecord('Blockouts', 'pirate');
    await office.readText('January 2027 – December 2027');
    expect(await office.findControl(/, 2027$/, 'checkbox').count()).toBe(365);
  });

  test('paints with the keyboard', async () => {
    await office.openRecord('Blockouts', 'pirate');
    await office.findControl('Next year').focus();
    for (const key of ['Tab', 'Tab', 'ArrowDown', 'ArrowRight', 'Enter']) {
      await office.page.keyboard.press(key);
    }
    expect(
      await office
        .findControl('Tuesday, February 9, 2027', 'checkbox')
        .isChecked(),
    ).toBe(true);
  });

  test('paints a range on two tiers', async () => {
    await office.openRecord('Blockouts', 'pirate');
    await office.press('Range', 'radio');
    await office.press('Friday, December 31, 2027', 'checkbox');
    await office.press('Next year');
    await office.press('Saturday, January 1, 2028', 'checkbox');
    await office.press(/^Also paint/);
    await office.press('Pirate Pass + Water Parks', 'checkbox');
    await office.submitForm('Save blockouts for 2 tiers');
    const { blockoutCalendars } = await server.readIndex();
    expect(
      ['disney-pirate', 'disney-pirate-water-parks'].map(id =>
        blockoutCalendars.get(id).blockouts.slice(-2),
      ),
    ).toMatchObject(
      Array(2).fill([{ date: '2027-12-31' }, { date: '2028-01-01' }]),
    );
  });

  test('a night added to an event does not open to a pass that the editor blocks', async () => {
    await office.openRecord('Events', 'horror nights 2027');
    await office.press('Monday, November 1, 2027', 'checkbox');
    await answerForEachPass('Blocked');
    await office.press('Save');
    await office.readText('Saved');

    const { catalog } =
      await server.backend.catalogService.getPublishedCatalog();
    const pass = {
      ...buildPass(),
      resortId: 'universal',
      tierId: 'rush-of-fear-2027',
      kind: 'event',
      eventId: 'horror-nights-2027',
      purchaseDate: '2027-08-01',
      expiryDate: '2027-11-01',
    };
    expect(
      getAdmission(
        indexCatalog(catalog),
        pass,
        'universal-studios-florida',
        '2027-11-01',
      ).status,
    ).toBe('blocked');
  });
});

describe('Today', () => {
  const readServedDay = async () => {
    const { json } = await server.backend.parkDayService.getParkDaysPayload({
      parkIds: 'epcot',
    });
    return JSON.parse(json).parkDays[0];
  };

  beforeEach(() => office.openTile('Today'));

  test('fits every park in 1.2 screens', async () => {
    const { y, height } = await office.page
      .getByRole('group')
      .last()
      .boundingBox();
    expect(y + height).toBeLessThan(1.2 * viewport.height);
  });

  test('asks before closing at a time that has passed', async () => {
    await office.pressInGroup('EPCOT', 'Close early');
    await office.press('1:00 PM', 'radio');
    await office.readText('That time has passed');
    expect((await readServedDay()).close).toBe('00:00');
  });

  describe('at 12:20 AM, with a park open until 1:00 AM', () => {
    beforeEach(async () => {
      await server.backend.publishingService.saveRecords('Ben', () => ({
        hoursExceptions: [
          { parkId: 'epcot', date: '2027-01-07', close: '01:00' },
        ],
      }));
      await office.setServerTime('00:20');
      await office.pressInGroup('EPCOT', 'Close early');
      await office.fillFields({ 'Another time': '12:30am' });
      await office.press('Save time');
      await office.readText('EPCOT: 9:00 AM – 12:30 AM');
    });

    const readCloses = async () => {
      const { hoursExceptions } = await server.readIndex();
      return ['epcot_2027-01-07', 'epcot_2027-01-08'].map(
        id => hoursExceptions.get(id).close,
      );
    };

    test('Close early changes only the day that is still open', async () => {
      expect(await readCloses()).toEqual(['00:30', '00:00']);
    });

    test('the early close can be taken back', async () => {
      await office.pressInGroup('EPCOT', 'Back to 1:00 AM');
      await office.readText('EPCOT: 9:00 AM – 1:00 AM');
      expect(await readCloses()).toEqual(['01:00', '00:00']);
    });
  });

  describe('closing at the usual 9 PM on a day published until midnight', () => {
    beforeEach(async () => {
      await office.pressInGroup('EPCOT', 'Close early');
      await office.press('9:00 PM', 'radio');
      await office.readText('EPCOT: 9:00 AM – 9:00 PM');
    });

    test('is served as an early close', async () => {
      expect(await readServedDay()).toMatchObject({
        close: '21:00',
        earlyClose: true,
      });
    });

    test('can be taken back to midnight', async () => {
      await office.pressInGroup('EPCOT', 'Back to 12:00 AM');
      await office.readText('EPCOT: 9:00 AM – 12:00 AM');
      expect(await readServedDay()).toMatchObject({
        close: '00:00',
        earlyClose: false,
      });
    });
  });
});

describe('a correction after a save whose response was lost', () => {
  const readBlockedDates = async tierId =>
    (await server.readIndex()).blockoutCalendars
      .get(tierId)
      .blockouts.map(({ date }) => date);

  test('clears a day on the other painted tier too', async () => {
    await office.openRecord('Blockouts', 'pirate');
    await office.press(/^Also paint/);
    await office.press('Pirate Pass + Water Parks', 'checkbox');
    await office.press('Tuesday, February 9, 2027', 'checkbox');
    await office.saveAndDropResponse('Save blockouts for 2 tiers');
    await office.press('Tuesday, February 9, 2027', 'checkbox');
    await office.submitForm('Save blockouts for 2 tiers');
    expect(await readBlockedDates('disney-pirate-water-parks')).not.toContain(
      '2027-02-09',
    );
  });

  test('replaces the answer about an added night', async () => {
    await office.openRecord('Events', 'horror nights 2027');
    await office.press('Monday, November 1, 2027', 'checkbox');
    await answerForEachPass('Allowed');
    await office.saveAndDropResponse('Save');
    await answerForEachPass('Blocked');
    await office.press('Save');
    await office.readText('Saved');
    expect(await readBlockedDates('rush-of-fear-2027')).toContain('2027-11-01');
  });

  test('moves a new park day to its corrected date', async () => {
    await office.openTile('Park days');
    await office.press('Add park day');
    await office.chooseOption('Park', 'EPCOT');
    await office.fillFields({ Date: '2027-05-03', Closes: '3pm' });
    await office.saveAndDropResponse('Save park day');
    await office.fillFields({ Date: '2027-05-04' });
    await office.submitForm('Save park day');
    const { hoursExceptions } = await server.readIndex();
    expect(hoursExceptions.get('epcot_2027-05-03')).not.toHaveProperty('close');
    expect(hoursExceptions.get('epcot_2027-05-04').close).toBe('15:00');
  });
});

describe('a past park day', () => {
  test('is not fetched until it is asked for', async () => {
    await office.openRecord('Park days', '');
    await office.findControl('Save park day').waitFor();
    expect(
      office.requests.filter(request => request.url().endsWith('pastHours')),
    ).toEqual([]);
  });

  test('is found by its date, and edited after a reload', async () => {
    await office.openTile('Park days');
    await office.page.getByRole('searchbox').fill('3/14/2025');
    await office.press(/Mar 14, 2025/);
    await office.restart();
    await office.fillFields({ Opens: '8am' });
    await office.submitForm('Save park day');
    expect(
      (await server.readIndex()).hoursExceptions.get('epcot_2025-03-14'),
    ).toMatchObject({
      open: '08:00',
      close: '23:00',
    });
  });

  test('is replaced by an import', async () => {
    await office.openTile('Park days');
    await office.press('Import hours');
    await office.fillFields({
      'Paste rows': 'park,date,open,close\nEPCOT,2025-03-14,9am,10pm',
    });
    await office.press('Import 1 day');
    await office.press('Save anyway');
    await office.readText('Imported 1 day');
    expect(
      (await server.readIndex()).hoursExceptions.get('epcot_2025-03-14').close,
    ).toBe('22:00');
  });
});

describe('returning to the tab', () => {
  const refetchWorkspace = async () => {
    const response = office.page.waitForResponse('**/api/workspace?*');
    await office.page.evaluate(() =>
      window.dispatchEvent(new Event('visibilitychange')),
    );
    return response;
  };

  test('gets a 304 while nothing has changed', async () => {
    expect((await refetchWorkspace()).status()).toBe(304);
  });

  test('shows another editor’s save in an untouched form', async () => {
    await office.openRecord('Parks', 'epcot');
    const park = (await server.readIndex()).parks.get('epcot');
    await server.backend.publishingService.saveRecords('Ben', () => ({
      parks: [{ ...park, name: 'Renamed' }],
    }));
    await refetchWorkspace();
    await office.readText(/^Saved by Ben/);
    expect(await office.findField('Name').inputValue()).toBe('Renamed');
  });
});
