import { insertMissingInto, upsertInto } from '../../db/bulkWriter.js';
import { applyTableEvent } from '../../ledger/table.js';
import { withRows } from './records.js';

const SAVE_TABLE = upsertInto('DiningTable');
const ENSURE_TABLE = insertMissingInto('DiningTable');

/** A table's row holds only what was reported. Its state also depends on bills, and is worked out when read. */
export async function fileTables(filing, records) {
  const blank = ({ restaurant, id }) => ({ restaurantId: restaurant.id, id, stamps: {} });
  const isReported = ({ fresh }) => fresh.length > 0;
  for (const record of records) if (!isReported(record)) filing.add(ENSURE_TABLE, blank(record));
  for (const record of await withRows(filing, 'dining_tables', records.filter(isReported))) {
    filing.add(SAVE_TABLE, record.fresh.reduce(applyTableEvent, record.row ?? blank(record)));
  }
}
