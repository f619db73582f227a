import { SAMPLE_FACTS } from '../../dev/sampleData/sampleFacts.mjs';
import { addDays } from '../../functions/contract/calendarDates';
import { listAccessibilityFaults } from '../support/accessibility';
import { getToday, setUpJourneys } from '../support/journey';

const { blockedTier, earlyClose, perkTier, seasons } = SAMPLE_FACTS;
const { openApp } = setUpJourneys();

// A step is the name of a button to press, or a function. The screen is audited after each.
const ROUTES = {
  'the empty screens': [
    ...['Parks', 'Calendar', 'History', 'Home'].map(
      tabName => app => app.openTab(tabName),
    ),
    'Add your first pass',
    'Save pass',
    'Back',
    'Settings',
    /^Privacy/,
    'Back',
    'Upgrade',
    'Restore purchase',
    app =>
      app.page.goto('/halloween').then(() => app.readText('Get an event pass')),
  ],
  'a pass': [
    app => app.addPass(perkTier, { 'Price paid': '100' }),
    'Log visit',
    'Save visit',
    'Keep going',
    'Log perk use',
    'Save perk use',
    /^Is it worth renewing/,
    'Back',
    'Delete pass',
    'Cancel',
    'Back',
    app => app.openTab('History'),
  ],
  'the parks': [
    app => app.addPass(blockedTier),
    'Back',
    new RegExp(`^${earlyClose.parkName}`),
    'Back',
    app => app.openTab('Calendar'),
    /^Today\./,
    app => app.screen.getByRole('dialog').getByRole('button').first().click(),
  ],
  'a season': [
    app => app.buyPro(),
    app => app.addPass(seasons[0]),
    'Add night',
    /^Tonight/,
    /^Stamp /,
    /^Options for/,
    'Close',
    'Add a house',
    'Cancel',
    'Finish night',
    'Done',
  ],
  'a household': [
    async app => {
      await app.page.setViewportSize({ width: 1000, height: 900 });
      await app.loadSampleHousehold();
      // Tall, because axe-core misreads the name of a row that is cut off.
      await app.page.setViewportSize({ width: 320, height: 6000 });
    },
    'Log visit',
    'Different for one person',
    'Back',
    'Find a day',
    /^Who, where/,
    'Plan this day',
    app => app.submitForm('Save plan'),
    app => app.openTab('Calendar'),
    app => app.openTab('History'),
    app => app.openTab('Home'),
    /^Mom · Horror/,
    'Share season',
    'Back',
    'Back',
    /^Dad · /,
    'Recap',
    'Share card',
    'Back',
    'Back',
    'Rename Dad',
  ],
  'a pass’s changes': [
    app =>
      app.addPass(perkTier, { 'Purchase date': addDays(getToday(), -100) }),
    'Add past visits',
    'Back',
    'Add your own perk',
    'Save perk',
    'Back',
    'Upgrade pass',
    'Back',
    'Continue monthly',
    'Back',
    'Edit pass',
    'Work out the price',
  ],
  'past terms and files': [
    app =>
      app.addPass(perkTier, { 'Purchase date': addDays(getToday(), -370) }),
    'Back',
    'Renew',
    app => app.submitForm('Save pass'),
    'Back',
    /^Past passes/,
    'Back',
    'Settings',
    async app =>
      app
        .uploadFile('Restore backup', await app.downloadFile('Back up'))
        .then(() => app.readText('In this file')),
    'Back',
    app =>
      app.uploadFile('Import visits', {
        name: 'days.csv',
        buffer: Buffer.from(`Date,Park\n${getToday()},MK\nsoon,MK`),
      }),
    /^Change columns/,
  ],
};

// A browser accepts a string outside <Text>, and a phone does not. react-native-web gives <Text> a `dir`.
const listBareStrings = app =>
  app.screen
    .locator(':is(div, button):not([dir], [dir] *)')
    .evaluateAll(views =>
      views
        .flatMap(view => [...view.childNodes])
        .filter(node => node.nodeType === Node.TEXT_NODE)
        .map(node => node.data),
    );

test.each(Object.entries(ROUTES))(
  'no serious fault or small control at 320 wide in %s',
  async (_name, steps) => {
    const app = await openApp({ viewport: { width: 320, height: 640 } });
    const faults = new Set();
    for (const step of ['Next', 'Skip', ...steps]) {
      await (typeof step === 'function' ? step(app) : app.press(step));
      expect(await listBareStrings(app)).toEqual([]);
      (await listAccessibilityFaults(app.page)).forEach(fault =>
        faults.add(fault),
      );
    }
    expect([...faults]).toEqual([]);
  },
);
