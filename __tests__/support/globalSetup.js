import { fork } from 'node:child_process';
import path from 'node:path';

const SERVER_SCRIPT = path.join(
  __dirname,
  '../../dev/emulators/startTestServer.mjs',
);

/**
 * Starts seeded emulators on free ports. They run under a child process that
 * stops them when this one exits, even if Jest is killed.
 */
const startTestServer = async () => {
  const serverProcess = fork(SERVER_SCRIPT, { execArgv: [] });
  const { serverUrl, firestoreHost } = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', exitCode =>
      reject(new Error(`The test server exited with code ${exitCode}.`)),
    );
  });
  process.env.GATEWORTH_SERVER_URL = serverUrl;
  process.env.FIRESTORE_EMULATOR_HOST = firestoreHost;
  process.env.METADATA_SERVER_DETECTION = 'none';
  // A list, because one Jest run can set up several projects.
  globalThis.testServerProcesses = [
    ...(globalThis.testServerProcesses ?? []),
    serverProcess,
  ];
};

export default startTestServer;
