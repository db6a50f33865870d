import { readEnvironment } from '@tillsight/server/runServer';
import pg from 'pg';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432/tillsight_dev';
const NO_SUCH_DATABASE = '3D000';

export const devDatabaseUrl = () => readEnvironment().DATABASE_URL || DEFAULT_URL;

export const withDatabaseName = (url, name) => Object.assign(new URL(url), { pathname: name }).href;

/** Runs one statement on a connection of its own. */
export async function queryOnce(url, sql, values) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 3000 });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database at `url` if it is missing. A failure says what to set. */
export async function ensureDatabase(url) {
  try {
    const name = pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
    await queryOnce(url, 'SELECT 1').catch((error) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return queryOnce(
        withDatabaseName(url, 'postgres'),
        `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    });
  } catch (cause) {
    throw new Error(
      `Can’t use PostgreSQL: ${cause.message || cause.code}.\n` +
        'Start it, and set DATABASE_URL (in the environment or in .env) to a role that may create databases:\n' +
        '  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/tillsight_dev',
      { cause },
    );
  }
}
