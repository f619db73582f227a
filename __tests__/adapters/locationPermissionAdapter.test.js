import { NativeModules, PermissionsAndroid } from 'react-native';
import {
  getPermission,
  requestPermission,
} from '../../adapters/locationPermissionAdapter';
import { mockPlatform } from './mockPlatform';

const {
  ACCESS_BACKGROUND_LOCATION: BACKGROUND,
  ACCESS_COARSE_LOCATION: COARSE,
} = PermissionsAndroid.PERMISSIONS;

/** Simulates a user who accepts the prompts for `acceptedPermissions` only. */
const mockAndroidPrompts = (apiLevel, acceptedPermissions) => {
  mockPlatform('android', apiLevel);
  const requested = [];
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async names => requested.push(...names));
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockImplementation(async name => requested.push(name));
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(
      async name =>
        requested.includes(name) && acceptedPermissions.includes(name),
    );
  return requested;
};

test.each([
  [36, [COARSE, BACKGROUND], 'granted'],
  [36, [COARSE], 'foreground'],
  [36, [], 'denied'],
  [28, [COARSE], 'granted'],
])(
  'API level %i with %j accepted is %s',
  async (apiLevel, accepted, expected) => {
    mockAndroidPrompts(apiLevel, accepted);
    expect(await requestPermission()).toBe(expected);
  },
);

test('Android skips the background prompt after a denial', async () => {
  const requested = mockAndroidPrompts(36, []);
  await requestPermission();
  expect(requested).not.toContain(BACKGROUND);
});

test('getPermission does not prompt on Android', async () => {
  const requested = mockAndroidPrompts(36, [COARSE]);
  await getPermission();
  expect(requested).toEqual([]);
});

test('iOS uses the LocationPermission native module', async () => {
  mockPlatform('ios');
  NativeModules.LocationPermission = {
    getPermission: async () => 'undetermined',
    requestPermission: async () => 'foreground',
  };
  expect(await getPermission()).toBe('undetermined');
  expect(await requestPermission()).toBe('foreground');
});
