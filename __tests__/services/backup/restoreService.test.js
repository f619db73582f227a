import {
  describeDifference,
  describeRestore,
} from '../../../services/backup/restorePresenter';
import {
  DEFAULT_RESTORE_CHOICES,
  mergeBackup,
} from '../../../services/backup/restoreService';
import {
  applyNights,
  applyStamp,
  toNightRef,
} from '../../../services/nights/nightService';
import { summarizeSeason } from '../../../services/nights/seasonService';
import { TODAY } from '../../support/builders';
import { starterCatalog } from '../../support/starterCatalog';
import { catalog } from '../../support/testCatalog';
import { TestHousehold } from '../../support/testHousehold';

const RENEWAL = {
  id: 'next',
  renewedFromId: 'Ann',
  purchaseDate: '2027-06-01',
  expiryDate: '2028-05-31',
};
const DAY = { date: '2026-09-01', parkIds: ['epcot'] };

const createPhone = fields =>
  new TestHousehold().addPass('Ann', 'disney-incredi-pass', fields);

const restoreOnto = (phone, backup, choices) => {
  const merge = mergeBackup(phone.context, backup, {
    ...DEFAULT_RESTORE_CHOICES,
    ...choices,
  });
  const preview = describeRestore(phone.context, merge);
  phone.changeContext(merge.records);
  return { ...merge, ...preview };
};

describe('the same pass, added again on a new phone', () => {
  const backup = createPhone({ pricePaid: 186269 })
    .logDay('Ann', { ...DAY, entrySaving: '1526.50' })
    .createBackup();
  let phone;

  beforeEach(() => {
    phone = createPhone({
      id: 'retyped',
      purchaseDate: '2027-01-08',
      expiryDate: '2028-01-07',
    }).logDay('retyped', { parkIds: ['epcot'], parkingUsed: true });
  });

  test('becomes one pass', () => {
    restoreOnto(phone, backup);
    expect(Object.keys(phone.context.ledgers)).toEqual(['Ann']);
  });

  test('has both sides’ visits', () => {
    restoreOnto(phone, backup);
    expect(phone.getTotal()).toBe(175050);
  });

  test('takes the backup’s price and dates', () => {
    restoreOnto(phone, backup);
    expect(phone.getLedger('Ann').pass).toMatchObject({
      pricePaid: 186269,
      purchaseDate: '2026-06-01',
    });
  });

  test('loses no visit where the phone’s price is kept', () => {
    restoreOnto(phone, backup, { sides: { Ann: 'phone' } });
    expect(phone.getTotal()).toBe(175050);
  });

  test('is shown as a match', () => {
    expect(restoreOnto(phone, backup).matches).toMatchObject([
      { phonePass: { id: 'retyped' }, filePass: { id: 'Ann' } },
    ]);
  });

  test('can be kept apart, as another person’s', () => {
    restoreOnto(phone, backup, { separatedPassIds: ['Ann'] });
    expect(phone.context.holders.map(({ name }) => name)).toEqual([
      'Ann',
      'Ann 2',
    ]);
  });

  test('gains nothing from a second restore', () => {
    restoreOnto(phone, backup);
    expect(restoreOnto(phone, backup).hasChanges).toBe(false);
  });
});

test('a backup’s chain is kept beside another park’s pass of the same resort', () => {
  const backup = new TestHousehold()
    .addPass('Ann', 'busch-gardens-gold', {
      purchaseDate: '2025-01-01',
      expiryDate: '2025-12-31',
    })
    .addPass('Ann', 'busch-gardens-gold', {
      ...RENEWAL,
      purchaseDate: '2026-01-01',
      expiryDate: '2026-12-31',
    })
    .createBackup();
  const phone = new TestHousehold().addPass('Ann', 'seaworld-gold', {
    id: 'orlando',
  });
  restoreOnto(phone, backup);
  expect(
    ['next', 'orlando'].map(id => phone.getLedger(id).pass.renewedFromId),
  ).toEqual(['Ann', null]);
});

describe('EPCOT typed again, where the backup has EPCOT and Magic Kingdom', () => {
  const backup = createPhone()
    .logDay('Ann', {
      ...DAY,
      parkIds: ['epcot', 'magic-kingdom'],
      parkingUsed: true,
    })
    .createBackup();

  test('gives both parks, once', () => {
    const phone = createPhone().logDay('Ann', { ...DAY, parkingUsed: true });
    restoreOnto(phone, backup);
    expect(phone.getLedger('Ann').visits).toMatchObject([
      {
        parkIds: ['epcot', 'magic-kingdom'],
        entrySavingCents: 27400,
        parkingCents: 3500,
      },
    ]);
  });

  test('gives the true reason', () => {
    expect(
      restoreOnto(createPhone().logDay('Ann', DAY), backup).sentences,
    ).toEqual([
      expect.stringMatching(/^Partly logged on this phone.*Sep 1\.$/),
    ]);
  });
});

