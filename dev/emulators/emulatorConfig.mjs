import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { HOST } from './ports.mjs';

export const PROJECT_ID = 'demo-gateworth';
export const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));

/**
 * Builds the project's firebase.json for use from `configDirectory`, with every
 * emulator pinned to HOST and `ports`. `extraCodebases` are more `functions` entries.
 */
export const buildEmulatorConfig = ({
  configDirectory,
  ports,
  extraCodebases = [],
}) => {
  const { firestore, functions } = JSON.parse(
    readFileSync(path.join(PROJECT_ROOT, 'firebase.json'), 'utf8'),
  );
  const getAddress = name => ({ host: HOST, port: ports[name] });
  return {
    firestore: { rules: path.join(PROJECT_ROOT, firestore.rules) },
    functions: [...functions, ...extraCodebases].map(codebase => ({
      ...codebase,
      // Keeps a build of the page from restarting the functions.
      ignore: [...(codebase.ignore ?? []), 'backoffice-dist'],
      source: path.relative(
        configDirectory,
        path.join(PROJECT_ROOT, codebase.source),
      ),
    })),
    emulators: {
      functions: getAddress('functions'),
      firestore: {
        ...getAddress('firestore'),
        websocketPort: ports.firestoreWebsocket,
      },
      hub: getAddress('hub'),
      logging: getAddress('logging'),
      eventarc: getAddress('eventarc'),
      tasks: getAddress('tasks'),
      ui: { enabled: false },
      // Tests isolate their data under project ids of their own.
      singleProjectMode: false,
    },
  };
};
