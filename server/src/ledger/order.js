/** The stored event types. Their position breaks a tie between events of one moment. */
const EVENT_TYPES = [
  'bill_opened',
  'bill_reopened',
  'discount_requested',
  'dish_removed',
  'bill_updated',
  'bill_paid',
  'bill_refunded',
  'bill_merged',
  'bill_deleted',
  'expense_recorded',
  'cash_moved',
  'cash_reported',
  'write_off',
  'stock_updated',
  'table_updated',
  'shift_started',
  'shift_ended',
  'day_closed',
];

/** Sorts events as they take effect: by time, sequence, type, then id by code unit. */
export const byEffect = (a, b) =>
  a.at - b.at ||
  a.sequence - b.sequence ||
  EVENT_TYPES.indexOf(a.type) - EVENT_TYPES.indexOf(b.type) ||
  (a.id > b.id) - (a.id < b.id);

export const inOrder = (events) => events.toSorted(byEffect);

/** A record's fields after events in order: the latest value sent for each. */
export const latestFields = (events) =>
  events.reduce((fields, event) => Object.assign(fields, event.data), {});

/**
 * The same rule for a record with an endless history, whose events come in any order.
 * `record.stamps` remembers which event set each field, so that no earlier event has to be read.
 */
export function setFieldsIfLater(record, { at, sequence, type, id }, fields) {
  const stamp = { at, sequence, type, id };
  const next = { ...record, stamps: { ...record.stamps } };
  for (const [field, value] of Object.entries(fields)) {
    const isSettled = field === 'id' || (next.stamps[field] && byEffect(next.stamps[field], stamp) > 0);
    if (isSettled) continue;
    next[field] = value;
    next.stamps[field] = stamp;
  }
  return next;
}
