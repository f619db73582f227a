import { screen } from '@testing-library/react-native';
import { DOUBLE_TAP_MS } from '../../components/common/useHasElapsed';
import { buildLedger } from '../support/builders';
import { pressButton } from './appDriver';
import { advanceTime } from './appLifecycle';
import { PNG_SIGNATURE } from './nativeMocks/ViewShotMock';
import { openSeededPhone } from './seededPhone';

let phone;

beforeEach(async () => {
  phone = await openSeededPhone({
    ledgers: [buildLedger({ pricePaid: 10000 })],
  });
  await pressButton('Log visit');
  await pressButton('Save visit');
  await pressButton('Share card');
  await advanceTime(DOUBLE_TAP_MS);
});

test('the celebration’s card reaches another app as a PNG file', async () => {
  await pressButton('Share');
  expect(phone.shareSheet.sharedFiles).toEqual([
    {
      name: expect.stringMatching(/^gateworth-.*\.png$/),
      mimeType: 'image/png',
      bytes: PNG_SIGNATURE,
    },
  ]);
});

test('a cancelled share shows no error, and can be repeated', async () => {
  phone.shareSheet.outcome = 'cancelled';
  await pressButton('Share');
  expect(screen.queryByText(/couldn’t be shared/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('a failed share is reported', async () => {
  phone.shareSheet.outcome = 'failed';
  await pressButton('Share');
  expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
});
