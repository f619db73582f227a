import { launchChromium } from '../../dev/browser/chromium.mjs';
import { getParkDate } from '../../functions/contract/parkTime';
import { AppDriver } from './appDriver.mjs';

export const getToday = () => getParkDate(Date.now());

/** Registers a test file's browser hooks. Returns functions that open a fresh install. */
export const setUpJourneys = () => {
  let browser;
  const openApps = [];

  beforeAll(async () => {
    browser = await launchChromium();
  });

  afterEach(async () => {
    const apps = openApps.splice(0);
    await Promise.all(apps.map(app => app.page.context().close()));
    expect(apps.flatMap(app => app.errors)).toEqual([]);
  });

  afterAll(() => browser.close());

  const openApp = async options => {
    openApps.push(await AppDriver.open(browser, options));
    return openApps.at(-1);
  };

  const openHome = async options => {
    const app = await openApp(options);
    await app.press('Skip');
    return app;
  };

  return { openApp, openHome };
};
