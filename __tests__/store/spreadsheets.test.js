import { savePass } from '../../store/ledgerThunks';
import {
  commitImport,
  pickSpreadsheet,
  previewImport,
  undoImport,
} from '../../store/spreadsheetThunks';
import { purchasePro } from '../../store/subscriptionThunks';
import { buildPassFields, buildVisit } from '../support/builders';
import { readTable } from '../support/testImport';
import { launchPhone, logVisits } from '../support/testPhone';

jest.useFakeTimers({ advanceTimers: true });

const MIXED_CSV =
  'Date,Park,Parking,Perk,Own perk\n2026-10-01,FP,yes\n2026-10-01,,,Magnet,yes';

const launchWithPass = async () => {
  const phone = await launchPhone();
  await phone.dispatch(savePass(buildPassFields()));
  return phone;
};

const previewText = async (phone, text, options) =>
  phone.dispatch(previewImport(await readTable(text), options));

const buildPerkCsv = rowCount =>
  `Date,Perk\n${'2026-03-04,dining\n'.repeat(rowCount)}`;

test('a file over 30 MB is refused by its size', async () => {
  const phone = await launchWithPass();
  phone.provideFile(MIXED_CSV, 30 * 1024 * 1024 + 1);
  await expect(phone.dispatch(pickSpreadsheet())).rejects.toThrow(
    'The limit is 30 MB.',
  );
});

test('an import over a pass’s limit is refused by name', async () => {
  await expect(
    previewText(await launchWithPass(), buildPerkCsv(2001)),
  ).rejects.toThrow('A pass holds at most 2,000 entries.');
});

test('a long preview reports progress', async () => {
  const onProgress = jest.fn();
  await previewText(await launchWithPass(), buildPerkCsv(500), { onProgress });
  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('an aborted preview resolves null', async () => {
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };
  expect(
    await previewText(await launchWithPass(), buildPerkCsv(500), options),
  ).toBeNull();
});

test('an import is stored as it was previewed', async () => {
  const phone = await launchWithPass();
  const preview = await previewText(phone, MIXED_CSV);
  await phone.dispatch(commitImport(preview));
  await phone.launchApp();
  expect(preview.activityGroups).toHaveLength(2);
  expect(phone.getRecords().ledgers).toEqual(preview.ledgers);
});

test('a stale preview cannot overwrite a later save', async () => {
  const phone = await launchWithPass();
  const preview = await previewText(phone, MIXED_CSV);
  await phone.dispatch(logVisits([buildVisit()]));
  await expect(phone.dispatch(commitImport(preview))).rejects.toThrow(
    /changed since this preview/,
  );
});

test('an import is refused where Pro lapses after its preview', async () => {
  const phone = await launchWithPass();
  await phone.dispatch(purchasePro());
  await phone.dispatch(
    savePass(buildPassFields({ id: 'second', tierId: 'ocean' })),
  );
  const preview = await previewText(phone, 'Date,Park\n2026-03-04,Reef Park');
  await phone.dispatch(() => phone.adapters.billing.lapsePlan());
  await expect(phone.dispatch(commitImport(preview))).rejects.toMatchObject({
    requiresPro: true,
  });
});

test('Undo brings back the ledgers from before the import', async () => {
  const phone = await launchWithPass();
  await phone.dispatch(logVisits([buildVisit({ parkingCents: 100 })]));
  const { ledgers } = phone.getRecords();
  const preview = await previewText(phone, MIXED_CSV);
  await phone.dispatch(commitImport(preview));
  await phone.dispatch(undoImport(preview));
  await phone.launchApp();
  expect(phone.getRecords().ledgers).toEqual(ledgers);
});

test('Undo keeps a later save, and works out its day again', async () => {
  const phone = await launchWithPass();
  const preview = await previewText(phone, MIXED_CSV);
  await phone.dispatch(commitImport(preview));
  await phone.dispatch(logVisits([buildVisit({ entrySource: 'default' })]));
  await phone.dispatch(undoImport(preview));
  expect(phone.getRecords().ledgers.pass).toMatchObject({
    pass: { ownPerks: [] },
    visits: [{ parkIds: ['castle'], entrySavingCents: 16900 }],
    redemptions: [],
  });
});
