import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const MIN_NODE_VERSION = '20.19.4';

const REQUIRED_PROGRAMS = [
  {
    command: 'java',
    versionFlag: '-version',
    message:
      'The Firestore emulator needs Java: install a JDK (21 or newer) and put `java` on PATH.',
  },
  {
    command: 'firebase',
    versionFlag: '--version',
    message:
      'The Firebase CLI is missing: run `npm install --global firebase-tools`.',
  },
];

/** Throws a one-sentence error, with the remedy, for the first missing prerequisite. */
export const assertPrerequisites = async () => {
  const nodeVersion = process.versions.node;
  if (
    nodeVersion.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0
  ) {
    throw new Error(
      `Node ${nodeVersion} is too old: install Node ${MIN_NODE_VERSION} or newer.`,
    );
  }
  for (const { command, versionFlag, message } of REQUIRED_PROGRAMS) {
    try {
      await promisify(execFile)(command, [versionFlag]);
    } catch (cause) {
      throw new Error(message, { cause });
    }
  }
  try {
    import.meta.resolve('firebase-admin/app');
  } catch (cause) {
    throw new Error('The dependencies are not installed: run `npm ci`.', {
      cause,
    });
  }
};
