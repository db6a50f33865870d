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

    // Not WITH (FORCE), which an ordinary role may not use while autovacuum is at work there.
    async drop() {
      const admin = withDatabaseName(url, 'postgres');
      await queryOnce(
        admin,
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
        [name],
      );
      await queryOnce(admin, `DROP DATABASE ${name}`);
    },
  };
}
