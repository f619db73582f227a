import { setTimeout as sleep } from 'node:timers/promises';
import {
  TEST_EDITOR_KEY,
  TEST_FEED_KEY,
} from '../../dev/sampleData/testKeys.mjs';
import { CACHE_TTL_MS } from '../../functions/services/cacheService';
import { formatLongDate } from '../../utils/dateFormats';
import { EDITOR_NAME, setUpBackOffice } from '../support/backOfficeJourney';
import { getToday, setUpJourneys } from '../support/journey';

const { openHome } = setUpJourneys();
const { openSignIn, openBackOffice } = setUpBackOffice();

test('the app shows a new perk, a painted blockout and an early close', async () => {
  const perkTitle = 'Free <b>minifigure</b>';
  const office = await openBackOffice();
  await office.setServerTime('11:00');
  await office.openTile('Perks');
  await office.press('Add perk');
  await office.fillFields({ Title: perkTitle, 'Usual saving': '6.50' });
  await office.chooseOption('Category', 'Monthly reward');
  await office.press('Silver Pass', 'checkbox');
  await office.submitForm('Save perk');
  await office.press('Back');

  await office.openRecord('Blockouts', 'silver');
  await office.press(formatLongDate(getToday()), 'checkbox');
  await office.submitForm('Save blockouts');
  await office.press('Back');

  await office.openTile('Today');
  await office.pressInGroup('LEGOLAND Florida', 'Close early');
  await office.press('3:00 PM', 'radio');
  await office.readText('Closes early');

  await sleep(CACHE_TTL_MS);
  const app = await openHome();
  await app.addPass({
    resortName: 'LEGOLAND Florida',
    tierName: 'Silver Pass',
  });
  expect(await app.readText(perkTitle)).toBe(perkTitle);
  await app.press('Back');
  await app.readText(/^Closes early/);
  const parkCard = await app
    .findControl(/^LEGOLAND Florida.*Closes early/)
    .first()
    .innerText();
  expect(parkCard).toContain('Blocked for your pass');
  expect(parkCard).toContain('Closes early at 3:00 PM');
});

describe('signing in', () => {
  test.each([
    ['wrong kéy…', /isn’t valid/],
    [TEST_FEED_KEY, /only post wait times/],
  ])(
    'the key "%s" is refused with the reason',
    async (key, expectedMessage) => {
      const office = await openSignIn();
      await office.submitKey(key);
      expect(await office.page.getByRole('alert').innerText()).toMatch(
        expectedMessage,
      );
    },
  );

  test('a reload returns to the same screen', async () => {
    const office = await openSignIn({ pathSuffix: '/' });
    await office.signIn(TEST_EDITOR_KEY);
    await office.openRecord('Parks', 'peppa');
    await office.restart();
    expect(await office.findField('Name').inputValue()).toBe(
      'Peppa Pig Theme Park',
    );
  });

  test('signing out forgets the key', async () => {
    const office = await openBackOffice();
    await office.press('Sign out');
    await office.restart();
    expect(await office.findField('Editor key').inputValue()).toBe('');
  });
});

describe('Today', () => {
  const PARK_NAME = 'Peppa Pig Theme Park';
  let office;

  beforeEach(async () => {
    office = await openBackOffice();
    await office.openTile('Today');
  });

  test('one click sets a crowd word', async () => {
    await office.pressInGroup(PARK_NAME, 'Packed', 'radio');
    expect(await office.readText(/^Set by Journey/)).toBe(
      `Set by ${EDITOR_NAME}, just now`,
    );
  });

  test('two quick crowd words are saved in order', async () => {
    const savedWords = [];
    await office.delayNextRequest('crowdWord');
    const lastResponse = office.page.waitForResponse(response => {
      if (response.url().endsWith('/crowdWord')) {
        savedWords.push(response.request().postDataJSON().crowd);
      }
      return savedWords.length === 2;
    });
    await office.pressInGroup(PARK_NAME, 'Normal', 'radio');
    await office.pressInGroup(PARK_NAME, 'Quiet', 'radio');
    await lastResponse;
    expect(savedWords).toEqual(['normal', 'quiet']);
  });

  test('a closed park can be reopened', async () => {
    await office.pressInGroup(PARK_NAME, 'Close all day');
    await office.press('Close park');
    await office.pressInGroup(PARK_NAME, 'Reopen');
    expect(await office.readText(/^Peppa.*: .*PM$/)).toBe(
      `${PARK_NAME}: 9:00 AM – 5:00 PM`,
    );
  });
});

test('an uploaded file is imported once its park code is matched', async () => {
  const office = await openBackOffice();
  await office.openTile('Park days');
  await office.press('Import hours');
  await office.uploadFile('Choose a file', {
    name: 'hours.csv',
    buffer: Buffer.from(
      'park,date,open,close\nP1,2031-07-04,9am,24:00\nP1,2031-07-05,9am,late',
    ),
  });
  await office.chooseOption('“P1” is', 'Peppa Pig');
  await office.readText('“late” is not a time.');
  await office.submitForm('Import 1 day');
  expect(await office.findControl(/Jul 4, 2031/).innerText()).toContain(
    '9:00 AM – 12:00 AM',
  );
});
