const MOVE_STATEMENT = `
  WITH moved AS (
    DELETE FROM pending_search_entries
    WHERE ctid = ANY(ARRAY(SELECT ctid FROM pending_search_entries LIMIT $1 FOR UPDATE SKIP LOCKED))
    RETURNING *
  )
  INSERT INTO search_entries SELECT * FROM moved`;

// A write that changes a text waits while that text's batch is being moved.
const DEFAULT_BATCH_SIZE = 500;

/** Moves all companies' pending search texts into the trigram index, until none is left or `signal` aborts. */
export async function indexPendingSearchEntries(pool, { signal, batchSize = DEFAULT_BATCH_SIZE } = {}) {
  let rowCount;
  do {
    ({ rowCount } = await pool.query(MOVE_STATEMENT, [batchSize]));
  } while (rowCount === batchSize && !signal?.aborted);
}
