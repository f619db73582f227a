import { toTimestamp } from '../../../functions/contract/parkTime';
import {
  createPassValues,
  listTierOptions,
  prefillPassValues,
} from '../../../services/passes/passForm';
import { applyPass, removePass } from '../../../services/passes/passService';
import {
  hasPro,
  listWritablePasses,
} from '../../../services/passes/subscriptionService';
import { isPastTerm, isRenewalDue } from '../../../services/passes/termService';
import {
  buildContext,
  buildLedger,
  buildPassFields,
  buildVisits,
  EVENT_PASS_FIELDS,
} from '../../support/builders';

const RENEWAL = {
  id: 'renewal',
  renewedFromId: 'pass',
  purchaseDate: '2027-01-10',
  expiryDate: '2028-01-09',
};
const firstLedger = buildLedger(
  {},
  { visits: buildVisits(['2026-02-01', '2026-02-02', '2026-06-01']) },
);
const secondLedger = buildLedger({
  id: 'second',
  createdAt: '2026-02-01T00:00:00.000Z',
});
const renewalLedger = buildLedger({
  ...RENEWAL,
  createdAt: '2026-12-01T00:00:00.000Z',
});
const context = buildContext([firstLedger]);

const listWritableIds = ledgers =>
  listWritablePasses({ ledgers, isPro: false }).map(pass => pass.id);

describe('on the free plan', () => {
  test('a second pass is refused', () => {
    expect(() => applyPass(context, buildPassFields({ id: 'second' }))).toThrow(
      'The free plan tracks one pass.',
    );
  });

  test('an edit cannot turn the pass into an event pass', () => {
    expect(() =>
      applyPass(context, buildPassFields({ ...EVENT_PASS_FIELDS, id: 'pass' })),
    ).toThrow('Event passes need Pro.');
  });

  test('a renewal starts empty and keeps the old term', () => {
    expect(applyPass(context, buildPassFields(RENEWAL))).toMatchObject({
      pass: firstLedger,
      renewal: { visits: [] },
    });
  });

  test('only the terms of the oldest annual pass are writable', () => {
    const eventLedger = buildLedger({
      ...EVENT_PASS_FIELDS,
      createdAt: '2025-01-01T00:00:00.000Z',
    });
    expect(
      listWritableIds(
        buildContext([eventLedger, secondLedger, renewalLedger, firstLedger])
          .ledgers,
      ),
    ).toEqual(['pass', 'renewal']);
  });

  test('a renewal stays the oldest pass when its first term is deleted', () => {
    expect(
      listWritableIds(
        removePass(
          buildContext([firstLedger, secondLedger, renewalLedger]),
          'pass',
        ),
      ),
    ).toEqual(['renewal']);
  });

  test('a locked pass cannot be renewed', () => {
    expect(() =>
      applyPass(
        buildContext([firstLedger, secondLedger]),
        buildPassFields({ ...RENEWAL, renewedFromId: 'second' }),
      ),
    ).toThrow(/oldest annual pass/);
  });
});

test('Pro ends at proExpiresAt', () => {
  const expiry = toTimestamp('2027-01-01', '12:00');
  const settings = {
    plan: 'pro',
    proExpiresAt: new Date(expiry).toISOString(),
  };
  expect([hasPro(settings, expiry - 1), hasPro(settings, expiry)]).toEqual([
    true,
    false,
  ]);
});

test.each([
  [
    'dates that exclude entries',
    { purchaseDate: '2026-03-01' },
    /^2 entries would fall outside/,
  ],
  [
    'an expiry before the purchase',
    { expiryDate: '2026-01-01' },
    /can’t be before/,
  ],
  [
    'a renewal that overlaps',
    { ...RENEWAL, purchaseDate: '2027-01-09' },
    /runs through Jan 9, 2027/,
  ],
])('refuses %s', (_name, fields, message) => {
  expect(() => applyPass(context, buildPassFields(fields))).toThrow(message);
});

test.each([
  [
    'extended into its renewal',
    { expiryDate: '2027-01-10' },
    /next term starts/,
  ],
  ['renewed twice', { ...RENEWAL, id: 'again' }, /already been renewed/],
])('a term cannot be %s', (_name, fields, message) => {
  expect(() =>
    applyPass(
      buildContext([firstLedger, renewalLedger]),
      buildPassFields(fields),
    ),
  ).toThrow(message);
});

test('changing the tier keeps the history', () => {
  expect(
    applyPass(context, buildPassFields({ tierId: 'silver' })).pass.visits,
  ).toBe(firstLedger.visits);
});

test('a second pass of the same name gets a number', () => {
  expect(
    applyPass({ ...context, isPro: true }, buildPassFields({ id: 'second' }))
      .second.pass.nickname,
  ).toBe('Gold 2');
});

test.each([
  ['2026-12-09', false],
  ['2026-12-10', true],
])('on %s renewal is due: %s', (today, expected) => {
  expect(isRenewalDue(context.ledgers, firstLedger.pass, today)).toBe(expected);
});

test.each([
  ['2027-01-09', false],
  ['2027-01-10', true],
])('on %s a renewed term is past: %s', (today, expected) => {
  expect(
    isPastTerm(
      buildContext([firstLedger, renewalLedger]).ledgers,
      firstLedger.pass,
      today,
    ),
  ).toBe(expected);
});

describe('the form', () => {
  const prefillValues = values =>
    prefillPassValues(context, { ...createPassValues(context), ...values });

  test('prefills the resident price', () => {
    expect(prefillValues({ tierId: 'gold', isResident: true }).pricePaid).toBe(
      '800',
    );
  });

  test('keeps a typed price', () => {
    expect(prefillValues({ tierId: 'gold', pricePaid: '750' }).pricePaid).toBe(
      '750',
    );
  });

  test('prefills an event pass’s dates from its season', () => {
    expect(prefillValues({ tierId: 'fear' })).toMatchObject({
      purchaseDate: '2026-09-20',
      expiryDate: '2026-10-31',
    });
  });

  test.each([
    [false, ['silver', 'gold', 'fear']],
    [true, ['local', 'silver', 'gold', 'fear']],
  ])('with isResident %s lists %j', (isResident, tierIds) => {
    expect(
      listTierOptions(context, { resortId: 'lakeside', isResident }).map(
        ({ value }) => value,
      ),
    ).toEqual(tierIds);
  });
});

test('a renewal does not prefill a retired tier', () => {
  const catalog = {
    ...context.catalog,
    tiers: { gold: { ...context.catalog.tiers.gold, retired: true } },
  };
  expect(
    createPassValues({ catalog, previousTerm: firstLedger.pass }).tierId,
  ).toBe('');
});

test('an event pass’s prefilled term ends on its own last night', () => {
  const catalog = {
    ...context.catalog,
    blockouts: { fear: { '2026-10-31': [{}] } },
  };
  expect(
    prefillPassValues(
      { ...context, catalog },
      { ...createPassValues(context), tierId: 'fear' },
    ).expiryDate,
  ).toBe('2026-10-30');
});
