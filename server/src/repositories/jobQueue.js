/** A job of this priority waits for all jobs of the default priority, 0. */
export const BULK_PRIORITY = 1;

/** Enqueues one job of `taskName` per payload. The jobs run only if the transaction of `db` commits. */
export async function enqueueJobs(db, taskName, payloads, { priority = 0 } = {}) {
  if (payloads.length === 0) return;
  await db.query('SELECT enqueue_job($1, payload, $3) FROM json_array_elements($2) AS payload', [
    taskName,
    JSON.stringify(payloads),
    priority,
  ]);
}

/** Returns to the queue the jobs of every worker that has held a job for more than `maxLockMinutes`. */
export async function unlockAbandonedJobs(pool, maxLockMinutes) {
  await pool.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs WHERE locked_at < now() - make_interval(mins => $1)`,
    [maxLockMinutes],
  );
}
