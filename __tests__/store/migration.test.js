import {
  describeRestore,
  formatDamagedRecords,
} from '../../services/backup/restorePresenter';
import { mergeBackup } from '../../services/backup/restoreService';
import { getHolderName } from '../../services/passes/holderService';
import { getRecoveredCents } from '../../services/payback/paybackService';
import { indexLedgers } from '../../services/records/ledgerService';
import { migrateToVersion2 } from '../../services/records/version2Migration';
import { listHistoryItems } from '../../services/visits/historyService';
import {
  exportRawData,
  restoreBackup,
  saveBackup,
} from '../../store/backupThunks';
import { updateSettings } from '../../store/commitThunks';
import { selectViewContext } from '../../store/contexts';
import { saveTextFile } from '../../store/fileThunks';
import { listUnique, sumBy } from '../../utils/collections';
import { buildLedger } from '../support/builders';
import { readFixture } from '../support/fixtures';
import { readBackupText, TestHousehold } from '../support/testHousehold';
import { launchPhone } from '../support/testPhone';

jest.useFakeTimers();

const STORED_VALUES = JSON.parse(readFixture('version1/family-store.json'));

// As release 1.0.0 computed them.
const VERSION_1_TOTALS = {
  'mom-2025': 36300,
  mom: 56180,
  dad: 72825,
  kid: 40800,
  'mom-ocean': 19000,
  'mom-fear': 18000,
  'dad-fear': 18000,
};

const mapLedgers = (phone, getValue) =>
  Object.fromEntries(
    Object.entries(phone.getRecords().ledgers).map(([id, ledger]) => [
      id,
      getValue(ledger),
    ]),
  );

const listStoredVersions = phone =>
  listUnique(
    [...phone.storage.values]
      .filter(([key]) => key.startsWith('records:'))
      .map(([, text]) => JSON.parse(text).version),
  );

const launchVersion1 = (deviceState, storedValues = STORED_VALUES) =>
  launchPhone({
    storedValues,
    deviceState: { isOffline: true, ...deviceState },
  });

describe('a version 1 store', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchVersion1();
  });

  test('opens with the same totals', () => {
    expect(mapLedgers(phone, getRecoveredCents)).toEqual(VERSION_1_TOTALS);
  });

  test('keeps every field of its visits, perk uses and stamps', () => {
    const { ledgers } = JSON.parse(readFixture('version1/family-backup.json'));
    expect(phone.getRecords().ledgers).toMatchObject(
      indexLedgers(
        ledgers.map(
          ({ pass: { companionPassIds, ...pass }, nights, ...lists }) => ({
            pass,
            ...lists,
          }),
        ),
      ),
    );
  });

  test('has one person for each nickname', () => {
    expect(
      mapLedgers(phone, ({ pass }) =>
        getHolderName(phone.getRecords(), pass.holderId),
      ),
    ).toEqual({
      'mom-2025': 'Mom',
      mom: 'Mom',
      dad: 'Dad',
      kid: 'Zoë',
      'mom-ocean': 'Mom',
      'mom-fear': 'Mom',
      'dad-fear': 'Dad',
    });
  });

  test('groups different people’s visits of one date and parks', () => {
    const groups = listHistoryItems(
      Object.values(phone.getRecords().ledgers),
    ).filter(({ activities }) => activities.length > 1);
    expect(
      groups.map(({ date, activities }) => [date, activities.length]),
    ).toEqual([
      ['2026-09-25', 2],
      ['2026-03-07', 2],
      ['2026-02-14', 3],
    ]);
  });

  test('gives a night to an event visit that had none', () => {
    expect(
      phone.getRecords().ledgers['dad-fear'].nights.map(({ date }) => date),
    ).toEqual(['2026-09-25', '2026-09-22']);
  });

  test('is rewritten in one step', () => {
    const [firstWrite] = phone.storage.writes;
    const storedKeys = Object.keys(STORED_VALUES).filter(key =>
      key.startsWith('records:'),
    );
    expect(
      listUnique(storedKeys.map(key => JSON.parse(firstWrite[key]).version)),
    ).toEqual([2]);
  });

  test('gains nothing from its own version 1 backup', () => {
    const context = phone.select(selectViewContext);
    const merge = mergeBackup(
      context,
      readBackupText(readFixture('version1/family-backup.json')),
    );
    expect(describeRestore(context, merge).hasChanges).toBe(false);
  });

  test('keeps its totals when every day is opened and saved', () => {
    const household = new TestHousehold().changeContext(
      phone.select(selectViewContext),
    );
    ['mom', 'dad', 'kid']
      .flatMap(id => household.getLedger(id).visits)
      .forEach(visit => household.editDay(visit, {}));
    expect(household.getTotal()).toBe(
      sumBy(Object.values(VERSION_1_TOTALS), Number),
    );
  });
});

