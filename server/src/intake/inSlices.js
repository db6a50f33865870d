import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 0.15;
const FEW_ITEMS = 32;

/** `items.map(work)`, pausing now and then so that a large upload doesn't hold up other restaurants. */
export async function inSlices(items, work) {
  if (items.length <= FEW_ITEMS) return items.map(work);
  const results = [];
  let pauseAt = performance.now() + SLICE_MS;
  for (const item of items) {
    results.push(work(item, results.length));
    if (performance.now() > pauseAt) {
      await setImmediate();
      pauseAt = performance.now() + SLICE_MS;
    }
  }
  return results;
}
