import { TestHousehold } from '../../support/testHousehold';
import { previewFile, readTable, TERM_2026 } from '../../support/testImport';

const buildCsv = (headers, ...rows) =>
  [
    `Date,Park,${headers}`,
    ...rows.map((cells, index) => `2026-03-1${index},EPCOT,${cells}`),
  ].join('\n');

test.each([
  ['Ticket price,Parking,Discounts,Savings', '150,30,20,200', 20000],
  ['Ticket price,Savings', '180,12.60', 19260],
  ['Price,Savings', '180,12.60', 19260],
  ['Ticket price,Savings', '180,192.60', 19260],
  ['Ticket price,Parking,Savings', '150,yes,180', 18000],
  ['Parking,Discounts,Total saved', 'yes,20,200', 20000],
  ['Saving,Food savings,Merch savings', '100,12.60,7', 11960],
  ['Saving,Discount %,Discount code', '100,20,1234', 10000],
  ['Ticket price,Gate price', '150,160', 15000],
  ['Ticket price,Parking,Daily savings', '150,30,180', 18000],
  ['Ticket price,Savings,Amount saved', '150,20,170', 17000],
  ['Estimated savings', '219', 21900],
  ['Snack savings', '3', 19200],
  ['Admission saved,Parking saved', '150,30', 18000],
  ['Saved on tickets,Saved on food', '150,8', 15800],
  ['Ticket price,Avg savings', '150,90', 15000],
  ['Ticket price,Food before discount,Discounted price', '150,80,72', 15000],
  ['Ticket price,Discount', '150,10%', 15000],
  ['Ticket price,Discount', '150,0.1', 15000],
  ['Saving,Parking', '100,30', 13000],
  ['Saving', '"$1,099.00"', 109900],
])('%s as %s is %i cents', async (headers, cells, expectedCents) => {
  expect((await previewFile(buildCsv(headers, cells))).totalCents).toBe(
    expectedCents,
  );
});

test('savings beside a ticket price are a question unless they are the exact sum', async () => {
  const { columns } = await readTable(
    buildCsv('Ticket price,Savings', '180,12.60'),
  );
  expect(columns[3]).toMatchObject({ role: 'otherSaving', mayBeTotal: true });
});

test('named savings as large as a ticket are a question', async () => {
  const { columns } = await readTable(
    buildCsv('Ticket price,Hotel savings', '180,200'),
  );
  expect(columns[3].mayBeTotal).toBe(true);
});

test('an occasional large discount is not a total', async () => {
  const text = buildCsv(
    'Ticket price,Hotel savings',
    '100,300',
    '100,',
    '100,',
  );
  expect((await previewFile(text)).totalCents).toBe(60000);
});

test('a column has one meaning for all of its rows', async () => {
  const { activities } = await previewFile(
    buildCsv('Ticket price,Savings', '100,10', '100,20', '100,100'),
  );
  expect(activities[2]).toMatchObject({
    entrySavingCents: 10000,
    extraSavingCents: 10000,
  });
});

test('rows without a date do not decide a column’s meaning', async () => {
  const text = `${buildCsv('Ticket price,Savings', '180,12.60')}${'\nsoon,MK,150,150'.repeat(3)}`;
  expect((await previewFile(text)).totalCents).toBe(19260);
});

test.each([
  ['Saving,Total', ['100,100', '120,220', '90,310']],
  ['Ticket price,Saved', ['100,100', '120,220', '90,310']],
  ['Ticket price,Total', ['100,100', '0,100', '120,220', '90,310']],
])('a running total is ignored in %s as %j', async (headers, rows) => {
  expect((await previewFile(buildCsv(headers, ...rows))).totalCents).toBe(
    31000,
  );
});

test.each(['Entry #', 'Entry'])(
  'a row counter headed %s leaves gate prices',
  async header => {
    const { activities } = await previewFile(buildCsv(header, '1', '2'));
    expect(activities).toMatchObject(
      Array(2).fill({ entrySource: 'default', entrySavingCents: 18900 }),
    );
  },
);

test('a dot groups thousands in a column with decimal commas', async () => {
  const { totalCents } = await previewFile(
    'Date;Park;Saving\n2026-03-04;MK;159,50\n2026-03-05;MK;1.099',
  );
  expect(totalCents).toBe(125850);
});

