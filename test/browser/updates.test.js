import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { appSuite } from '../support/appSuite.js';
import { BUILDS } from '../support/builds.js';
import { eventually } from '../support/checks.js';

const webRoot = mkdtempSync(path.join(tmpdir(), 'tillsight-'));
cpSync(BUILDS.web, webRoot, { recursive: true });
const { server, open } = await appSuite({ webRoot });
after(() => rmSync(webRoot, { recursive: true }));

function rewrite(name, ...replacement) {
  const file = path.join(webRoot, name);
  writeFileSync(file, readFileSync(file, 'utf8').replace(...replacement));
}

test('the app is served compressed, under a strict content policy, with a manifest', async () => {
  const page = await fetch(server.url);
  assert.match(page.headers.get('content-security-policy'), /default-src 'self'.*script-src 'self'(;|$)/);
  const script = await fetch(server.url + /src="(.+?)"/.exec(await page.text())[1]);
  assert.match(
    `${script.headers.get('content-encoding')} ${script.headers.get('cache-control')}`,
    /^(gzip|br) .*immutable/,
  );
  await script.arrayBuffer();
  assert.equal((await (await fetch(`${server.url}/app/manifest.json`)).json()).display, 'standalone');
});

test('a new version takes over by itself when the app is next out of sight', async (t) => {
  const { page } = await open(t, 'sign-in', { serviceWorkers: 'allow' });
  await eventually(async () =>
    assert.ok(await page.evaluate(() => Boolean(navigator.serviceWorker.controller))),
  );
  rewrite('index.html', '<body', '<body data-version="next"');
  rewrite('service-worker.js', /(url:"index.html",revision:")\w+/, '$1next');

  await page.evaluate(async () => {
    const takenOver = new Promise((resolve) =>
      navigator.serviceWorker.addEventListener('controllerchange', resolve),
    );
    await (await navigator.serviceWorker.ready).update();
    await takenOver;
    Object.defineProperty(document, 'hidden', { value: true });
    setTimeout(() => document.dispatchEvent(new Event('visibilitychange')));
  });
  await page.locator('body[data-version=next]').waitFor({ state: 'attached' });
});
