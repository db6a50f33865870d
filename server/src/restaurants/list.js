import { amountText } from '@tillsight/core/money';
import { isSmallHours, presentHours } from '../reports/figures.js';
import { slicePage } from '../reports/paging.js';
import { presentRestaurant, restaurantView } from './view.js';

/** Restaurants as the list's cards show them. */
async function withCardFigures(db, restaurants) {
  const figures = await db.select(
    `SELECT today.revenue, today.hourly::text[], yesterday.revenue AS revenue_yesterday,
       (SELECT count(*)::integer FROM dining_tables WHERE restaurant_id = k.id AND removed IS NOT TRUE) AS table_count
     FROM unnest($ids::uuid[], $dates::date[]) WITH ORDINALITY AS k(id, date, nth)
     LEFT JOIN daily_summaries today ON (today.restaurant_id, today.date) = (k.id, k.date)
     LEFT JOIN daily_summaries yesterday ON (yesterday.restaurant_id, yesterday.date) = (k.id, k.date - 1)
     ORDER BY nth`,
    {
      ids: restaurants.map(({ id }) => id),
      dates: restaurants.map(({ today }) => today),
    },
  );
  return restaurants.map((restaurant, index) => {
    const { revenue, hourly, revenueYesterday, tableCount } = figures[index];
    return {
      ...presentRestaurant(restaurant),
      tableCount,
      revenueToday: amountText(revenue ?? 0),
      revenueYesterday: isSmallHours(restaurant) ? amountText(revenueYesterday ?? 0) : null,
      hourly: presentHours(hourly),
    };
  });
}

export const readRestaurant = async ({ db }, restaurant) => (await withCardFigures(db, [restaurant]))[0];

export async function listRestaurants(context, ownerId, query) {
  const rows = await context.db.Restaurant.findAll({ where: { ownerId }, order: ['createdAt', 'id'] });
  const { items, nextCursor } = slicePage(rows, query);
  return {
    items: await withCardFigures(
      context.db,
      items.map((row) => restaurantView(context, row)),
    ),
    nextCursor,
  };
}

/** The little that every screen needs of all an owner's restaurants: names, badges, and whether an alert is new. */
export const readInbox = async ({ db }, ownerId) => ({
  restaurants: await db.Restaurant.findAll({
    attributes: ['id', 'name', 'currency', 'unreadAlerts', 'lastAlertSeq'],
    where: { ownerId },
    order: ['createdAt', 'id'],
  }),
});
