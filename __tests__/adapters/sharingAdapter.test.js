import { PixelRatio } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { sharing } from '../../adapters/sharingAdapter';
import { mockPlatform } from './mockPlatform';

jest.mock('react-native-file-access', () =>
  require('./libraryMocks').createFileAccessMock(),
);
jest.mock('react-native-share', () =>
  require('./libraryMocks').createShareMock(),
);
jest.mock('react-native-view-shot', () =>
  require('./libraryMocks').createViewShotMock(),
);

const FILE = { fileName: 'history.csv', mimeType: 'text/csv', text: 'Date' };

const shareCard = () =>
  sharing.shareView(
    { current: {} },
    { fileName: 'night.png', width: 1080, height: 1350 },
  );

test.each([
  ['ios', 3, { width: 360, height: 450 }],
  ['ios', 2, { width: 540, height: 675 }],
  ['android', 2.625, { width: 1080, height: 1350 }],
])('%s at pixel ratio %d captures at %j', async (os, pixelRatio, expected) => {
  mockPlatform(os);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  await shareCard();
  expect(captureRef.mock.lastCall[1]).toMatchObject(expected);
});

test('shareView shares a named PNG file', async () => {
  await shareCard();
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///mock/CacheDir/transfers/night.png',
    type: 'image/png',
  });
});

test('shareFile shares a named file that holds the text', async () => {
  await sharing.shareFile(FILE);
  const { pathname } = new URL(Share.open.mock.lastCall[0].url);
  expect([pathname, FileSystem.filesystem.get(pathname)]).toEqual([
    '/mock/CacheDir/transfers/history.csv',
    'Date',
  ]);
});

test.each([true, false])('resolves the share result %s', async success => {
  Share.open.mockResolvedValueOnce({ success });
  expect(await sharing.shareFile(FILE)).toBe(success);
});

test('rejects when the share sheet fails', async () => {
  Share.open.mockRejectedValueOnce(new Error('activityError'));
  await expect(shareCard()).rejects.toThrow('activityError');
});
