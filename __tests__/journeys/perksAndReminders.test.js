import { SAMPLE_FACTS } from '../../dev/sampleData/sampleFacts.mjs';
import {
  addDays,
  addMonths,
  getMonthStart,
} from '../../functions/contract/calendarDates';
import { formatDate } from '../../utils/dateFormats';
import { getToday, setUpJourneys } from '../support/journey';

const { blockedTier, earlyClose, perkTier } = SAMPLE_FACTS;
const { openApp, openHome } = setUpJourneys();

const openWithReminders = async (tier, fields) => {
  const app = await openApp();
  await app.setClock(getToday(), '12:00');
  for (const label of ['Next', 'Next', 'Next']) {
    await app.press(label);
  }
  await app.press('Visit reminders', 'switch');
  await app.press('Get started');
  await app.addPass(tier, fields);
  await app.restart();
  await app.readText('Log visit');
  return app;
};

const findNotification = (app, listName, title) =>
  app.panel
    .getByRole('region', { name: listName })
    .getByRole('button', { name: title })
    .first();

const readScreenTitle = async app => {
  await app.findControl('Back').waitFor();
  return app.screen.getByRole('heading', { level: 1 }).innerText();
};

test('a perk with two uses a month counts down to a refill on the first', async () => {
  const app = await openHome();
  await app.addPass(perkTier);
  for (const usesLeft of ['2 left', '1 left']) {
    await app.press('Log perk use');
    await app.chooseOption('Perk', perkTier.perkTitle);
    expect(await app.readText(/^\d left$/)).toBe(usesLeft);
    await app.submitForm('Save perk use');
  }
  await app.press(new RegExp(`^${perkTier.perkTitle}`));
  expect(await app.readText(/^No uses left/)).toBe(
    `No uses left. More arrive on ${formatDate(addMonths(getMonthStart(getToday()), 1))}.`,
  );
});

test.each([
  ['perk', '$24 in perks'],
  ['renewal', 'Is it worth renewing?'],
])('a %s reminder opens the pass', async (_kind, title) => {
  const app = await openWithReminders(perkTier);
  await findNotification(app, 'Pending', title).click();
  await findNotification(app, 'Fired', title).click();
  expect(await readScreenTitle(app)).toBe(perkTier.tierName);
});

test('an early-close alert opens the park', async () => {
  const app = await openWithReminders({
    ...blockedTier,
    tierName: '2-Park Premier',
  });
  await findNotification(
    app,
    'Fired',
    `${earlyClose.parkName} closes early`,
  ).click();
  expect(await readScreenTitle(app)).toBe(earlyClose.parkName);
});

test('the on-property reminder opens Log Visit for its day, even a day later', async () => {
  const app = await openWithReminders(perkTier);
  await app.setPanelOption('Position', `At ${perkTier.resortName}`);
  const reminder = findNotification(app, 'Fired', "Log today's visit?");
  await reminder.waitFor();
  await app.setPanelOption('Position', 'Away from the parks');
  await app.panel.getByText('+1 day').click();
  await reminder.click();
  expect(await app.findField('Date').inputValue()).toBe(getToday());
});

test('denied notifications offer the system settings, and the toggles return afterwards', async () => {
  const app = await openWithReminders(perkTier);
  await app.setPanelOption('Notification permission', 'Denied');
  await app.press('Settings');
  await app.press('Enable in settings');
  expect(await app.findControl(/^Perk reminders/, 'switch').isChecked()).toBe(
    true,
  );
});

test('a whole journey sends nothing of the user’s but the install id and resort ids', async () => {
  const app = await openWithReminders(perkTier, {
    Nickname: 'Confidential',
    'Price paid': '777.77',
  });
  await app.setPanelOption('Position', `At ${perkTier.resortName}`);
  await app.logVisit({ Note: 'Confidential' });
  await app.press('Log perk use');
  await app.submitForm('Save perk use');
  await app.press('Back');
  for (const tabName of ['Parks', 'Calendar', 'History', 'Home']) {
    await app.openTab(tabName);
  }
  await app.press('Settings');
  await app.downloadFile('Back up');

  const requests = app.requests.filter(
    request => !request.url().includes(process.env.GATEWORTH_APP_URL),
  );
  const describeRequest = request =>
    `${request.url().replace(process.env.GATEWORTH_SERVER_URL, '')} ${request.postData()?.replace(/[\da-f-]{36}/, 'UUID') ?? ''}`.trim();
  expect(new Set(requests.map(describeRequest))).toEqual(
    new Set([
      '/catalog',
      `/parkDays?date=${addDays(getToday(), -1)}&days=17`,
      `/parkDays?date=${addDays(getToday(), 16)}&days=350`,
      '/registerInstall {"installId":"UUID","resortIds":["disney"]}',
    ]),
  );
  expect(
    JSON.stringify(requests.map(request => request.headers())),
  ).not.toMatch(/Confidential|777\.77|cookie|[\da-f]{8}-[\da-f]{4}-/);
});
