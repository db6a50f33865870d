import { MINUTE_MS } from '@tillsight/core/limits';
import { formatMoney } from '@tillsight/core/money';
import { counted } from '@tillsight/core/text';
import { openBillsOf } from '../../reports/dashboard.js';
import { rolesOnDuty } from '../../reports/shifts.js';
import { forEachDue, mailableRestaurant } from './due.js';

/** Only the next event sets the time again, so one silence gives one notice. */
export const sendDueSilenceNotices = (context) =>
  forEachDue(context, { table: 'restaurants', key: 'id', column: 'silence_due_at' }, async ({ id }) => {
    const restaurant = await mailableRestaurant(context, id);
    if (!restaurant?.address || !restaurant.mailSilence) return null;
    const openBills = await openBillsOf(restaurant);
    if (openBills.count === 0 || (await rolesOnDuty(restaurant)).length === 0) return null;
    if (restaurant.isQuiet) return restaurant.now + MINUTE_MS / 2;

    const { name, calendar, currency, lastEventAt } = restaurant;
    await context.mailer.send(restaurant.address, {
      heading: `The till at ${name} has gone silent`,
      intro:
        `Nothing has arrived since ${calendar.clockTimeOf(lastEventAt)}, with staff on duty and ` +
        `${counted(openBills.count, 'open bill')} worth ${formatMoney(openBills.value, currency)}. ` +
        'The till may be off, or the restaurant’s internet may be down.',
      action: { label: 'Check the connection', url: restaurant.linkTo('connection') },
      footer:
        'You won’t hear of this again until the till has recovered. You can turn this notice off in Settings.',
    });
    return null;
  });
