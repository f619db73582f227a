import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.join(__dirname, '../../ios/check-server-url.sh');

const runCheck = (configuration, serverUrl) => {
  const projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'gateworth-'));
  const iosDirectory = path.join(projectRoot, 'ios');
  fs.mkdirSync(iosDirectory);
  fs.writeFileSync(
    path.join(projectRoot, 'app.json'),
    JSON.stringify({ serverUrl }),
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

test.each([
  '',
  'https://',
  'http://catalog.example',
  'https://localhost:5001',
  'https://127.0.0.1',
])('a release build rejects serverUrl "%s"', serverUrl => {
  expect(runCheck('Release', serverUrl)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('serverUrl in app.json'),
  });
});

test('a release build accepts a remote https serverUrl', () => {
  expect(runCheck('Release', 'https://catalog.example').status).toBe(0);
});

test('a debug build needs no serverUrl', () => {
  expect(runCheck('Debug', '').status).toBe(0);
});
