import { fork } from 'node:child_process';
import path from 'node:path';
import startTestServer from './globalSetup';

const PREVIEW_SCRIPT = path.join(
  __dirname,
  '../../dev/browser/startTestPreview.mjs',
);

const startJourneyServers = async () => {
  await startTestServer();
  const previewProcess = fork(PREVIEW_SCRIPT, {
    execArgv: [],
    env: { ...process.env, NODE_ENV: 'production' },
  });
  globalThis.testServerProcesses.push(previewProcess);
  process.env.GATEWORTH_APP_URL = await new Promise((resolve, reject) => {
    previewProcess.once('message', resolve);
    previewProcess.once('exit', exitCode =>
      reject(new Error(`The preview server exited with code ${exitCode}.`)),
    );
  });
};

export default startJourneyServers;