test.each([
  ['Saving', 'EPCOT,$1,099.00', '099.00'],
  ['Saving,Note', 'EPCOT,$1,099.00', '099.00'],
  ['Saving,Note', 'EPCOT,$1,299.00', '299.00'],
  ['Saving,Parking', 'EPCOT,$1,299.00,', '299.00'],
  ['Saving,Discounts', 'EPCOT,$1,299.00', '299.00'],
  ['Saving,Note', 'EPCOT,12,50,', '50'],
  ['Saving', 'EPCOT, MK,249', 'MK'],
  ['Note', 'EPCOT, MK,', 'MK'],
  ['Note', 'EPCOT,Hot, but fun', 'but fun'],
])(
  'under %s, the row %s is named for its extra cell',
  async (headers, cells, extraCell) => {
    expect(
      await previewFile(`Date,Park,${headers}\n2026-03-04,${cells}`),
    ).toMatchObject({
      activities: [],
      skippedRows: [
        {
          line: 2,
          reason: expect.stringContaining(`“${extraCell}” is an extra cell`),
        },
      ],
    });
  },
);

test('a comma at the end of every row is not an extra cell', async () => {
  expect(
    (await previewFile(buildCsv('Saving,Parking', '150,30,', '100,20,')))
      .totalCents,
  ).toBe(30000);
});

test('a second park after the last column is named as an extra cell', async () => {
  const { skippedRows } = await previewFile('Date,Park\n2026-03-04,EPCOT, MK');
  expect(skippedRows[0].reason).toContain('“MK” is an extra cell');
});

test.each([
  [
    'Parking',
    'Uber',
    { parkingUsed: false },
    'Parking “Uber” is read as no parking.',
  ],
  [
    'Note',
    'x'.repeat(250),
    { note: `${'x'.repeat(199)}…` },
    'The note is cut to 200 characters.',
  ],
  [
    'Saving',
    '169.335',
    { entrySavingCents: 16934 },
    '“169.335” is rounded to $169.34.',
  ],
  [
    'Notes',
    '"Soarin" was great',
    { note: '"Soarin" was great' },
    'A quotation mark is read as part of the text.',
  ],
  [
    'Ticket price,Total',
    '150,20',
    { entrySavingCents: 15000 },
    'The total of $20 is ignored, as the row’s amounts come to more.',
  ],
])(
  'an odd cell under %s comes in, with its change',
  async (header, cell, expectedVisit, message) => {
    expect(await previewFile(buildCsv(header, cell))).toMatchObject({
      activities: [expectedVisit],
      changeMessages: [message],
    });
  },
);

test('a family’s total gives one pass one ticket', async () => {
  expect(
    await previewFile(buildCsv('Ticket price,Parking,Total', '184,35,771')),
  ).toMatchObject({
    totalCents: 21900,
    changedRows: [{ kind: 'otherTickets' }],
  });
});

test('the unexplained part of a total is reported', async () => {
  expect(
    await previewFile(buildCsv('Ticket price,Food,Total', '184,8,192')),
  ).toMatchObject({
    totalCents: 19200,
    changedRows: [{ kind: 'unexplainedTotal' }],
  });
});

test.each([
  ['8.40', ['lowEntry']],
  ['771', ['highEntry']],
  ['80', []],
  ['0', []],
])(
  'an entry saving of %s at a $189 park is reported as %j',
  async (cell, expectedKinds) => {
    const { changedRows } = await previewFile(buildCsv('Saved', cell));
    expect(changedRows.map(({ kind }) => kind)).toEqual(expectedKinds);
  },
);

test('parking counts once on a day with two rows', async () => {
  expect(
    await previewFile(
      'Date,Park,Parking\n2026-03-04,MK,35\n2026-03-04,EPCOT,35',
    ),
  ).toMatchObject({
    activities: [{ parkingCents: 3500 }, { parkingCents: 0 }],
    changedRows: [{ line: 3, kind: 'repeatedParking' }],
  });
});

test.each(['Parking', 'Parking cost', 'Parking fee'])(
  'a fee under %s saves nothing on a tier without parking',
  async header => {
    const { context } = new TestHousehold().addPass(
      'Me',
      'universal-2-park-seasonal',
      TERM_2026,
    );
    expect(
      await previewFile(`Date,Park,${header}\n2026-03-04,IOA,35`, { context }),
    ).toMatchObject({
      activities: [{ parkingUsed: true, parkingCents: 0 }],
      changedRows: [{ kind: 'reducedParking' }],
    });
  },
);
