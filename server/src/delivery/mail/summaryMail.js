import { missingCostsNote, registerName } from '@tillsight/core/figureWording';
import { formatMoney } from '@tillsight/core/money';
import { addToDate, formatDate } from '@tillsight/core/periods';
import { counted, dotted } from '@tillsight/core/text';
import { findAlerts } from '../../alerts/list.js';
import { nextSummaryAt, summarySlots } from '../../alerts/settings.js';
import { cashCountsOn } from '../../reports/cash.js';
import { comparePeriods, presentPeriod } from '../../reports/figures.js';
import { lowStock } from '../../reports/products.js';
import { alertRows } from './alertMail.js';
import { forEachDue, mailableRestaurant } from './due.js';

const LOW_PRODUCTS_LISTED = 10;

async function letterOf(restaurant, date) {
  const money = (amount) => formatMoney(amount, restaurant.currency);
  const day = presentPeriod(await comparePeriods(restaurant, 'day', date));
  const differences = (await cashCountsOn(restaurant, date)).filter(
    ({ difference }) => Number(difference) !== 0,
  );
  const alerts = await findAlerts(restaurant, 'date = $date', { date });
  const low = await lowStock(restaurant, LOW_PRODUCTS_LISTED);

  const { previous } = day;
  const against = (figure) =>
    `against ${figure} last ${formatDate(date, 'dddd')}${previous.until ? ` by ${previous.until.time}` : ''}`;
  const sections = [
    {
      title: 'Figures',
      rows: [
        { label: 'Revenue', value: money(day.revenue), detail: against(money(previous.revenue)) },
        {
          label: 'Profit',
          value: money(day.profit),
          detail: dotted(against(money(previous.profit)), missingCostsNote(day)),
        },
        { label: 'Paid bills', value: String(day.paidBills), detail: against(previous.paidBills) },
      ],
    },
    {
      title: 'Cash differences',
      rows: differences.map((count) => ({
        label: `${registerName(count.registerId)} at ${count.occurredAt.slice(11, 16)}`,
        detail: dotted(
          `counted ${money(count.amount)}`,
          `expected ${money(count.expected)}`,
          count.staffName,
        ),
        value: money(count.difference),
      })),
    },
    { title: counted(alerts.length, 'alert'), rows: alertRows(restaurant, alerts) },
    {
      title: `${counted(low.count, 'product')} low now`,
      rows: low.products.map(({ name, quantity, unit, minLevel }) => ({
        label: name,
        detail: `minimum ${minLevel}`,
        value: `${quantity} ${unit ?? ''}`.trim(),
      })),
    },
  ];
  return {
    heading: `${restaurant.name}, ${formatDate(date, 'dddd D MMMM')}`,
    intro: `${previous.until ? 'So far, the day has' : 'The day'} brought ${money(day.revenue)} and ${counted(alerts.length, 'alert')}.`,
    sections: sections.filter(({ rows }) => rows.length > 0),
    action: { label: 'Open this day', url: restaurant.linkTo(`dashboard?date=${date}`) },
    footer: 'You can change the hour of this summary, or turn it off, in Settings.',
  };
}

export const sendDueSummaries = (context) =>
  forEachDue(
    context,
    { table: 'alert_settings', key: 'restaurant_id', column: 'summary_due_at' },
    async ({ restaurantId }) => {
      const restaurant = await mailableRestaurant(context, restaurantId);
      if (restaurant?.summaryHour == null) return null;
      const { address, now, summaryHour, summarySentFor } = restaurant;
      // A morning summary tells of the day before, and a later one of the day so far.
      const date = addToDate(
        summarySlots(restaurant, summaryHour).findLast(({ at }) => at <= now).date,
        summaryHour < 12 ? -1 : 0,
      );
      if (address && date !== summarySentFor) {
        await context.mailer.send(address, await letterOf(restaurant, date));
        await context.db.AlertSettings.update({ summarySentFor: date }, { where: { restaurantId } });
      }
      return nextSummaryAt(restaurant, summaryHour);
    },
  );
