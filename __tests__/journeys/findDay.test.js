import { setTimeout as sleep } from 'node:timers/promises';
import { SAMPLE_FACTS } from '../../dev/sampleData/sampleFacts.mjs';
import { TEST_EDITOR_KEY } from '../../dev/sampleData/testKeys.mjs';
import { getWeekday } from '../../functions/contract/calendarDates';
import { CACHE_TTL_MS } from '../../functions/services/cacheService';
import { findById } from '../../utils/collections';
import { fetchFromServer, postJson } from '../emulator/support/testServer';
import { setUpJourneys } from '../support/journey';

const { openHome } = setUpJourneys();

// Journeys share one database, and no other holds this tier.
const KID_TIER = { id: 'disney-pirate', name: 'Pirate Pass' };

const openFamilyOnThreeTiers = async () => {
  const app = await openHome();
  await app.buyPro();
  await app.addPass(SAMPLE_FACTS.perkTier);
  for (const [name, tierName] of [
    ['Dad', 'Sorcerer Pass'],
    ['Kid', KID_TIER.name],
  ]) {
    await app.press('Back');
    await app.press('Add pass');
    await app.findControl('Florida resident', 'checkbox').check();
    await app.chooseOption('Tier', tierName);
    await app.fillFields({ 'Their name': name });
    await app.submitForm('Save pass');
  }
  await app.press('Back');
  return app;
};

/** From Home to Home. Returns the planned date. */
const planBestDay = async app => {
  await app.press('Find a day');
  await app.press('Plan this day');
  const date = await app.findField('Date').inputValue();
  await app.submitForm('Save plan');
  return date;
};

const publishBlockout = async (tierId, date) => {
  const headers = { Authorization: `Bearer ${TEST_EDITOR_KEY}` };
  const workspace = await fetchFromServer('backoffice/api/workspace', {
    headers,
  });
  const { records } = await workspace.json();
  const { blockouts, version } = findById(records.blockoutCalendars, tierId);
  const change = {
    type: 'blockoutCalendars',
    record: { id: tierId, blockouts: [...blockouts, { date }] },
    baseVersion: version,
  };
  const { status } = await postJson(
    'backoffice/api/changes',
    { changes: [change] },
    headers,
  );
  expect(status).toBe(200);
  await sleep(CACHE_TTL_MS);
};

test('a family on three tiers plans a weekend day, is warned when it is blocked, plans another and logs it', async () => {
  const app = await openFamilyOnThreeTiers();
  const blockedDate = await planBestDay(app);
  expect([0, 6]).toContain(getWeekday(blockedDate));

  await publishBlockout(KID_TIER.id, blockedDate);
  await app.restart();
  expect(await app.readText(/^Blocked for Kid/)).toMatch(/ at .+\.$/);
  await app.press(/Planned/);
  await app.submitForm('Drop plan');

  const date = await planBestDay(app);
  expect(date).not.toBe(blockedDate);
  await app.setClock(date, '21:00');
  await app.press('Log it');
  await app.openTab('History');
  expect(await app.readText(/^Me, Dad and Kid/)).toBe('Me, Dad and Kid');
});
