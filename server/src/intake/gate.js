import { MINUTE_MS } from '@tillsight/core/limits';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { badLinkCode, tooMany } from '../errors.js';
import { linkCodeHash } from '../restaurants/linkCode.js';

const LARGE_BODY_BYTES = 64 * 1024;
const MAX_WRONG_CODES = 20;
const WRONG_CODE_WINDOW_MS = 10 * MINUTE_MS;

/** Lets tills in by their link code, and slows down floods and guessers. */
export function createGate({ config, clock, db }) {
  const requests = new RateLimiterMemory({ points: config.eventRequestsPerMinute, duration: 60 });
  const wrongCodesByAddress = new LRUCache({ max: 10_000, memoMethod: () => new Map() });
  const hashes = new LRUCache({
    maxSize: 1_000_000,
    sizeCalculation: (_hash, code) => code.length,
    memoMethod: (code) => linkCodeHash(config, code),
  });
  const uploadTurns = new LRUCache({ max: 10_000, memoMethod: () => pLimit(2) });
  // Only a hint at which restaurant to lock. Whoever acts on a code checks it against the database again.
  const restaurantIdByCode = new LRUCache({ max: 100_000 });

  function lockedOutMs(address) {
    const wrongCodes = wrongCodesByAddress.get(address) ?? new Map();
    const since = clock.now() - WRONG_CODE_WINDOW_MS;
    for (const [hash, at] of wrongCodes) if (at <= since) wrongCodes.delete(hash);
    return wrongCodes.size < MAX_WRONG_CODES ? 0 : Math.min(...wrongCodes.values()) - since;
  }

  async function identify(codeHash, address) {
    const waitMs = lockedOutMs(address);
    if (!waitMs && restaurantIdByCode.has(codeHash)) return restaurantIdByCode.get(codeHash);
    const restaurant = await db.Restaurant.findOne({ where: { linkCodeHash: codeHash } });
    if (waitMs && restaurant?.lastAddress !== address) throw tooMany('wrong link codes', waitMs);
    if (!restaurant) {
      wrongCodesByAddress.memo(address).set(codeHash, clock.now());
      throw badLinkCode();
    }
    restaurantIdByCode.set(codeHash, restaurant.id);
    return restaurant.id;
  }

  return {
    /** A till's large uploads are read two at a time, so that the rest wait on the wire and not in memory. */
    inTurn: ({ restaurantId }, bytes, work) =>
      bytes > LARGE_BODY_BYTES ? uploadTurns.memo(restaurantId)(work) : work(),

    async admit(code, address) {
      if (!code) throw badLinkCode();
      const codeHash = hashes.memo(code);
      const restaurantId = await identify(codeHash, address);
      await requests.consume(codeHash).catch(({ msBeforeNext }) => {
        throw tooMany('requests with this link code', msBeforeNext);
      });
      return { restaurantId, codeHash, address };
    },
  };
}
