import { randomBytes } from 'node:crypto';
import { devDatabaseUrl, ensureDatabase, queryOnce, withDatabaseName } from '../../dev/database.js';

/** An empty database on the server that DATABASE_URL names. The database named there is never touched. */
export async function scratchDatabase() {
  const name = `tillsight_test_${randomBytes(6).toString('hex')}`;
  const url = withDatabaseName(devDatabaseUrl(), name);
  await ensureDatabase(url);
  return {
    url,
    query: (sql, values) => queryOnce(url, sql, values),
    drop: () => queryOnce(withDatabaseName(url, 'postgres'), `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
