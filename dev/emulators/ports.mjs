import { once } from 'node:events';
import { createServer } from 'node:net';

export const HOST = '127.0.0.1';

// No two end in the same two digits, so offsets that are multiples of 100 never collide.
const DEFAULT_PORTS = {
  app: 5173,
  functions: 5001,
  firestore: 8080,
  firestoreWebsocket: 9150,
  hub: 4400,
  logging: 4510,
  eventarc: 9299,
  tasks: 9498,
};
const MAX_PORT_OFFSET = 50000;

const listenOnPort = async port => {
  const server = createServer().listen(port, HOST);
  await once(server, 'listening');
  return server;
};

const closeServer = server => once(server.close(), 'close');

/** Parses the value of GATEWORTH_PORT_OFFSET, which may be unset. */
export const parsePortOffset = (text = '') => {
  if (!/^\d*$/.test(text) || Number(text) > MAX_PORT_OFFSET) {
    throw new Error(
      `GATEWORTH_PORT_OFFSET is "${text}": set it to an integer from 0 to ${MAX_PORT_OFFSET}.`,
    );
  }
  return Number(text);
};

export const getDevPorts = offset =>
  Object.fromEntries(
    Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + offset]),
  );

/** Returns ports assigned by the operating system, under the same names as getDevPorts. */
export const findFreePorts = async () => {
  const names = Object.keys(DEFAULT_PORTS);
  const servers = await Promise.all(names.map(() => listenOnPort(0)));
  const ports = Object.fromEntries(
    names.map((name, index) => [name, servers[index].address().port]),
  );
  await Promise.all(servers.map(closeServer));
  return ports;
};

export const assertPortsFree = async ports => {
  for (const [name, port] of Object.entries(ports)) {
    try {
      await closeServer(await listenOnPort(port));
    } catch (cause) {
      throw new Error(
        `Port ${port} (${name}) is busy: stop the program that uses it, or set GATEWORTH_PORT_OFFSET to another multiple of 100.`,
        { cause },
      );
    }
  }
};
