import { withRowReader } from './withRowReader.js';

/** Returns the `{ company, user, customer }` of a session. `customer` is null for staff. */
export function getAccount(context, actor) {
  return withRowReader(context, actor, async (reader) => ({
    company: await reader.getRow('company', actor.companyId),
    user: await reader.getRow('user', actor.id),
    customer: await reader.findRow('customer', actor.customerId),
  }));
}
