import { OWN_PERK_ANSWER } from '../../../services/spreadsheets/perkMatchingService';
import { TestHousehold } from '../../support/testHousehold';
import {
  createDisneyHousehold,
  previewFile,
  previewWithAnswers,
  TERM_2026,
} from '../../support/testImport';

const buildCsv = (headers, ...rows) =>
  [
    `Date,${headers}`,
    ...rows.map((cells, index) => `2026-03-1${index},${cells}`),
  ].join('\n');

const listPassIds = ({ activities }) => activities.map(({ passId }) => passId);

describe('parks', () => {
  const readParkIds = async text =>
    (await previewFile(text)).activities.map(({ parkIds }) => parkIds);

  test.each([
    'mk',
    'The Magic Kingdom',
    'Disney Magic Kingdom',
    'Walt Disney World’s Magic Kingdom Park',
    'Magic',
    'WDW - Magic Kingdom',
    'MK (rope drop & nap)',
  ])('%p is Magic Kingdom', async name => {
    expect(await readParkIds(buildCsv('Park', name))).toEqual([
      ['magic-kingdom'],
    ]);
  });

  test.each([
    'MK to EPCOT',
    'MK - EPCOT',
    'MK-EPCOT',
    'MK EPCOT',
    'MK -> EP',
    'Magic Kingdom, then Epcot',
    'MK AM / EPCOT PM',
  ])('%p is one visit to two parks', async name => {
    expect(await readParkIds(buildCsv('Park', `"${name}"`))).toEqual([
      ['magic-kingdom', 'epcot'],
    ]);
  });

  test('a park that is named like its resort is not dropped', async () => {
    const { context } = new TestHousehold().addPass(
      'Me',
      'seaworld-platinum',
      TERM_2026,
    );
    expect(
      (await previewFile(buildCsv('Park', 'SeaWorld & Aquatica'), { context }))
        .activities,
    ).toMatchObject([{ parkIds: ['seaworld-orlando', 'aquatica'] }]);
  });

  test('a remark in parentheses is reported, as it may name a second park', async () => {
    const { changedRows } = await previewFile(
      buildCsv('Park', 'MK (then EPCOT)'),
    );
    expect(changedRows).toEqual([{ line: 2, kind: 'ignoredRemark' }]);
  });

  test('two park columns make one visit', async () => {
    expect(
      await readParkIds(buildCsv('Park 1,Park 2', 'MK,EPCOT', 'MK,n/a')),
    ).toEqual([['magic-kingdom', 'epcot'], ['magic-kingdom']]);
  });

  test.each([
    'Kingdom',
    'Disney',
    'Disneyland Park',
    'Universal Studios Hollywood',
  ])('%p is asked, not guessed', async name => {
    expect(await previewFile(buildCsv('Park', name))).toMatchObject({
      activities: [],
      questions: { names: [{ kind: 'park', name }] },
    });
  });

  test('one answer matches every row of an unknown park', async () => {
    const preview = await previewWithAnswers(
      buildCsv('Park', 'Golf ball', 'MK + GOLF BALL'),
      ['epcot'],
    );
    expect(preview.activities).toMatchObject([
      { parkIds: ['epcot'] },
      { parkIds: ['magic-kingdom', 'epcot'] },
    ]);
  });
});

