import path from 'node:path';
import { readEnvironment, runServer } from '@tillsight/server/runServer';
import { devDatabaseUrl, ensureDatabase } from './database.js';
import { startMailCatcher } from './mailCatcher.js';
import { createOutbox } from './push/outbox.js';
import { saveState, state } from './state.js';

const EXPO_ORIGINS = 'http://localhost:8081,http://127.0.0.1:8081';

export function exitWith(error) {
  console.error(error.message);
  process.exit(1);
}

export const prepareDatabase = () => ensureDatabase(devDatabaseUrl()).catch(exitWith);

const printMail = ({ to, subject, text }) =>
  console.log(`\nMail to ${to.text}: ${subject}\n${text.replace(/^/gm, '  | ')}`);

/** The product's server, with the local push channel and a mail catcher handed in. */
export async function runDevServer() {
  const given = readEnvironment();
  const mail = given.SMTP_URL === undefined && (await startMailCatcher(printMail));
  const defaults = { SERVER_SECRET: state.secret, ALLOWED_ORIGINS: EXPO_ORIGINS, ...mail.settings };
  if (!given.SERVER_SECRET) saveState();
  return runServer({
    environment: { ...defaults, ...given, DATABASE_URL: devDatabaseUrl() },
    webRoot: path.join(import.meta.dirname, 'dist'),
    ...createOutbox(),
  });
}
