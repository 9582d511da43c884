import { listRows } from '../rows/readRows.js';

/** Like `listRows`. It repeats a portal user's row policy as a filter, so that the query uses the customer index. */
export function listCustomerRows(context, actor, entity, query) {
  const { customerId } = actor;
  return listRows(context, actor, entity, { ...query, ...(customerId && { customerId }) });
}
