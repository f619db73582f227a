export const EMULATOR_HOST = '127.0.0.1';
export const EMULATOR_PORT = 5001;
export const EMULATOR_PATH = '/demo-gateworth/us-central1';

/**
 * The Functions emulator runs on the same computer as Metro, so the host in
 * `bundleUrl` reaches both: 10.0.2.2 on an Android emulator, the computer's
 * LAN address on an iPhone, and localhost otherwise.
 */
export const getEmulatorUrl = bundleUrl => {
  const metroHost = bundleUrl?.match(/^https?:\/\/([^:/]+)/)?.[1];
  // localhost can resolve to ::1, where the emulator does not listen.
  const isLoopback = !metroHost || metroHost === 'localhost';
  const host = isLoopback ? EMULATOR_HOST : metroHost;
  return `http://${host}:${EMULATOR_PORT}${EMULATOR_PATH}`;
};
