import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { PROJECT_ROOT } from './emulatorConfig.mjs';

/** Builds the page that the `backoffice` function serves. */
export const buildBackOffice = () =>
  promisify(execFile)(
    'npm',
    // The output directory is not emptied, as another running server may be serving it.
    ['run', 'build:backoffice', '--', '--emptyOutDir=false'],
    { cwd: PROJECT_ROOT, env: { ...process.env, NODE_ENV: 'production' } },
  );
