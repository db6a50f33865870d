import { prepared } from '../db/preparingPg.js';
import { badLinkCode } from '../errors.js';
import { calendarOf } from '../ledger/calendar.js';
import { fileEvents } from './filing/fileEvents.js';
import { startFiling } from './filing/filing.js';
import { logProblems, noteArrival } from './linkHealth.js';
import { sortOut } from './sortOut.js';

async function lockRestaurants(db, transaction, ids, waitForLocks) {
  const rows = await db.select(
    prepared(`SELECT r.id, owner_id, time_zone, day_start_hour, link_code_hash, last_address, last_event_at, sent_types,
       till_clock, unread_alerts, last_alert_seq, silence_due_at
     FROM restaurants r WHERE id = ANY($ids::uuid[]) ORDER BY id FOR NO KEY UPDATE ${waitForLocks ? '' : 'SKIP LOCKED'}`),
    { ids },
    transaction,
  );
  return new Map(rows.map((row) => [row.id, { ...row, calendar: calendarOf(row) }]));
}

const resultOf = ({ id, status, error }) => (error ? { id, status, error } : { id, status });

/**
 * Stores the events of several requests in one transaction, and tells the owners once it has committed.
 * Gives each request `{ results }` or `{ error }`, or neither when its restaurant was locked and skipped.
 */
export async function commitRequests(context, requests, { waitForLocks }) {
  const { db, feed, jobs } = context;

  async function store(transaction) {
    const ids = requests.map(({ till }) => till.restaurantId);
    const restaurants = await lockRestaurants(db, transaction, ids, waitForLocks);
    const filing = startFiling(context, transaction);
    const entries = requests.map(({ till, items }) => ({
      till,
      items,
      restaurant: restaurants.get(till.restaurantId),
    }));
    const admitted = entries.filter(({ till, restaurant }) => restaurant?.linkCodeHash === till.codeHash);

    const verdictsByEntry = await sortOut(filing, admitted);
    for (const [entry, verdicts] of verdictsByEntry) noteArrival(filing, entry, verdicts);
    const verdicts = [...verdictsByEntry.values()].flat();
    await logProblems(filing, verdicts);
    await fileEvents(
      filing,
      verdicts.flatMap(({ fresh }) => fresh ?? []),
    );
    if (filing.hasPushDue) transaction.afterCommit(() => jobs.wake('push'));

    const news = verdicts.filter(({ status, isReused }) => status !== 'duplicate' || isReused);
    const outcomes = entries.map((entry) => {
      if (verdictsByEntry.has(entry)) return { results: verdictsByEntry.get(entry).map(resultOf) };
      return entry.restaurant || waitForLocks ? { error: badLinkCode() } : {};
    });
    return { outcomes, changed: new Set(news.map(({ restaurant }) => restaurant)) };
  }

  const { outcomes, changed } = await db.transaction(store);
  feed.changed(...changed);
  return outcomes;
}
