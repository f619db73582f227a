import { createDisneyHousehold, previewFile } from '../../support/testImport';

const buildCsv = (...dates) =>
  ['Date,Park', ...dates.map(date => `${date},EPCOT`)].join('\n');

const readDates = async (text, options) =>
  (await previewFile(text, options)).activities.map(({ date }) => date);

describe('three month-first dates and 13/6/2026', () => {
  const text = buildCsv('3/4/2026', '4/11/2026', '6/7/2026', '13/6/2026');

  test('raise a question that names that row', async () => {
    expect(await previewFile(text)).toMatchObject({
      activities: [],
      questions: {
        dateFormat: { order: null, outlier: { line: 5, text: '13/6/2026' } },
      },
    });
  });

  test.each([
    ['monthFirst', ['2026-03-04', '2026-04-11', '2026-06-07']],
    ['dayFirst', ['2026-04-03', '2026-06-13', '2026-07-06', '2026-11-04']],
  ])('follow the answer %s', async (dateOrder, expectedDates) => {
    expect(await readDates(text, { dateOrder })).toEqual(expectedDates);
  });

  test('leave out only that row where another date settles the order', async () => {
    expect((await previewFile(`${text}\n6/20/2026,EPCOT`)).skippedRows).toEqual(
      [
        {
          line: 5,
          reason: '“13/6/2026” is not a date when the month comes first.',
        },
      ],
    );
  });
});

test('the order can be switched where nothing asks for it', async () => {
  expect(
    await readDates(buildCsv('3/4/2026'), { dateOrder: 'dayFirst' }),
  ).toEqual(['2026-04-03']);
});

test('a refused row does not decide the order', async () => {
  expect(
    await readDates(`${buildCsv('3/4/2026')}\n13/6/2026,Moon Base`),
  ).toEqual(['2026-03-04']);
});

test('a date with dots has the day first', async () => {
  expect(
    (await previewFile('Date;Park;Saving\n04.03.2026;EPCOT;159,00')).activities,
  ).toMatchObject([{ date: '2026-03-04', entrySavingCents: 15900 }]);
});

test.each(['June 24-26', '6/24-26', 'Jun 25 & 26'])(
  'the range %p is not read as a date in 2026',
  async range => {
    const { skippedRows } = await previewFile(buildCsv(range));
    expect(skippedRows).toEqual([
      { line: 2, reason: expect.stringContaining('is not a date') },
    ]);
  },
);

describe('a date without a year', () => {
  const { context } = createDisneyHousehold('Me')
    .addPass('Me', 'disney-incredi-pass', {
      id: 'renewal',
      renewedFromId: 'Me',
      purchaseDate: '2027-02-01',
      expiryDate: '2028-01-31',
    })
    .changeContext({ today: '2027-05-01' });

  test('takes the one year that fits the pass', async () => {
    expect(await readDates(buildCsv('4-Mar', 'Jun 7', '1/2'))).toEqual([
      '2026-03-04',
      '2026-06-07',
      '2027-01-02',
    ]);
  });

  test('is not in the future where a past year fits', async () => {
    expect(await readDates(buildCsv('Jun 7'), { context })).toEqual([
      '2026-06-07',
    ]);
  });

  test('raises a question where two past years fit', async () => {
    expect(await previewFile(buildCsv('4-Mar'), { context })).toMatchObject({
      activities: [],
      questions: { years: ['2026', '2027'] },
    });
  });

  test('goes to the term of the chosen year', async () => {
    expect(
      (await previewFile(buildCsv('4-Mar'), { context, year: '2027' }))
        .activities,
    ).toMatchObject([{ date: '2027-03-04', passId: 'renewal' }]);
  });
});
