import { once } from 'node:events';
import http from 'node:http';
import { getEmulatorUrl } from '../../dev/phone/emulatorUrl';
import { createRelayServer } from '../../dev/phone/relayServer.mjs';

test.each([
  ['http://localhost:8081/dev/phone/index.bundle', '127.0.0.1'],
  ['http://10.0.2.2:8081/dev/phone/index.bundle', '10.0.2.2'],
  ['http://192.168.1.20:8081/dev/phone/index.bundle', '192.168.1.20'],
  ['file:///Gateworth.app/main.jsbundle', '127.0.0.1'],
])('a bundle from %s uses the emulator at %s', (bundleUrl, expectedHost) => {
  expect(getEmulatorUrl(bundleUrl)).toBe(
    `http://${expectedHost}:5001/demo-gateworth/us-central1`,
  );
});

describe('relay', () => {
  let echoServer;
  let relayServer;

  const startServer = async server => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return server;
  };

  const postToRelay = endpoint =>
    fetch(
      `http://127.0.0.1:${relayServer.address().port}/demo-gateworth/us-central1/${endpoint}`,
      {
        method: 'POST',
        body: 'payload',
      },
    );

  beforeEach(async () => {
    echoServer = await startServer(
      http.createServer((request, response) => request.pipe(response)),
    );
    relayServer = await startServer(
      createRelayServer(echoServer.address().port),
    );
  });

  afterEach(() => {
    for (const server of [relayServer, echoServer]) {
      server.close();
      server.closeAllConnections();
    }
  });

  test('forwards an endpoint of the app', async () => {
    const response = await postToRelay('registerInstall');
    expect(await response.text()).toBe('payload');
  });

  test('answers 404 for any other endpoint', async () => {
    const response = await postToRelay('editor');
    expect(response.status).toBe(404);
  });
});
