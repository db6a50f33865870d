import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@tillsight/core/limits';
import { decimal, sum } from '@tillsight/core/money';
import groupBy from 'lodash-es/groupBy.js';
import { insertInto, updateIn, upsertInto } from '../../db/bulkWriter.js';
import { mutedBy } from '../../ledger/muting.js';
import { byEffect } from '../../ledger/order.js';
import { keyOf } from './filing.js';

const MAIL_UNREAD_AFTER_MS = 5 * MINUTE_MS;

const ADD_ALERT = insertInto('Alert');
const CORRECT_BILL_ALERT = updateIn('Alert', ['occurredAt', 'date', 'details', 'amount']);
// A write-off's amount is fixed on arrival.
const CORRECT_WRITE_OFF = updateIn('Alert', ['occurredAt', 'date']);
const ADD_TO_WRITE_OFF_TOTAL = upsertInto('WriteOffTotal', (column) => `t.${column} + excluded.${column}`);

const factsOf = ({ restaurant, event, amount, details }) => ({
  restaurantId: restaurant.id,
  eventId: event.id,
  occurredAt: event.at,
  date: restaurant.calendar.dayOf(event.at),
  amount,
  details,
});

function addAlert(filing, alert, settings) {
  const { restaurant, event, refId } = alert;
  const { now } = filing;
  const reason = mutedBy(alert, settings, { now, localTime: restaurant.calendar.clockTimeOf(now) });
  const isPushed = !reason && filing.canPush;
  const { staffName, answerWithinSeconds } = event.data;
  restaurant.unreadAlerts += 1;
  restaurant.lastAlertSeq += 1;
  filing.hasPushDue ||= isPushed;
  filing.add(ADD_ALERT, {
    ...factsOf(alert),
    id: randomUUID(),
    seq: restaurant.lastAlertSeq,
    type: event.type,
    staffName,
    refId,
    receivedAt: now,
    mutedBy: reason,
    read: false,
    answerBy: answerWithinSeconds && event.at + answerWithinSeconds * 1000,
    pushTries: 0,
    pushDueAt: isPushed ? now : null,
    mailDueAt: !reason && filing.canMail ? now + MAIL_UNREAD_AFTER_MS : null,
  });
}

function addToWriteOffTotals(filing, writeOffs) {
  for (const alerts of Object.values(
    groupBy(writeOffs, ({ restaurant, refId }) => keyOf(restaurant, refId)),
  )) {
    filing.add(ADD_TO_WRITE_OFF_TOTAL, {
      restaurantId: alerts[0].restaurant.id,
      productId: alerts[0].refId,
      count: alerts.length,
      unpriced: alerts.filter(({ amount }) => amount === null).length,
      qty: sum(alerts.map(({ event }) => event.data.qty)),
      amount: sum(alerts.map(({ amount }) => decimal(amount ?? 0).abs())),
    });
  }
}

/** Adds the alerts that the filers raised, and corrects earlier ones that late events have told us more about. */
export async function fileAlerts(filing) {
  const arriving = [];
  for (const alert of filing.alerts) {
    if (alert.isFresh && !filing.isRefiling) arriving.push(alert);
    else
      filing.add(alert.event.type === 'write_off' ? CORRECT_WRITE_OFF : CORRECT_BILL_ALERT, factsOf(alert));
  }
  const restaurants = [...new Set(arriving.map(({ restaurant }) => restaurant))];
  const settings = await filing.lookUp(
    restaurants.map((restaurant) => ({ restaurant })),
    'SELECT * FROM alert_settings WHERE restaurant_id = k.restaurant_id',
  );
  for (const alert of arriving.sort((a, b) => byEffect(a.event, b.event))) {
    addAlert(filing, alert, settings[restaurants.indexOf(alert.restaurant)][0]);
  }
  addToWriteOffTotals(
    filing,
    arriving.filter(({ event }) => event.type === 'write_off'),
  );
}
