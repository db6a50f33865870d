import chunk from 'lodash-es/chunk.js';
import { insertInto, updateIn } from '../../db/bulkWriter.js';
import { fileAlerts } from './alerts.js';
import { fileBills } from './bills.js';
import { fileRegisters } from './cash.js';
import { touchNamedTables, touchRefundsOf, touchRepricedBills } from './knockOn.js';
import { fileClosings, fileExpenses, fileShifts } from './plainRecords.js';
import { createTouchedRecords, recordOf } from './records.js';
import { fileRefunds } from './refunds.js';
import { fileProducts, raiseWriteOffAlerts } from './stock.js';
import { fileTables } from './tables.js';

// One late cost price can reprice a year of bills, and other requests wait while a large statement is encoded.
const WRITTEN_AT_ONCE = 64;

const ADD_EVENT = insertInto('Event');
const SAVE_RESTAURANT = updateIn('Restaurant', [
  'lastEventAt',
  'lastAddress',
  'sentTypes',
  'tillClock',
  'silenceDueAt',
  'unreadAlerts',
  'lastAlertSeq',
]);

function rowOf({ restaurant, id, type, occurredAt, at, sequence, data }) {
  const [kind, recordId] = recordOf({ type, data });
  return { restaurantId: restaurant.id, id, type, kind, recordId, occurredAt, at, sequence, data };
}

/**
 * Stores new events of locked restaurants, and works out again every record that they touch.
 * A late event takes the same path as a punctual one. The events are written last, so that whatever the filers
 * read from the database is the state before them.
 */
export async function fileEvents(filing, events) {
  const records = createTouchedRecords();
  for (const event of events) {
    const [kind, recordId] = recordOf(event);
    records.touch(kind, event.restaurant, recordId).fresh.push(event);
  }
  touchNamedTables(records, events);
  await touchRepricedBills(filing, records, events);

  for (const bills of chunk(records.ofKind('bill'), WRITTEN_AT_ONCE)) {
    await filing.flush();
    await touchRefundsOf(filing, records, await fileBills(filing, bills, events));
  }
  await fileRefunds(filing, records.ofKind('refund'));
  await fileExpenses(filing, records.ofKind('expense'));
  await fileRegisters(filing, records.ofKind('register'));
  await fileProducts(filing, records.ofKind('product'));
  await fileTables(filing, records.ofKind('table'));
  await fileShifts(filing, records.ofKind('shift'));
  await fileClosings(filing, records.ofKind('day'));
  await raiseWriteOffAlerts(filing, events);
  await fileAlerts(filing);

  filing.days.writeTo(filing);
  for (const restaurant of filing.touched) filing.add(SAVE_RESTAURANT, restaurant);
  for (const part of chunk(events, WRITTEN_AT_ONCE)) {
    for (const event of part) filing.add(ADD_EVENT, rowOf(event));
    await filing.flush();
  }
  await filing.flush();
}
