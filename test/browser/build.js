import path from 'node:path';
import { APP_ROOT, buildForBrowser, exportApp } from '@tillsight/app/tools/exportApp.js';
import { buildDevApp } from '../../dev/build.js';
import { BUILDS } from '../support/builds.js';

const words = ['--source-maps'];
// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const builders = {
  web: (outputDir) => buildForBrowser(APP_ROOT, { outputDir, words }),
  dev: (outputDir) => buildDevApp({ outputDir, words }),
  native: (outputDir) =>
    exportApp(APP_ROOT, [
      '--platform',
      'ios',
      '--platform',
      'android',
      '--output-dir',
      outputDir,
      ...words,
      ...bytecode,
    ]),
};

const asked = process.argv.slice(2);
for (const name of asked.length ? asked : Object.keys(builders))
  await builders[name](path.basename(BUILDS[name]));
