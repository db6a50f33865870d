import assert from 'node:assert/strict';
import { after } from 'node:test';
import { launchChromium, openDevice } from './browser.js';
import { BUILDS } from './builds.js';
import { eventually } from './checks.js';
import { serverForSuite } from './suite.js';

/** A page, with short ways to do what an owner does. Each looks only at what is visible. */
function driving(page) {
  const shown = (locator) => locator.filter({ visible: true });
  const part = (testId) => shown(page.getByTestId(testId));
  const field = (label) => shown(page.getByLabel(label, { exact: true }));
  const button = (name) => shown(page.getByRole('button', { name })).last();
  return {
    page,
    part,
    field,
    button,
    press: (name) => button(name).click(),
    tab: (name) => page.getByRole('tab', { name }).click(),
    sees: (text, within = page) => shown(within.getByText(text)).first().waitFor(),
    seesNo: (text) => shown(page.getByText(text)).first().waitFor({ state: 'detached' }),
    figureIs: (testId, text) => eventually(async () => assert.equal(await part(testId).textContent(), text)),
    stored: () => page.evaluate(() => JSON.stringify({ ...localStorage })),
    async signIn(email, password) {
      await field('E-mail').fill(email);
      await field('Password').fill(password);
      await field('Password').press('Enter');
    },
  };
}

/** A server with a browser build, and Chromium. A test fails if its page throws or breaks the content policy. */
export async function appSuite(serverOptions) {
  const browser = await launchChromium();
  after(() => browser.close());
  const server = await serverForSuite({ webRoot: BUILDS.web, ...serverOptions });

  async function open(t, path, { before, ...device } = {}) {
    const page = await openDevice(browser, server, { serviceWorkers: 'block', ...device });
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on(
      'console',
      (message) =>
        message.type() === 'error' &&
        !/Failed to load resource|WebSocket/.test(message.text()) &&
        faults.push(message.text()),
    );
    t.after(async () => {
      await page.context().close();
      assert.deepEqual(faults, []);
    });
    await before?.(page);
    await page.goto(path);
    return driving(page);
  }

  /** Opens one of a restaurant's screens as its owner, and waits until the app is watching for alerts. */
  async function openAt(t, restaurant, screen, { before, ...device } = {}) {
    let inbox;
    const prepare = (page) => ((inbox = page.waitForResponse('**/inbox')), before?.(page));
    const app = await open(t, `restaurants/${restaurant.id}/${screen}`, {
      owner: restaurant.owner,
      before: prepare,
      ...device,
    });
    await inbox;
    return app;
  }

  return { server, open, openAt };
}