test('a visit that was typed again is not doubled', () => {
  expect(
    restoreOnto(
      createPhone().logDay('Ann', DAY),
      createPhone().logDay('Ann', DAY).createBackup(),
    ),
  ).toMatchObject({ addedRecordCount: 0, notes: [{ reason: 'repeat' }] });
});

test('another park on a day that the phone has is a hop, with parking once', () => {
  const phone = createPhone().logDay('Ann', { ...DAY, parkingUsed: true });
  restoreOnto(
    phone,
    createPhone()
      .logDay('Ann', { ...DAY, parkIds: ['magic-kingdom'], parkingUsed: true })
      .createBackup(),
  );
  expect(phone.getTotal()).toBe(27400 + 3500);
});

describe('a visit that is $189 here and $289 in the file', () => {
  let phone;
  let backup;

  beforeEach(() => {
    phone = createPhone().logDay('Ann', { ...DAY, entrySaving: '289' });
    backup = phone.createBackup();
    phone.editDay(phone.getVisit('Ann'), { entrySaving: '189' });
  });

  test('is shown with both amounts', () => {
    expect(
      describeDifference(
        phone.context,
        restoreOnto(phone, backup).differences[0],
      ),
    ).toMatchObject({
      phoneText: '$189 · EPCOT · Sep 1, 2026',
      fileText: '$289 · EPCOT · Sep 1, 2026',
    });
  });

  test.each([
    [undefined, 18900],
    ['file', 28900],
  ])('with the side %s becomes %i cents', (side, cents) => {
    restoreOnto(phone, backup, { sides: { [phone.getVisit('Ann').id]: side } });
    expect(phone.getTotal()).toBe(cents);
  });
});

test('a restore to an empty phone keeps default amounts that the catalog has since changed', () => {
  const epcot = { ...starterCatalog.parks.epcot, gatePriceCents: 25000 };
  const phone = new TestHousehold({
    catalog: { ...starterCatalog, parks: { epcot } },
  });
  restoreOnto(phone, createPhone().logDay('Ann', DAY).createBackup());
  expect(phone.getTotal()).toBe(18900);
});

test('a visit outside the pass’s edited dates is left out, with that reason', () => {
  expect(
    restoreOnto(
      createPhone({ expiryDate: '2026-08-01' }),
      createPhone().logDay('Ann', DAY).createBackup(),
    ),
  ).toMatchObject({
    addedRecordCount: 0,
    notes: [{ reason: 'outsideTerm' }],
  });
});

describe('terms', () => {
  const backup = createPhone()
    .addPass('Ann', 'disney-incredi-pass', RENEWAL)
    .createBackup();

  test('a deleted first term is linked to its renewal again', () => {
    const phone = createPhone({ ...RENEWAL, renewedFromId: null });
    restoreOnto(phone, backup);
    expect(phone.getLedger('next').pass.renewedFromId).toBe('Ann');
  });

  test('a second renewal on another tier comes back as its own pass', () => {
    const phone = createPhone().addPass('Ann', 'disney-pirate', {
      ...RENEWAL,
      id: 'ours',
    });
    restoreOnto(phone, backup);
    expect(phone.getLedger('next').pass.renewedFromId).toBeNull();
  });

  test('last year’s term joins this year’s, added on a new phone', () => {
    const phone = createPhone({
      ...RENEWAL,
      id: 'current',
      renewedFromId: null,
    });
    restoreOnto(phone, createPhone().createBackup());
    expect(phone.getLedger('current').pass.renewedFromId).toBe('Ann');
  });
});

test('a night logged on both sides is kept once, with the stamps of both', () => {
  const createSeason = houseId => {
    const household = new TestHousehold({ catalog, today: TODAY })
      .addPass('Ann', 'fear')
      .applyRule(applyNights, { passIds: ['Ann'], date: TODAY });
    return household.applyRule(applyStamp, {
      nightRefs: household.getLedger('Ann').nights.map(toNightRef),
      houseId,
    });
  };
  const phone = createSeason('crypt');
  restoreOnto(phone, createSeason('swamp').createBackup());
  expect(
    summarizeSeason(phone.context, phone.getLedger('Ann')).nights,
  ).toMatchObject([{ tally: 2 }]);
});
