import { launchChromium } from '../../dev/browser/chromium.mjs';
import { createBackend } from '../../functions/createBackend';
import {
  closeDatabases,
  connectToServerDatabase,
} from '../emulator/support/testServer';
import { BackOfficeDriver } from './backOfficeDriver.mjs';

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
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(drivers.splice(0).flatMap(({ errors }) => errors)).toEqual([]);
  });

  afterAll(() => Promise.all([browser.close(), closeDatabases()]));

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

  return { openSignIn, openBackOffice };
};
