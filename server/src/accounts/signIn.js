import { MINUTE_MS } from '@tillsight/core/limits';
import { UniqueConstraintError } from 'sequelize';
import { conflict, wrongCredentials } from '../errors.js';
import { limitedTry } from './limits.js';
import { hashPassword, isPasswordOf } from './passwords.js';
import { endSessions, startSession } from './sessions.js';
import { redeemCode, WRONG_CODE } from './signInCodes.js';

const RESET_WINDOW_MS = 30 * MINUTE_MS;

export async function signUp(context, { email, password }, address) {
  const { clock, db, limits } = context;
  await limits.signUpsByAddress.use(address);
  const passwordHash = await hashPassword(password);
  const owner = await db.Owner.create({ email, passwordHash, createdAt: clock.now() }).catch((error) => {
    if (!(error instanceof UniqueConstraintError)) throw error;
    throw conflict('email_taken', 'This e-mail already has an account. Sign in instead.', 'email');
  });
  return startSession(context, owner.id);
}

async function signInByPassword(context, email, password) {
  const { db } = context;
  const refusal = wrongCredentials('That e-mail and password don’t match.');
  const owner = await db.Owner.findOne({ where: { email } });
  if (!(await isPasswordOf(owner, password))) throw refusal;
  return db.transaction(async (transaction) => {
    // The password may have been changed or voided while it was being checked.
    const where = { id: owner.id, passwordHash: owner.passwordHash };
    if (!(await db.Owner.findOne({ where, lock: transaction.LOCK.SHARE, transaction }))) throw refusal;
    return startSession(context, owner.id, { transaction });
  });
}

async function signInByCode(context, email, code) {
  const { clock, db } = context;
  const ownerId = await redeemCode(context, email, code, wrongCredentials(WRONG_CODE));
  return db.transaction(async (transaction) => {
    // Anyone can sign up with any address. Whoever proves to own it takes the account from them.
    const [taken] = await db.Owner.update(
      { emailConfirmed: true, passwordHash: null },
      { where: { id: ownerId, emailConfirmed: false }, transaction },
    );
    if (taken) await endSessions(context, { ownerId }, transaction);
    return startSession(context, ownerId, { mayResetUntil: clock.now() + RESET_WINDOW_MS, transaction });
  });
}

export function signIn(context, { email, password, code }, address) {
  const { guessesByAddress, guessesByPair } = context.limits;
  const byAddress = [guessesByAddress, address];
  // Codes have limits of their own, and stay open to an owner who has run out of tries at the password.
  if (code) return limitedTry([byAddress], () => signInByCode(context, email, code));
  return limitedTry([[guessesByPair, `${email} ${address}`], byAddress], () =>
    signInByPassword(context, email, password),
  );
}
