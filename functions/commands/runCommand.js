import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createBackend } from '../createBackend.js';

/**
 * Runs `command(backend)` on the project named by --project, with Application
 * Default Credentials, and prints its result or its error.
 */
export const runCommand = async command => {
  try {
    const { values } = parseArgs({ options: { project: { type: 'string' } } });
    if (!values.project) {
      throw new Error('Name the Firebase project with --project PROJECT_ID.');
    }
    const app = initializeApp({ projectId: values.project });
    console.log(await command(createBackend(getFirestore(app))));
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
};
