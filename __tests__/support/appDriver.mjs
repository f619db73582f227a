import { readFile } from 'node:fs/promises';

const ACTION_TIMEOUT_MS = 20000;
// Wide enough for the control panel; the app beside it is 390 × 844.
const DESKTOP_VIEWPORT = { width: 1000, height: 900 };

/** Operates the browser preview as a user would, by role and visible text. */
export class AppDriver {
  static async open(browser, { path = '/', ...contextOptions } = {}) {
    const context = await browser.newContext({
      baseURL: process.env.GATEWORTH_APP_URL,
      viewport: DESKTOP_VIEWPORT,
      // axe-core would measure the contrast of a half-faded dialog.
      reducedMotion: 'reduce',
      ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const driver = new AppDriver(await context.newPage());
    await driver.page.goto(path);
    return driver;
  }

  constructor(page) {
    this.page = page;
    this.panel = page.locator('#controls');
    this.screen = page.locator('body > :not(#controls)');
    this.tapCount = 0;
    this.requests = [];
    this.errors = [];
    page.on('request', request => this.requests.push(request));
    page.on('pageerror', error => this.errors.push(error.message));
  }

  findControl(name, role = 'button') {
    return this.screen.getByRole(role, { name, exact: true });
  }

  findField(label) {
    return this.screen
      .getByLabel(label, { exact: true })
      .filter({ visible: true });
  }

  // An inactive tab stays laid out, behind the active one.
  findText(text) {
    return this.screen
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  /** Waits for the text, and returns it. */
  readText(text) {
    return this.findText(text).first().innerText();
  }

  /** The value of a figure such as "Cost per visit". */
  async readFigure(label) {
    const name = await this.findControl(new RegExp(`^${label}: `), 'group')
      .first()
      .getAttribute('aria-label');
    return name.slice(label.length + 2);
  }

  press(name, role) {
    this.tapCount += 1;
    return this.findControl(name, role).first().click();
  }

  openTab(name) {
    return this.press(name, 'tab');
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.findField(label).fill(value);
    }
  }

  async chooseOption(label, optionText) {
    const field = this.findField(label);
    await field.selectOption(
      await field
        .locator('option', { hasText: optionText })
        .first()
        .getAttribute('value'),
    );
  }

  restart() {
    return this.page.reload();
  }

  setOffline(isOffline) {
    return this.panel.getByLabel('Offline').setChecked(isOffline);
  }

  setClock(date, time) {
    return this.panel.getByLabel('Florida time').fill(`${date}T${time}`);
  }

  setPanelOption(label, optionLabel) {
    return this.panel.getByLabel(label).selectOption({ label: optionLabel });
  }

  async followLink(link) {
    await this.panel.getByLabel('Incoming link').fill(link);
    await this.panel.getByRole('button', { name: 'Follow' }).click();
  }

  async downloadFile(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.press(buttonName),
    ]);
    return {
      name: download.suggestedFilename(),
      buffer: await readFile(await download.path()),
    };
  }

  async uploadFile(buttonName, file) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.press(buttonName),
    ]);
    await chooser.setFiles({ mimeType: 'text/plain', ...file });
  }

  /** Replaces all data, and waits for Home. It needs the panel, so a wide window. */
  async loadSampleHousehold() {
    await this.panel.getByText('sample household').click();
    await this.readText(/^\$360 of \$240/);
    await this.panel.getByText('sample household').click({ trial: true });
  }

  /** From Home to Home. */
  async buyPro() {
    await this.press('Settings');
    await this.press('Upgrade');
    await this.press('Upgrade to Pro');
    await this.readText('Pro plan');
    await this.press('Back');
  }

  /** From Home to Pass Detail. */
  async addPass({ resortName, tierName }, fields = {}) {
    await this.press(/^Add (your first )?pass$/);
    await this.chooseOption('Resort', resortName);
    await this.chooseOption('Tier', tierName);
    await this.fillFields(fields);
    await this.press('Save pass');
    await this.findControl('Edit pass').waitFor();
  }

  /** From Home or Pass Detail to Pass Detail. */
  async logVisit(fields = {}) {
    await this.press('Log visit');
    await this.fillFields(fields);
    await this.submitForm('Save visit');
  }

  async submitForm(buttonName) {
    await this.press(buttonName);
    try {
      await this.findControl(buttonName).waitFor({ state: 'detached' });
    } catch (cause) {
      const screenTexts = await this.screen.allInnerTexts();
      throw new Error(
        `"${buttonName}" did not close its form. Screen text: ${JSON.stringify(screenTexts)}`,
        { cause },
      );
    }
  }
}
