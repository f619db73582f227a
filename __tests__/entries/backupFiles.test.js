import { screen } from '@testing-library/react-native';
import { buildLedger, buildVisit } from '../support/builders';
import { getScreenTitle, pressButton } from './appDriver';
import { describeOnPlatform } from './platform';
import { openSeededPhone, readStoredLedgers } from './seededPhone';

const FILE_NAME = 'gateworth-backup-2026-10-01.json';
const BACKED_UP_TEXT = 'Last backup Oct 1, 2026';
const NEVER_BACKED_UP_TEXT = /^Never backed up/;
const LEDGERS = [
  buildLedger({}, { visits: [buildVisit({ note: 'Café Mom’s day' })] }),
];

let phone;

beforeEach(async () => {
  phone = await openSeededPhone({ ledgers: LEDGERS });
  await pressButton('Settings');
});

describe('Back up', () => {
  test('counts as a backup once the file is saved', async () => {
    await pressButton('Back up');
    expect(phone.documentPicker.savedFiles).toMatchObject([
      { name: FILE_NAME },
    ]);
    expect(screen.getByText(BACKED_UP_TEXT)).toBeOnTheScreen();
  });

  test('does not count, and shows no error, when it is cancelled', async () => {
    phone.documentPicker.outcome = 'cancelled';
    await pressButton('Back up');
    expect(screen.getByText(NEVER_BACKED_UP_TEXT)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('reports a file that was not written', async () => {
    phone.documentPicker.outcome = 'failed';
    await pressButton('Back up');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });
});

describe('Send backup', () => {
  test('gives the file to another app', async () => {
    await pressButton('Send backup');
    expect(phone.shareSheet.sharedFiles).toMatchObject([
      { name: FILE_NAME, mimeType: 'application/json' },
    ]);
  });

  describeOnPlatform('android', () => {
    test('counts as a backup once the user confirms that it was sent', async () => {
      await pressButton('Send backup');
      expect(screen.getByText(NEVER_BACKED_UP_TEXT)).toBeOnTheScreen();
      await pressButton('Yes');
      expect(screen.getByText(BACKED_UP_TEXT)).toBeOnTheScreen();
    });
  });

  describeOnPlatform('ios', () => {
    test('counts as a backup once the share sheet completes', async () => {
      await pressButton('Send backup');
      expect(screen.getByText(BACKED_UP_TEXT)).toBeOnTheScreen();
    });
  });
});

describe('Restore backup', () => {
  test('stores a saved file’s records on another phone', async () => {
    await pressButton('Back up');
    const [{ name, text }] = phone.documentPicker.savedFiles;
    phone.app.kill();

    const newPhone = await openSeededPhone({ ledgers: [] });
    newPhone.documentPicker.fileToPick = { name, content: text };
    await pressButton('Restore backup');
    await pressButton('Restore');
    expect(await readStoredLedgers(newPhone)).toEqual(LEDGERS);
  });

  test('stays in Settings, with no error, when it is cancelled', async () => {
    phone.documentPicker.outcome = 'cancelled';
    await pressButton('Restore backup');
    expect(getScreenTitle()).toBe('Settings');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
