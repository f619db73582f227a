/**
 * The Functions emulator runs on the same computer as Metro, so the host in
 * `bundleUrl` reaches both: 10.0.2.2 on an Android emulator, the computer's
 * LAN address on an iPhone, and localhost otherwise.
 */
export const getEmulatorUrl = bundleUrl => {
  const metroHost = bundleUrl?.match(/^https?:\/\/([^:/]+)/)?.[1];
  // localhost can resolve to ::1, where the emulator does not listen.
  const isLoopback = !metroHost || metroHost === 'localhost';
  const host = isLoopback ? '127.0.0.1' : metroHost;
  return `http://${host}:5001/demo-gateworth/us-central1`;
};
