import { centsText, linesAsSent, totalCents } from './money.js';

const MINUTE = 60_000;
const TAX_SHARE = 7 / 107;

function pay(day, { id, waiterName, lines, discountPct }, at) {
  const { random, emit, book, moveCash } = day;
  const served = lines.filter(({ removed }) => !removed);
  const discount = Math.round((totalCents(served) * (discountPct ?? 0)) / 100);
  const total = totalCents(served) - discount;
  const tax = Math.round(total * TAX_SHARE);
  const cost = served.reduce((sum, { dish, qty }) => sum + dish.cost * qty, 0);
  const cash =
    at < day.lastCashAt ? random.pick([0, 0, 0, 0, 0, 0, total, total, total, Math.round(total / 2)]) : 0;
  const parts = [
    ['cash', cash],
    ['card', total - cash],
  ].filter(([, cents]) => cents > 0);
  emit(at, 'bill_paid', {
    id,
    total: centsText(total),
    discountTotal: centsText(discount),
    tax: centsText(tax),
    tip: cash === 0 && random.chance(0.5) ? centsText(Math.round(total / 1000) * 100) : undefined,
    payments: parts.map(([method, cents]) => ({ method, amount: centsText(cents) })),
    lines: linesAsSent(lines, discountPct),
  });
  if (cash) moveCash(at, cash, { kind: 'sale', staffName: waiterName });
  const record = (sign) =>
    book(at, { revenue: sign * total, costOfGoods: sign * cost, expenses: sign * tax, paidBills: sign });
  record(1);
  return { cash, undo: () => record(-1) };
}

/** One party, from sitting down to paying, with now and then a critical operation. */
export function planVisit(day, { id, number, tableId, waiterName, openAt, closeAt }) {
  const { venue, random, emit, book, moveCash } = day;
  const during = (share) => Math.round(openAt + (closeAt - openAt) * share);
  const guests = tableId ? random.between(1, 4) : 1;
  const lines = [{ dish: random.pick(venue.drinks), qty: guests }];
  const order = () => ({ id, total: centsText(totalCents(lines)), lines: linesAsSent(lines) });
  const onBill = { billId: id, billNumber: number, staffName: waiterName };
  const deletionOdds = waiterName === venue.looseWaiter ? 0.025 : 0.004;
  let discountPct;

  emit(openAt, 'bill_opened', { ...order(), number, tableId, waiterName, guests });
  for (const dish of new Set(Array.from({ length: guests }, () => random.pick(venue.dishes)))) {
    lines.push({ dish, qty: guests > 2 && random.chance(0.3) ? 2 : 1 });
  }
  emit(during(0.1), 'bill_updated', order());

  if (random.chance(deletionOdds)) {
    const reason = random.pick(['Entered twice', 'Guests left', 'Wrong table']);
    return emit(closeAt, 'bill_deleted', {
      id,
      total: 0,
      staffName: random.pick([waiterName, venue.manager]),
      reason,
    });
  }
  if (random.chance(0.025)) {
    const line = Object.assign(lines.at(-1), { removed: true });
    emit(during(0.5), 'dish_removed', {
      ...onBill,
      lineId: String(lines.length),
      dishName: line.dish.name,
      qty: line.qty,
      amount: centsText(totalCents([line])),
      billTotal: centsText(totalCents(lines.slice(0, -1))),
      reason: random.pick(['Sent back', 'Ordered by mistake', 'Took too long']),
    });
  } else if (random.chance(0.03)) {
    discountPct = random.pick([5, 10, 10, 15, 25]);
    const amount = centsText(Math.round((totalCents(lines) * discountPct) / 100));
    const reason = random.pick(['Regular guest', 'Birthday', 'Long wait']);
    emit(during(0.92), 'discount_requested', { ...onBill, percent: discountPct, amount, reason });
  }

  const payment = pay(day, { id, waiterName, lines, discountPct }, closeAt);
  const laterAt = closeAt + random.between(2, 9) * MINUTE;
  if (random.chance(deletionOdds)) {
    emit(laterAt, 'bill_deleted', { id, staffName: waiterName, reason: 'Entered twice' });
    payment.undo();
    if (payment.cash)
      moveCash(laterAt, -payment.cash, { kind: 'refund', staffName: waiterName, reason: `Bill ${number}` });
  } else if (random.chance(0.006)) {
    const { price } = lines[0].dish;
    emit(laterAt, 'bill_refunded', {
      id: `refund-${id}`,
      billId: id,
      amount: centsText(price),
      staffName: venue.manager,
      reason: 'Charged twice',
    });
    book(laterAt, { revenue: -price });
  }
}
