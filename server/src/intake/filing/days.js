import { ZERO } from '@tillsight/core/money';
import { upsertInto } from '../../db/bulkWriter.js';
import { addFigures, addSigned, noFigures, profitOf } from '../../ledger/day.js';

const ADD_HOURS = 'ARRAY(SELECT a + b FROM unnest(t.hourly, excluded.hourly) AS hour(a, b))';
const addUp = (column) => (column === 'hourly' ? ADD_HOURS : `t.${column} + excluded.${column}`);

const ADD_TO_SUMMARY = upsertInto('DailySummary', addUp);
const ADD_TO_TALLY = upsertInto('DailyTally', addUp);

function entryIn(map, key, create) {
  if (!map.has(key)) map.set(key, create());
  return map.get(key);
}

/** The one writer of day figures: it takes out what a record gave its day before, and puts in what it gives now. */
export function createDayChanges() {
  const days = new Map();

  function apply(restaurant, contribution, sign) {
    if (!contribution) return;
    const { at, figures, tallies } = contribution;
    const date = contribution.date ?? restaurant.calendar.dayOf(at);
    const day = entryIn(days, `${restaurant.id} ${date}`, () => ({
      place: { restaurantId: restaurant.id, date },
      figures: noFigures(),
      hourly: Array(24).fill(0),
      tallies: new Map(),
    }));
    addFigures(day.figures, figures, sign);
    const hour = restaurant.calendar.hourOf(at);
    day.hourly[hour] = addSigned(day.hourly[hour] || ZERO, figures.revenue ?? ZERO, sign);
    for (const [dimension, key, amount, count] of tallies) {
      const tally = entryIn(day.tallies, `${dimension} ${key}`, () => ({
        dimension,
        key,
        amount: ZERO,
        count: ZERO,
      }));
      tally.amount = addSigned(tally.amount, amount, sign);
      tally.count = addSigned(tally.count, count, sign);
    }
  }

  return {
    replace(restaurant, before, after) {
      apply(restaurant, before, -1);
      apply(restaurant, after, 1);
    },

    writeTo(writer) {
      for (const { place, figures, hourly, tallies } of days.values()) {
        writer.add(ADD_TO_SUMMARY, Object.assign(figures, place, { profit: profitOf(figures), hourly }));
        for (const tally of tallies.values()) writer.add(ADD_TO_TALLY, Object.assign(tally, place));
      }
    },
  };
}
