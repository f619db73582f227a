import {
  getPerkAllowance,
  listExpiringAllowances,
} from '../../../services/perks/allowanceService';
import {
  listPerkExpiries,
  listPerkRows,
} from '../../../services/perks/perkPresenter';
import { putRedemption } from '../../../services/perks/redemptionService';
import {
  buildContext,
  buildLedger,
  buildRedemption,
  TODAY,
} from '../../support/builders';
import { catalog } from '../../support/testCatalog';

const { snack, guest } = catalog.perks;
const septemberUses = [
  buildRedemption({ date: '2026-09-05' }),
  buildRedemption({ date: '2026-09-30' }),
];
const context = buildContext([buildLedger({}, { redemptions: septemberUses })]);

const getAllowance = (perk, ledger, date) =>
  getPerkAllowance(catalog, ledger, perk, date);

test('one of two monthly uses leaves one, refilled on the first', () => {
  expect(
    getAllowance(
      snack,
      buildLedger({}, { redemptions: [buildRedemption()] }),
      TODAY,
    ),
  ).toMatchObject({ usesLeft: 1, refillDate: '2026-11-01' });
});

test('a use is checked against the period of its own date, and promises no past refill', () => {
  expect(() =>
    putRedemption(context, buildRedemption({ date: '2026-09-15' })),
  ).toThrow('No uses were left on that date.');
});

test('editing a use does not count it twice', () => {
  expect(
    putRedemption(context, { ...septemberUses[0], date: '2026-09-06' }).pass
      .redemptions,
  ).toHaveLength(2);
});

test('no refill is promised after expiry', () => {
  expect(
    getAllowance(snack, buildLedger(), '2027-01-05').refillDate,
  ).toBeNull();
});

test.each([
  ['2028-06-01', '2029-02-28'],
  ['2031-06-01', '2032-02-29'],
])('on %s a leap-day pass’s yearly perk refills on %s', (date, refillDate) => {
  expect(
    getAllowance(
      guest,
      buildLedger({ purchaseDate: '2028-02-29', expiryDate: '2033-01-01' }),
      date,
    ).refillDate,
  ).toBe(refillDate);
});

test('uses with no period are a total for the term', () => {
  expect(
    getAllowance(
      { ...snack, period: 'none' },
      context.ledgers.pass,
      '2026-12-01',
    ),
  ).toMatchObject({ usesLeft: 0, refillDate: null });
});

test('an unlimited offer ends on its last day, whatever its period', () => {
  const offer = { ...snack, usesPerPeriod: null, validTo: '2026-12-15' };
  expect(getAllowance(offer, buildLedger(), TODAY).endDate).toBe('2026-12-15');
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
    putRedemption(context, buildRedemption({ perkId: 'magnet' })),
  ).toThrow(/isn’t running/);
});

test('unused perks are valued by end date, nearest first', () => {
  expect(
    listPerkExpiries(listExpiringAllowances(context, 30)).map(
      ({ title }) => title,
    ),
  ).toEqual(['$15 in perks ends Oct 20', '$24 in perks ends Oct 31']);
});

test('a muted perk is not counted as ending', () => {
  expect(
    listExpiringAllowances(
      buildContext([buildLedger({ mutedPerkIds: ['snack', 'magnet'] })]),
      30,
    ),
  ).toEqual([]);
});
