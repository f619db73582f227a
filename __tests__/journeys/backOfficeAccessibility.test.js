import { listAccessibilityFaults } from '../support/accessibility';
import { setUpBackOffice } from '../support/backOfficeJourney';

const viewport = { width: 320, height: 640 };
const { openSignIn, openBackOffice } = setUpBackOffice();

// These tests save nothing.
const openUniversal = () =>
  openBackOffice({ viewport, resortIds: ['universal'] });

const expectNoFaults = async ({ page }) =>
  expect(await listAccessibilityFaults(page)).toEqual([]);

test('sign-in, with an error', async () => {
  const office = await openSignIn({ viewport });
  await office.press('Sign in');
  await expectNoFaults(office);
});

test('the tiles', async () => {
  await expectNoFaults(await openUniversal());
});

describe.each([
  ['records', 'universal'],
  ['no records', 'empty-resort'],
])('with %s', (_description, resortId) => {
  test.each(['Today', 'Needs attention', 'Events', 'Park days'])(
    '%s',
    async title => {
      const office = await openBackOffice({ viewport, resortIds: [resortId] });
      await office.openTile(title);
      await expectNoFaults(office);
    },
  );
});

test.each([
  'Resorts',
  'Parks',
  'Tiers',
  'Perks',
  'Blockouts',
  'Events',
  'Houses',
  'Park days',
])('the form of %s', async title => {
  const office = await openUniversal();
  await office.openRecord(title, '');
  await expectNoFaults(office);
});

test('the early-close dialog', async () => {
  const office = await openUniversal();
  await office.openTile('Today');
  await office.press('Close early');
  await expectNoFaults(office);
});

test('the partial-blockout dialog', async () => {
  const office = await openUniversal();
  await office.openRecord('Blockouts', 'seasonal');
  await office.press('Block only some parks or hours');
  await expectNoFaults(office);
});

test('the import preview', async () => {
  const office = await openUniversal();
  await office.openTile('Park days');
  await office.press('Import hours');
  await office.fillFields({
    'Paste rows':
      'park,date,open,close\nEpic Universe,7/4/31,9am,9pm\nXX,7/4/31,9am,9pm',
  });
  await office.readText('Will be skipped');
  await expectNoFaults(office);
});
