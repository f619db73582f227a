// Lets a physical iPhone reach the Functions emulator, which binds to loopback.
import { isIPv4 } from 'node:net';
import { getDevPorts } from '../emulators/ports.mjs';
import { createRelayServer } from './relayServer.mjs';

const EMULATOR_PORT = getDevPorts(0).functions;

const [lanAddress] = process.argv.slice(2);

if (!isIPv4(lanAddress)) {
  console.error('Usage: node dev/phone/startRelay.mjs <LAN IPv4 address>');
  process.exit(1);
}

createRelayServer(EMULATOR_PORT).listen(EMULATOR_PORT, lanAddress, () =>
  console.log(`Relaying ${lanAddress}:${EMULATOR_PORT} to the emulator.`),
);
