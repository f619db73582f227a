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

test('names each native package that is not autolinked', () => {
  const dependencies = {
    linked: { platforms: { ios: {} } },
    disabled: { platforms: { ios: null } },
  };
  expect(
    checkAutolinking(
      { dependencies },
      ['linked', 'disabled', 'missing'],
      'ios',
    ),
  ).toEqual(['disabled is not autolinked', 'missing is not autolinked']);
});
