import { readFileSync } from 'node:fs';
import path from 'node:path';

export const readFixture = fileName =>
  readFileSync(path.join(__dirname, '../fixtures', fileName), 'utf8');
