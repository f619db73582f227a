import fc from 'fast-check';
import { RuleError } from '../../../services/records/ruleError';
import { listChoiceQuestions } from '../../../services/spreadsheets/questionPresenter';
import { listDamagedRecords, TestHousehold } from '../../support/testHousehold';
import {
  createDisneyHousehold,
  previewFile,
  TERM_2026,
} from '../../support/testImport';

const CLEAN_CSV =
  'Date,Park,Saving,Parking,Note\n2026-03-04,Magic Kingdom,150.50,yes,Fun\n2026-03-25,EPCOT,,no,\n';

test('reads a clean spreadsheet, with the default for a missing saving', async () => {
  expect((await previewFile(CLEAN_CSV)).activities).toMatchObject([
    {
      date: '2026-03-04',
      parkIds: ['magic-kingdom'],
      entrySavingCents: 15050,
      entrySource: 'typed',
      extraSavingCents: 3500,
      note: 'Fun',
    },
    {
      date: '2026-03-25',
      parkIds: ['epcot'],
      entrySavingCents: 18900,
      entrySource: 'default',
      extraSavingCents: 0,
    },
  ]);
});

test('one pass and a clean spreadsheet raise no question', async () => {
  const { context } = createDisneyHousehold('Me');
  const { questions } = await previewFile(CLEAN_CSV, { context });
  expect(questions).toMatchObject({ dateFormat: null, names: [] });
  expect(listChoiceQuestions(context, questions)).toEqual([]);
});

test.each([
  ['soon,MK', /is not a date/],
  ['2025-03-04,MK', /Mar 4, 2025 is outside the pass’s dates/],
  ['2026-03-04,Moon Base', /“Moon Base” isn’t matched/],
  ['2026-03-04,', /park is missing/],
  ['2026-03-04,SeaWorld', /No pass covers SeaWorld Orlando/],
  ['2026-03-04,MK,-5', /negative/],
])('the row %s is left out with its line and reason', async (row, reason) => {
  const { skippedRows } = await previewFile(
    `Date,Park,Saving,Note\n2026-02-01,MK,,"two\nlines"\n\n${row}`,
  );
  expect(skippedRows).toEqual([
    { line: 5, reason: expect.stringMatching(reason) },
  ]);
});

test('a locked pass takes no rows', async () => {
  const { context } = createDisneyHousehold('Me')
    .addPass('Me', 'seaworld-gold', { ...TERM_2026, id: 'second' })
    .changeContext({ isPro: false });
  const { skippedRows } = await previewFile('Date,Park\n2026-03-04,SeaWorld', {
    context,
  });
  expect(skippedRows[0].reason).toMatch(/oldest annual pass/);
});

test('perk uses beyond the allowance are left out', async () => {
  const { context } = new TestHousehold().addPass(
    'Me',
    'seaworld-platinum',
    TERM_2026,
  );
  const text =
    'Date,Perk,Quantity\n2026-03-04,guest tickets,4\n2026-03-05,guest tickets,3';
  expect((await previewFile(text, { context })).skippedRows).toEqual([
    { line: 3, reason: 'Only 2 uses left.' },
  ]);
});

describe('repeats', () => {
  const REPEATED_CSV = `Date,Park,Saving${'\n"May 13, 2026",Animal Kingdom,169'.repeat(2)}`;
  const PERK_CSV = `Date,Perk,Saving${'\n2026-05-13,dining,6'.repeat(2)}`;

  test('a repeated visit is marked and left out', async () => {
    expect(await previewFile(REPEATED_CSV)).toMatchObject({
      totalCents: 16900,
      repeatedRows: [{ line: 3, firstLine: 2 }],
    });
  });

  test('a kept repeat comes in', async () => {
    expect(
      (await previewFile(REPEATED_CSV, { keptLines: new Set([3]) })).totalCents,
    ).toBe(33800);
  });

  test('two equal perk uses both stay', async () => {
    expect(await previewFile(PERK_CSV)).toMatchObject({
      totalCents: 1200,
      repeatedRows: [],
    });
  });

  test('a saved perk use accounts for one row only', async () => {
    const { context } = createDisneyHousehold('Me').logPerkUse('Me', {
      perkId: 'disney-dining-10',
      date: '2026-05-13',
    });
    expect((await previewFile(PERK_CSV, { context })).activities).toHaveLength(
      1,
    );
  });

  test('a saved perk use accounts for the row with its amount', async () => {
    const { context } = createDisneyHousehold('Me').logPerkUse('Me', {
      perkId: 'disney-dining-10',
      date: '2026-05-13',
      bill: '200',
    });
    const text = 'Date,Perk,Saving\n2026-05-13,dining,5\n2026-05-13,dining,20';
    expect(await previewFile(text, { context })).toMatchObject({
      totalCents: 500,
      repeatedRows: [{ line: 3 }],
    });
  });

  test.each([CLEAN_CSV, PERK_CSV])(
    'a second import of file %# adds nothing',
    async text => {
      const { context } = createDisneyHousehold('Me');
      const { ledgers } = await previewFile(text, { context });
      expect(
        await previewFile(text, { context: { ...context, ledgers } }),
      ).toMatchObject({
        activities: [],
        repeatedRows: [{ firstLine: null }, { firstLine: null }],
      });
    },
  );
});

