import { SAMPLE_FACTS } from '../../dev/sampleData/sampleFacts.mjs';
import { addMonths } from '../../functions/contract/calendarDates';
import { formatMonth } from '../../utils/dateFormats';
import { getToday, setUpJourneys } from '../support/journey';

const { perkTier } = SAMPLE_FACTS;
const { openApp, openHome } = setUpJourneys();

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

const swipeLeft = async (app, locator) => {
  const { x, y, width } = await locator.boundingBox();
  await app.page.mouse.move(x + width / 2 + 60, y + 10);
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2 - 60, y + 10, { steps: 8 });
  await app.page.mouse.up();
};

test('onboarding turns by swipe', async () => {
  const app = await openApp();
  await swipeLeft(app, app.findText(/^Log each park day/));
  expect(await app.readText(/^Leave no/)).toBe('Leave no perk behind');
});

test('months turn by swipe', async () => {
  const app = await openHome();
  await app.openTab('Calendar');
  await swipeLeft(app, app.findControl(formatMonth(getToday()), 'heading'));
  const nextMonth = formatMonth(addMonths(getToday(), 1));
  expect(await app.readText(nextMonth)).toBe(nextMonth);
});

test('Return moves to the next field', async () => {
  const app = await openHome();
  await app.press('Add your first pass');
  await app.findField('Price paid').press('Enter');
  await app.page.keyboard.type('Mine');
  expect(await app.findField('Nickname').inputValue()).toBe('Mine');
});

test('a refused form scrolls to its first error', async () => {
  const app = await openHome(SMALL_PHONE);
  await app.press('Add your first pass');
  await app.fillFields({ Nickname: 'Mine' });
  await app.press('Save pass');
  await app.page.waitForFunction(
    element => element.getBoundingClientRect().top > 64,
    await app.findText('Choose a resort.').elementHandle(),
  );
  expect((await app.findText('Choose a resort.').boundingBox()).y).toBeLessThan(
    300,
  );
});

test('tapping the active tab scrolls to the top', async () => {
  const app = await openHome(SMALL_PHONE);
  await app.openTab('Parks');
  await app.findControl(/^Peppa/).scrollIntoViewIfNeeded();
  await app.openTab('Parks');
  await app.page.waitForFunction(
    element => element.getBoundingClientRect().top > 64,
    await app.findText(/^Updated/).elementHandle(),
  );
  expect((await app.findText(/^Updated/).boundingBox()).y).toBeLessThan(120);
});

test('a toast covers no button', async () => {
  const app = await openHome({ reducedMotion: 'no-preference' });
  await app.addPass(perkTier);
  await app.press('Back');
  await app.press('Add pass');
  const toastBox = await app.findText('Pass saved').boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(
    (await app.findControl('Upgrade to Pro').boundingBox()).y,
  );
});
