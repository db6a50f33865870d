import { APP_ROOT, buildForBrowser } from './exportApp.js';

await buildForBrowser(APP_ROOT);
