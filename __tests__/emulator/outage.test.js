// The real Firestore client, behind a TCP proxy that stops forwarding.
import { once } from 'node:events';
import net from 'node:net';
import { Firestore } from 'firebase-admin/firestore';
import { createBackend } from '../../functions/createBackend';
import { createCatalogHandler } from '../../functions/handlers/catalogHandler';
import { createParkDaysHandler } from '../../functions/handlers/parkDaysHandler';
import { CACHE_TTL_MS } from '../../functions/services/cacheService';
import { readError } from './support/testServer';

const EMULATOR_HOST = process.env.FIRESTORE_EMULATOR_HOST;

const servers = [];
const clientSockets = [];
let firestore;

const startListening = async server => {
  servers.push(server.listen(0, '127.0.0.1'));
  await once(servers.at(-1), 'listening');
  return `127.0.0.1:${servers.at(-1).address().port}`;
};

const forwardToEmulator = clientSocket => {
  const [host, port] = EMULATOR_HOST.split(':');
  const emulatorSocket = net.connect(port, host);
  clientSocket.pipe(emulatorSocket).pipe(clientSocket);
  clientSocket.on('close', () => emulatorSocket.destroy());
  clientSockets.push(clientSocket);
};

const startOutage = () => clientSockets.forEach(socket => socket.pause());

beforeAll(async () => {
  process.env.FIRESTORE_EMULATOR_HOST = await startListening(
    net.createServer(forwardToEmulator),
  );
  firestore = new Firestore({ projectId: 'demo-gateworth' });
  await firestore.doc('snapshots/catalog').get();
});

afterAll(async () => {
  await firestore.terminate();
  clientSockets.forEach(socket => socket.destroy());
  await Promise.all(servers.map(server => once(server.close(), 'close')));
});

describe.each([
  ['catalog', createCatalogHandler],
  ['parkDays', createParkDaysHandler],
])('GET %s while Firestore does not answer', (_name, createHandler) => {
  let now;
  let logger;
  let url;

  beforeEach(async () => {
    now = Date.parse('2027-01-08T19:00:00Z');
    logger = { error: jest.fn(), warn: jest.fn() };
    const backend = createBackend(firestore, { now: () => now }, logger);
    url = `http://${await startListening(createHandler(backend))}`;
  });

  afterEach(async () => {
    clientSockets.forEach(socket => socket.resume());
    // Lets the delayed reads finish before the client is terminated.
    await fetch(url);
  });

  it('serves its last good copy and logs the fault', async () => {
    const expectedBody = await (await fetch(url)).json();
    startOutage();
    now += CACHE_TTL_MS + 1;
    const response = await fetch(url);
    expect(response.status).toBe(200);
    expect(await response.json()).toEqual(expectedBody);
    expect(logger.warn).toHaveBeenCalled();
  });

  it('answers 503 without a copy', async () => {
    startOutage();
    expect(await readError(await fetch(url))).toMatchObject({
      status: 503,
      code: 'database_unavailable',
    });
  });
});