describe('people', () => {
  const { context } = createDisneyHousehold('Mom', 'Dad', 'Zoe').addPass(
    'Gran',
    'seaworld-gold',
    TERM_2026,
  );

  test.each([
    ['Who', 'All', ['Mom', 'Dad', 'Zoe']],
    ['Who', 'Mom & Dad', ['Mom', 'Dad']],
    ['Who', 'me and zoë', ['Mom', 'Zoe']],
    ['Pass', 'Dad', ['Dad']],
  ])('a %s of %p is one group on %p', async (header, cell, expectedPassIds) => {
    const preview = await previewFile(
      buildCsv(`Park,${header}`, `MK,${cell}`),
      { context },
    );
    expect(preview).toMatchObject({
      activityGroups: [expectedPassIds.map(passId => ({ passId }))],
      changedRows: [],
      questions: { names: [], asksHolders: false },
    });
  });

  test('rows that name no one go to the chosen people', async () => {
    const preview = await previewFile(buildCsv('Park', 'MK'), {
      context,
      holderIds: ['Dad', 'Zoe'],
    });
    expect(listPassIds(preview)).toEqual(['Dad', 'Zoe']);
  });

  test('a named person without a pass for the park is reported', async () => {
    const { changeMessages } = await previewFile(
      buildCsv('Park,Who', 'MK,Mom + Gran'),
      { context },
    );
    expect(changeMessages).toEqual([
      'Gran is left out. No pass covers Magic Kingdom on that date.',
    ]);
  });

  test.each(['Who', 'Pass'])(
    'an unknown %s is left out until it is matched',
    async header => {
      const preview = await previewFile(buildCsv(`Park,${header}`, 'MK,Papa'), {
        context,
      });
      expect(preview.skippedRows).toEqual([
        { line: 2, reason: '“Papa” isn’t matched.' },
      ]);
    },
  );

  test.each([
    ['Who', ['Dad']],
    ['Pass', 'Dad'],
  ])(
    'one answer matches every row of an unknown %s',
    async (header, answer) => {
      const preview = await previewWithAnswers(
        buildCsv(`Park,${header}`, 'MK,Papa', 'AK,papa'),
        [answer],
        { context },
      );
      expect(listPassIds(preview)).toEqual(['Dad', 'Dad']);
    },
  );

  test('an unknown name can stand for several people', async () => {
    const preview = await previewWithAnswers(
      buildCsv('Park,Who', 'MK,Zoe & parents'),
      [['Mom', 'Dad']],
      { context },
    );
    expect(listPassIds(preview)).toEqual(['Mom', 'Dad', 'Zoe']);
  });

  test('“Both” is asked in a household of more than two', async () => {
    expect(
      await previewFile(buildCsv('Park,Who', 'MK,Both'), { context }),
    ).toMatchObject({
      activities: [],
      questions: { names: [{ kind: 'holder', name: 'Both' }] },
    });
  });

  test('“Both” is everyone in a household of two', async () => {
    const preview = await previewFile(buildCsv('Park,Who', 'MK,Both'), {
      context: createDisneyHousehold('Mom', 'Dad').context,
    });
    expect(listPassIds(preview)).toEqual(['Mom', 'Dad']);
  });

  test.each([
    [false, 2 * 30001 + 3500 + 1000],
    [true, 30001 + 3500 + 1000],
  ])(
    'with isEntrySplit %p, two people’s row is %i cents',
    async (isEntrySplit, expectedCents) => {
      const text = buildCsv(
        'Park,Who,Saving,Parking,Discounts',
        'MK,Mom & Dad,300.01,yes,10',
      );
      expect(
        (await previewFile(text, { context, isEntrySplit })).totalCents,
      ).toBe(expectedCents);
    },
  );

  test('with one pass, “All” and “Mom & Dad” both come in', async () => {
    expect(
      listPassIds(
        await previewFile(buildCsv('Park,Who', 'MK,All', 'AK,Mom & Dad')),
      ),
    ).toEqual(['Me', 'Me']);
  });

  test('a number of people is not a name', async () => {
    expect(
      listPassIds(await previewFile(buildCsv('Park,People', 'MK,4', 'AK,2'))),
    ).toEqual(['Me', 'Me']);
  });

  test('with one pass, a second person’s own rows are left out', async () => {
    const { skippedRows } = await previewFile(
      buildCsv('Park,Who', 'MK,Mom', 'AK,Dad'),
    );
    expect(skippedRows).toMatchObject([{ line: 3 }]);
  });
});

describe('perks', () => {
  test('a park, a perk and 12 is a $12 perk use', async () => {
    const { activities } = await previewFile(
      buildCsv('Park,Perk,Saving', 'EPCOT,10% off select dining,12'),
    );
    expect(activities).toMatchObject([
      { perkId: 'disney-dining-10', savingCents: 1200 },
    ]);
  });

  test('with a ticket price too, the row is a visit and a perk use', async () => {
    const { activities } = await previewFile(
      buildCsv('Park,Ticket price,Perk,Savings', 'EPCOT,180,dining,12'),
    );
    expect(activities).toMatchObject([
      { entrySavingCents: 18000, extraSavingCents: 0 },
      { perkId: 'disney-dining-10', savingCents: 1200 },
    ]);
  });

  describe('with several passes', () => {
    const { context } = createDisneyHousehold('Me')
      .addPass('Me', 'seaworld-gold', { ...TERM_2026, id: 'seaworld' })
      .addPass('Me', 'busch-gardens-gold', { ...TERM_2026, id: 'busch' });

    test('a perk use goes to the pass for its park', async () => {
      const text = buildCsv('Park,Perk', 'Busch Gardens,4 free guest tickets');
      expect(listPassIds(await previewFile(text, { context }))).toEqual([
        'busch',
      ]);
    });

    test('part of a title means the perk of each row’s pass', async () => {
      const text = buildCsv(
        'Park,Perk,Bill',
        'MK,dining,100',
        'SeaWorld,dining,100',
      );
      expect((await previewFile(text, { context })).activities).toMatchObject([
        { passId: 'Me', savingCents: 1000 },
        { passId: 'seaworld', savingCents: 1500 },
      ]);
    });
  });

  test('a bill without a saving gives the perk’s share of it', async () => {
    expect(
      (await previewFile(buildCsv('Perk,Bill', 'merchandise,84'))).totalCents,
    ).toBe(1680);
  });

  test('an unknown perk can be matched to one of the pass’s', async () => {
    const { activities } = await previewWithAnswers(
      buildCsv('Perk,Saving', 'Lunch,5'),
      ['10% off select dining'],
    );
    expect(activities).toMatchObject([{ perkId: 'disney-dining-10' }]);
  });

  test('an unknown perk can be added once as the user’s own', async () => {
    const { ledgers } = await previewWithAnswers(
      buildCsv('Perk,Saving', 'Magnet,5', 'magnet,6'),
      [OWN_PERK_ANSWER],
    );
    expect(ledgers.Me.pass.ownPerks).toMatchObject([{ title: 'Magnet' }]);
    expect(ledgers.Me.redemptions).toHaveLength(2);
  });
});
