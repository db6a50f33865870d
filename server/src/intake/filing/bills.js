import { searchKey } from '@tillsight/core/text';
import { deleteFrom, insertInto, upsertInto } from '../../db/bulkWriter.js';
import { billAlerts } from '../../ledger/alert.js';
import { billSteps, finalBill, tablesLeft } from '../../ledger/bill.js';
import { costOfBill, takesProductCost } from '../../ledger/cost.js';
import { billContribution } from '../../ledger/day.js';
import { cashTaken } from '../../ledger/payment.js';
import { inSlices } from '../inSlices.js';
import { loadCosts } from './costs.js';
import { withEvents } from './records.js';

const SAVE_BILL = upsertInto('Bill');
const SAVE_LINE = upsertInto('BillLine');
const DELETE_LINE = deleteFrom('BillLine');
const ADD_DEPARTURE = insertInto('TableDeparture');
const DELETE_DEPARTURE = deleteFrom('TableDeparture');

function costNeeds(restaurant, bill) {
  if (bill?.status !== 'paid') return [];
  return bill.lines
    .filter(takesProductCost)
    .map(({ productId }) => ({ restaurant, id: productId, at: bill.closedAt }));
}

const priced = (restaurant, bill, costOf) =>
  bill &&
  Object.assign(
    bill,
    costOfBill(bill, (productId, at) => costOf(restaurant, productId, at)),
  );

function saveBill(filing, restaurant, bill) {
  const listedAt = bill.closedAt ?? bill.openedAt;
  filing.add(
    SAVE_BILL,
    Object.assign({}, bill, {
      restaurantId: restaurant.id,
      cashTaken: cashTaken(bill),
      lines: undefined,
      lineCount: bill.lines.length,
      listedAt,
      date: restaurant.calendar.dayOf(listedAt),
      searchKey: `${searchKey(bill.number ?? '')}\n${searchKey(bill.waiterName ?? '')}`,
    }),
  );
}

function saveLines(filing, restaurantId, before, { id: billId, lines, status, closedAt }) {
  if (before?.lines === lines && !lines.some(takesProductCost)) return;
  lines.forEach((line, position) => {
    const { id: lineId, dishName, qty, price, discountPct, amount, productId } = line;
    const costedAt = status === 'paid' && takesProductCost(line) ? closedAt : undefined;
    const removed = line.removed ?? false;
    filing.add(SAVE_LINE, {
      restaurantId,
      billId,
      position,
      lineId,
      dishName,
      qty,
      price,
      discountPct,
      amount,
      removed,
      productId,
      costedAt,
    });
  });
  for (let position = lines.length; position < before?.lines.length; position += 1) {
    filing.add(DELETE_LINE, { restaurantId, billId, position });
  }
}

function saveDepartures(filing, restaurantId, billId, before, after) {
  const writeDifference = (write, these, others) => {
    for (const [tableId, at] of these)
      if (others.get(tableId) !== at) filing.add(write, { restaurantId, tableId, at, billId });
  };
  writeDifference(DELETE_DEPARTURE, before, after);
  writeDifference(ADD_DEPARTURE, after, before);
}

/**
 * Folds each bill without and with its fresh events, and writes the difference.
 * Gives the bills that became deleted or stopped being so.
 */
export async function fileBills(filing, records, freshEvents) {
  const needs = [];
  const folds = await inSlices(await withEvents(filing, 'bill', records), (record) => {
    const { restaurant, stored, events } = record;
    const [oldSteps, steps] = [stored, events].map((list) => billSteps(list, restaurant.calendar));
    needs.push(...costNeeds(restaurant, finalBill(oldSteps)), ...costNeeds(restaurant, finalBill(steps)));
    return { record, oldSteps, steps };
  });
  const costs = await loadCosts(filing, needs, freshEvents);

  const flipped = [];
  await inSlices(folds, ({ record, oldSteps, steps }) => {
    const { restaurant, id, fresh } = record;
    for (const alert of billAlerts(steps)) {
      filing.alerts.push({ ...alert, restaurant, refId: id, isFresh: fresh.includes(alert.event) });
    }
    const before = priced(restaurant, finalBill(oldSteps), costs.before);
    const after = priced(restaurant, finalBill(steps), costs.after);
    if (!after) return;
    filing.days.replace(restaurant, billContribution(before), billContribution(after));
    saveBill(filing, restaurant, after);
    saveLines(filing, restaurant.id, before, after);
    saveDepartures(filing, restaurant.id, id, tablesLeft(oldSteps), tablesLeft(steps));
    if ((before?.status === 'deleted') !== (after.status === 'deleted')) flipped.push(record);
  });
  return flipped;
}
