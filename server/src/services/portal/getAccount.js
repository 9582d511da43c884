import { getCalendarDate } from '@wrenchbook/domain/values/dates.js';
import { withRowReader } from '../rows/withRowReader.js';

/** Returns `{ company, user, customer, today }`. `customer` is null for staff; `today` is in the company's zone. */
export function getAccount(context, actor) {
  return withRowReader(context, actor, async (reader) => {
    const company = await reader.getRow('company', actor.companyId);
    return {
      company,
      user: await reader.getRow('user', actor.id),
      customer: await reader.findRow('customer', actor.customerId),
      today: getCalendarDate(context.getNow(), company.timeZone),
    };
  });
}
