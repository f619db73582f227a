import { listPerkExpiries } from '../../../services/perks/perkExpiryService';
import {
  getPerkAllowance,
  listPerkRows,
} from '../../../services/perks/perkService';
import { applyRedemption } from '../../../services/perks/redemptionService';
import { getSavingPrefill } from '../../../services/visits/redemptionForm';
import {
  buildContext,
  buildLedger,
  buildRedemption,
  buildVisit,
  TODAY,
} from '../../support/builders';
import { catalog } from '../../support/testCatalog';

const { snack, guest } = catalog.perks;
const septemberUses = [
  buildRedemption({ date: '2026-09-05' }),
  buildRedemption({ date: '2026-09-30' }),
];
const context = buildContext([buildLedger({}, { redemptions: septemberUses })]);

test('one of two monthly uses leaves one, refilled on the first', () => {
  expect(
    getPerkAllowance(
      snack,
      buildLedger({}, { redemptions: [buildRedemption()] }),
      TODAY,
    ),
  ).toMatchObject({ usesLeft: 1, refillDate: '2026-11-01' });
});

test('a use is checked against the period of its own date', () => {
  expect(() =>
    applyRedemption(context, buildRedemption({ date: '2026-09-15' })),
  ).toThrow('No uses left. More arrive on Oct 1, 2026.');
});

test('editing a use does not count it twice', () => {
  expect(
    applyRedemption(context, { ...septemberUses[0], date: '2026-09-06' }).pass
      .redemptions,
  ).toHaveLength(2);
});

test('no refill is promised after expiry', () => {
  expect(
    getPerkAllowance(snack, buildLedger(), '2027-01-05').refillDate,
  ).toBeNull();
});

test.each([
  ['2028-06-01', '2029-02-28'],
  ['2031-06-01', '2032-02-29'],
])('on %s a leap-day pass’s yearly perk refills on %s', (date, refillDate) => {
  expect(
    getPerkAllowance(
      guest,
      buildLedger({ purchaseDate: '2028-02-29', expiryDate: '2033-01-01' }),
      date,
    ).refillDate,
  ).toBe(refillDate);
});

test('uses with no period are a total for the term', () => {
  expect(
    getPerkAllowance(
      { ...snack, period: 'none' },
      context.ledger,
      '2026-12-01',
    ),
  ).toMatchObject({ usesLeft: 0, refillDate: null });
});

test.each([
  ['2026-10-04', false],
  ['2026-10-05', true],
  ['2026-10-20', true],
  ['2026-10-21', false],
])('on %s the offer is listed: %s', (today, expected) => {
  expect(
    listPerkRows({ catalog, today }, buildLedger()).some(
      ({ perk }) => perk.id === 'magnet',
    ),
  ).toBe(expected);
});

test('an offer cannot be used outside its dates', () => {
  expect(() =>
    applyRedemption(context, buildRedemption({ perkId: 'magnet' })),
  ).toThrow(/isn’t running/);
});

test('15% of an $84 bill is $12.60', () => {
  expect(
    getSavingPrefill(context, { perkId: 'dining', date: TODAY, bill: '84' })
      .text,
  ).toBe('12.60');
});

test('the parking perk defaults to $0 after a visit with parking', () => {
  const parkedContext = buildContext([
    buildLedger({}, { visits: [buildVisit({ parkingCents: 3500 })] }),
  ]);
  expect(
    getSavingPrefill(parkedContext, {
      perkId: 'parking',
      date: TODAY,
      bill: '',
    }).text,
  ).toBe('0');
});

test('unused perks are valued by end date, nearest first', () => {
  expect(
    listPerkExpiries(context, '2026-10-31').map(({ title }) => title),
  ).toEqual(['$15 in perks ends Oct 20', '$24 in perks ends Oct 31']);
});

test('a muted perk is not counted as ending', () => {
  expect(
    listPerkExpiries(
      buildContext([buildLedger({ mutedPerkIds: ['snack', 'magnet'] })]),
      '2026-10-31',
    ),
  ).toEqual([]);
});
