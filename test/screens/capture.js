// npm run screens -- [pattern]: saves screenshots/<screen>.<size>.<theme>.png for each name that matches.
import { DEVICES, launchChromium } from '../support/browser.js';
import { startServer } from '../support/server.js';
import { planTour, visit } from './tour.js';

const wanted = new RegExp(process.argv[2] ?? '');
const [server, browser] = [await startServer(), await launchChromium()];
try {
  const shots = (await planTour(server))
    .flatMap((stop) =>
      Object.keys(DEVICES).flatMap((size) =>
        ['light', 'dark'].map((theme) => ({ stop, size, theme, file: `${stop.name}.${size}.${theme}` })),
      ),
    )
    .filter(({ file }) => wanted.test(file))
    .values();

  async function takeShots() {
    for (const { stop, size, theme, file } of shots) {
      await visit(
        browser,
        server,
        stop,
        { ...DEVICES[size], colorScheme: theme, permissions: ['notifications'] },
        async (page, complaints) => {
          await page.screenshot({ path: `screenshots/${file}.png` });
          console.log(file, ...complaints);
        },
      );
    }
  }
  await Promise.all([takeShots(), takeShots()]);
} finally {
  await browser.close();
  await server.close();
}
