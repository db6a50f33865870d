import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { tooMany } from '../errors.js';
import { keyedHash } from '../secrets.js';

const HOUR_S = 3600;

/** Limits on signing in and up. They are counted in the database, so they hold across processes. */
export function createAccountLimits({ config, db }) {
  function limit(name, what, points, duration) {
    const store = { storeClient: db.sequelize, tableName: 'rate_limits', tableCreated: true };
    const limiter = new RateLimiterPostgres({ ...store, keyPrefix: name, points, duration });
    // Hashed, so that the table holds no e-mail or network address.
    const keyOf = (subject) => keyedHash(config, name, subject);
    return {
      use: (subject) =>
        limiter.consume(keyOf(subject)).catch((refusal) => {
          throw refusal instanceof RateLimiterRes ? tooMany(what, refusal.msBeforeNext) : refusal;
        }),
      giveBack: (subject) => limiter.reward(keyOf(subject)),
    };
  }

  return {
    signUpsByAddress: limit('sign-up', 'new accounts from this network', config.signUpsPerHour, HOUR_S),
    // Wrong passwords count against the guesser, never against the account alone, so no stranger can lock it.
    guessesByPair: limit('pair', 'wrong tries', 10, HOUR_S / 4),
    guessesByAddress: limit('address', 'wrong tries', 100, HOUR_S / 4),
    guessesBySession: limit('session', 'wrong passwords', 10, HOUR_S / 4),
    codesByEmail: limit('codes', 'codes asked for', 5, HOUR_S),
    codesByAddress: limit('codes-address', 'codes asked for', 50, HOUR_S),
    codeGuessesByEmail: limit('code-guess', 'wrong codes', 20, 24 * HOUR_S),
  };
}

/** Counts a try before it is made, so that parallel guesses can't slip through, and forgets it if it succeeds. */
export async function limitedTry(counts, attempt) {
  for (const [limit, subject] of counts) await limit.use(subject);
  const result = await attempt();
  for (const [limit, subject] of counts) await limit.giveBack(subject);
  return result;
}
