import { amountText } from '@tillsight/core/money';
import { orNotFound } from '../errors.js';
import { billHistory } from '../reports/billHistory.js';
import { wasOffTheClock } from '../reports/shifts.js';
import { isUuid } from '../restaurants/view.js';
import { findAlerts } from './list.js';

export const findAlert = async (restaurant, id) =>
  orNotFound(isUuid(id) && (await findAlerts(restaurant, 'id = $id', { id }))[0]);

async function billBehind(restaurant, id) {
  const [[bill], history] = await Promise.all([
    restaurant.select(
      'SELECT id, number, waiter_name, total, date FROM bills WHERE (id, restaurant_id) = ($id, $restaurantId)',
      { id },
    ),
    billHistory(restaurant, id),
  ]);
  return { bill: bill ? { ...bill, total: amountText(bill.total) } : null, history };
}

/** An alert with what led to it. `bill` is `null` until the bill has been received. */
export async function readAlert(restaurant, id) {
  const alert = await findAlert(restaurant, id);
  const [behind, isOffTheClock] = await Promise.all([
    alert.type === 'write_off' ? { bill: null, history: [] } : billBehind(restaurant, alert.refId),
    alert.staffName && wasOffTheClock(restaurant, alert.staffName, alert.occurredAt),
  ]);
  return { ...alert, ...behind, flags: isOffTheClock ? [...alert.flags, 'not_clocked_in'] : alert.flags };
}
