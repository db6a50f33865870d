import { amountText } from '@tillsight/core/money';
import { addToDate } from '@tillsight/core/periods';
import { orNotFound } from '../errors.js';

const present = (settings) => ({
  restaurantId: settings.restaurantId,
  enabled: settings.enabled,
  discountThresholdPct: settings.discountThresholdPct,
  writeOffThreshold: amountText(settings.writeOffThreshold),
  quietStart: settings.quietStart,
  quietEnd: settings.quietEnd,
  mailUnreadAlerts: settings.mailUnreadAlerts,
  mailSilence: settings.mailSilence,
  summaryHour: settings.summaryHour,
});

/** The daily summary's times around now, `{ date, at }` in order. A clock change neither skips nor repeats one. */
export function summarySlots({ calendar, now }, hour) {
  const localDate = calendar.timeText(now).slice(0, 10);
  return [-1, 0, 1]
    .map((days) => addToDate(localDate, days))
    .map((date) => ({ date, at: calendar.atHour(date, hour) }));
}

export const nextSummaryAt = (restaurant, hour) =>
  hour === null ? null : summarySlots(restaurant, hour).find(({ at }) => at > restaurant.now).at;

export async function rescheduleSummary({ db }, restaurant, transaction) {
  const { summaryHour } = await db.AlertSettings.findByPk(restaurant.id, { transaction });
  const summaryDueAt = nextSummaryAt(restaurant, summaryHour);
  await db.AlertSettings.update({ summaryDueAt }, { where: { restaurantId: restaurant.id }, transaction });
}

export const readSettings = async ({ db }, { id }) =>
  present(orNotFound(await db.AlertSettings.findByPk(id)));

export async function changeSettings(context, restaurant, changes) {
  const { db, feed } = context;
  await db.transaction(async (transaction) => {
    const before = orNotFound(await db.AlertSettings.findByPk(restaurant.id, { lock: true, transaction }));
    const values = { ...changes, enabled: { ...before.enabled, ...changes.enabled } };
    await db.AlertSettings.update(values, { where: { restaurantId: restaurant.id }, transaction });
    if (changes.summaryHour !== undefined) await rescheduleSummary(context, restaurant, transaction);
  });
  feed.changed(restaurant);
  return readSettings(context, restaurant);
}
