import { SAMPLE_FACTS } from '../../dev/sampleData/sampleFacts.mjs';
import { addDays } from '../../functions/contract/calendarDates';
import { formatWeekdayDate } from '../../utils/dateFormats';
import { getToday, setUpJourneys } from '../support/journey';

const [season] = SAMPLE_FACTS.seasons;
const { houseNames } = season;
const { openApp, openHome } = setUpJourneys();

const openSeason = async options => {
  const app = await openHome(options);
  await app.buyPro();
  await app.addPass(season);
  return app;
};

const startTonight = async app => {
  await app.press('Add night');
  await app.press(/^Tonight/);
  // Waits until the screen takes taps.
  await app.findControl('Finish night').click({ trial: true });
};

const stampHouse = async (app, houseName) => {
  await app.press(`Stamp ${houseName}`);
  await app.findControl(`${houseName}, stamped`).waitFor();
};

test('three stamps and a repeated one make a tally of 3', async () => {
  const app = await openSeason();
  await startTonight(app);
  for (const houseName of houseNames.slice(0, 3)) {
    await stampHouse(app, houseName);
  }
  await app.press(`${houseNames[0]}, stamped`);
  await app.press('5, Pure nightmare', 'radio');
  await app.readText('5.0');
  await app.press('Back');
  expect(await app.readFigure('Scare tally')).toBe('3');
});

test('a finished night opens the Share Card and cannot be edited', async () => {
  const app = await openSeason();
  await startTonight(app);
  await stampHouse(app, houseNames[0]);
  await app.press('Finish night');
  await app.readText('house walked');
  await app.press('Back');
  await app.readText('Reopen');
  expect(await app.findControl(/stamp/i).count()).toBe(0);
});

test('the Share Card is a 1080 × 1350 PNG, also from a narrow phone', async () => {
  const app = await openSeason({ viewport: { width: 320, height: 640 } });
  await startTonight(app);
  await app.press('Finish night');
  const { buffer } = await app.downloadFile('Share');
  expect([
    buffer.toString('ascii', 1, 4),
    buffer.readUInt32BE(16),
    buffer.readUInt32BE(20),
  ]).toEqual(['PNG', 1080, 1350]);
});

test('an offline night from 18:30 to 02:00, with a restart, is one night', async () => {
  const app = await openSeason();
  await app.setOffline(true);
  await app.setClock(getToday(), '18:30');
  await startTonight(app);
  await stampHouse(app, houseNames[0]);
  await app.setClock(addDays(getToday(), 1), '00:40');
  await app.restart();
  await app.press('Continue tonight');
  await stampHouse(app, houseNames[1]);
  await app.setClock(addDays(getToday(), 1), '02:00');
  await app.press('Finish night');
  await app.press('Done');
  expect([
    await app.readText(/^\d+ nights?$/),
    await app.readFigure('Scare tally'),
  ]).toEqual(['1 night', '2']);
});

test('the Halloween link opens the demo on a fresh install, which leads to Add Pass', async () => {
  const app = await openApp({ path: '/halloween' });
  await app.press('Get an event pass');
  expect(await app.findField('Resort').inputValue()).toBe('');
});

test('the Halloween link opens Home once an event pass is held', async () => {
  const app = await openSeason();
  await app.followLink('gateworth://halloween');
  expect(await app.readFigure('Total recovered')).toBe('$0');
});

const addHouse = async (app, houseName) => {
  await app.press('Add a house');
  await app.fillFields({ 'House name': houseName });
  await app.submitForm('Save house');
};

const rateHouse = (app, houseName) => {
  app.tapCount += 1;
  return app
    .findControl(`Nightmare rating for ${houseName}`, 'radiogroup')
    .getByRole('radio')
    .last()
    .click();
};

test('seven rated houses take at most 11 taps from Home to the card', async () => {
  const app = await openSeason();
  await app.press('Add night');
  await app.press(formatWeekdayDate(addDays(getToday(), -3)));
  await addHouse(app, 'Sixth');
  await addHouse(app, 'Seventh');
  await app.restart();
  app.tapCount = 0;
  await startTonight(app);
  for (const houseName of [...houseNames, 'Sixth', 'Seventh']) {
    await rateHouse(app, houseName);
  }
  await app.press('Finish night');
  await app.readText('Season tally 7');
  expect(app.tapCount).toBeLessThanOrEqual(11);
});

test('a stamp does not move the next row', async () => {
  const app = await openSeason();
  await startTonight(app);
  const getNextRowBox = () =>
    app.findControl(`Stamp ${houseNames[1]}`).boundingBox();
  const previousBox = await getNextRowBox();
  await stampHouse(app, houseNames[0]);
  expect(await getNextRowBox()).toEqual(previousBox);
});

test('two people log three nights of an event with no listed houses, and share the season', async () => {
  const app = await openHome();
  await app.setClock('2026-10-20', '12:00');
  await app.buyPro();
  const tier = {
    resortName: 'SeaWorld',
    tierName: /Howl-O-Scream.*Tampa.*2026/,
  };
  await app.addPass(tier, { 'Price paid': '500' });
  await app.press('Back');
  await app.addPass(tier, { 'Their name': 'Sam', 'Price paid': '500' });
  await app.press('Add night');
  await app.press('Me', 'checkbox');
  await app.press('Fri, Oct 2');
  await addHouse(app, 'Witch of the Woods');
  for (const nextNight of ['Fri, Oct 9', 'Fri, Oct 16', null]) {
    await rateHouse(app, 'Witch of the Woods');
    await app.press('Finish night');
    await app.press('Done');
    if (nextNight) {
      await app.press('Add night');
      await app.press(nextNight);
    }
  }
  await app.press('Back');
  await app.press(/^Me · /);
  expect(await app.readFigure('Scare tally')).toBe('3');
  await app.press('Share season');
  expect((await app.downloadFile('Share')).name).toBe(
    'gateworth-season-2026-10-16.png',
  );
});
