import { MINUTE_MS } from '@tillsight/core/limits';
import { amountText, sum } from '@tillsight/core/money';
import groupBy from 'lodash-es/groupBy.js';
import { tableState } from '../ledger/table.js';

const NO_BILL_AFTER_MS = 20 * MINUTE_MS;

const natural = new Intl.Collator('en', { numeric: true }).compare;

/** What an owner calls a table: "Terrace 2" as it is, and "7" as "Table 7". */
export function tableName(id, label) {
  if (id == null) return null;
  const name = label ?? id;
  return /\p{L}{3}|[^\p{ASCII}]/u.test(name) ? name : `Table ${name}`;
}

/** SQL for the label of the table that `idSql` names. */
export const tableLabelSql = (idSql) =>
  `(SELECT label FROM dining_tables t WHERE (t.restaurant_id, t.id) = ($restaurantId, ${idSql})) AS table_label`;

export async function tableNamesOf(restaurant) {
  const rows = await restaurant.select(
    'SELECT id, label FROM dining_tables WHERE restaurant_id = $restaurantId',
  );
  return new Map(rows.map(({ id, label }) => [id, tableName(id, label)]));
}

/** Every table with its state now. */
export async function readTables(restaurant) {
  const [tables, openBills] = await Promise.all([
    restaurant.select(
      `SELECT id, label, area, seats, state, (stamps #>> '{state,at}')::float AS reported_at,
         (stamps #>> '{freed,at}')::float AS last_freed_at,
         (SELECT at FROM table_departures d WHERE (d.restaurant_id, d.table_id) = (t.restaurant_id, t.id)
          ORDER BY at DESC LIMIT 1) AS last_left_at
       FROM dining_tables t WHERE restaurant_id = $restaurantId AND removed IS NOT TRUE`,
    ),
    restaurant.select(
      `SELECT id, number, table_id, waiter_name, total, opened_at, last_event_at FROM bills
       WHERE restaurant_id = $restaurantId AND status = 'open' AND table_id IS NOT NULL ORDER BY opened_at, id`,
    ),
  ]);
  const billsByTable = groupBy(openBills, ({ tableId }) => `#${tableId}`);
  return tables.map(({ state, reportedAt, lastLeftAt, lastFreedAt, ...table }) => ({
    ...table,
    ...tableState({
      report: state && { state, at: reportedAt },
      openBills: billsByTable[`#${table.id}`] ?? [],
      lastLeftAt,
      lastFreedAt,
    }),
  }));
}

/** The tables by area, in natural order (2 before 10). */
export async function listTables(restaurant) {
  const { calendar, now } = restaurant;
  const present = ({ id, label, area, seats, state, seatedAt, bills }) => ({
    id,
    restaurantId: restaurant.id,
    label: label ?? id,
    name: tableName(id, label),
    area,
    seats,
    state,
    seatedAt: calendar.timeText(seatedAt),
    awaitsBill: seatedAt !== null && bills.length === 0 && now - seatedAt >= NO_BILL_AFTER_MS,
    openBillId: bills[0]?.id ?? null,
    openTotal: bills.length ? amountText(sum(bills.map(({ total }) => total))) : null,
    openBills: bills.map((bill) => ({
      id: bill.id,
      number: bill.number,
      waiterName: bill.waiterName,
      total: amountText(bill.total),
      openedAt: calendar.timeText(bill.openedAt),
    })),
  });
  return (await readTables(restaurant))
    .map(present)
    .sort((a, b) => natural(a.area ?? '', b.area ?? '') || natural(a.name, b.name) || natural(a.id, b.id));
}
