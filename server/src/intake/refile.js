import { calendarOf } from '../ledger/calendar.js';
import { fileEvents } from './filing/fileEvents.js';
import { startFiling } from './filing/filing.js';

// Alerts hold the owner's read marks and notes, so they stay and are corrected in place.
const KEPT = new Set(['Alert', 'AlertSettings', 'IntakeProblem', 'WriteOffTotal']);

/** Files a locked restaurant's whole history again, after its zone or the start of its day has changed. */
export async function refileHistory(context, transaction, { id, timeZone, dayStartHour }) {
  const { db } = context;
  const restaurant = { id, calendar: calendarOf({ timeZone, dayStartHour }) };
  const run = (sql, bind) => db.select(sql, bind, transaction);

  // The cursor keeps seeing the events as they were before they are cleared.
  await run(
    `DECLARE history NO SCROLL CURSOR FOR
     SELECT id, type, occurred_at, sequence, data FROM events WHERE restaurant_id = $id ORDER BY at`,
    { id },
  );
  for (const model of db.restaurantModels.filter(({ name }) => !KEPT.has(name))) {
    await model.destroy({ where: { restaurantId: id }, transaction });
  }
  for (let page; (page = await run('FETCH 1000 FROM history')).length > 0;) {
    const events = page.map((event) => ({
      ...event,
      restaurant,
      at: restaurant.calendar.instantOf(event.occurredAt),
    }));
    await fileEvents(startFiling(context, transaction, { isRefiling: true }), events);
  }
}