describe('groups', () => {
  test('different people’s rows of one date and parks become one', async () => {
    const { context } = createDisneyHousehold('Mom', 'Dad', 'Kid');
    const text =
      'Date,Park,Who\n2026-03-04,MK + AK,Mom\n2026-03-04,MK,Kid\n2026-03-04,AK + MK,Dad';
    expect((await previewFile(text, { context })).activityGroups).toMatchObject(
      [[{ passId: 'Mom' }, { passId: 'Dad' }], [{ passId: 'Kid' }]],
    );
  });

  test('a row joins another person’s saved visit', async () => {
    const household = createDisneyHousehold('Mom').logDay('Mom', {
      date: '2026-03-04',
      parkIds: ['epcot'],
    });
    const { context } = household.addPass(
      'Dad',
      'disney-incredi-pass',
      TERM_2026,
    );
    const { activities } = await previewFile(
      'Date,Park,Who\n2026-03-04,EPCOT,Dad',
      { context },
    );
    expect(activities[0].groupId).toBe(household.getVisit('Mom').groupId);
  });
});

describe('event passes', () => {
  const { context } = new TestHousehold()
    .addPass('Me', 'universal-2-park-premier', TERM_2026)
    .addPass('Me', 'ultimate-frequent-fear-2026', {
      id: 'fear',
      purchaseDate: '2026-08-01',
      expiryDate: '2026-11-01',
    });
  const previewRows = (rows, choices) =>
    previewFile(`Date,Park,Pass\n${rows}`, { context, ...choices });

  test.each([
    'USF,Ultimate Frequent Fear 2026',
    'HHN',
    'Halloween Horror Nights',
  ])('the row %p makes a night', async cells => {
    const { ledgers } = await previewRows(`2026-08-28,${cells}`);
    expect(ledgers.fear.nights).toMatchObject([
      { date: '2026-08-28', visitId: ledgers.fear.visits[0].id },
    ]);
  });

  test('a row with a park and an event is reported as only a night', async () => {
    expect(await previewRows('2026-08-28,USF + HHN')).toMatchObject({
      activities: [{ passId: 'fear' }],
      changedRows: [{ kind: 'nightOnly' }],
    });
  });

  test('a row that names no event is a day visit, with a question', async () => {
    expect(await previewRows('2026-08-28,USF')).toMatchObject({
      activities: [{ passId: 'Me' }],
      questions: { asksNights: true },
    });
  });

  test('the answer makes nights of the rows on event dates only', async () => {
    const { activities } = await previewRows('2026-08-10,USF\n2026-08-28,USF', {
      areNights: true,
    });
    expect(activities).toMatchObject([{ passId: 'Me' }, { passId: 'fear' }]);
  });

  test('a night cannot be kept twice', async () => {
    const { skippedRows } = await previewRows(
      '2026-08-28,HHN\n2026-08-28,HHN',
      { keptLines: new Set([3]) },
    );
    expect(skippedRows).toEqual([
      { line: 3, reason: 'That night is already logged.' },
    ]);
  });
});

describe('a corrupted spreadsheet', () => {
  const { context } = createDisneyHousehold('Me');
  const createMutations = text =>
    fc
      .tuple(
        fc.nat(text.length),
        fc.nat(10),
        fc.oneof(fc.string(), fc.stringMatching(/^[",;\n\d]{1,4}$/)),
      )
      .map(
        ([index, removedCount, insertion]) =>
          text.slice(0, index) + insertion + text.slice(index + removedCount),
      );

  test('gives valid records or a RuleError, and usually some records', async () => {
    let acceptedCount = 0;
    await fc.assert(
      fc.asyncProperty(createMutations(CLEAN_CSV), async text => {
        const result = await previewFile(text, { context }).catch(
          error => error,
        );
        if (result instanceof Error) {
          expect(result).toBeInstanceOf(RuleError);
          return;
        }
        expect(
          listDamagedRecords({ ...context, ledgers: result.ledgers }),
        ).toEqual([]);
        acceptedCount += result.activities.length > 0 ? 1 : 0;
      }),
      { seed: 5, numRuns: 300 },
    );
    expect(acceptedCount).toBeGreaterThan(200);
  });

  test('keeps the valid rows around a corrupted one', async () => {
    await fc.assert(
      fc.asyncProperty(
        createMutations('2026-04-10,Animal Kingdom,169,yes,Hot'),
        async row => {
          const { activities } = await previewFile(
            `${CLEAN_CSV}${row}\n2026-12-01,DHS`,
            { context },
          );
          expect(activities.map(({ date }) => date)).toEqual(
            expect.arrayContaining(['2026-03-04', '2026-03-25', '2026-12-01']),
          );
        },
      ),
      { seed: 5, numRuns: 300 },
    );
  });
});
