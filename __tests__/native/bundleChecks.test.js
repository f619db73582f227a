import {
  checkAutolinking,
  checkSize,
  checkSources,
  MAX_BUNDLE_BYTES,
} from '../../dev/release/bundleChecks.mjs';

test.each(['dev/fakes/fakeBilling.js', 'backoffice/index.js'])(
  'rejects a bundle that contains %s',
  source => {
    expect(checkSources([`/app/${source}`], '/app')).toEqual([
      `the bundle contains ${source}`,
    ]);
  },
);

test('accepts a dev directory above the project or inside a package', () => {
  const sources = ['/dev/app/index.js', '/dev/app/node_modules/a/dev/index.js'];
  expect(checkSources(sources, '/dev/app')).toEqual([]);
});

test.each([
  [MAX_BUNDLE_BYTES, 0],
  [MAX_BUNDLE_BYTES + 1, 1],
])('a bundle of %i bytes has %i problems', (byteCount, expectedCount) => {
  expect(checkSize(byteCount)).toHaveLength(expectedCount);
});

describe('checkAutolinking', () => {
  const checkIosBundle = bundledPackageName =>
    checkAutolinking({
      cliConfig: {
        dependencies: {
          linked: { platforms: { ios: {} } },
          disabled: { platforms: { ios: null } },
        },
      },
      nativePackageNames: ['linked', 'disabled', 'missing'],
      platform: 'ios',
      sources: [`/app/node_modules/${bundledPackageName}/index.js`],
    });

  test.each(['disabled', 'missing'])(
    'rejects a bundle that uses the %s package',
    name => {
      expect(checkIosBundle(name)).toEqual([
        `${name} is in the bundle but not autolinked`,
      ]);
    },
  );

  test('accepts a bundle that uses only linked packages', () => {
    expect(checkIosBundle('linked')).toEqual([]);
  });
});
