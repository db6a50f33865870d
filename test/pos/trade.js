// A seeded restaurant. The same seed and date always give the same events, so any span can be sent again.
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { planCashCounts, planExpenses, planFloor, planShifts, planStock } from './backOffice.js';
import { centsText } from './money.js';
import { seededRandom } from './random.js';
import { VENUES } from './venues.js';
import { planVisit } from './visit.js';

dayjs.extend(utc);
dayjs.extend(timezone);

const MINUTE = 60_000;

const dateAfter = (date, days) => dayjs.utc(date).add(days, 'day').format('YYYY-MM-DD');

function planGuests(day) {
  const { venue, random, at, name, crewAt } = day;
  const busyness = random.between(80, 120) / 100;
  const arrivals = venue.billsByHour
    .flatMap((bills, hour) =>
      Array.from({ length: Math.round(bills * busyness) }, () => ({
        hour,
        openAt: at(hour) + random.between(60, 3599) * 1000,
      })),
    )
    .sort((a, b) => a.openAt - b.openAt);
  const takenUntil = new Map([[day.reservedTable.id, Infinity]]);
  arrivals.forEach(({ hour, openAt }, index) => {
    const freeTables = venue.tables.filter(({ id }) => !(takenUntil.get(id) > openAt));
    const tableId = random.chance(0.9) ? random.pick(freeTables)?.id : undefined;
    const closeAt = openAt + (tableId ? random.between(45, 85) : random.between(4, 12)) * MINUTE;
    takenUntil.set(tableId, closeAt);
    const waiterName = random.pick(crewAt(hour).waiters);
    planVisit(day, {
      id: name(`bill-${index}`),
      number: String(1001 + index),
      tableId,
      waiterName,
      openAt,
      closeAt,
    });
  });
}

export function createTrade({ venue = VENUES.grill, seed = 1, timeZone = 'Europe/Berlin' } = {}) {
  const dateOf = new Intl.DateTimeFormat('sv', { timeZone }).format;
  const plans = new Map();

  function plan(date) {
    const [events, entries, cashMoves] = [[], [], []];
    const midnight = dayjs.tz(date, timeZone).valueOf();
    // On the day the clocks change, the plan stretches or shrinks to fit.
    const hourMs = (dayjs.tz(dateAfter(date, 1), timeZone) - midnight) / 24;
    const at = (hour, minute = 0) => Math.round(midnight + (hour + minute / 60) * hourMs);
    const name = (part) => `${seed}-${date}-${part}`;
    const emit = (time, type, data) =>
      events.push({ id: name(events.length), type, occurredAt: new Date(time).toISOString(), data });
    const day = {
      ...{ venue, at, name, emit },
      random: seededRandom(name('')),
      reservedTable: seededRandom(name('reserved')).pick(venue.tables),
      lastCashAt: at(23, 40),
      crewAt: (hour) => venue.crews.find(({ to }) => hour < to),
      book: (time, figures) => entries.push({ date: dateOf(time), ...figures }),
      cashMovedBy: (time) =>
        cashMoves.reduce((total, move) => total + (move.time <= time ? move.cents : 0), 0),
      moveCash(time, cents, details) {
        cashMoves.push({ time, cents });
        emit(time, 'cash_moved', { amount: centsText(cents), ...details });
      },
    };
    for (const part of [planFloor, planShifts, planStock, planExpenses, planGuests, planCashCounts])
      part(day);
    return { events, entries, closingAt: at(26) };
  }

  function planOf(date) {
    if (!plans.has(date)) plans.set(date, plan(date));
    return plans.get(date);
  }

  /** The till's own figures for `date`, counting the trade that began on the `planned` dates. */
  function books(date, planned = [dateAfter(date, -1), date]) {
    const entries = planned.flatMap((day) => planOf(day).entries).filter((entry) => entry.date === date);
    const total = (figure) => entries.reduce((sum, entry) => sum + (entry[figure] ?? 0), 0);
    const [revenue, costOfGoods, expenses] = ['revenue', 'costOfGoods', 'expenses'].map(total);
    const amounts = Object.entries({
      revenue,
      costOfGoods,
      expenses,
      profit: revenue - costOfGoods - expenses,
    });
    return {
      ...Object.fromEntries(amounts.map(([figure, cents]) => [figure, centsText(cents)])),
      paidBills: total('paidBills'),
    };
  }

  function closingOf(date) {
    const occurredAt = new Date(planOf(date).closingAt).toISOString();
    return {
      id: `${seed}-${date}-closing`,
      type: 'day_closed',
      occurredAt,
      data: { date, revenue: books(date).revenue },
    };
  }

  const byTime = (a, b) => a.occurredAt.localeCompare(b.occurredAt);

  return {
    venue,
    books,
    dateOf,

    /** The trade that begins on a date. Late guests pay after midnight. */
    eventsOf: (date) => planOf(date).events.toSorted(byTime),

    /** Everything after one instant up to another, with each day's closing total. */
    eventsBetween(afterMs, untilMs) {
      const events = [];
      for (let date = dateAfter(dateOf(afterMs), -1); date <= dateOf(untilMs); date = dateAfter(date, 1)) {
        events.push(...planOf(date).events, closingOf(date));
      }
      return events
        .filter(({ occurredAt }) => Date.parse(occurredAt) > afterMs && Date.parse(occurredAt) <= untilMs)
        .sort(byTime);
    },

    /** Just before midnight, this many days before `nowMs`: where a history of whole days starts. */
    historyStart: (nowMs, days) => dayjs.tz(dateAfter(dateOf(nowMs), -days), timeZone).valueOf() - 1,

    waitersAt: (ms) => venue.crews.find(({ to }) => dayjs(ms).tz(timeZone).hour() < to).waiters,
  };
}
