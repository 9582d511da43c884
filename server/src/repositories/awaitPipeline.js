/**
 * Like `Promise.all`, for `queries` that were sent together on one connection. Once a statement has failed, PostgreSQL
 * refuses the rest of the transaction, so this waits for all of them and throws the first error in their order.
 */
export async function awaitPipeline(queries) {
  await Promise.allSettled(queries);
  return Promise.all(queries);
}
