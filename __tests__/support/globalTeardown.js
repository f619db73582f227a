import { once } from 'node:events';

const stopTestServers = async () => {
  for (const serverProcess of globalThis.testServerProcesses ?? []) {
    if (serverProcess.connected) {
      serverProcess.disconnect();
      await once(serverProcess, 'exit');
    }
  }
};

export default stopTestServers;
