import { SIGN_IN_CODE_LENGTH } from '@tillsight/core/fields';
import { MINUTE_MS, SIGN_IN_CODE_MINUTES } from '@tillsight/core/limits';
import { keyedHash, randomText } from '../secrets.js';
import { limitedTry } from './limits.js';

const MAX_TRIES = 5;

export const WRONG_CODE = 'That code is wrong or has expired.';

const hashOf = (config, ownerId, code) => keyedHash(config, `sign-in-code:${ownerId}`, code);

/** Runs the same statements whether or not the account exists, so that neither the reply nor its speed tells. */
export async function requestCode({ clock, db, jobs, limits, log, mailer }, email, address) {
  if (!mailer) return log.warn('A sign-in code was asked for, but SMTP_URL is not set');
  await limits.codesByAddress.use(address);
  await limits.codesByEmail.use(email);

  await db.select(
    `INSERT INTO sign_in_codes (owner_id, tries, expires_at, mail_due_at)
       SELECT id, 0, $expiresAt, $now FROM owners WHERE email = $email
       ON CONFLICT (owner_id) DO UPDATE SET code_hash = NULL, tries = 0, expires_at = $expiresAt, mail_due_at = $now`,
    {
      email,
      now: new Date(clock.now()),
      expiresAt: new Date(clock.now() + SIGN_IN_CODE_MINUTES * MINUTE_MS),
    },
  );
  jobs.wake('codes');
}

/** Makes the code only as it is mailed, so that it is never stored in the clear. */
export async function issueCode({ config, db }, ownerId) {
  const code = randomText('0123456789', SIGN_IN_CODE_LENGTH);
  await db.SignInCode.update({ codeHash: hashOf(config, ownerId, code) }, { where: { ownerId } });
  return code;
}

/** Uses a code up and gives its owner's id, or throws `refusal`. */
export const redeemCode = ({ config, clock, db, limits }, email, code, refusal) =>
  limitedTry([[limits.codeGuessesByEmail, email]], async () => {
    const [pending] = await db.select(
      `UPDATE sign_in_codes SET tries = tries + 1 FROM owners
       WHERE owners.id = owner_id AND email = $email AND tries < ${MAX_TRIES} AND expires_at > $now RETURNING owner_id`,
      { email, now: new Date(clock.now()) },
    );
    const ownerId = pending?.ownerId;
    if (
      ownerId &&
      (await db.SignInCode.destroy({ where: { ownerId, codeHash: hashOf(config, ownerId, code) } }))
    )
      return ownerId;
    throw refusal;
  });
