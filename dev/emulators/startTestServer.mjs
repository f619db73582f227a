// Forked by Jest's global setup. Sends the addresses over IPC, and stops on disconnect.
import { runWithTemporaryServer, serveSampleData } from './catalogServer.mjs';
import { runMain } from './lifecycle.mjs';

await runMain(signal =>
  runWithTemporaryServer(server => {
    const { serverUrl, firestoreHost } = server;
    return serveSampleData(server, {
      signal,
      onReady: () => process.send({ serverUrl, firestoreHost }),
    });
  }),
);
