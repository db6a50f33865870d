import camelCase from 'lodash-es/camelCase.js';
import pg from 'pg';
import { ConnectionError, Sequelize } from 'sequelize';
import { defineModels } from './models.js';

const CONNECTION = { connectionTimeoutMillis: 3000, keepAlive: true, keepAliveInitialDelayMillis: 10_000 };

export function connectDatabase({ databaseUrl, databasePoolSize }) {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    define: { underscored: true, timestamps: false },
    query: { raw: true },
    pool: { max: databasePoolSize, acquire: 5000 },
    // Our statements are short and indexed. Compiling them, or planning them for spinning disks, only slows them.
    dialectOptions: { ...CONNECTION, options: '-c jit=off -c random_page_cost=1.1 -c lock_timeout=4s' },
  });

  /** Runs SQL with `$name` parameters, and gives its rows with camelCase fields and instants in milliseconds. */
  async function select(sql, bind, transaction) {
    const [rows] = await sequelize.query(sql, { bind, transaction });
    const columns = Object.keys(rows[0] ?? {}).map((name) => [name, camelCase(name)]);
    return rows.map((row) => {
      const record = {};
      for (const [column, field] of columns)
        record[field] = row[column] instanceof Date ? row[column].getTime() : row[column];
      return record;
    });
  }

  const models = defineModels(sequelize);
  const restaurantModels = Object.values(models).filter((model) => model.getAttributes().restaurantId);
  return {
    sequelize,
    ...models,
    restaurantModels,
    select,
    transaction: (work) => sequelize.transaction(work),
  };
}

/** A plain pool for the libraries that need one. A cut connection must neither crash us nor keep its slot. */
export function createPool({ config, log }, max) {
  const pool = new pg.Pool({ ...CONNECTION, connectionString: config.databaseUrl, max });
  const report = (error) => log.warn({ error }, 'A database connection was lost');
  pool.on('error', report);
  pool.on('connect', (client) => client.on('error', report));
  return pool;
}

// Connection failures, deadlocks, exhausted resources, lock timeouts and shutdowns.
const PASSING_SQL_STATE = /^(08|40|53|55P03|57|25006)/;
const LOST_CONNECTION = /ECONN|EPIPE|ETIMEDOUT|Connection terminated|not queryable/;

/** Whether an error means "the database can't answer now", so that the same request may succeed later. */
export function isDatabaseUnavailable(error) {
  const { code = '', message = '' } = error.original ?? error;
  return error instanceof ConnectionError || PASSING_SQL_STATE.test(code) || LOST_CONNECTION.test(message);
}
