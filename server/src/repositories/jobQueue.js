/** Enqueues one job of `taskName` per payload. The jobs run only if the transaction of `db` commits. */
export async function enqueueJobs(db, taskName, payloads) {
  if (payloads.length === 0) return;
  await db.query('SELECT enqueue_job($1, payload) FROM json_array_elements($2) AS payload', [
    taskName,
    JSON.stringify(payloads),
  ]);
}
