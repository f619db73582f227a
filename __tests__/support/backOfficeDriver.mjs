import { setTimeout as sleep } from 'node:timers/promises';
import { AppDriver } from './appDriver.mjs';

const REQUEST_DELAY_MS = 2000;

/** Operates the back office as an editor would. */
export class BackOfficeDriver extends AppDriver {
  static async open(browser, { pathSuffix = '', ...contextOptions } = {}) {
    const { page } = await AppDriver.open(browser, {
      path: `${process.env.GATEWORTH_SERVER_URL}/backoffice${pathSuffix}`,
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

  pressInGroup(groupName, name, role = 'button') {
    return this.findControl(groupName, 'group')
      .getByRole(role, { name, exact: true })
      .click();
  }
}
