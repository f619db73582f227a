import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { buildStarterRecords } from '../../functions/starter-catalog';
import { createProjectId } from './support/testServer';

const runCommand = (name, ...commandArguments) =>
  promisify(execFile)(process.execPath, [
    path.join(__dirname, `../../functions/commands/${name}.js`),
    ...commandArguments,
  ]);

describe('operator commands', () => {
  const projectId = createProjectId();
  const recordCount = Object.values(buildStarterRecords()).flat().length;
  let firstSeed;

  beforeAll(async () => {
    firstSeed = await runCommand('seedCatalog', '--project', projectId);
  });

  it('seedCatalog adds every starter record to an empty project', () => {
    expect(firstSeed.stdout).toContain(`Added ${recordCount} records`);
  });

  it('seedCatalog adds nothing a second time', async () => {
    const { stdout } = await runCommand('seedCatalog', '--project', projectId);
    expect(stdout).toContain('Added 0 records');
  });

  it('republishCatalog publishes every stored record', async () => {
    const { stdout } = await runCommand(
      'republishCatalog',
      '--project',
      projectId,
    );
    expect(stdout).toContain(`Published ${recordCount} records`);
  });

  it('fails without --project', async () => {
    await expect(runCommand('seedCatalog')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('--project'),
    });
  });
});
