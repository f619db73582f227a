import http from 'node:http';
import { EMULATOR_HOST, EMULATOR_PATH } from './emulatorAddress.mjs';

// The editor API is not relayed, because its development key is public.
const RELAYED_PATHS = ['catalog', 'parkDays', 'registerInstall'].map(
  endpoint => `${EMULATOR_PATH}/${endpoint}`,
);

/** Forwards the app's requests to `emulatorPort` on the loopback interface. */
export const createRelayServer = emulatorPort =>
  http.createServer((request, response) => {
    const { url, method, headers } = request;
    if (!RELAYED_PATHS.includes(url.split('?')[0])) {
      response.writeHead(404).end();
      return;
    }
    const upstreamRequest = http.request(
      { host: EMULATOR_HOST, port: emulatorPort, path: url, method, headers },
      upstreamResponse => {
        response.writeHead(
          upstreamResponse.statusCode,
          upstreamResponse.headers,
        );
        upstreamResponse.pipe(response);
      },
    );
    upstreamRequest.on('error', () => response.destroy());
    request.pipe(upstreamRequest);
  });
