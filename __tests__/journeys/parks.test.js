import { SAMPLE_FACTS } from '../../dev/sampleData/sampleFacts.mjs';
import { setUpJourneys } from '../support/journey';

const { blockedTier, earlyClose, perkTier } = SAMPLE_FACTS;
const { openApp, openHome } = setUpJourneys();

const readParkCard = app =>
  app
    .findControl(new RegExp(`^${earlyClose.parkName}`))
    .first()
    .innerText();

test('Home shows a blockout today', async () => {
  const app = await openHome();
  await app.addPass(blockedTier);
  await app.press('Back');
  expect(await readParkCard(app)).toContain('Blocked for your pass');
});

test('Parks shows an early close with its new time', async () => {
  const app = await openHome();
  await app.openTab('Parks');
  await app.readText(/^Closes early/);
  expect(await readParkCard(app)).toContain('Closes early at 5:00 PM');
});

test('a calendar day shows who is blocked', async () => {
  const app = await openHome();
  await app.addPass(blockedTier);
  await app.press('Back');
  await app.openTab('Calendar');
  await app.press(/^Today\..*blocked out/);
  expect(await app.screen.getByRole('dialog').innerText()).toContain(
    'Blocked for your pass',
  );
});

test('a park link opens on a fresh install', async () => {
  const app = await openApp({ path: `/park/${earlyClose.parkId}` });
  expect(await app.readText(/^Closes early/)).toBe('Closes early at 5:00 PM');
});

describe('offline, three hours later', () => {
  let app;

  beforeEach(async () => {
    app = await openHome();
    await app.addPass(perkTier);
    await app.press('Back');
    await app.readText(/^(Quiet|Normal|Packed)$/);
    await app.page.route(`${process.env.GATEWORTH_SERVER_URL}/**`, route =>
      route.abort(),
    );
    await app.panel.getByText('+1 hour').click({ clickCount: 3 });
    await app.restart();
  });

  test('a visit saves', async () => {
    await app.logVisit({ 'Entry saving': '160' });
    await app.restart();
    expect(await app.readFigure('Total recovered')).toBe('$160');
  });

  test('Parks shows cached hours with their age, and no stale crowd word', async () => {
    await app.openTab('Parks');
    expect(await app.readText(/^Offline/)).toBe('Offline · Updated 3h ago');
    await app.readText('Crowd unavailable');
    expect(await readParkCard(app)).toContain('9:00 AM');
    expect(await app.findText(/^(Quiet|Normal|Packed)$/).count()).toBe(0);
  });
});
