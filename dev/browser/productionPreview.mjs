import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { build, preview } from 'vite';

/** Builds the page in `root` for production and serves it on a free port. */
export const startProductionPreview = async (
  serverUrl,
  root = import.meta.dirname,
) => {
  const outDir = await mkdtemp(path.join(os.tmpdir(), 'gateworth-preview-'));
  const config = {
    configFile: path.join(import.meta.dirname, 'vite.config.mjs'),
    root,
    logLevel: 'error',
    define: {
      'import.meta.env.VITE_SERVER_URL': JSON.stringify(serverUrl),
    },
    build: { outDir },
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build(config);
  const server = await preview(config);
  return {
    url: `http://127.0.0.1:${server.httpServer.address().port}`,
    stop: async () => {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
};
