import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';
import { PROJECT_ROOT } from './emulators/emulatorConfig.mjs';
import { runMain } from './emulators/lifecycle.mjs';
import {
  assertPortsFree,
  getDevPorts,
  HOST,
  parsePortOffset,
} from './emulators/ports.mjs';
import { assertPrerequisites } from './emulators/prerequisites.mjs';
import { TEST_EDITOR_KEY } from './sampleData/testKeys.mjs';

// Vite runs as middleware: standalone, it exits the process on SIGTERM before
// the emulators have stopped.
const startAppServer = async (port, serverUrl) => {
  process.env.VITE_SERVER_URL = serverUrl;
  const { createServer } = await import('vite');
  const httpServer = http.createServer();
  const viteServer = await createServer({
    configFile: path.join(PROJECT_ROOT, 'dev/browser/vite.config.mjs'),
    clearScreen: false,
    server: { middlewareMode: true, ws: { server: httpServer } },
  });
  httpServer.on('request', viteServer.middlewares).listen(port, HOST);
  await once(httpServer, 'listening');
};

await runMain(async signal => {
  const portOffset = parsePortOffset(process.env.GATEWORTH_PORT_OFFSET);
  const ports = getDevPorts(portOffset);
  await assertPrerequisites();
  await assertPortsFree(ports);
  // Imported after the checks, so that missing dependencies get a remedy, not a stack trace.
  const { runWithServer, serveSampleData } =
    await import('./emulators/catalogServer.mjs');

  const stateDirectory = path.join(
    PROJECT_ROOT,
    '.dev',
    `offset-${portOffset}`,
  );
  const options = {
    ports,
    dataDirectory: path.join(stateDirectory, 'database'),
    logPath: path.join(stateDirectory, 'emulators.log'),
  };
  console.log('Starting the emulators…');
  signal.addEventListener('abort', () =>
    console.log('\nSaving the database and stopping…'),
  );
  await runWithServer(options, server =>
    serveSampleData(server, {
      signal,
      onReady: async () => {
        await startAppServer(ports.app, server.serverUrl);
        console.log(`App: http://${HOST}:${ports.app}`);
        console.log(`Catalog server: ${server.serverUrl}`);
        console.log(`Back office: ${server.serverUrl}/backoffice`);
        console.log(`Editor key: ${TEST_EDITOR_KEY}`);
      },
    }),
  );
});
