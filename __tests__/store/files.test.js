import { parseBackup } from '../../services/backup/backupService';
import { getRecoveredCents } from '../../services/payback/paybackService';
import { readSpreadsheet } from '../../services/spreadsheets/spreadsheetService';
import {
  pickBackup,
  restoreBackup,
  shareBackup,
} from '../../store/backupThunks';
import { logVisits, savePass } from '../../store/ledgerThunks';
import { selectIsPro } from '../../store/selectors';
import { commitImport, previewImport } from '../../store/spreadsheetThunks';
import { buildPassFields, buildVisit } from '../support/builders';
import { readFixture } from '../support/fixtures';
import { launchPhone } from '../support/testPhone';

jest.useFakeTimers({ advanceTimers: true });

const FIXTURE_TOTALS = {
  pass: 20700,
  renewal: 16000,
  second: 16000,
  'event-pass': 9000,
};
const backupText = readFixture('version1/backup.json');

const getTotals = phone =>
  Object.fromEntries(
    Object.values(phone.getRecords().ledgers).map(ledger => [
      ledger.pass.id,
      getRecoveredCents(ledger),
    ]),
  );

const launchWithPass = async () => {
  const phone = await launchPhone();
  await phone.dispatch(savePass(buildPassFields()));
  return phone;
};

const buildSheet = rowCount =>
  readSpreadsheet(`Date,Park\n${'2026-03-04,CP\n'.repeat(rowCount)}`);

test('a version 1 store opens whole', async () => {
  const phone = await launchPhone({
    storedValues: JSON.parse(readFixture('version1/store.json')),
  });
  expect(Object.values(phone.getRecords().ledgers)).toEqual(
    JSON.parse(backupText).ledgers,
  );
});

test('a version 1 backup restores every pass on the free plan, in one write', async () => {
  const phone = await launchPhone({ deviceState: { isOffline: true } });
  await phone.dispatch(restoreBackup(parseBackup(backupText)));
  expect(getTotals(phone)).toEqual(FIXTURE_TOTALS);
  expect(phone.storage.writes).toHaveLength(1);
});

test('a backup cannot grant Pro', async () => {
  const phone = await launchPhone();
  const proSettings = { plan: 'pro', proExpiresAt: null };
  await phone.dispatch(
    restoreBackup(
      parseBackup(
        JSON.stringify({
          ...JSON.parse(backupText),
          ...proSettings,
          settings: proSettings,
        }),
      ),
    ),
  );
  expect(phone.select(selectIsPro)).toBe(false);
});

test.each([
  [true, '2026-10-01T16:00:00.000Z'],
  [false, null],
])(
  'when sharing resolves %s, lastBackupAt is %s',
  async (isShared, expected) => {
    const phone = await launchWithPass();
    phone.adapters.sharing.shareFile.mockResolvedValue(isShared);
    await phone.dispatch(shareBackup());
    expect(phone.getRecords().settings.lastBackupAt).toBe(expected);
  },
);

test('a file over 30 MB is refused by its size', async () => {
  const phone = await launchPhone();
  phone.provideFile(backupText, 30 * 1024 * 1024 + 1);
  await expect(phone.dispatch(pickBackup())).rejects.toThrow(
    'The limit is 30 MB.',
  );
});

test('an import over a pass’s limit is refused by name', async () => {
  const phone = await launchWithPass();
  await expect(phone.dispatch(previewImport(buildSheet(2001)))).rejects.toThrow(
    'A pass holds at most 2,000 entries.',
  );
});

test('a long import reports progress', async () => {
  const phone = await launchWithPass();
  const onProgress = jest.fn();
  await phone.dispatch(previewImport(buildSheet(2000), { onProgress }));
  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('a stale preview cannot overwrite a later save', async () => {
  const phone = await launchWithPass();
  const preview = await phone.dispatch(previewImport(buildSheet(1)));
  await phone.dispatch(logVisits([buildVisit()]));
  await expect(phone.dispatch(commitImport(preview))).rejects.toThrow(
    /changed since this preview/,
  );
});

test('a backup holds neither the plan nor the install id', async () => {
  const phone = await launchWithPass();
  await phone.dispatch(shareBackup());
  expect(Object.keys(JSON.parse(phone.getSharedText()))).toEqual([
    'format',
    'version',
    'createdAt',
    'celebratedPassIds',
    'ledgers',
  ]);
});
