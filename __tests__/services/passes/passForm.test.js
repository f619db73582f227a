import {
  createPassFormTarget,
  createPassValues,
  NEW_HOLDER_VALUE,
  prefillPassValues,
} from '../../../services/passes/passForm';
import { readPassForm } from '../../../services/passes/passFormReader';
import { listTierOptions } from '../../../services/passes/passPresenter';
import { applyPass } from '../../../services/passes/passService';
import {
  calculatePrice,
  createCalculatorValues,
} from '../../../services/passes/priceForm';
import { buildContext, buildLedger } from '../../support/builders';
import { catalog } from '../../support/testCatalog';
import { TestHousehold } from '../../support/testHousehold';

const openForm = ({ context }, params = {}, values = {}) => {
  const target = createPassFormTarget(context, params);
  return prefillPassValues(context, target, {
    ...createPassValues(context, target, params.tierId),
    ...values,
  });
};

const emptyPhone = { context: buildContext([]) };

test('prefills the resident price', () => {
  expect(
    openForm(emptyPhone, {}, { tierId: 'gold', isResident: true }).pricePaid,
  ).toBe('800');
});

test('keeps a typed price', () => {
  expect(
    openForm(emptyPhone, {}, { tierId: 'gold', pricePaid: '750' }).pricePaid,
  ).toBe('750');
});

test('prefills an event pass’s dates from its own first and last nights', () => {
  const context = buildContext([], {
    catalog: { ...catalog, blockouts: { fear: { '2026-10-31': [{}] } } },
  });
  expect(openForm({ context }, {}, { tierId: 'fear' })).toMatchObject({
    purchaseDate: '2026-09-20',
    expiryDate: '2026-10-30',
  });
});

test.each([
  [false, ['silver', 'gold', 'fear']],
  [true, ['local', 'silver', 'gold', 'fear']],
])('with isResident %s lists %j', (isResident, tierIds) => {
  expect(
    listTierOptions(
      emptyPhone.context,
      {},
      { resortId: 'lakeside', isResident },
    ).map(({ value }) => value),
  ).toEqual(tierIds);
});

test('a renewal does not prefill a retired tier', () => {
  const context = buildContext([buildLedger()], {
    catalog: {
      ...catalog,
      tiers: { gold: { ...catalog.tiers.gold, retired: true } },
    },
  });
  expect(
    openForm({ context }, { passId: 'pass', renewal: 'annual' }).tierId,
  ).toBe('');
});

describe('with one pass held', () => {
  const household = new TestHousehold().addPass('Ann', 'disney-incredi-pass', {
    isResident: true,
  });

  test('the next form starts from its resort, tier and dates, for a new person', () => {
    expect(openForm(household)).toMatchObject({
      tierId: 'disney-incredi-pass',
      purchaseDate: '2026-06-01',
      expiryDate: '2027-05-31',
      holderId: NEW_HOLDER_VALUE,
    });
  });

  test('that form can be saved untouched', () => {
    const { fields } = readPassForm(
      household.context,
      {},
      openForm(household),
      'new-holder',
    );
    expect(
      applyPass(household.context, { ...fields, id: 'second' }).holders[1].name,
    ).toBe('Person 2');
  });

  test('a pass of another resort is the same person’s, from today', () => {
    expect(
      openForm(
        household,
        {},
        { resortId: 'seaworld', tierId: 'seaworld-gold' },
      ),
    ).toMatchObject({ holderId: 'Ann', purchaseDate: '2027-01-08' });
  });

  test('a renewal from the advice starts on the advised tier', () => {
    expect(
      openForm(household, {
        passId: 'Ann',
        renewal: 'annual',
        tierId: 'disney-pirate',
      }).pricePaid,
    ).toBe('909');
  });
});

test.each([
  ['the usual term follows', '2028-01-07', '2027-01-31'],
  ['any other term stays', '2028-03-01', '2028-03-01'],
])(
  'when the purchase date is corrected, the expiry of %s',
  (_name, expiryDate, expected) => {
    const household = new TestHousehold().addPass(
      'Ann',
      'disney-incredi-pass',
      { purchaseDate: '2027-01-08', expiryDate },
    );
    expect(
      openForm(household, { passId: 'Ann' }, { purchaseDate: '2026-02-01' })
        .expiryDate,
    ).toBe(expected);
  },
);

test.each([
  [{ downPayment: '205', monthlyPayment: '50' }, '805'],
  [{ mode: 'tax' }, '1862.69'],
  [{ mode: 'tax', taxPercent: '7,5%' }, '1880.18'],
  [{ mode: 'tax', taxPercent: 'six' }, null],
  [{ monthlyPayment: '50', paymentCount: '1.5' }, null],
])('the calculator turns %j into %s', (values, price) => {
  expect(
    calculatePrice({ ...createCalculatorValues('1,749'), ...values }).price,
  ).toBe(price);
});