describe('where the migration cannot be written', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchVersion1({ failsWrites: true });
  });

  test('version 1 stays whole', () => {
    expect(Object.fromEntries(phone.storage.values)).toEqual(STORED_VALUES);
  });

  test('the app opens all the same', () => {
    expect(mapLedgers(phone, getRecoveredCents)).toEqual(VERSION_1_TOTALS);
  });

  test('the next save stores all of version 2', async () => {
    phone.device.setState({ failsWrites: false });
    await phone.dispatch(updateSettings({ notifyPerks: false }));
    expect(listStoredVersions(phone)).toEqual([2]);
  });
});

test.each(['family-backup.json', 'family-raw-data.json'])(
  'version 1 %s restores with the same totals',
  async fileName => {
    const phone = await launchPhone();
    await phone.dispatch(
      restoreBackup(readBackupText(readFixture(`version1/${fileName}`))),
    );
    expect(mapLedgers(phone, getRecoveredCents)).toEqual(VERSION_1_TOTALS);
  },
);

test('a version 1 pass without a nickname is the user’s', async () => {
  const phone = await launchVersion1(
    {},
    JSON.parse(readFixture('version1/store.json')),
  );
  expect(phone.getRecords().holders.map(({ name }) => name)).toEqual([
    'Me',
    'Kid’s pass',
  ]);
});

test.each([
  [
    'no two overlap, all are the user’s',
    [{ nickname: 'Lakeside' }, { nickname: 'Ocean', tierId: 'ocean' }],
    ['Me'],
  ],
  [
    'two of one nickname overlap, they are two people',
    [{ nickname: 'Kid' }, { nickname: 'Kid', tierId: 'silver' }],
    ['Kid', 'Kid 2'],
  ],
])('where %s', (_name, passFields, names) => {
  const ledgers = passFields.map((fields, index) =>
    buildLedger({ id: `pass-${index}`, ...fields }),
  );
  expect(
    migrateToVersion2({ ledgers }).holders.map(({ name }) => name),
  ).toEqual(names);
});

describe('a stored visit with a missing field', () => {
  const storedValues = {
    ...STORED_VALUES,
    'records:pass:dad': STORED_VALUES['records:pass:dad'].replace(
      '"entrySavingCents":15025,',
      '',
    ),
  };
  const remainingTotals = { ...VERSION_1_TOTALS, dad: 72825 - 15025 };
  let phone;

  beforeEach(async () => {
    phone = await launchVersion1({}, storedValues);
  });

  test('costs no other record', () => {
    expect(mapLedgers(phone, getRecoveredCents)).toEqual(remainingTotals);
  });

  test('is named, also after a restart', async () => {
    await phone.launchApp();
    expect(formatDamagedRecords(phone.getRecords().damagedRecords)).toBe(
      'a visit of May 5, 2026 on “Dad”',
    );
  });

  describe.each([
    ['backup', saveBackup()],
    ['raw data', exportRawData(saveTextFile)],
  ])('in the %s', (_name, thunk) => {
    let backup;

    beforeEach(async () => {
      await phone.dispatch(thunk);
      backup = readBackupText(phone.getSavedText());
    });

    test('is kept', () => {
      expect(JSON.parse(backup.damagedRecords[0].json).date).toBe('2026-05-05');
    });

    test('does not prevent restoring the rest', async () => {
      const newPhone = await launchPhone();
      await newPhone.dispatch(restoreBackup(backup));
      expect(mapLedgers(newPhone, getRecoveredCents)).toEqual(remainingTotals);
    });
  });
});
