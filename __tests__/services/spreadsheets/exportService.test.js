import fc from 'fast-check';
import { getRecoveredCents } from '../../../services/payback/paybackService';
import { findPerk } from '../../../services/perks/perkService';
import { getActivitySaving } from '../../../services/records/activityService';
import { serializeHistory } from '../../../services/spreadsheets/exportService';
import {
  listActivitiesByDate,
  listHistoryItems,
} from '../../../services/visits/historyService';
import { createSavedVisitValues } from '../../../services/visits/visitForm';
import {
  emptyLedgers,
  householdArbitrary,
} from '../../support/arbitraryHouseholds';
import { buildContext } from '../../support/builders';
import { readFixture } from '../../support/fixtures';
import {
  listDamagedRecords,
  readBackupText,
  TestHousehold,
} from '../../support/testHousehold';
import {
  createDisneyHousehold,
  previewFile,
  TERM_2026,
} from '../../support/testImport';

const listTotals = ({ ledgers }) =>
  Object.values(ledgers).map(getRecoveredCents);

const logSampleDay = household =>
  household
    .logDay('Me', {
      date: '2026-03-04',
      parkIds: ['epcot', 'magic-kingdom'],
      parkingUsed: true,
      note: '=1+1',
    })
    .logPerkUse('Me', {
      date: '2026-03-04',
      perkId: 'disney-dining-10',
      bill: '84',
      quantity: 2,
      note: 'a;b',
    });

const { context: SAMPLE_CONTEXT } = logSampleDay(createDisneyHousehold('Me'));

test('the columns of release 1.0.0 come first, and text stays text', () => {
  expect(serializeHistory(SAMPLE_CONTEXT).split('\r\n')).toEqual([
    `${readFixture('version1/family-history.csv').split(/\r?\n/)[0]},Person,Quantity,Bill,Own perk,Part of visit`,
    `2026-03-04,Incredi-Pass,Incredi-Pass,EPCOT + Magic Kingdom,,274.00,Yes,35.00,0.00,309.00,"'=1+1",Me,,,,`,
    '2026-03-04,Incredi-Pass,Incredi-Pass,,10% off select dining,8.40,,,,8.40,"a;b",Me,2,84.00,No,No',
  ]);
});

test('every activity is accepted back, with its person, amounts, perk and note', async () => {
  const listContent = ({ catalog, ledgers }) =>
    listActivitiesByDate(Object.values(ledgers))
      .flat()
      .map(activity => {
        const {
          id,
          groupId,
          perkId,
          entrySource,
          typedParkingCents,
          typedSavingCents,
          ...fields
        } = activity;
        const { title, category } =
          findPerk(catalog, ledgers[activity.passId].pass, perkId) ?? {};
        return {
          ...fields,
          title,
          category,
          cents: getActivitySaving(activity),
        };
      });
  await fc.assert(
    fc.asyncProperty(householdArbitrary, async context => {
      const preview = await previewFile(serializeHistory(context), {
        context: emptyLedgers(context),
      });
      const importedContext = { ...context, ledgers: preview.ledgers };
      expect(preview).toMatchObject({
        skippedRows: [],
        repeatedRows: [],
        questions: { names: [] },
      });
      expect(preview.activities).not.toEqual([]);
      expect(listContent(importedContext)).toEqual(listContent(context));
      expect(listDamagedRecords(importedContext)).toEqual([]);
    }),
    { seed: 4, numRuns: 150 },
  );
});

test('a bill that was typed on a day’s form comes back on that form', async () => {
  const { context } = createDisneyHousehold('Me').logDay('Me', {
    date: '2026-03-04',
    bills: { dining: '84' },
  });
  const { ledgers } = await previewFile(serializeHistory(context));
  expect(
    createSavedVisitValues({ ...context, ledgers }, ledgers.Me.visits).bills,
  ).toEqual({ dining: '84' });
});

describe('after the catalog changes', () => {
  const { catalog } = SAMPLE_CONTEXT;
  const tier = catalog.tiers['disney-incredi-pass'];
  const { epcot, ...otherParks } = catalog.parks;
  const lostFromTier = {
    tiers: { [tier.id]: { ...tier, parkIds: ['magic-kingdom'], perkIds: [] } },
  };
  const lostFromCatalog = { ...lostFromTier, parks: otherParks, perks: {} };

  test.each([
    ['the tier lost a park and its perks', {}, lostFromTier],
    ['their records went missing after the export', {}, lostFromCatalog],
    [
      'their records went missing before the export',
      lostFromCatalog,
      lostFromCatalog,
    ],
  ])(
    'the totals come back where %s',
    async (_name, changesAtExport, changesAtImport) => {
      const changeCatalog = changes => ({
        ...SAMPLE_CONTEXT,
        catalog: { ...catalog, ...changes },
      });
      const preview = await previewFile(
        serializeHistory(changeCatalog(changesAtExport)),
        {
          context: emptyLedgers(changeCatalog(changesAtImport)),
        },
      );
      expect(listTotals(preview)).toEqual(listTotals(SAMPLE_CONTEXT));
    },
  );
});

test('an export goes into a pass with another nickname and person, with no question', async () => {
  const household = new TestHousehold().addPass('Me', 'disney-incredi-pass', {
    ...TERM_2026,
    nickname: 'Mouse',
    holderName: 'Sam',
  });
  const preview = await previewFile(
    serializeHistory(logSampleDay(household).context),
  );
  expect(preview).toMatchObject({
    totalCents: household.getTotal(),
    questions: { names: [] },
  });
});

describe('a family’s export from release 1.0.0', () => {
  const text = readFixture('version1/family-history.csv');
  const { ledgers, holders } = readBackupText(
    readFixture('version1/family-backup.json'),
  );
  const family = buildContext(Object.values(ledgers), { holders, isPro: true });
  const importFamily = () =>
    previewFile(text, { context: emptyLedgers(family) });

  test('gives each migrated pass its total', async () => {
    expect(listTotals(await importFamily())).toEqual(listTotals(family));
  });

  test('gives the migrated groups', async () => {
    const listGroups = records =>
      listHistoryItems(Object.values(records.ledgers)).map(({ activities }) =>
        activities.map(({ passId }) => passId),
      );
    expect(listGroups(await importFamily())).toEqual(listGroups(family));
  });

  test('gives the migrated nights', async () => {
    const listNightDates = records =>
      Object.values(records.ledgers).map(({ nights }) =>
        nights.map(({ date }) => date).sort(),
      );
    expect(listNightDates(await importFamily())).toEqual(
      listNightDates(family),
    );
  });

  test('finds a renamed pass by its tier', async () => {
    const preview = await previewFile(text.replaceAll('Zoë', 'Junior'), {
      context: emptyLedgers(family),
    });
    expect(listTotals(preview)).toEqual(listTotals(family));
  });

  test('adds nothing to the passes that it came from', async () => {
    expect((await previewFile(text, { context: family })).activities).toEqual(
      [],
    );
  });
});
