// The day around the guests: the floor, shifts, stock, expenses and the cash drawer.
import { centsText } from './money.js';

const FLOAT = 30_000;

export function planFloor({ venue, emit, at, reservedTable }) {
  for (const table of venue.tables) emit(at(0), 'table_updated', table);
  emit(at(1, 30), 'table_updated', { id: reservedTable.id, state: 'reserved' });
  emit(at(24), 'table_updated', { id: reservedTable.id, state: 'free' });
}

export function planShifts({ venue, random, emit, at, name }) {
  for (const { from, to, waiters, others } of venue.crews) {
    for (const [staffName, role] of [
      ...waiters.map((waiter) => [waiter, 'Waiter']),
      ...Object.entries(others),
    ]) {
      const id = name(`shift-${staffName}`);
      emit(at(from, from && -random.between(0, 14)), 'shift_started', { id, staffName, role });
      emit(at(to, role === 'Waiter' ? random.between(85, 99) : random.between(0, 20)), 'shift_ended', { id });
    }
  }
}

export function planStock({ venue, random, emit, at, crewAt }) {
  for (const hour of [0, 15]) {
    for (const { cost, ...product } of venue.products) {
      const tenthsOfMinimum = random.chance(0.22) ? random.between(0, 8) : random.between(13, 40);
      const quantity = Math.round((product.minLevel * tenthsOfMinimum) / 10);
      emit(at(hour), 'stock_updated', { ...product, quantity, costPrice: centsText(cost) });
    }
  }
  for (const hour of [random.between(1, 12), random.between(13, 22)]) {
    const { id: productId, name: productName, unit } = random.pick(venue.products);
    emit(at(hour, random.between(1, 59)), 'write_off', {
      productId,
      productName,
      qty: unit.length > 2 ? random.between(2, 4) : random.between(1, 5) / 2,
      staffName: Object.keys(crewAt(hour).others)[0],
      reason: random.pick(['spoiled', 'out of date', 'dropped']),
    });
  }
}

export function planExpenses({ random, emit, book, at, name, moveCash, venue }) {
  const expenses = [
    [9, 'Laundry', random.between(30, 60) * 100],
    [11, 'Supplies', random.between(2000, 9000)],
    [16, 'Wages', random.between(300, 380) * 100],
    [23, 'Wages', random.between(380, 460) * 100],
  ];
  for (const [hour, category, cents] of expenses) {
    emit(at(hour, 10), 'expense_recorded', {
      id: name(`expense-${hour}`),
      amount: centsText(cents),
      category,
    });
    book(at(hour, 10), { expenses: cents });
    if (category === 'Supplies')
      moveCash(at(hour, 10), -cents, { kind: 'pay_out', staffName: venue.manager, reason: 'Market run' });
  }
}

/** Comes last, since each count depends on every movement before it. */
export function planCashCounts({ random, emit, at, crewAt, cashMovedBy, moveCash }) {
  emit(at(0), 'cash_reported', { amount: centsText(FLOAT) });
  let missing = 0;
  let counted;
  for (const [hour, minute] of [
    [7, 59],
    [15, 59],
    [23, 55],
  ]) {
    if (random.chance(0.15)) missing += random.between(1, 20) * 50;
    counted = FLOAT + cashMovedBy(at(hour, minute)) - missing;
    emit(at(hour, minute), 'cash_reported', {
      amount: centsText(counted),
      counted: true,
      staffName: crewAt(hour).waiters[0],
    });
  }
  moveCash(at(23, 57), FLOAT - counted, { kind: 'safe_drop', staffName: crewAt(23).waiters[0] });
}
