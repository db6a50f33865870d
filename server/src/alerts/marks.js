// What the owner does to alerts: read marks and notes.
import { Op } from 'sequelize';
import { findAlert, readAlert } from './detail.js';

// The restaurant's row holds the unread count. It is locked first, as intake does, so that the two can't deadlock.
async function setRead({ db }, { id: restaurantId }, where, read) {
  await db.transaction(async (transaction) => {
    await db.Restaurant.findByPk(restaurantId, {
      attributes: ['id'],
      lock: transaction.LOCK.NO_KEY_UPDATE,
      transaction,
    });
    const [count] = await db.Alert.update(
      { read, mailDueAt: null },
      { where: { ...where, restaurantId, read: !read }, transaction },
    );
    await db.Restaurant.increment(
      { unreadAlerts: read ? -count : count },
      { where: { id: restaurantId }, transaction },
    );
  });
}

export async function changeAlert(context, restaurant, alertId, { read, note, opened }) {
  const { db, feed } = context;
  const { id } = await findAlert(restaurant, alertId);
  if (read !== undefined) await setRead(context, restaurant, { id }, read);
  if (opened) await db.Alert.update({ mailDueAt: null }, { where: { id } });
  if (note !== undefined) {
    const values = note?.trim() ? { note, noteSavedAt: restaurant.now } : { note: null, noteSavedAt: null };
    await db.Alert.update(values, { where: { id } });
  }
  feed.changed(restaurant);
  return readAlert(restaurant, id);
}

/** Touches only the alerts that had arrived when the owner asked, however long the request was queued. */
export async function markAllRead(context, restaurant, { upToSeq }) {
  await setRead(context, restaurant, { seq: { [Op.lte]: upToSeq } }, true);
  context.feed.changed(restaurant);
}
