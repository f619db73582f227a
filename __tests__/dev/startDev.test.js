import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import {
  assertPortsFree,
  getDevPorts,
  HOST,
} from '../../dev/emulators/ports.mjs';

describe('npm run dev', () => {
  it.each([
    [
      'Java is missing',
      { PATH: __dirname },
      /^The Firestore emulator needs Java: .*\n$/,
    ],
    [
      'the port offset is invalid',
      { GATEWORTH_PORT_OFFSET: 'x' },
      /^GATEWORTH_PORT_OFFSET is "x": .*\n$/,
    ],
  ])('fails with one line when %s', (_description, env, expectedMessage) => {
    const result = spawnSync(
      process.execPath,
      [path.join(__dirname, '../../dev/startDev.mjs')],
      { env, encoding: 'utf8' },
    );
    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(expectedMessage),
    });
  });
});

describe('ports', () => {
  it('names a busy port and the remedy', async () => {
    const server = createServer().listen(0, HOST).unref();
    await once(server, 'listening');
    const { port } = server.address();
    await expect(assertPortsFree({ app: port })).rejects.toThrow(
      new RegExp(`Port ${port} .*GATEWORTH_PORT_OFFSET`),
    );
    server.close();
  });

  it('shares no port between offsets that are multiples of 100', () => {
    const ports = Array.from({ length: 60 }, (_, index) =>
      Object.values(getDevPorts(index * 100)),
    ).flat();
    expect(new Set(ports).size).toBe(ports.length);
  });
});
