import { launchChromium } from '../../dev/browser/chromium.mjs';
import { indexRecords } from '../../functions/contract/editingRules';
import { createBackend } from '../../functions/createBackend';
import {
  startKeyedServer,
  stopKeyedServers,
} from '../emulator/support/keyedServer';
import { connectToServerDatabase } from '../emulator/support/testServer';
import { BackOfficeDriver } from './backOfficeDriver.mjs';
import { ALL_RESORT_IDS } from './storedRecords';

export const EDITOR_NAME = 'Journey editor';

/**
 * Registers a test file's browser hooks. Journeys share one database, so an editor
 * owns only LEGOLAND, which no journey of the app relies on, unless `resortIds` is given.
 */
export const setUpBackOffice = () => {
  let browser;
  let keyService;
  const drivers = [];

  beforeAll(async () => {
    ({ keyService } = createBackend(connectToServerDatabase()));
    browser = await launchChromium();
  });

  afterEach(async () => {
    await Promise.all(
      drivers.map(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' })),
    );
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(drivers.splice(0).flatMap(({ errors }) => errors)).toEqual([]);
  });

  afterAll(async () => {
    await browser.close();
    await stopKeyedServers();
  });

  const openSignIn = async options => {
    drivers.push(await BackOfficeDriver.open(browser, options));
    return drivers.at(-1);
  };

  const openBackOffice = async ({
    resortIds = ['legoland'],
    ...options
  } = {}) => {
    const { secret } = await keyService.issueKey({
      name: EDITOR_NAME,
      role: 'editor',
      resortIds,
    });
    const office = await openSignIn(options);
    await office.signIn(secret);
    return office;
  };

  /** A server and a starter catalog for one test, at 2 PM on January 8, 2027. Its editors own every resort. */
  const startOwnServer = async () => {
    const offsetMs = Date.parse('2027-01-08T14:00-05:00') - Date.now();
    const server = await startKeyedServer({ now: () => Date.now() + offsetMs });
    const signInAs = async (name, options) => {
      const { secret } = await server.backend.keyService.issueKey({
        name,
        role: 'editor',
        resortIds: ALL_RESORT_IDS,
      });
      const office = await openSignIn({
        serverUrl: server.serverUrl,
        pathSuffix: '/',
        ...options,
      });
      await office.signIn(secret);
      return office;
    };
    const readIndex = async () =>
      indexRecords(await server.backend.recordRepository.readRecords());
    return { ...server, signInAs, readIndex };
  };

  return { openSignIn, openBackOffice, startOwnServer };
};
