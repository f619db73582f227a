import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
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

  it('seedCatalog changes nothing a second time', async () => {
    const { stdout } = await runCommand('seedCatalog', '--project', projectId);
    expect(stdout).toContain('Added 0 records.\nUpdated 0 records.');
  });

  it('republishCatalog publishes every stored record', async () => {
    const { stdout } = await runCommand(
      'republishCatalog',
      '--project',
      projectId,
    );
    expect(stdout).toContain(`Published ${recordCount} records`);
  });

  describe('manageKeys', () => {
    const manageKeys = async (...commandArguments) =>
      (
        await runCommand(
          'manageKeys',
          '--project',
          projectId,
          ...commandArguments,
        )
      ).stdout;
    let issueOutput;

    beforeAll(async () => {
      issueOutput = await manageKeys(
        'issue',
        '--name',
        'Day editor',
        '--resorts',
        'disney,gatorland',
      );
    });

    it('prints a 256-bit secret', () => {
      expect(issueOutput).toMatch(/^gw_[0-9a-f]{64}$/m);
    });

    it('names a resort that does not exist yet', () => {
      expect(issueOutput).toContain('"gatorland" does not exist yet');
    });

    it('lists a key without its secret', async () => {
      expect(await manageKeys('list')).toMatch(
        /^\w{12}\teditor\tDay editor\tdisney,gatorland\t\w+ \S+\n$/,
      );
    });

    it('revokes a key by its id', async () => {
      await manageKeys('revoke', /key (\w+)/.exec(issueOutput)[1]);
      expect(await manageKeys('list')).toContain('revoked');
    });

    it('refuses an unknown role', async () => {
      await expect(
        manageKeys(
          'issue',
          '--name',
          'x',
          '--resorts',
          'disney',
          '--role',
          'admin',
        ),
      ).rejects.toThrow('role: Expected');
    });
  });

  describe('loadWaits', () => {
    const loadWaits = async rows => {
      const directory = await mkdtemp(path.join(tmpdir(), 'waits-'));
      const csvPath = path.join(directory, 'waits.csv');
      await writeFile(csvPath, ['park,ride,time,minutes', ...rows].join('\n'));
      return runCommand('loadWaits', '--project', projectId, csvPath).finally(
        () => rm(directory, { recursive: true }),
      );
    };

    it('loads the rows of operating rides', async () => {
      const { stdout } = await loadWaits([
        'MK,1,2019-01-01T09:00,30',
        'MK,2,2019-01-01T09:00,closed',
      ]);
      expect(stdout).toMatch(/^Loaded 1 .*\nSkipped 1 /);
    });

    it('reports its progress', async () => {
      const { stderr } = await loadWaits(['MK,1,2019-01-01T09:00,30']);
      expect(stderr).toContain('1 rows…');
    });

    it('names a park that it cannot match', async () => {
      await expect(loadWaits(['XX,1,2019-01-01T09:00,30'])).rejects.toThrow(
        '"XX"',
      );
    });
  });

  it('fails without --project', async () => {
    await expect(runCommand('seedCatalog')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('--project'),
    });
  });
});
