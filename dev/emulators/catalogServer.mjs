import { rm } from 'node:fs/promises';
import path from 'node:path';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createBackend } from '../../functions/createBackend.js';
import {
  buildStarterRecords,
  STARTER_AUTHOR,
} from '../../functions/starter-catalog/index.js';
import { createSampleRefresher } from '../sampleData/sampleRefresher.mjs';
import { postWaits } from '../sampleData/sampleWaits.mjs';
import { issueTestKeys } from '../sampleData/testKeys.mjs';
import { buildBackOffice } from './backOfficeBuild.mjs';
import { PROJECT_ID, PROJECT_ROOT } from './emulatorConfig.mjs';
import { runWithEmulators } from './emulatorProcess.mjs';
import { waitForAbort } from './lifecycle.mjs';
import { findFreePorts, HOST } from './ports.mjs';
import { assertPrerequisites } from './prerequisites.mjs';

const SAMPLE_POLL_INTERVAL_MS = 5000;
const EXPECTED_GET_STATUSES = {
  backoffice: 200,
  catalog: 200,
  parkDays: 200,
  registerInstall: 405,
};

/**
 * Runs `task(server)` against emulators started with `options` (see
 * runWithEmulators). `server` is { serverUrl, firestoreHost, firestore, backend, logPath }.
 */
export const runWithServer = (options, task) => {
  const { ports, logPath } = options;
  // Stops Google's client libraries from probing for a Compute Engine host.
  process.env.METADATA_SERVER_DETECTION = 'none';
  return runWithEmulators(options, async () => {
    const firestoreHost = `${HOST}:${ports.firestore}`;
    process.env.FIRESTORE_EMULATOR_HOST = firestoreHost;
    const app = initializeApp({ projectId: PROJECT_ID });
    const firestore = getFirestore(app);
    try {
      return await task({
        serverUrl: `http://${HOST}:${ports.functions}/${PROJECT_ID}/us-central1`,
        firestoreHost,
        firestore,
        backend: createBackend(firestore),
        logPath,
      });
    } finally {
      await deleteApp(app);
    }
  });
};

/** Like runWithServer, on free ports and an empty database. The log is kept only on failure. */
export const runWithTemporaryServer = async (task, extraCodebases) => {
  await assertPrerequisites();
  const ports = await findFreePorts();
  const logPath = path.join(
    PROJECT_ROOT,
    '.dev',
    `emulators-${ports.functions}.log`,
  );
  const result = await runWithServer({ ports, logPath, extraCodebases }, task);
  await rm(logPath, { force: true });
  return result;
};

const warmFunctions = ({ serverUrl, logPath }) =>
  Promise.all(
    Object.entries(EXPECTED_GET_STATUSES).map(
      async ([name, expectedStatus]) => {
        const response = await fetch(`${serverUrl}/${name}`);
        await response.arrayBuffer();
        if (response.status !== expectedStatus) {
          throw new Error(
            `The ${name} function returned ${response.status}: see ${logPath}.`,
          );
        }
      },
    ),
  );

/**
 * Loads the starter catalog and the sample data, builds the back office, warms the
 * functions, awaits `onReady()`, and keeps the sample data current until `signal` aborts.
 */
export const serveSampleData = async (server, { signal, onReady }) => {
  signal.throwIfAborted();
  await server.backend.publishingService.seedRecords(
    STARTER_AUTHOR,
    buildStarterRecords(),
  );
  await issueTestKeys(server.backend);
  const refreshSampleData = createSampleRefresher(server.backend, waits =>
    postWaits(server.serverUrl, waits),
  );
  await Promise.all([refreshSampleData(), buildBackOffice()]);
  await warmFunctions(server);
  signal.throwIfAborted();
  await onReady();

  // A loop, as a refresh at midnight can outlast the interval.
  while (!signal.aborted) {
    await refreshSampleData().catch(error =>
      console.error(`Refreshing the sample data failed: ${error.message}`),
    );
    await waitForAbort(signal, SAMPLE_POLL_INTERVAL_MS);
  }
};
