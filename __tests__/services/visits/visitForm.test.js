import {
  createVisitValues,
  readVisitForm,
} from '../../../services/visits/visitForm';
import {
  buildContext,
  buildLedger,
  buildRedemption,
  buildVisit,
  EVENT_PASS_FIELDS,
} from '../../support/builders';

const readVisit = (ledgerList, changes, savedVisit) => {
  const context = { ...buildContext(ledgerList), savedVisit };
  return readVisitForm(context, [context.ledger.pass], {
    ...createVisitValues(context),
    ...changes,
  }).visits[0];
};

test('two parks default to the dearest gate plus the hopper', () => {
  expect(
    readVisit([buildLedger()], { parkIds: ['castle', 'future'] })
      .entrySavingCents,
  ).toBe(24900);
});

test('gates add up where the resort sells no hopper', () => {
  expect(
    readVisit([buildLedger({ tierId: 'ocean' })], {
      parkIds: ['reef', 'safari'],
    }).entrySavingCents,
  ).toBe(19000);
});

test.each([
  ['castle', 0],
  ['future', 8000],
])('%s adds %i cents to a day with castle already logged', (parkId, cents) => {
  expect(
    readVisit([buildLedger({}, { visits: [buildVisit()] })], {
      parkIds: [parkId],
    }).entrySavingCents,
  ).toBe(cents);
});

test('a typed amount is kept whatever the parks', () => {
  expect(
    readVisit([buildLedger()], {
      entrySaving: '100',
      parkIds: ['castle', 'future'],
    }).entrySavingCents,
  ).toBe(10000);
});

test('the last park is preselected', () => {
  const visits = [
    buildVisit({ date: '2026-09-02', parkIds: ['future'] }),
    buildVisit({ date: '2026-09-01' }),
  ];
  expect(readVisit([buildLedger({}, { visits })]).parkIds).toEqual(['future']);
});

test('parking adds the tier’s saving to the extras', () => {
  expect(
    readVisit([buildLedger()], { parkingUsed: true, otherSaving: '5' })
      .extraSavingCents,
  ).toBe(4000);
});

test('parking adds nothing after the parking perk that day', () => {
  const ledger = buildLedger(
    {},
    { redemptions: [buildRedemption({ perkId: 'parking' })] },
  );
  expect(readVisit([ledger], { parkingUsed: true }).extraSavingCents).toBe(0);
});

test.each([
  ['gold', 0],
  ['ocean', 3500],
])(
  'after parking on another %s pass, parking adds %i cents',
  (tierId, cents) => {
    const otherLedger = buildLedger(
      { id: 'other', tierId },
      { visits: [buildVisit({ parkingCents: 3500 })] },
    );
    expect(
      readVisit([buildLedger(), otherLedger], { parkingUsed: true })
        .extraSavingCents,
    ).toBe(cents);
  },
);

test('an edit keeps saved amounts that differ from the catalog’s', () => {
  const savedVisit = buildVisit({
    entrySavingCents: 12300,
    parkingCents: 3000,
  });
  expect(
    readVisit(
      [buildLedger({}, { visits: [savedVisit] })],
      { date: '2026-09-01' },
      savedVisit,
    ),
  ).toMatchObject({ entrySavingCents: 12300, extraSavingCents: 3000 });
});

test('an event pass defaults to the night’s price, not the gate’s', () => {
  expect(readVisit([buildLedger(EVENT_PASS_FIELDS)]).entrySavingCents).toBe(
    9000,
  );
});

test('adding a hop to a visit saved at the default adds the hopper', () => {
  const savedVisit = buildVisit({ entrySavingCents: 16900 });
  expect(
    readVisit(
      [buildLedger({}, { visits: [savedVisit] })],
      { parkIds: ['castle', 'future'] },
      savedVisit,
    ).entrySavingCents,
  ).toBe(24900);
});
