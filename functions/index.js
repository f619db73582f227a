import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { createBackend } from './createBackend.js';
import { createCatalogHandler } from './handlers/catalogHandler.js';
import { createParkDaysHandler } from './handlers/parkDaysHandler.js';
import { createRegisterInstallHandler } from './handlers/registerInstallHandler.js';

const PUBLIC_OPTIONS = {
  region: 'us-central1',
  invoker: 'public',
  cors: true,
  // Caps the bill, and Firestore reads, which are per instance.
  maxInstances: 10,
};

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
