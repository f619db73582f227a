import { listAccessibilityFaults } from '../support/accessibility';
import { setUpBackOffice } from '../support/backOfficeJourney';

const viewport = { width: 320, height: 640 };
const { openSignIn, openBackOffice, startOwnServer } = setUpBackOffice();

// Tests that use it save nothing.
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
  test.each([
    'Today',
    'Needs attention',
    'Recent changes',
    'Events',
    'Park days',
  ])('%s', async title => {
    const office = await openBackOffice({ viewport, resortIds: [resortId] });
    await office.openTile(title);
    await expectNoFaults(office);
  });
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

test('the question about added nights', async () => {
  const office = await openUniversal();
  await office.openRecord('Events', 'horror nights 2027');
  await office.page
    .getByRole('checkbox', { name: /^Monday/ })
    .first()
    .click();
  await office.press('Save event');
  await office.readText('Which passes get in?');
  await expectNoFaults(office);
});

test('the choice of other tiers to paint', async () => {
  const office = await openUniversal();
  await office.openRecord('Blockouts', 'seasonal');
  await office.press(/^Also paint/);
  await expectNoFaults(office);
});

describe('after a save', () => {
  let first;
  let second;

  beforeEach(async () => {
    const { signInAs } = await startOwnServer();
    first = await signInAs('Ana', { viewport });
    second = await signInAs('Ben', { viewport });
    await first.openRecord('Tiers', 'pirate');
    await first.fillFields({ Price: '1' });
    await first.submitForm('Save tier');
  });

  test('a clash', async () => {
    await second.openRecord('Tiers', 'pirate');
    await second.fillFields({ Price: '2' });
    await second.press('Save tier');
    await second.readText('You both changed');
    await expectNoFaults(second);
  });

  test('Recent changes', async () => {
    await second.openTile('Recent changes');
    await second.findControl('Undo').waitFor();
    await expectNoFaults(second);
  });

  test('the Undo dialog', async () => {
    await second.openTile('Recent changes');
    await second.press('Undo');
    await expectNoFaults(second);
  });
});

describe('on a desktop', () => {
  // WCAG 2.2's minimum. A touch screen gets the 44-point layout at any width.
  const MIN_POINTER_TARGET = 24;
  const openDesktop = options =>
    openBackOffice({
      viewport: { width: 1280, height: 800 },
      resortIds: ['universal'],
      ...options,
    });

  test('Today', async () => {
    const office = await openDesktop();
    await office.openTile('Today');
    await expectNoFaults(office);
  });

  test('the painter, with a mouse', async () => {
    const office = await openDesktop();
    await office.openRecord('Blockouts', 'seasonal');
    expect(
      await listAccessibilityFaults(office.page, MIN_POINTER_TARGET),
    ).toEqual([]);
  });

  test('the painter, with a touch screen', async () => {
    const office = await openDesktop({ hasTouch: true });
    await office.openRecord('Blockouts', 'seasonal');
    await expectNoFaults(office);
  });
});
