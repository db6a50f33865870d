import { alertSummary, alertTitle } from './alertWording.js';
import { formatMoney } from './money.js';
import { dotted } from './text.js';

const MOST_ANNOUNCED_SINGLY = 3;

const about = (restaurant) => ({ restaurantId: restaurant.id, restaurantName: restaurant.name });

/**
 * What to tell the owner of one restaurant's alerts that are due together: a notice for each, or one for them all.
 * A notice is `{ id, restaurantId, restaurantName, title, body, alertIds, receivedAt }`. That of a single alert
 * also has the alert's own fields.
 */
export function noticesFor(restaurant, alerts) {
  if (alerts.length <= MOST_ANNOUNCED_SINGLY) {
    return alerts.map((alert) => ({
      ...alert,
      ...about(restaurant),
      title: alertTitle(alert),
      body: dotted(
        restaurant.name,
        alert.amount && formatMoney(alert.amount, restaurant.currency),
        alertSummary(alert),
      ),
      alertIds: [alert.id],
    }));
  }
  const [newest, second] = [...alerts].sort((a, b) => b.seq - a.seq);
  return [
    {
      ...about(restaurant),
      id: newest.id,
      title: `${alerts.length} alerts at ${restaurant.name}`,
      body: `${alertTitle(newest)}, ${alertTitle(second)} and ${alerts.length - 2} more`,
      alertIds: alerts.map(({ id }) => id),
      receivedAt: newest.receivedAt,
    },
  ];
}

export const testNotice = (restaurant, id, receivedAt) => ({
  ...about(restaurant),
  id,
  title: 'Test notification',
  body: `Alerts from ${restaurant.name} will reach you like this.`,
  alertIds: [],
  receivedAt,
});
