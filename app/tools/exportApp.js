import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { generateSW } from 'workbox-build';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

export const APP_ROOT = path.resolve(import.meta.dirname, '..');

/** Runs Expo's command line in a project, and gives its exit code. */
export async function runExpo(projectRoot, words, { env, stdio = 'inherit', signal }) {
  const options = {
    cwd: projectRoot,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
    stdio,
    signal,
  };
  const [code] = await once(spawn(process.execPath, [EXPO_CLI, ...words], options), 'exit');
  return code;
}

// Left to itself, Metro uses one core of two.
const WORKERS = String(Math.min(availableParallelism(), 8));

/** Runs `expo export`, with no network. */
export async function exportApp(projectRoot, words, { env, ...spawning } = {}) {
  const code = await runExpo(projectRoot, ['export', '--max-workers', WORKERS, ...words], {
    ...spawning,
    env: { ...env, EXPO_OFFLINE: '1' },
  });
  if (code !== 0) throw new Error('The app could not be built.');
}

/** Builds a project for the browser, with the service worker that starts it offline. Gives the build's folder. */
export async function buildForBrowser(projectRoot, { outputDir = 'dist', words = [], ...spawning } = {}) {
  const output = path.join(projectRoot, outputDir);
  await exportApp(projectRoot, ['--platform', 'web', '--output-dir', outputDir, ...words], spawning);
  await generateSW({
    globDirectory: output,
    globPatterns: ['**/*.{html,js,ttf,png,ico,wav}', 'manifest.json'],
    // Fonts are exported under assets/…/node_modules, which Workbox would skip.
    globIgnores: [],
    swDest: path.join(output, 'service-worker.js'),
    importScripts: ['notification-click.js'],
    navigateFallback: 'index.html',
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
  return output;
}
