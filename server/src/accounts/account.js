import { forbidden, notSignedIn } from '../errors.js';
import { eraseRestaurants } from '../restaurants/manage.js';
import { limitedTry } from './limits.js';
import { hashPassword, isPasswordOf } from './passwords.js';
import { endOtherSessions, endSessions } from './sessions.js';
import { redeemCode, WRONG_CODE } from './signInCodes.js';

async function ownerOf({ db }, session) {
  const owner = await db.Owner.findByPk(session.ownerId);
  if (!owner) throw notSignedIn();
  return owner;
}

const needsOldPassword = ({ clock }, owner, session) =>
  Boolean(owner.passwordHash) && !(session.mayResetUntil > clock.now());

const checkPassword = ({ limits }, owner, session, field, password) =>
  limitedTry([[limits.guessesBySession, session.id]], async () => {
    if (!owner.passwordHash) throw forbidden(field, 'Set a password first, on the Account screen.');
    if (!(await isPasswordOf(owner, password ?? ''))) throw forbidden(field, 'That isn’t your password.');
  });

export async function readAccount(context, session) {
  const owner = await ownerOf(context, session);
  const { id, email, emailConfirmed, createdAt } = owner;
  return {
    id,
    email,
    emailConfirmed,
    createdAt,
    needsOldPassword: needsOldPassword(context, owner, session),
  };
}

export async function confirmEmail(context, session, code) {
  const { id, email } = await ownerOf(context, session);
  await redeemCode(context, email, code, forbidden('code', WRONG_CODE));
  await context.db.Owner.update({ emailConfirmed: true }, { where: { id } });
}

export async function changePassword(context, session, { oldPassword, password }) {
  const { db } = context;
  const owner = await ownerOf(context, session);
  if (needsOldPassword(context, owner, session))
    await checkPassword(context, owner, session, 'oldPassword', oldPassword);
  const passwordHash = await hashPassword(password);
  await db.transaction(async (transaction) => {
    const where = { id: owner.id, passwordHash: owner.passwordHash };
    const [changed] = await db.Owner.update({ passwordHash }, { where, transaction });
    if (!changed) throw forbidden('oldPassword', 'The password was just changed on another device.');
    await db.Session.update({ mayResetUntil: null }, { where: { id: session.id }, transaction });
    await endOtherSessions(context, session, transaction);
  });
}

export async function deleteAccount(context, session, password) {
  const { db } = context;
  const { ownerId } = session;
  await checkPassword(context, await ownerOf(context, session), session, 'password', password);
  await context.patientDb.transaction(async (transaction) => {
    await db.Owner.findByPk(ownerId, { lock: true, transaction });
    await eraseRestaurants(db, { ownerId }, transaction);
    await endSessions(context, { ownerId }, transaction);
    await db.Owner.destroy({ where: { id: ownerId }, transaction });
  });
}
