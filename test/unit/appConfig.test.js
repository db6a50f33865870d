import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { APP_ROOT, EXPO_CLI } from '@tillsight/app/tools/exportApp.js';

// The config as the native projects would get it, after every plugin.
const { ios, _internal: native } = JSON.parse(
  execFileSync(process.execPath, [EXPO_CLI, 'config', '--type', 'introspect', '--json'], {
    cwd: APP_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);

test('on iOS the app asks for no permission or entitlement, and turns every way on a tablet', () => {
  assert.deepEqual(ios.entitlements, {});
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key)),
    [],
  );
  assert.equal(ios.infoPlist['UISupportedInterfaceOrientations~ipad'].length, 4);
});

test('on Android the app’s own manifest asks only for the network, the chime and its haptic', () => {
  const asked = native.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  assert.deepEqual(asked.sort(), ['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
});
