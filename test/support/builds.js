import path from 'node:path';
import { APP_ROOT } from '@tillsight/app/tools/exportApp.js';

/** Where test/browser/build.js puts the builds under test, apart from those that a server may be serving. */
export const BUILDS = {
  web: path.join(APP_ROOT, 'dist-test'),
  native: path.join(APP_ROOT, 'dist-native'),
  dev: path.join(APP_ROOT, '../dev/dist-test'),
};
