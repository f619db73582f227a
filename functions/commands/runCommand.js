import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createBackend } from '../createBackend.js';

/**
 * Runs `command(backend, { values, positionals })` on the project named by
 * --project, with Application Default Credentials, and prints its result or its
 * error. `options` are further options for parseArgs.
 */
export const runCommand = async (command, options) => {
  try {
    const commandLine = parseArgs({
      options: { project: { type: 'string' }, ...options },
      allowPositionals: true,
    });
    if (!commandLine.values.project) {
      throw new Error('Name the Firebase project with --project PROJECT_ID.');
    }
    const app = initializeApp({ projectId: commandLine.values.project });
    console.log(await command(createBackend(getFirestore(app)), commandLine));
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
};
