import { listDates } from '../../../functions/contract/calendarDates';
import { removePass } from '../../../services/passes/passService';
import {
  computePayback,
  getRecoveredCents,
} from '../../../services/payback/paybackService';
import { listPasses } from '../../../services/records/ledgerService';
import {
  applyGroupVisit,
  isUsualCompanion,
  listCompanionPasses,
} from '../../../services/visits/familyService';
import {
  createVisitValues,
  readVisitForm,
} from '../../../services/visits/visitForm';
import { sumBy } from '../../../utils/collections';
import {
  buildContext,
  buildLedger,
  buildVisit,
  TODAY,
} from '../../support/builders';

const familyLedgers = ['pass', 'second', 'third', 'fourth'].map(id =>
  buildLedger({ id, pricePaid: 92500 }),
);
const familyContext = buildContext(familyLedgers, { isPro: true });

const logFamilyDay = (context, date) => {
  const values = {
    ...createVisitValues(context),
    date,
    parkIds: ['castle', 'future'],
    parkingUsed: true,
  };
  const { visits } = readVisitForm(
    context,
    listPasses(context.ledgers),
    values,
  );
  return {
    ...context,
    ledgers: applyGroupVisit(context, visits.map(buildVisit)),
  };
};

test('four passes recover $1,031 on a $249 day with $35 parking', () => {
  expect(
    sumBy(
      Object.values(logFamilyDay(familyContext, TODAY).ledgers),
      getRecoveredCents,
    ),
  ).toBe(103100);
});

test('four $925 passes pay back together on the fourth day', () => {
  const { ledgers } = listDates('2026-10-01', '2026-10-04').reduce(
    logFamilyDay,
    familyContext,
  );
  expect(
    Object.values(ledgers).map(ledger => computePayback(ledger).breakEvenDate),
  ).toEqual(Array(4).fill('2026-10-04'));
});

test('parking goes to the pass that has the perk', () => {
  const context = buildContext(
    [buildLedger({ tierId: 'silver' }), buildLedger({ id: 'second' })],
    { isPro: true },
  );
  expect(
    Object.values(logFamilyDay(context, TODAY).ledgers).map(
      ({ visits }) => visits[0].parkingCents,
    ),
  ).toEqual([0, 3500]);
});

test('a companion is remembered across its renewal', () => {
  const { ledgers } = logFamilyDay(familyContext, TODAY);
  expect(
    isUsualCompanion(
      ledgers,
      ledgers.pass.pass,
      buildLedger({ id: 'next', renewedFromId: 'second' }).pass,
    ),
  ).toBe(true);
});

test('a deleted pass is no longer remembered', () => {
  expect(
    removePass(logFamilyDay(familyContext, TODAY), 'second').pass.pass
      .companionPassIds,
  ).toEqual(['third', 'fourth']);
});

test.each([
  ['lacks a park', buildLedger({ id: 'second', tierId: 'local' })],
  ['has expired', buildLedger({ id: 'second', expiryDate: '2026-09-01' })],
  [
    'has logged the day',
    buildLedger(
      { id: 'second' },
      { visits: [buildVisit({ parkIds: ['future'] })] },
    ),
  ],
])('a pass that %s is not offered', (_reason, otherLedger) => {
  const context = buildContext([buildLedger(), otherLedger], { isPro: true });
  expect(
    listCompanionPasses(context, context.ledger.pass, {
      date: TODAY,
      parkIds: ['future'],
    }),
  ).toEqual([]);
});

test('each pass remembers the others', () => {
  expect(
    logFamilyDay(familyContext, TODAY).ledgers.second.pass.companionPassIds,
  ).toEqual(['pass', 'third', 'fourth']);
});
