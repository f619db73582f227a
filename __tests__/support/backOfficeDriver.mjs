import { setTimeout as sleep } from 'node:timers/promises';
import { getParkDate, toTimestamp } from '../../functions/contract/parkTime.js';
import { AppDriver } from './appDriver.mjs';

const REQUEST_DELAY_MS = 2000;

/** Operates the back office as an editor would. */
export class BackOfficeDriver extends AppDriver {
  static async open(
    browser,
    {
      serverUrl = process.env.GATEWORTH_SERVER_URL,
      pathSuffix = '',
      ...contextOptions
    } = {},
  ) {
    const { page } = await AppDriver.open(browser, {
      path: `${serverUrl}/backoffice${pathSuffix}`,
      ...contextOptions,
    });
    return new BackOfficeDriver(page);
  }

  async submitKey(key) {
    await this.fillFields({ 'Editor key': key });
    await this.press('Sign in');
  }

  async signIn(key) {
    await this.submitKey(key);
    await this.findControl('Sign out').waitFor();
  }

  openTile(title) {
    return this.press(new RegExp(`^${title}`));
  }

  /** From the tiles to the form of the first record that `query` finds. */
  async openRecord(tileTitle, query) {
    await this.openTile(tileTitle);
    await this.page.getByRole('searchbox').fill(query);
    await this.press(/Saved by|upcoming day/);
  }

  async pressAndConfirm(name) {
    await this.press(name);
    await this.page.getByRole('dialog').getByRole('button', { name }).click();
  }

  /** The server stores the save, but the page sees a network failure. */
  async saveAndDropResponse(buttonName) {
    await this.page.route(
      '**/api/changes',
      async route => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
    await this.press(buttonName);
    await this.readText(/^Can’t reach the server/);
  }

  delayNextRequest(endpoint) {
    return this.page.route(
      `**/api/${endpoint}`,
      async route => {
        await sleep(REQUEST_DELAY_MS);
        await route.continue();
      },
      { times: 1 },
    );
  }

  /** Reloads the page with the server's clock at `time` today. */
  async setServerTime(time) {
    await this.page.route('**/api/workspace?*', async route => {
      const { 'if-none-match': etag, ...headers } = route.request().headers();
      const workspace = await (await route.fetch({ headers })).json();
      const today = getParkDate(Date.parse(workspace.serverTime));
      const serverTime = new Date(toTimestamp(today, time)).toISOString();
      await route.fulfill({ json: { ...workspace, serverTime } });
    });
    await this.restart();
  }

  pressInGroup(groupName, name, role = 'button') {
    return this.findControl(groupName, 'group')
      .getByRole(role, { name, exact: true })
      .click();
  }
}
