import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const STATE_FILE = path.join(import.meta.dirname, '.state.json');

/** The dev secret, the test login and the sample tills' codes and memory. Git ignores the file. */
export const state = existsSync(STATE_FILE)
  ? JSON.parse(readFileSync(STATE_FILE, 'utf8'))
  : { secret: randomBytes(32).toString('hex') };

export function saveState() {
  writeFileSync(`${STATE_FILE}.new`, JSON.stringify(state, null, 2), { mode: 0o600 });
  renameSync(`${STATE_FILE}.new`, STATE_FILE);
}
