import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

const connectToProject = projectId =>
  getFirestore(initializeApp({ projectId }, randomUUID()));

/** The database that the emulated Functions use. */
export const connectToServerDatabase = () => connectToProject('demo-gateworth');

export const createProjectId = () => `demo-${randomUUID().slice(0, 8)}`;

/** A database that no other test shares. */
export const connectToEmptyDatabase = () => connectToProject(createProjectId());

export const closeDatabases = () => Promise.all(getApps().map(deleteApp));

export const fetchFromServer = (path, options) =>
  fetch(`${process.env.GATEWORTH_SERVER_URL}/${path}`, options);

export const postJson = (path, body, headers) =>
  fetchFromServer(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });

/** Returns { status, code, message } of an error response. */
export const readError = async response => {
  const { error } = await response.json();
  return { status: response.status, ...error };
};
