import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildEmulatorConfig, PROJECT_ID } from './emulatorConfig.mjs';

const START_TIMEOUT_MS = 180 * 1000;
const STOP_TIMEOUT_MS = 60 * 1000;
const POLL_INTERVAL_MS = 100;
const READY_MESSAGE = 'All emulators ready';

const isRunning = child => child.exitCode === null && child.signalCode === null;

const getPersistenceArguments = dataDirectory => {
  if (!dataDirectory) {
    return [];
  }
  const hasExport = fs.existsSync(
    path.join(dataDirectory, 'firebase-export-metadata.json'),
  );
  return [
    ...(hasExport ? ['--import', dataDirectory] : []),
    '--export-on-exit',
    dataDirectory,
  ];
};

const spawnFirebaseCli = ({ configDirectory, dataDirectory, logPath }) => {
  fs.mkdirSync(path.dirname(logPath), { recursive: true });
  const logDescriptor = fs.openSync(logPath, 'w');
  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=functions,firestore',
      `--project=${PROJECT_ID}`,
      ...getPersistenceArguments(dataDirectory),
    ],
    {
      cwd: configDirectory,
      // The CLI finds its hub through a file in TMPDIR, which parallel runs must not share.
      env: {
        ...process.env,
        TMPDIR: configDirectory,
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      },
      // Keeps the terminal's Ctrl-C from the CLI: a second SIGINT skips its cleanup.
      detached: true,
      stdio: ['ignore', logDescriptor, logDescriptor],
    },
  );
  fs.closeSync(logDescriptor);
  return child;
};

// Not abortable: a CLI that is interrupted while it starts can leave Java running.
const waitUntilReady = async (child, logPath) => {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!fs.readFileSync(logPath, 'utf8').includes(READY_MESSAGE)) {
    if (!isRunning(child) || Date.now() > deadline) {
      throw new Error(`The emulators did not start: see ${logPath}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
};

const rejectOnExit = async (child, logPath) => {
  await once(child, 'exit');
  throw new Error(`The emulators stopped unexpectedly: see ${logPath}.`);
};

const stopFirebaseCli = async child => {
  if (!isRunning(child)) {
    return;
  }
  child.kill('SIGINT');
  const killTimer = setTimeout(
    () => process.kill(-child.pid, 'SIGKILL'),
    STOP_TIMEOUT_MS,
  );
  await once(child, 'exit');
  clearTimeout(killTimer);
};

/**
 * Runs the Functions and Firestore emulators until `task()` settles, and returns
 * its result. The database is kept in `dataDirectory`, if one is given.
 */
export const runWithEmulators = async (
  { ports, logPath, dataDirectory, extraCodebases },
  task,
) => {
  const configDirectory = fs.mkdtempSync(
    path.join(fs.realpathSync(tmpdir()), 'gateworth-'),
  );
  fs.writeFileSync(
    path.join(configDirectory, 'firebase.json'),
    JSON.stringify(
      buildEmulatorConfig({ configDirectory, ports, extraCodebases }),
    ),
  );
  const child = spawnFirebaseCli({ configDirectory, dataDirectory, logPath });
  try {
    await waitUntilReady(child, logPath);
    return await Promise.race([task(), rejectOnExit(child, logPath)]);
  } finally {
    await stopFirebaseCli(child);
    fs.rmSync(configDirectory, { recursive: true, force: true });
  }
};
