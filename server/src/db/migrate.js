import { readFile } from 'node:fs/promises';
import { SequelizeStorage, Umzug } from 'umzug';

const MIGRATION_LOCK = 7_115_164;

/** Brings the schema up to date. The lock lets several servers start at once. */
export async function migrate({ sequelize }) {
  const umzug = new Umzug({
    migrations: {
      glob: ['migrations/*.sql', { cwd: import.meta.dirname }],
      resolve: ({ name, path }) => ({ name, up: async () => sequelize.query(await readFile(path, 'utf8')) }),
    },
    storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
    logger: undefined,
  });
  await sequelize.transaction(async (transaction) => {
    await sequelize.query(
      `SET LOCAL lock_timeout = 0; SET LOCAL idle_in_transaction_session_timeout = 0;
       SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`,
      {
        transaction,
      },
    );
    await umzug.up();
  });
}
