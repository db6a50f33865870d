import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

function shapedLike(actual, expected) {
  if (actual === null || typeof actual !== 'object' || expected === null || typeof expected !== 'object')
    return actual;
  if (Array.isArray(actual)) return actual.map((item, index) => shapedLike(item, expected[index]));
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, shapedLike(actual[key], expected[key])]),
  );
}

/** Deep equality on the fields that `expected` names. Lists must be the same length. */
export const assertHas = (actual, expected, message) =>
  assert.deepEqual(shapedLike(actual, expected), expected, message);

/** Repeats `check` until it stops throwing, and gives its result. */
export async function eventually(check, withinMs = 15_000) {
  for (const giveUpAt = performance.now() + withinMs; ; await sleep(25)) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > giveUpAt) throw error;
    }
  }
}
