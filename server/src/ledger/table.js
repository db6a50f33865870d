import { setFieldsIfLater } from './order.js';

/** Also stamps the last "free" report, which clears the bills before it whatever is reported next. */
export const applyTableEvent = (table, event) =>
  setFieldsIfLater(table, event, event.data.state === 'free' ? { ...event.data, freed: true } : event.data);

const earliest = (instants) => (instants.length ? Math.min(...instants) : null);

/**
 * A table's state from its last report (`{ state, at }`, if any), its open bills, when a bill last left it
 * and when it was last reported free. `bills` in the result are those that still hold the table.
 */
export function tableState({ report, openBills, lastLeftAt, lastFreedAt }) {
  const bills = openBills.filter((bill) => !(lastFreedAt > bill.lastEventAt));
  const reported = report && !(lastLeftAt > report.at) ? report.state : null;
  const seatings = bills.map((bill) => bill.openedAt);
  if (reported === 'occupied') seatings.push(report.at);
  return { state: bills.length ? 'occupied' : (reported ?? 'free'), seatedAt: earliest(seatings), bills };
}
