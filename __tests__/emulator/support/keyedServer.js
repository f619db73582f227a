import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { createBackend } from '../../../functions/createBackend';
import { createBackOfficeHandler } from '../../../functions/handlers/backOfficeHandler';
import { createWaitTimesHandler } from '../../../functions/handlers/waitTimesHandler';
import { buildStarterRecords } from '../../../functions/starter-catalog';
import { closeDatabases, connectToEmptyDatabase } from './testServer';

const PAGE_DIRECTORY = path.join(
  __dirname,
  '../../../functions/backoffice-dist',
);

const httpServers = [];

// Cloud Functions parses the body and sets `rawBody` before a handler runs.
const parseBody = express.json({
  limit: '32mb',
  verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
});

/** Serves the keyed functions in this process, over a seeded database of their own and `clock`. */
export const startKeyedServer = async (clock = Date) => {
  const firestore = connectToEmptyDatabase();
  const backend = createBackend(firestore, clock);
  await backend.publishingService.seedRecords('Seed', buildStarterRecords());
  const httpServer = express()
    .use(parseBody)
    .use('/backoffice', createBackOfficeHandler(backend, PAGE_DIRECTORY))
    .use('/waitTimes', createWaitTimesHandler(backend))
    .listen(0, '127.0.0.1');
  httpServers.push(httpServer);
  await once(httpServer, 'listening');
  const serverUrl = `http://127.0.0.1:${httpServer.address().port}`;

  /** Sends a GET, or a POST where there is a `body`. Returns { status, headers, body }. */
  const sendRequest = async (route, key, body, requestHeaders) => {
    const response = await fetch(`${serverUrl}/${route}`, {
      method: body ? 'POST' : 'GET',
      headers: {
        'Content-Type': 'application/json',
        ...(key && { Authorization: `Bearer ${key.secret}` }),
        ...requestHeaders,
      },
      body: JSON.stringify(body),
    });
    const { status, headers } = response;
    return {
      status,
      headers,
      body: status === 304 ? null : await response.json(),
    };
  };

  const issueKey = (role, ...resortIds) =>
    backend.keyService.issueKey({
      name: `${resortIds[0]} ${role}`,
      role,
      resortIds,
    });

  return { serverUrl, firestore, backend, sendRequest, issueKey };
};

export const stopKeyedServers = async () => {
  await Promise.all(
    httpServers.splice(0).map(server => once(server.close(), 'close')),
  );
  await closeDatabases();
};
