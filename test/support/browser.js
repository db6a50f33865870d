import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

export const SIZES = {
  landscape: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};

/** Each size, and the largest and smallest again with text at 200%. */
export const DEVICES = {
  ...Object.fromEntries(Object.entries(SIZES).map(([name, viewport]) => [name, { viewport }])),
  'landscape-large-text': { viewport: SIZES.landscape, textScale: 2 },
  'phone-large-text': { viewport: SIZES.phone, textScale: 2 },
};

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium() {
  const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    NAMES.map((name) => path.join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!executablePath) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}

/** A fresh device, far from the restaurants' zones. With an `owner` it starts signed in. `textScale` is its font size setting. */
export async function openDevice(browser, { url }, { owner, textScale, ...options } = {}) {
  const session = owner && { state: { token: owner.token, ownerId: owner.ownerId }, version: 1 };
  const context = await browser.newContext({
    baseURL: `${url}/app/`,
    viewport: SIZES.landscape,
    timezoneId: 'America/Los_Angeles',
    storageState: owner && {
      cookies: [],
      origins: [
        { origin: url, localStorage: [{ name: 'tillsight.session', value: JSON.stringify(session) }] },
      ],
    },
    ...options,
  });
  context.setDefaultTimeout(20_000);
  const page = await context.newPage();
  if (textScale) {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  }
  return page;
}
