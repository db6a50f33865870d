/** Wakes a "send what is due" task. The job carries nothing: what is due is on our own rows. */
export const wakeJob = (db, task, { transaction, afterMs = 0 } = {}) =>
  db.select(
    "SELECT FROM graphile_worker.add_job($task, run_at => now() + $afterMs * interval '1 ms', max_attempts => 3)",
    { task, afterMs },
    transaction,
  );
