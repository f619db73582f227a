// The native projects are not compiled in CI, so these tests check the places
// where they must agree with the JavaScript and with the privacy promise.
import fs from 'node:fs';
import path from 'node:path';
import appConfig from '../../app.json';
import { colors, fonts } from '../../theme';

const resolvePath = relativePath => path.join(__dirname, '../..', relativePath);
const readText = relativePath =>
  fs.readFileSync(resolvePath(relativePath), 'utf8');

const ANDROID_MAIN = 'android/app/src/main';
const manifest = readText(`${ANDROID_MAIN}/AndroidManifest.xml`);
const appDelegate = readText('ios/Gateworth/AppDelegate.swift');
const infoPlist = readText('ios/Gateworth/Info.plist');
const xcodeProject = readText('ios/Gateworth.xcodeproj/project.pbxproj');

/** [moduleName, method] of each call to one of the app's own native modules. */
const listNativeModuleCalls = () =>
  fs
    .readdirSync(resolvePath('adapters'))
    .map(fileName => readText(`adapters/${fileName}`))
    .flatMap(source => [...source.matchAll(/NativeModules\.(\w+)\.(\w+)/g)])
    .map(([, moduleName, method]) => [moduleName, method]);

test.each(Object.values(fonts))('iOS bundles and registers %s', fontFamily => {
  expect(fs.existsSync(resolvePath(`assets/fonts/${fontFamily}.ttf`))).toBe(
    true,
  );
  expect(xcodeProject).toContain(`${fontFamily}.ttf in Resources */,`);
  expect(infoPlist).toContain(`<string>${fontFamily}.ttf</string>`);
});

test('the Android colors match the theme', () => {
  const matches = readText(`${ANDROID_MAIN}/res/values/colors.xml`).matchAll(
    /name="(\w+)">(#\w+)</g,
  );
  const androidColors = Object.fromEntries(
    [...matches].map(([, name, value]) => [name, value]),
  );
  expect(androidColors).toHaveProperty('page');
  expect(colors).toMatchObject(androidColors);
});

test('both platforms register the link scheme', () => {
  expect(manifest).toContain('android:scheme="gateworth"');
  expect(infoPlist).toMatch(
    /CFBundleURLSchemes<\/key>\s*<array>\s*<string>gateworth</,
  );
});

test('both platforms load dev/phone in debug builds', () => {
  expect(
    readText(`${ANDROID_MAIN}/java/app/gateworth/MainApplication.kt`),
  ).toContain('jsMainModulePath = "dev/phone/index"');
  expect(appDelegate).toMatch(/#if DEBUG\n.*"dev\/phone\/index"/);
});

test('Android declares exactly the location permissions that the adapter requests', () => {
  const listPermissions = text => new Set(text.match(/ACCESS_\w+_LOCATION/g));
  expect(listPermissions(manifest)).toEqual(
    listPermissions(readText('adapters/locationPermissionAdapter.js')),
  );
});

test.each(
  fs
    .readdirSync(resolvePath('ios/Gateworth'))
    .filter(fileName => /\.(m|swift)$/.test(fileName)),
)('Xcode compiles %s', fileName => {
  expect(xcodeProject).toContain(`${fileName} in Sources */,`);
});

test('the scene manifest names the scene delegate', () => {
  const [, className] = infoPlist.match(
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)</,
  );
  expect(readText(`ios/Gateworth/${className}.swift`)).toContain(
    `class ${className}: UIResponder, UIWindowSceneDelegate`,
  );
});

test('iOS starts React Native without waiting for a scene', () => {
  expect(appDelegate).toContain(`withModuleName: "${appConfig.name}"`);
});

test.each(listNativeModuleCalls())(
  'iOS exports %s.%s',
  (moduleName, method) => {
    expect(readText(`ios/Gateworth/${moduleName}.m`)).toMatch(
      new RegExp(`RCT_EXPORT_\\w*METHOD\\(${method}\\b`),
    );
  },
);

test('iOS declares no background mode', () => {
  expect(infoPlist).not.toMatch(/UIBackgroundModes|BGTaskScheduler/);
});

test.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])(
  'the notification icon exists at %s',
  density => {
    const [, iconName] = readText('adapters/notificationPayload.js').match(
      /smallIcon: '(\w+)'/,
    );
    expect(
      fs.readdirSync(resolvePath(`${ANDROID_MAIN}/res/drawable-${density}`)),
    ).toContain(`${iconName}.png`);
  },
);

test('iOS excludes storage from backups', () => {
  expect(appDelegate).toContain('isExcludedFromBackup = true');
});

test.each([
  ['fullBackupContent', 'full-backup-content'],
  ['dataExtractionRules', 'cloud-backup'],
  ['dataExtractionRules', 'device-transfer'],
])('%s includes only the device backup in %s', (attribute, section) => {
  const [, directoryName] = readText('adapters/deviceBackupAdapter.js').match(
    /DocumentDir\}\/([\w-]+)/,
  );
  const [, resourceName] = manifest.match(`android:${attribute}="@xml/(\\w+)"`);
  const [, rules] = readText(
    `${ANDROID_MAIN}/res/xml/${resourceName}.xml`,
  ).match(new RegExp(`<${section}>(.*)</${section}>`, 's'));
  expect(rules.trim()).toBe(
    `<include domain="file" path="${directoryName}" />`,
  );
});

test('both platforms check the URLs of a release build', () => {
  expect(xcodeProject).toContain('check-release-urls.sh');
  expect(readText('android/app/build.gradle')).toContain(
    'for (key in ["serverUrl", "privacyPolicyUrl"])',
  );
});

test('Android release builds do not use the debug key', () => {
  expect(readText('android/app/build.gradle')).not.toContain(
    'signingConfigs.debug',
  );
});
