import dotenv from 'dotenv';
import { ConnectionError } from 'sequelize';
import { readConfig } from './config.js';
import { createServer } from './createServer.js';
import { createLog } from './log.js';

const STOP_WITHIN_MS = 25_000;

/** The environment, laid over `.env` in the working folder. */
export const readEnvironment = () => ({
  ...dotenv.config({ processEnv: {}, quiet: true }).parsed,
  ...process.env,
});

/**
 * Runs the server as a process: a failed start is one line, and a signal finishes the work in hand.
 * `parts` go to `createServer`.
 */
export async function runServer({ environment = readEnvironment(), ...parts } = {}) {
  try {
    const config = readConfig(environment);
    const log = createLog(config);
    // Sequelize reports a lost transaction on the console, and has no setting for that.
    console.warn = (message) => log.warn(String(message));
    const server = await createServer({ config, log, ...parts });
    log.info({ url: server.url }, 'Tillsight is listening');

    let closing;
    const stop = () => {
      setTimeout(() => process.exit(1), STOP_WITHIN_MS);
      closing ??= server.close().then(() => process.exit(0));
    };
    process.on('SIGTERM', stop).on('SIGINT', stop);
    return server;
  } catch (error) {
    const cause = error.message || error.original?.code;
    console.error(
      `Tillsight can’t start: ${error instanceof ConnectionError ? `can’t connect to DATABASE_URL (${cause}).` : cause}`,
    );
    process.exit(1);
  }
}
