import { MAX_RESTAURANTS } from '@tillsight/core/limits';
import { rescheduleSummary } from '../alerts/settings.js';
import { conflict, notSignedIn, orNotFound } from '../errors.js';
import { refileHistory } from '../intake/refile.js';
import { linkCodeHash, newLinkCode } from './linkCode.js';
import { readRestaurant } from './list.js';
import { restaurantView } from './view.js';

export async function createRestaurant(context, ownerId, fields) {
  const { config, clock, db, feed } = context;
  const linkCode = newLinkCode();
  const row = await db.transaction(async (transaction) => {
    if (!(await db.Owner.findByPk(ownerId, { lock: true, transaction }))) throw notSignedIn();
    if ((await db.Restaurant.count({ where: { ownerId }, transaction })) >= MAX_RESTAURANTS) {
      throw conflict('too_many_restaurants', `An account can link up to ${MAX_RESTAURANTS} restaurants.`);
    }
    const values = {
      ...fields,
      ownerId,
      linkCodeHash: linkCodeHash(config, linkCode),
      createdAt: clock.now(),
    };
    const created = await db.Restaurant.create(values, { transaction });
    await db.AlertSettings.create({ restaurantId: created.id }, { transaction });
    return created.get();
  });
  feed.changed(row);
  return { ...(await readRestaurant(context, restaurantView(context, row))), linkCode };
}

/** Waits for intake's lock on the restaurant, so that nothing is accepted on the old code after the reply. */
export async function regenerateLinkCode({ config, db, feed }, restaurant) {
  const linkCode = newLinkCode();
  const [changed] = await db.Restaurant.update(
    { linkCodeHash: linkCodeHash(config, linkCode), lastAddress: null },
    { where: { id: restaurant.id } },
  );
  feed.changed(restaurant);
  return orNotFound(changed && { linkCode });
}

export async function changeRestaurant(context, { id }, changes) {
  const { db, patientDb, feed } = context;
  const restaurant = await patientDb.transaction(async (transaction) => {
    const before = orNotFound(await db.Restaurant.findByPk(id, { lock: true, transaction }));
    const after = restaurantView(context, { ...before, ...changes });
    await db.Restaurant.update(changes, { where: { id }, transaction });
    if (after.timeZone !== before.timeZone || after.dayStartHour !== before.dayStartHour) {
      await refileHistory(context, transaction, after);
      await rescheduleSummary(context, after, transaction);
      // A wrong zone makes a right clock look off.
      await db.Restaurant.update({ tillClock: { offMs: 0 } }, { where: { id }, transaction });
    }
    return after;
  });
  feed.changed(restaurant);
  return readRestaurant(context, restaurant);
}

/** Removes every row of the restaurants that match. Their locks keep arriving events out. */
export async function eraseRestaurants(db, where, transaction) {
  const locked = await db.Restaurant.findAll({
    attributes: ['id'],
    where,
    order: ['id'],
    lock: true,
    transaction,
  });
  const ids = locked.map(({ id }) => id);
  for (const model of db.restaurantModels) await model.destroy({ where: { restaurantId: ids }, transaction });
  await db.Restaurant.destroy({ where: { id: ids }, transaction });
}

export async function deleteRestaurant({ db, patientDb, feed }, restaurant) {
  await patientDb.transaction((transaction) => eraseRestaurants(db, { id: restaurant.id }, transaction));
  feed.changed(restaurant);
}
