import { ALERT_TYPES } from '@tillsight/core/alertWording';
import {
  clockTimeField,
  discountThresholdField,
  noteField,
  writeOffThresholdField,
} from '@tillsight/core/fields';
import { z } from 'zod';
import { decide } from '../../alerts/decisions.js';
import { readAlert } from '../../alerts/detail.js';
import { listLatestAlerts } from '../../alerts/latest.js';
import { alertPage, listAlerts, listNewAlerts } from '../../alerts/list.js';
import { changeAlert, markAllRead } from '../../alerts/marks.js';
import { changeSettings, readSettings } from '../../alerts/settings.js';
import { sendTestPush } from '../../delivery/push.js';
import { choiceQuery } from '../queries.js';

const flag = z.boolean('Send true or false.').optional();
const alertSeq = z.int32('Give an alert’s seq, a whole number.').min(0);

export const alertRoutes = [
  {
    route: 'GET /latest-alerts',
    summary: 'The newest alerts of all the owner’s restaurants',
    handle: (context, { session }) => listLatestAlerts(context, session.ownerId),
  },
  {
    route: 'GET /restaurants/:restaurantId/alerts',
    summary: 'Alerts, newest first',
    query: z.object({
      type: choiceQuery(ALERT_TYPES).optional(),
      unread: z.stringbool('Give true or false.').optional(),
      productId: z.string('Give one product id.').optional(),
      ...alertPage,
    }),
    handle: (_, { restaurant, query }) => listAlerts(restaurant, query),
  },
  {
    route: 'GET /restaurants/:restaurantId/new-alerts',
    summary: 'Unread alerts that notify, of those that arrived after a seq',
    query: z.object({ afterSeq: z.preprocess(Number, alertSeq) }),
    handle: (_, { restaurant, query }) => listNewAlerts(restaurant, query),
  },
  {
    route: 'POST /restaurants/:restaurantId/read-marks',
    summary: 'Mark as read every alert up to a seq',
    status: 204,
    body: z.object({ upToSeq: alertSeq }),
    handle: (context, { restaurant, body }) => markAllRead(context, restaurant, body),
  },
  {
    route: 'GET /restaurants/:restaurantId/alerts/:alertId',
    summary: 'An alert, with what led to it',
    handle: (_, { restaurant, params }) => readAlert(restaurant, params.alertId),
  },
  {
    route: 'PATCH /restaurants/:restaurantId/alerts/:alertId',
    summary: 'Set an alert’s read mark or note. `opened` stops it from being mailed',
    body: z.object({ read: flag, note: noteField.nullish(), opened: flag }),
    handle: (context, { restaurant, params, body }) => changeAlert(context, restaurant, params.alertId, body),
  },
  {
    route: 'PUT /restaurants/:restaurantId/alerts/:alertId/decision',
    summary: 'Answer a discount request',
    body: z.object({ decision: choiceQuery(['approved', 'declined']) }),
    handle: (context, { restaurant, params, body }) =>
      decide(context, restaurant, params.alertId, body.decision),
  },
  {
    route: 'GET /restaurants/:restaurantId/settings',
    summary: 'A restaurant’s alert and mail settings',
    handle: (context, { restaurant }) => readSettings(context, restaurant),
  },
  {
    route: 'PATCH /restaurants/:restaurantId/settings',
    summary: 'Change some of those settings',
    body: z
      .object({
        enabled: z.object(
          Object.fromEntries(ALERT_TYPES.map((type) => [type, flag])),
          'Send true or false for each alert type.',
        ),
        discountThresholdPct: discountThresholdField,
        writeOffThreshold: writeOffThresholdField,
        quietStart: clockTimeField.nullable(),
        quietEnd: clockTimeField.nullable(),
        mailUnreadAlerts: flag,
        mailSilence: flag,
        summaryHour: z.int('Send an hour from 0 to 23, or null.').min(0).max(23).nullable(),
      })
      .partial(),
    handle: (context, { restaurant, body }) => changeSettings(context, restaurant, body),
  },
  {
    route: 'POST /restaurants/:restaurantId/test-notification',
    summary: 'Send a test notification',
    handle: (context, { restaurant }) => sendTestPush(context, restaurant),
  },
];
