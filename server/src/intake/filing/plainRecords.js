// Records that depend on their own few events and on nothing else.
import { upsertInto } from '../../db/bulkWriter.js';
import { expenseContribution } from '../../ledger/day.js';
import { latestFields } from '../../ledger/order.js';
import { foldShift } from '../../ledger/shift.js';
import { withEvents } from './records.js';

const SAVE_EXPENSE = upsertInto('Expense');
const SAVE_SHIFT = upsertInto('Shift');
const SAVE_CLOSING = upsertInto('DayClosing');

function foldExpense(events, calendar) {
  if (events.length === 0) return null;
  const [fields, { at }] = [latestFields(events), events[0]];
  return { ...fields, at, date: fields.date ?? calendar.dayOf(at) };
}

export async function fileExpenses(filing, records) {
  for (const { restaurant, stored, events } of await withEvents(filing, 'expense', records)) {
    const [before, after] = [stored, events].map((list) => foldExpense(list, restaurant.calendar));
    filing.days.replace(restaurant, expenseContribution(before), expenseContribution(after));
    filing.add(SAVE_EXPENSE, { ...after, restaurantId: restaurant.id });
  }
}

export async function fileShifts(filing, records) {
  for (const { restaurant, events } of await withEvents(filing, 'shift', records)) {
    const shift = foldShift(events);
    if (shift) filing.add(SAVE_SHIFT, { ...shift, restaurantId: restaurant.id });
  }
}

export async function fileClosings(filing, records) {
  for (const { restaurant, events } of await withEvents(filing, 'day', records)) {
    filing.add(SAVE_CLOSING, { ...latestFields(events), restaurantId: restaurant.id });
  }
}
