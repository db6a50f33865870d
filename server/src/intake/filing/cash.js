import { ZERO } from '@tillsight/core/money';
import { upsertInto } from '../../db/bulkWriter.js';
import { applyMovements, balanceAfter, reportOf } from '../../ledger/cash.js';
import { inOrder } from '../../ledger/order.js';
import { storedEventsSql } from './records.js';

const SAVE_REPORT = upsertInto('CashReport');
const SAVE_STATE = upsertInto('CashState', (column) =>
  column === 'updated_at' ? 'greatest(t.updated_at, excluded.updated_at)' : `excluded.${column}`,
);

const REPORTS = 'cash_reports WHERE (restaurant_id, register_id) = (k.restaurant_id, k.id)';

// From the last report before the fresh events to the first one after them.
const SURROUNDING_REPORTS = `SELECT * FROM ${REPORTS}
  AND at >= coalesce((SELECT at FROM ${REPORTS} AND at < k.since ORDER BY at DESC LIMIT 1), k.since)
  AND at <= coalesce((SELECT at FROM ${REPORTS} AND at > k.until ORDER BY at LIMIT 1), k.until)`;

const ofType = (events, wanted) => events.filter(({ type }) => type === wanted);

/**
 * A movement only adds to the report before it. A new report divides the stored movements anew, so those between
 * its neighbours are read again: `since` and `until` say which.
 */
function planRun({ restaurant, id, fresh, until: lastAt }, storedReports) {
  const newReports = ofType(fresh, 'cash_reported').map(reportOf);
  const reports = inOrder([...storedReports, ...newReports]);
  const nextAt = reports.find(({ at }) => at > lastAt)?.at;
  const run = { restaurant, id, reports, lastAt, movements: ofType(fresh, 'cash_moved'), until: nextAt };
  if (newReports.length === 0) return run;
  const emptied = reports.map((report) => (report.at > lastAt ? report : { ...report, movedAfter: ZERO }));
  return { ...run, reports: emptied, since: reports[0].at };
}

export async function fileRegisters(filing, records) {
  const spans = records.map((record) => {
    const fresh = inOrder(record.fresh);
    return { ...record, fresh, since: fresh[0].at, until: fresh.at(-1).at };
  });
  const storedReports = await filing.lookUp(spans, SURROUNDING_REPORTS);
  const runs = spans.map((span, index) => planRun(span, storedReports[index]));
  const storedMovements = await filing.lookUp(
    runs,
    `${storedEventsSql('register')} AND at > k.since AND at <= coalesce(k.until, 'infinity') AND type = 'cash_moved'`,
  );

  runs.forEach(({ restaurant, id: registerId, reports, movements, lastAt, until }, index) => {
    const place = { restaurantId: restaurant.id, registerId };
    const allMovements = inOrder([...storedMovements[index], ...movements]);
    const settled = applyMovements(reports, allMovements);
    for (const report of settled)
      filing.add(SAVE_REPORT, { ...report, ...place, date: restaurant.calendar.dayOf(report.at) });
    const latest = until ? null : settled.at(-1);
    if (latest)
      filing.add(SAVE_STATE, {
        ...place,
        amount: balanceAfter(latest),
        reportId: latest.id,
        updatedAt: Math.max(lastAt, allMovements.at(-1)?.at ?? 0),
      });
  });
}
