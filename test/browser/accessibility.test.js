import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { AxeBuilder } from '@axe-core/playwright';
import { planTour, visit } from '../screens/tour.js';
import { DEVICES, launchChromium } from '../support/browser.js';
import { BUILDS } from '../support/builds.js';
import { serverForSuite } from '../support/suite.js';

const browser = await launchChromium();
after(() => browser.close());
const server = await serverForSuite({ webRoot: BUILDS.web });

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// FULL_TOUR=1 adds every empty and awkward state, the other sizes, and text at 200%.
const isFull = Boolean(process.env.FULL_TOUR);
const stops = (await planTour(server, 3)).filter(({ name }) => isFull || !/^(empty|awkward)-/.test(name));

// Runs in the page: the texts that reach out sideways from a box around them.
function spillingTexts() {
  const spills = (text) => {
    const { left, right } = text.getBoundingClientRect();
    for (let box = text.parentElement; box; box = box.parentElement) {
      const edges = box.getBoundingClientRect();
      if (edges.width > 0 && (left < edges.left - 1 || right > edges.right + 1)) return true;
    }
    return false;
  };
  return [...document.querySelectorAll('[dir=ltr]:not(span, [aria-hidden=true] *)')]
    .filter(spills)
    .map(({ textContent }) => textContent);
}

for (const size of isFull ? Object.keys(DEVICES) : ['landscape']) {
  for (const stop of stops) {
    test(`${stop.name} on ${size} meets WCAG 2.2 AA in both themes, with no spilling text and a clean console`, () =>
      visit(browser, server, stop, DEVICES[size], async (page, complaints) => {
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
        assert.deepEqual(await page.evaluate(spillingTexts), []);
        const isMeantToFail = /^state-(error|offline)$/.test(stop.name);
        assert.deepEqual(
          complaints.filter((text) => !(isMeantToFail && /Failed to load resource|WebSocket/.test(text))),
          [],
        );
      }));
  }
}
