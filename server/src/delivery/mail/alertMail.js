// With no push vendor, this is how an alert reaches an owner whose app is closed.
import { alertSummary, alertTitle } from '@tillsight/core/alertWording';
import { HOUR_MS, MINUTE_MS } from '@tillsight/core/limits';
import { formatMoney } from '@tillsight/core/money';
import { formatDate } from '@tillsight/core/periods';
import { counted, dotted } from '@tillsight/core/text';
import { findAlerts } from '../../alerts/list.js';
import { forEachDue, mailableRestaurant } from './due.js';

const ALERTS_LISTED = 15;

const WITH_DUE_ALERTS = 'id IN (SELECT restaurant_id FROM alerts WHERE mail_due_at <= $now)';

/** The rows of a letter for these alerts, each with its link. */
export function alertRows(restaurant, alerts) {
  const rows = alerts.slice(0, ALERTS_LISTED).map((alert) => ({
    label: alertTitle(alert),
    detail: dotted(
      formatDate(alert.occurredAt.slice(0, 16), 'D MMM, HH:mm'),
      alertSummary(alert),
      alert.mutedBy === 'quiet_hours' && 'in quiet hours',
    ),
    value: alert.amount && formatMoney(alert.amount, restaurant.currency),
    url: restaurant.linkTo(`alerts?alertId=${alert.id}`),
  }));
  const unlisted = alerts.length - rows.length;
  return unlisted ? [...rows, { label: `And ${unlisted} more`, url: restaurant.linkTo('alerts') }] : rows;
}

function letterOf(groups) {
  const alerts = groups.flatMap((group) => group.alerts);
  const place = groups.length === 1 ? groups[0].restaurant.name : counted(groups.length, 'restaurant');
  return {
    heading: `${alerts.length === 1 ? alertTitle(alerts[0]) : counted(alerts.length, 'unread alert')} at ${place}`,
    intro: `You haven’t opened ${alerts.length === 1 ? 'this alert' : 'these alerts'} in Tillsight yet.`,
    sections: groups.map((group) => ({
      title: group.restaurant.name,
      rows: alertRows(group.restaurant, group.alerts),
    })),
    footer: 'You get at most one of these an hour. You can turn them off in each restaurant’s Settings.',
  };
}

async function mailOwner(context, owner) {
  const { clock, db, mailer } = context;
  const now = new Date(clock.now());
  const settle = (alerts) =>
    db.Alert.update({ mailDueAt: null }, { where: { id: alerts.map(({ id }) => id) } });
  const ids = await db.select(
    `SELECT id FROM restaurants WHERE owner_id = $id AND ${WITH_DUE_ALERTS} ORDER BY created_at`,
    { id: owner.id, now },
  );

  const groups = [];
  for (const { id } of ids) {
    const restaurant = await mailableRestaurant(context, id);
    if (!restaurant) continue;
    const alerts = await findAlerts(restaurant, 'mail_due_at <= $now', { now });
    if (!restaurant.address || !restaurant.mailUnreadAlerts) await settle(alerts);
    else if (!restaurant.isQuiet && alerts.length) groups.push({ restaurant, alerts });
  }
  if (groups.length === 0) return clock.now() + MINUTE_MS / 2;

  await mailer.send(owner.email, letterOf(groups));
  await settle(groups.flatMap(({ alerts }) => alerts));
  return clock.now() + HOUR_MS;
}

export const sendDueAlertMail = (context) =>
  forEachDue(
    context,
    {
      table: 'owners',
      key: 'id',
      column: 'alert_mail_after',
      where: `id IN (SELECT owner_id FROM restaurants WHERE ${WITH_DUE_ALERTS})`,
    },
    (owner) => mailOwner(context, owner),
  );
