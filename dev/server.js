import { prepareDatabase, runDevServer } from './devServer.js';

await prepareDatabase();
await runDevServer();
