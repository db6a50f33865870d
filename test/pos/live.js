import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { centsText, linesAsSent, totalCents } from './money.js';
import { seededRandom } from './random.js';

const TICK_MS = 8000;
const TICKS_PER_SALE = 3;

export const eventNow = (type, data, now = Date.now()) => ({
  id: randomUUID(),
  type,
  occurredAt: new Date(now).toISOString(),
  data,
});

// Planned trade has minutes between events. Drinks to take away keep the screens moving meanwhile.
function counterSale(trade, now) {
  const random = seededRandom(now);
  const lines = [{ dish: random.pick(trade.venue.drinks), qty: 1 }];
  const bill = {
    id: randomUUID(),
    number: `C${random.between(100, 999)}`,
    waiterName: random.pick(trade.waitersAt(now)),
  };
  return eventNow(
    'bill_paid',
    {
      ...bill,
      guests: 1,
      total: centsText(totalCents(lines)),
      paymentMethod: 'card',
      lines: linesAsSent(lines),
    },
    now,
  );
}

/**
 * Sends the trade since `memory.sentUntil`, and a heartbeat. `memory` is plain data that the caller may keep
 * between runs: `{ startedAt, sentUntil, counterCents: { [date]: cents } }`.
 */
export async function catchUp({ till, trade, memory }, now = Date.now()) {
  const firstWholeDay = trade.dateOf(memory.startedAt + 1);
  const events = trade.eventsBetween(memory.sentUntil, now).flatMap((event) => {
    if (event.type !== 'day_closed') return event;
    const { date, revenue } = event.data;
    return date < firstWholeDay
      ? []
      : { ...event, data: { date, revenue: centsText(revenue * 100 + (memory.counterCents[date] ?? 0)) } };
  });
  await till.sendAll([...events, eventNow('heartbeat', undefined, now)]);
  memory.sentUntil = now;
}

export function newMemory(trade, days, now = Date.now()) {
  const startedAt = trade.historyStart(now, days);
  return { startedAt, sentUntil: startedAt, counterCents: {} };
}

/** Trades in real time, for ever. */
export async function tradeLive({ till, trade, memory }, afterTick) {
  for (let tick = 1; ; tick += 1) {
    await sleep(TICK_MS);
    if (tick % TICKS_PER_SALE === 1) {
      const now = Date.now();
      const sale = counterSale(trade, now);
      await till.post(sale);
      const date = trade.dateOf(now);
      memory.counterCents[date] = (memory.counterCents[date] ?? 0) + Math.round(sale.data.total * 100);
    }
    await catchUp({ till, trade, memory });
    await afterTick?.();
  }
}

/** Opens a bill, asks the owner for a discount, waits, and takes payment with or without it. Gives the answer. */
export async function askForDiscount({ till, trade, clock = Date }, percent = 20) {
  const send = (type, data) => till.post(eventNow(type, data, clock.now()));
  const lines = trade.venue.dishes.slice(0, 2).map((dish) => ({ dish, qty: 2 }));
  const [id, staffName, full] = [randomUUID(), trade.waitersAt(clock.now())[0], totalCents(lines)];
  const discount = Math.round((full * percent) / 100);

  await send('bill_opened', {
    id,
    number: '2001',
    waiterName: staffName,
    guests: 4,
    total: centsText(full),
    lines: linesAsSent(lines),
  });
  const request = {
    billId: id,
    percent,
    amount: centsText(discount),
    staffName,
    reason: 'Regular guest',
    answerWithinSeconds: 120,
  };
  const decision = await till.awaitDecision((await send('discount_requested', request)).id);
  const approved = {
    total: centsText(full - discount),
    discountTotal: centsText(discount),
    lines: linesAsSent(lines, percent),
  };
  await send('bill_paid', {
    id,
    total: centsText(full),
    paymentMethod: 'card',
    ...(decision === 'approved' && approved),
  });
  return decision;
}
