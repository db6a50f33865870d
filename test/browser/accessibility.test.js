import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { AxeBuilder } from '@axe-core/playwright';
import { planTour, visit } from '../screens/tour.js';
import { launchChromium, SIZES } from '../support/browser.js';
import { BUILDS } from '../support/builds.js';
import { serverForSuite } from '../support/suite.js';

const browser = await launchChromium();
after(() => browser.close());
const server = await serverForSuite({ webRoot: BUILDS.web });

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// FULL_TOUR=1 adds every empty and awkward state, and the phone's layout.
const isFull = Boolean(process.env.FULL_TOUR);
const stops = (await planTour(server, 3)).filter(({ name }) => isFull || !/^(empty|awkward)-/.test(name));

for (const size of isFull ? ['landscape', 'phone'] : ['landscape']) {
  for (const stop of stops) {
    test(`${stop.name} on ${size} meets WCAG 2.2 AA in both themes, with a clean console`, () =>
      visit(browser, server, stop, { viewport: SIZES[size] }, async (page, complaints) => {
        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await page.evaluate(
            () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
          );
          const { violations } = await new AxeBuilder({ page })
            .setLegacyMode()
            .options({ resultTypes: ['violations'] })
            .withTags(WCAG_22_AA)
            .analyze();
          assert.deepEqual(
            violations.map(
              ({ id, nodes }) =>
                `${colorScheme} ${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
            ),
            [],
          );
        }
        const isMeantToFail = /^state-(error|offline)$/.test(stop.name);
        assert.deepEqual(
          complaints.filter((text) => !(isMeantToFail && /Failed to load resource|WebSocket/.test(text))),
          [],
        );
      }));
  }
}
