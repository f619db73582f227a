import { createNativePhone } from '../entries/nativePhone';
import { describeOnPlatform } from '../entries/platform';

let phone;

const loadAdapter = () => {
  phone.app.startInBackground();
  return phone.app.exports;
};

beforeEach(() => {
  phone = createNativePhone(() =>
    require('../../adapters/locationPermissionAdapter'),
  );
});

test.each(['granted', 'foreground', 'denied'])(
  'requestPermission resolves the answer %s',
  async answer => {
    phone.locationPermission.promptAnswer = answer;
    expect(await loadAdapter().requestPermission()).toBe(answer);
  },
);

test('a denial is not followed by a second prompt', async () => {
  phone.locationPermission.promptAnswer = 'denied';
  await loadAdapter().requestPermission();
  expect(phone.locationPermission.promptCount).toBe(1);
});

test('getPermission does not prompt', async () => {
  await loadAdapter().getPermission();
  expect(phone.locationPermission.promptCount).toBe(0);
});

describeOnPlatform('android', () => {
  test('foreground access is full access below API level 29', async () => {
    phone.system.androidApiLevel = 28;
    phone.locationPermission.promptAnswer = 'foreground';
    expect(await loadAdapter().requestPermission()).toBe('granted');
  });
});
