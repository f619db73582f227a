import { SAMPLE_FACTS } from '../../dev/sampleData/sampleFacts.mjs';
import { addDays } from '../../functions/contract/calendarDates';
import { getToday, setUpJourneys } from '../support/journey';

const { perkTier } = SAMPLE_FACTS;
const { openHome } = setUpJourneys();

const COMPANIONS = ['Dad', 'Teen', 'Kid'];

/** Ends on Home, with yesterday logged at Magic Kingdom for four, with parking. */
const openFamilyOfFour = async () => {
  const app = await openHome();
  await app.buyPro();
  await app.addPass(perkTier, { 'Purchase date': addDays(getToday(), -30) });
  for (const name of COMPANIONS) {
    await app.press('Back');
    await app.press('Add pass');
    await app.fillFields({ 'Their name': name });
    await app.submitForm('Save pass');
  }
  for (const label of ['Back', 'Log visit', 'Yesterday']) {
    await app.press(label);
  }
  for (const label of [...COMPANIONS, 'Parking used']) {
    await app.press(label, 'checkbox');
  }
  await app.submitForm('Save visit');
  await app.press('Back');
  return app;
};

const getTopOffset = async (app, locator) =>
  (await locator.boundingBox()).y -
  (await app.page.locator('#app').boundingBox()).y;

test('a family of four logs a day, corrects it and removes it, with one action each', async () => {
  const app = await openFamilyOfFour();
  await app.openTab('History');
  await app.press(/Me, Dad, Teen and Kid · Parking · \$811 saved$/);
  await app.press('Animal Kingdom', 'checkbox');
  await app.press('Magic Kingdom', 'checkbox');
  await app.submitForm('Save visit');
  await app.press(/Animal Kingdom.*\$711 saved$/);
  await app.press('Delete visit');
  expect(await app.readText(/^Nothing/)).toBe('Nothing logged yet');
});

test('another park, for the usual four, with parking, takes three taps from Home', async () => {
  const app = await openFamilyOfFour();
  app.tapCount = 0;
  await app.press('Log visit');
  await app.press('EPCOT', 'checkbox');
  await app.submitForm('Save visit');
  expect(app.tapCount).toBe(3);
  await app.press('Back');
  expect(await app.readText(/^EPCOT · /)).toBe('EPCOT · $791');
});

test('with five passes, Today starts within 800 points of the top', async () => {
  const app = await openHome();
  await app.loadSampleHousehold();
  expect(
    await getTopOffset(app, app.findControl('Today', 'heading')),
  ).toBeLessThan(800);
});

test('with one pass, Today’s first park is in view', async () => {
  const app = await openHome();
  await app.addPass(perkTier);
  await app.press('Back');
  const firstPark = app.findControl(/^Magic Kingdom/);
  const bottom =
    (await getTopOffset(app, firstPark)) +
    (await firstPark.boundingBox()).height;
  expect(bottom).toBeLessThan(
    await getTopOffset(app, app.screen.getByRole('tablist')),
  );
});
