import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { BUILDS } from '../support/builds.js';

function bundleOf(build, platform) {
  const folder = path.join(build, '_expo/static/js', platform);
  const read = (isMap) =>
    readdirSync(folder)
      .filter((name) => name.endsWith('.map') === isMap)
      .map((name) => readFileSync(path.join(folder, name)));
  const ownFiles = read(true)
    .flatMap((map) => JSON.parse(map).sources)
    .filter((source) => !source.includes('node_modules'));
  return {
    code: Buffer.concat(read(false)),
    ownFiles,
    standIns: ownFiles.filter((source) => /^\/(dev|test)\//.test(source)),
  };
}

for (const [build, platform] of [
  [BUILDS.web, 'web'],
  [BUILDS.native, 'ios'],
  [BUILDS.native, 'android'],
]) {
  test(`the ${platform} bundle holds no file from dev/ or test/`, () => {
    const { code, ownFiles, standIns } = bundleOf(build, platform);
    assert.ok(ownFiles.includes('/app/src/App.jsx'));
    assert.deepEqual(standIns, []);
    assert.equal(code.includes('/dev/outbox'), false);
  });
}

test('the dev bundle does, which shows that the check can tell', () => {
  const { code, standIns } = bundleOf(BUILDS.dev, 'web');
  assert.ok(standIns.includes('/dev/push/localPushChannel.js') && code.includes('/dev/outbox'));
});

test('the browser’s script is under 900 KB compressed', () => {
  assert.ok(gzipSync(bundleOf(BUILDS.web, 'web').code).length < 900_000);
});
