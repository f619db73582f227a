import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.join(__dirname, '../../ios/check-release-urls.sh');
const VALID_URLS = {
  serverUrl: 'https://catalog.example',
  privacyPolicyUrl: 'https://policy.example/privacy',
};

const runCheck = (configuration, appConfig) => {
  const projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'gateworth-'));
  const iosDirectory = path.join(projectRoot, 'ios');
  fs.mkdirSync(iosDirectory);
  fs.writeFileSync(
    path.join(projectRoot, 'app.json'),
    JSON.stringify(appConfig),
  );
  const result = spawnSync('/bin/sh', [SCRIPT_PATH], {
    encoding: 'utf8',
    env: {
      CONFIGURATION: configuration,
      NODE_BINARY: process.execPath,
      SRCROOT: iosDirectory,
    },
  });
  fs.rmSync(projectRoot, { recursive: true });
  return result;
};

describe.each(Object.keys(VALID_URLS))('%s', key => {
  test.each([
    undefined,
    '',
    'https://',
    'http://remote.example',
    'https://remote.example ',
    'https://localhost:5001',
    'https://127.0.0.1',
  ])('a release build rejects %j', url => {
    expect(runCheck('Release', { ...VALID_URLS, [key]: url })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`${key} in app.json`),
    });
  });
});

test('a release build accepts remote https URLs', () => {
  expect(runCheck('Release', VALID_URLS).status).toBe(0);
});

test('a debug build needs no URL', () => {
  expect(runCheck('Debug', {}).status).toBe(0);
});
