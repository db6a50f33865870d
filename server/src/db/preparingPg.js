// Sequelize 6 has PostgreSQL parse every statement anew. This driver keeps the marked ones prepared.
import pg from 'pg';

const MARK = '/* prepared */';
// Each takes memory in PostgreSQL for as long as its connection lasts.
const MOST_PER_CONNECTION = 32;

/** Marks SQL that runs many times a second. */
export const prepared = (sql) => MARK + sql;

class Client extends pg.Client {
  #names = new Map();

  query(text, ...rest) {
    const names = this.#names;
    if (typeof text !== 'string' || !text.startsWith(MARK)) return super.query(text, ...rest);
    if (!names.has(text) && names.size < MOST_PER_CONNECTION) names.set(text, `statement${names.size}`);
    return super.query({ text, name: names.get(text) }, ...rest);
  }
}

export const preparingPg = { ...pg, Client };
