import { createRef } from 'react';
import { PNG_SIGNATURE } from '../entries/nativeMocks/ViewShotMock';
import { createNativePhone } from '../entries/nativePhone';
import { describeOnPlatform } from '../entries/platform';

const FILE = { fileName: 'history.csv', mimeType: 'text/csv', text: 'Date' };

const cardRef = createRef();
let phone;
let sharing;

const shareCard = () =>
  sharing.shareView(cardRef, {
    fileName: 'night.png',
    width: 1080,
    height: 1350,
  });

beforeEach(async () => {
  phone = createNativePhone(() => {
    const { PixelRatio, View } = require('react-native');
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    ({ sharing } = require('../../adapters/sharingAdapter'));
    return { Root: () => <View ref={cardRef} /> };
  });
  await phone.app.open();
});

test('shareView shares a named PNG file', async () => {
  await shareCard();
  expect(phone.shareSheet.sharedFiles).toEqual([
    { name: 'night.png', mimeType: 'image/png', bytes: PNG_SIGNATURE },
  ]);
});

test('shareFile shares a named file that holds the text', async () => {
  await sharing.shareFile(FILE);
  expect(phone.shareSheet.sharedFiles).toEqual([
    { name: 'history.csv', mimeType: 'text/csv', bytes: Buffer.from('Date') },
  ]);
});

test('rejects when the share sheet fails', async () => {
  phone.shareSheet.outcome = 'failed';
  await expect(shareCard()).rejects.toThrow('activityError');
});

describeOnPlatform('android', () => {
  test('shareView captures in pixels', async () => {
    await shareCard();
    expect(phone.viewShot.captures).toMatchObject([
      { width: 1080, height: 1350 },
    ]);
  });

  test.each(['completed', 'cancelled'])(
    'a %s share resolves unknown',
    async outcome => {
      phone.shareSheet.outcome = outcome;
      expect(await sharing.shareFile(FILE)).toBe('unknown');
    },
  );

  test('a share that the receiving app confirms resolves shared', async () => {
    phone.shareSheet.receiverSetsResult = true;
    expect(await sharing.shareFile(FILE)).toBe('shared');
  });
});

describeOnPlatform('ios', () => {
  test('shareView captures in points', async () => {
    await shareCard();
    expect(phone.viewShot.captures).toMatchObject([
      { width: 360, height: 450 },
    ]);
  });

  test.each([
    ['completed', 'shared'],
    ['cancelled', 'cancelled'],
  ])('a %s share resolves %s', async (outcome, expected) => {
    phone.shareSheet.outcome = outcome;
    expect(await sharing.shareFile(FILE)).toBe(expected);
  });
});
