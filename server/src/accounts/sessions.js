import { randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@tillsight/core/limits';
import { Op } from 'sequelize';
import { notSignedIn } from '../errors.js';
import { keyedHash } from '../secrets.js';

const IDLE_LIMIT_MS = 90 * DAY_MS;

/** A sign-in last used before this has expired. */
export const idleCutOff = (clock) => new Date(clock.now() - IDLE_LIMIT_MS);

export async function startSession({ config, clock, db }, ownerId, { mayResetUntil, transaction } = {}) {
  const token = randomBytes(32).toString('base64url');
  const tokenHash = keyedHash(config, 'session', token);
  await db.Session.create({ ownerId, tokenHash, mayResetUntil, lastUsedAt: clock.now() }, { transaction });
  return { token, ownerId };
}

export async function sessionOf({ config, clock, db }, token) {
  if (typeof token !== 'string') throw notSignedIn();
  const session = await db.Session.findOne({
    where: { tokenHash: keyedHash(config, 'session', token), lastUsedAt: { [Op.gte]: idleCutOff(clock) } },
  });
  if (!session) throw notSignedIn();
  if (clock.now() - session.lastUsedAt > HOUR_MS) {
    await db.Session.update({ lastUsedAt: clock.now() }, { where: { id: session.id } });
  }
  return session;
}

/** Ends sign-ins. Their devices go with them, and their live feeds are cut. */
export async function endSessions({ db, feed }, where, transaction) {
  const ids = (await db.Session.findAll({ attributes: ['id'], where, transaction })).map(({ id }) => id);
  await db.Session.destroy({ where: { id: ids }, transaction });
  if (transaction) transaction.afterCommit(() => feed.disconnect(ids));
  else feed.disconnect(ids);
}

export const endOtherSessions = (context, { id, ownerId }, transaction) =>
  endSessions(context, { ownerId, id: { [Op.ne]: id } }, transaction);

export const endIdleSessions = (context) =>
  endSessions(context, { lastUsedAt: { [Op.lt]: idleCutOff(context.clock) } });
