import { PixelRatio } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { sharing } from '../../adapters/sharingAdapter';
import { mockPlatform } from './mockPlatform';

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

test.each([
  ['ios', 'night.png'],
  ['android', 'night'],
])('%s shares the PNG with the filename %s', async (os, filename) => {
  mockPlatform(os);
  await shareCard();
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'data:image/png;base64,UE5H',
    type: 'image/png',
    filename,
  });
});

test('shareFile names the file', async () => {
  await sharing.shareFile(FILE);
  expect(Share.open.mock.lastCall[0].filenames).toEqual(['history.csv']);
});

test('shareFile encodes text of many chunks as UTF-8', async () => {
  const text = `\uFEFF${'Café 🎢,'.repeat(5000)}`;
  await sharing.shareFile({ ...FILE, text });
  expect(Share.open.mock.lastCall[0].urls).toEqual([
    `data:text/csv;base64,${Buffer.from(text).toString('base64')}`,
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
