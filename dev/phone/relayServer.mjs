import http from 'node:http';
import { HOST } from '../emulators/ports.mjs';

// The editor API is not relayed, because its development key is public.
const RELAYED_URL =
  /^\/[\w-]+\/[\w-]+\/(catalog|parkDays|registerInstall)(\?|$)/;

/** Forwards the app's requests to `emulatorPort` on the loopback interface. */
export const createRelayServer = emulatorPort =>
  http.createServer((request, response) => {
    const { url, method, headers } = request;
    if (!RELAYED_URL.test(url)) {
      response.writeHead(404).end();
      return;
    }
    const upstreamRequest = http.request(
      { host: HOST, port: emulatorPort, path: url, method, headers },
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
