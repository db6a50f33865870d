import { upsertInto } from '../../db/bulkWriter.js';
import { refundContribution } from '../../ledger/day.js';
import { latestFields } from '../../ledger/order.js';
import { withEvents, withRows } from './records.js';

const SAVE_REFUND = upsertInto('Refund');

export async function fileRefunds(filing, records) {
  if (records.length === 0) return;
  // A refund is void while its bill is deleted, so the bills of this batch are written first.
  await filing.flush();
  const refunds = await withRows(filing, 'refunds', await withEvents(filing, 'refund', records));
  const bills = await filing.lookUp(
    refunds.map(({ restaurant, events }) => ({ restaurant, id: latestFields(events).billId })),
    'SELECT status FROM bills WHERE (id, restaurant_id) = (k.id, k.restaurant_id)',
  );
  refunds.forEach(({ restaurant, events, row }, index) => {
    const { at } = events[0];
    const refund = { ...latestFields(events), at, voided: bills[index][0]?.status === 'deleted' };
    filing.days.replace(restaurant, refundContribution(row), refundContribution(refund));
    filing.add(SAVE_REFUND, { ...refund, restaurantId: restaurant.id, date: restaurant.calendar.dayOf(at) });
  });
}
