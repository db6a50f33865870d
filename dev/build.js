import { cpSync } from 'node:fs';
import path from 'node:path';
import { APP_ROOT, buildForBrowser } from '@tillsight/app/tools/exportApp.js';

/** Builds the dev entry for the browser. Expo wants the page and its icons inside the project, so they are copied. */
export function buildDevApp(options) {
  cpSync(path.join(APP_ROOT, 'public'), path.join(import.meta.dirname, 'public'), { recursive: true });
  return buildForBrowser(import.meta.dirname, options);
}
