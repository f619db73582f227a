import { fileURLToPath } from 'node:url';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { createBackend } from './createBackend.js';
import { createBackOfficeHandler } from './handlers/backOfficeHandler.js';
import { createCatalogHandler } from './handlers/catalogHandler.js';
import { createParkDaysHandler } from './handlers/parkDaysHandler.js';
import { createRegisterInstallHandler } from './handlers/registerInstallHandler.js';
import { createWaitTimesHandler } from './handlers/waitTimesHandler.js';

const PUBLIC_OPTIONS = {
  region: 'us-central1',
  invoker: 'public',
  cors: true,
  // Caps the bill, and Firestore reads, which are per instance.
  maxInstances: 10,
};

// These check a key themselves, and no other origin's page may call them.
const KEYED_OPTIONS = { ...PUBLIC_OPTIONS, cors: false, maxInstances: 2 };

const PAGE_DIRECTORY = fileURLToPath(
  new URL('backoffice-dist', import.meta.url),
);

const backend = createBackend(getFirestore(initializeApp()));

export const catalog = onRequest(PUBLIC_OPTIONS, createCatalogHandler(backend));

export const parkDays = onRequest(
  PUBLIC_OPTIONS,
  createParkDaysHandler(backend),
);

export const registerInstall = onRequest(
  PUBLIC_OPTIONS,
  createRegisterInstallHandler(backend),
);

export const backoffice = onRequest(
  KEYED_OPTIONS,
  createBackOfficeHandler(backend, PAGE_DIRECTORY),
);

export const waitTimes = onRequest(
  // The day's first batch summarizes a year of every park's waits.
  { ...KEYED_OPTIONS, memory: '512MiB', timeoutSeconds: 120 },
  createWaitTimesHandler(backend),
);
