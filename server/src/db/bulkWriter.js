// Set-based writes: any number of rows, for any number of tables, in one statement.
// A model call per row is over ten times slower.
import memoize from 'lodash-es/memoize.js';
import { prepared } from './preparingPg.js';

const list = (items, write, separator = ', ') => items.map(write).join(separator);

// Instants travel as milliseconds, which are cheaper to write and to parse than ISO text.
function rowsFromJson(attributes, parameter) {
  const isInstant = ({ type }) => type.key === 'DATE';
  const declare = (column) => `"${column.fieldName}" ${isInstant(column) ? 'bigint' : column.type.toSql()}`;
  const value = (column) =>
    isInstant(column)
      ? `timestamptz 'epoch' + "${column.fieldName}" * interval '1 ms'`
      : `"${column.fieldName}"`;
  // The limit tells the planner how many rows there are.
  return `SELECT ${list(attributes, (column) => `${value(column)} AS ${column.field}`)}
    FROM jsonb_to_recordset($${parameter}::jsonb) AS r(${list(attributes, declare)}) LIMIT $${parameter}Count`;
}

const attributesOf = (model) => Object.values(model.getAttributes());
const keysOf = (model) => attributesOf(model).filter((column) => column.primaryKey);
const sameKey = (model) => list(keysOf(model), ({ field }) => `t.${field} = r.${field}`, ' AND ');

function insertSql(model, parameter, onConflict = '') {
  const columns = attributesOf(model);
  const conflict = onConflict && `ON CONFLICT (${list(keysOf(model), ({ field }) => field)}) ${onConflict}`;
  return `INSERT INTO ${model.tableName} AS t (${list(columns, ({ field }) => field)})
    ${rowsFromJson(columns, parameter)} ${conflict}`;
}

function upsertSql(model, parameter, merge) {
  const columns = attributesOf(model).filter((column) => !column.primaryKey);
  return insertSql(
    model,
    parameter,
    `DO UPDATE SET ${list(columns, ({ field }) => `${field} = ${merge(field)}`)}`,
  );
}

let writeCount = 0;

function defineWrite(modelName, toSql) {
  const name = `write${(writeCount += 1)}`;
  return {
    name,
    sql: memoize(
      (db) => toSql(db[modelName], name),
      () => name,
    ),
  };
}

export const insertInto = (modelName) => defineWrite(modelName, insertSql);

export const insertMissingInto = (modelName) =>
  defineWrite(modelName, (model, parameter) => insertSql(model, parameter, 'DO NOTHING'));

/** `merge` gives a column's SQL for a row that exists as `t`. By default the new value wins. */
export const upsertInto = (modelName, merge = (column) => `excluded.${column}`) =>
  defineWrite(modelName, (model, parameter) => upsertSql(model, parameter, merge));

export const updateIn = (modelName, fields) =>
  defineWrite(modelName, (model, parameter) => {
    const columns = fields.map((field) => model.getAttributes()[field]);
    return `UPDATE ${model.tableName} t SET ${list(columns, ({ field }) => `${field} = r.${field}`)}
      FROM (${rowsFromJson([...keysOf(model), ...columns], parameter)}) r WHERE ${sameKey(model)}`;
  });

export const deleteFrom = (modelName) =>
  defineWrite(
    modelName,
    (model, parameter) =>
      `DELETE FROM ${model.tableName} t USING (${rowsFromJson(keysOf(model), parameter)}) r WHERE ${sameKey(model)}`,
  );

/** Collects rows for the writes above. No two rows of one flush may have the same key in the same table. */
export function createBulkWriter(db, transaction) {
  let pending = new Map();
  return {
    add(write, row) {
      if (!pending.has(write)) pending.set(write, []);
      pending.get(write).push(JSON.stringify(row));
    },

    async flush() {
      const writes = [...pending];
      if (writes.length === 0) return;
      pending = new Map();
      const bind = {};
      for (const [{ name }, rows] of writes)
        Object.assign(bind, { [name]: `[${rows}]`, [`${name}Count`]: rows.length });
      const sql = `WITH ${list(writes, ([write]) => `${write.name} AS (${write.sql(db)})`)} SELECT`;
      await db.sequelize.query(prepared(sql), { bind, transaction });
    },
  };
}
