import { SAMPLE_FACTS } from '../../dev/sampleData/sampleFacts.mjs';
import { formatDate } from '../../utils/dateFormats';
import { getToday, setUpJourneys } from '../support/journey';

const { perkTier, seasons } = SAMPLE_FACTS;
const { openApp, openHome } = setUpJourneys();

const openPaidBackPass = async () => {
  const app = await openHome();
  await app.addPass(perkTier, { 'Price paid': '800' });
  for (let visitCount = 0; visitCount < 5; visitCount += 1) {
    await app.logVisit({ 'Entry saving': '160' });
  }
  await app.readText('Your pass paid for itself!');
  await app.press('Keep going');
  await app.press('Back');
  return app;
};

const swipeFirstEntry = async app => {
  await app.openTab('History');
  const { x, y, width } = await app
    .findControl(/\$160 saved/)
    .first()
    .boundingBox();
  await app.page.mouse.move(x + width - 20, y + 20);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 40, y + 20, { steps: 12 });
  await app.page.mouse.up();
  await app.readText('Visit deleted');
};

test('a fresh install leads through onboarding to an empty Home, with no sign-in', async () => {
  const app = await openApp();
  for (const label of ['Next', 'Next', 'Next', 'Skip']) {
    await app.press(label);
  }
  await app.readText('Add your first pass');
  expect(await app.screen.getByRole('textbox').count()).toBe(0);
});

test('a second pass on the free plan opens the Paywall before any form', async () => {
  const app = await openHome();
  await app.addPass(perkTier);
  await app.press('Back');
  await app.press('Add pass');
  await app.readText('Gateworth Pro');
  expect(await app.findField('Resort').count()).toBe(0);
});

test('a purchase returns to the form as it was', async () => {
  const app = await openHome();
  await app.press('Add your first pass');
  await app.fillFields({ Nickname: 'Scary season' });
  await app.chooseOption('Resort', seasons[0].resortName);
  await app.chooseOption('Tier', seasons[0].tierName);
  await app.press('Upgrade to Pro');
  expect(await app.findField('Nickname').inputValue()).toBe('Scary season');
});

test('five $160 visits pay back an $800 pass, with one celebration', async () => {
  const app = await openPaidBackPass();
  await app.restart();
  expect(await app.readFigure('Total recovered')).toBe('$800');
  expect(await app.readFigure('Cost per visit')).toBe('$160');
  expect(await app.readFigure('Break-even')).toBe(formatDate(getToday()));
  expect(await app.findText('Your pass paid for itself!').count()).toBe(0);
});

test('swiping one of them away leaves $640 recovered and $200 a visit', async () => {
  const app = await openPaidBackPass();
  await swipeFirstEntry(app);
  await app.openTab('Home');
  expect(await app.readFigure('Total recovered')).toBe('$640');
  expect(await app.readFigure('Cost per visit')).toBe('$200');
});

test('Undo brings a deleted visit back', async () => {
  const app = await openPaidBackPass();
  await swipeFirstEntry(app);
  await app.press('Undo');
  await app.readText('$800 saved');
  expect(await app.findControl(/\$160 saved/).count()).toBe(5);
});

test('a visit can be deleted without a swipe', async () => {
  const app = await openPaidBackPass();
  await app.openTab('History');
  await app.press(/\$160 saved/);
  await app.press('Delete visit');
  expect(await app.readText(/^\$\d+ saved$/)).toBe('$640 saved');
});

test('Erase all data returns to onboarding, and no pass is left after a restart', async () => {
  const app = await openHome();
  await app.addPass(perkTier);
  for (const label of ['Back', 'Settings', 'Erase all data', 'Erase']) {
    await app.press(label);
  }
  await app.readText('Next');
  await app.restart();
  await app.press('Skip');
  expect(await app.readText(/^Add .*pass$/)).toBe('Add your first pass');
});

test.each(['America/Los_Angeles', 'Europe/London', 'Pacific/Auckland'])(
  'at 21:30 in Florida a phone in %s logs Florida’s date',
  async timezoneId => {
    const app = await openHome({ timezoneId });
    await app.setClock('2026-09-30', '21:30');
    await app.addPass(perkTier, { 'Price paid': '100' });
    await app.logVisit();
    await app.press('Keep going');
    expect(await app.readFigure('Break-even')).toBe('Sep 30, 2026');
  },
);
