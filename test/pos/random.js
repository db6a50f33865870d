import { createHash } from 'node:crypto';
import { randomLcg } from 'd3-random';

/** The same seed always gives the same choices. */
export function seededRandom(seed) {
  const next = randomLcg(createHash('sha256').update(String(seed)).digest().readUInt32BE());
  const between = (min, max) => min + Math.floor(next() * (max - min + 1));
  return {
    next,
    between,
    chance: (odds) => next() < odds,
    pick: (items) => items[between(0, items.length - 1)],
  };
}
