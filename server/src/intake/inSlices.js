import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 0.5;

/** `items.map(work)`, pausing now and then so that a large upload doesn't hold up other restaurants. */
export async function inSlices(items, work) {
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
