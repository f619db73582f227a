import { MAX_DATE } from '../../../functions/contract/calendarDates';
import { toTimestamp } from '../../../functions/contract/parkTime';
import { applyHolder } from '../../../services/passes/holderService';
import { applyPass, removePass } from '../../../services/passes/passService';
import {
  hasPro,
  listWritablePasses,
} from '../../../services/passes/subscriptionService';
import {
  isRenewable,
  isRenewalDue,
  listCurrentTerms,
  listPastTerms,
} from '../../../services/passes/termService';
import {
  buildContext,
  buildLedger,
  buildPass,
  buildPassFields,
  buildVisits,
  EVENT_PASS_FIELDS,
  TODAY,
} from '../../support/builders';
import { TestHousehold } from '../../support/testHousehold';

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

const listWritableIds = (ledgers, today = TODAY) =>
  listWritablePasses({ ledgers, today, isPro: false }).map(pass => pass.id);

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
    expect(applyPass(context, buildPassFields(RENEWAL)).ledgers).toMatchObject({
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
        ).ledgers,
      ),
    ).toEqual(['renewal']);
  });

  test('an expired pass gives way to the oldest valid one', () => {
    const validLedger = buildLedger({
      ...secondLedger.pass,
      expiryDate: '2027-12-31',
    });
    expect(
      listWritableIds(
        buildContext([firstLedger, validLedger]).ledgers,
        '2027-01-10',
      ),
    ).toEqual(['second']);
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
    applyPass(context, buildPassFields({ tierId: 'silver' })).ledgers.pass
      .visits,
  ).toBe(firstLedger.visits);
});

test.each([
  ['2026-12-09', false],
  ['2026-12-10', true],
])('on %s renewal is due: %s', (today, expected) => {
  expect(isRenewalDue(context.ledgers, firstLedger.pass, today)).toBe(expected);
});

test('a term that ends on the last valid date cannot be renewed', () => {
  expect(isRenewable({}, buildPass({ expiryDate: MAX_DATE }))).toBe(false);
});

test.each([
  ['2027-01-09', false],
  ['2027-01-10', true],
])('on %s a renewed term is past: %s', (today, expected) => {
  expect(
    listPastTerms(
      buildContext([firstLedger, renewalLedger], { today }),
    ).includes(firstLedger.pass),
  ).toBe(expected);
});

test.each([
  ['2027-03-10', ['second', 'pass']],
  ['2027-03-11', ['second']],
])(
  'on %s Home has %j, of a pass that expired on January 9 and a valid one',
  (today, ids) => {
    const validLedger = buildLedger({
      ...secondLedger.pass,
      expiryDate: '2027-12-31',
    });
    expect(
      listCurrentTerms(buildContext([firstLedger, validLedger], { today })).map(
        ({ id }) => id,
      ),
    ).toEqual(ids);
  },
);

test('the only pass stays on Home long after it expires', () => {
  expect(listCurrentTerms({ ...context, today: '2030-01-01' })).toHaveLength(1);
});

test('a pass and its early renewal are one pass on Home', () => {
  expect(listCurrentTerms(buildContext([firstLedger, renewalLedger]))).toEqual([
    firstLedger.pass,
  ]);
});

describe('people', () => {
  const createHousehold = () =>
    new TestHousehold()
      .addPass('Ann', 'seaworld-gold')
      .addPass('Bo', 'seaworld-gold');

  test('a person can be renamed', () => {
    expect(
      createHousehold()
        .applyRule(applyHolder, { id: 'Bo', name: 'Robert' })
        .getSummary('Bo').name,
    ).toBe('Robert · SeaWorld Gold');
  });

  test('two people cannot have one name', () => {
    expect(() =>
      createHousehold().applyRule(applyHolder, { id: 'Bo', name: 'ANN' }),
    ).toThrow(/has that name/);
  });

  test('names disappear when one person is left', () => {
    expect(
      createHousehold().applyRule(removePass, 'Bo').getSummary('Ann').name,
    ).toBe('SeaWorld Gold');
  });
});
