import { getRecoveredCents } from '../../services/payback/paybackService';
import {
  pickBackup,
  restoreBackup,
  saveBackup,
  shareBackup,
} from '../../store/backupThunks';
import { savePass } from '../../store/ledgerThunks';
import { selectIsPro } from '../../store/selectors';
import { buildPassFields } from '../support/builders';
import { readFixture } from '../support/fixtures';
import { readBackupText } from '../support/testHousehold';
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

test('a version 1 backup restores every pass on the free plan, in one write', async () => {
  const phone = await launchPhone({ deviceState: { isOffline: true } });
  await phone.dispatch(restoreBackup(readBackupText(backupText)));
  expect(getTotals(phone)).toEqual(FIXTURE_TOTALS);
  expect(phone.storage.writes).toHaveLength(1);
});

test('a backup cannot grant Pro', async () => {
  const phone = await launchPhone();
  const proSettings = { plan: 'pro', proExpiresAt: null };
  await phone.dispatch(
    restoreBackup(
      readBackupText(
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
])('when saving resolves %s, lastBackupAt is %s', async (isSaved, expected) => {
  const phone = await launchWithPass();
  phone.adapters.files.saveFile.mockResolvedValue(isSaved);
  await phone.dispatch(saveBackup());
  expect(phone.getRecords().settings.lastBackupAt).toBe(expected);
});

test.each([
  ['shared', '2026-10-01T16:00:00.000Z'],
  ['cancelled', null],
  ['unknown', null],
])(
  'when sharing resolves %s, lastBackupAt is %s',
  async (outcome, expected) => {
    const phone = await launchWithPass();
    phone.adapters.sharing.shareFile.mockResolvedValue(outcome);
    await phone.dispatch(shareBackup());
    expect(phone.getRecords().settings.lastBackupAt).toBe(expected);
  },
);

test('a restore counts as a backup of its own date', async () => {
  const phone = await launchPhone();
  await phone.dispatch(restoreBackup(readBackupText(backupText)));
  expect(phone.getRecords().settings.lastBackupAt).toBe(
    JSON.parse(backupText).createdAt,
  );
});

test('a file over 64 MB is refused by its size', async () => {
  const phone = await launchPhone();
  phone.provideFile(backupText, 64 * 1024 * 1024 + 1);
  await expect(phone.dispatch(pickBackup())).rejects.toThrow(
    'The limit is 64 MB.',
  );
});

test('a backup holds neither the plan nor the install id', async () => {
  const phone = await launchWithPass();
  await phone.dispatch(saveBackup());
  expect(Object.keys(JSON.parse(phone.getSavedText()))).toEqual([
    'format',
    'version',
    'createdAt',
    'celebratedPassIds',
    'holders',
    'ownHouses',
    'plannedVisits',
    'damagedRecords',
    'ledgers',
  ]);
});
