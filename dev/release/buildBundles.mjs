// `npm run bundle`: builds, checks and compiles both release bundles in build/.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { checkAutolinking, checkSize, checkSources } from './bundleChecks.mjs';

const PLATFORMS = ['android', 'ios'];
const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');
const PACKAGES_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules');

const HOST = `${process.platform}-${process.arch}`;
const HERMESC_BY_HOST = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const readJson = filePath => JSON.parse(fs.readFileSync(filePath, 'utf8'));

const formatFileSize = filePath =>
  `${(fs.statSync(filePath).size / 1e6).toFixed(2)} MB`;

const runReactNative = args =>
  execFileSync(
    process.execPath,
    [path.join(PACKAGES_DIRECTORY, 'react-native/cli.js'), ...args],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );

// React Native itself is linked by the Podfile and the Gradle plugin.
const listNativePackages = () =>
  Object.keys(readJson(path.join(PROJECT_ROOT, 'package.json')).dependencies)
    .filter(name => name !== 'react-native')
    .filter(name =>
      fs
        .readdirSync(path.join(PACKAGES_DIRECTORY, name))
        .some(fileName => fileName.endsWith('.podspec')),
    );

const buildBundle = platform => {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });
  runReactNative([
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  console.log(`${platform}: ${formatFileSize(bundlePath)} of JavaScript`);
  return bundlePath;
};

const compileBundle = (platform, bundlePath) => {
  if (!HERMESC_BY_HOST[HOST]) {
    console.warn(`${platform}: not compiled; hermesc has no ${HOST} binary`);
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(
      PACKAGES_DIRECTORY,
      'hermes-compiler/hermesc',
      HERMESC_BY_HOST[HOST],
    ),
    [
      '-emit-binary',
      '-O',
      '-w',
      '-max-diagnostic-width=80',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
  console.log(
    `${platform}: ${formatFileSize(bytecodePath)} of Hermes bytecode`,
  );
};

const cliConfig = JSON.parse(runReactNative(['config']));
const nativePackageNames = listNativePackages();

for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform);
  compileBundle(platform, bundlePath);

  const { sources } = readJson(`${bundlePath}.map`);
  const problems = [
    ...checkAutolinking({ cliConfig, nativePackageNames, platform, sources }),
    ...checkSources(sources, PROJECT_ROOT),
    ...checkSize(fs.statSync(bundlePath).size),
  ];
  for (const problem of problems) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
