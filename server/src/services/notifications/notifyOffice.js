import { addNotification, getLocale } from './addNotification.js';
import { listOfficeUsers } from './recipients.js';

/** Notifies every admin and dispatcher. `getValues(locale)` returns the values of the title and body of `kind`. */
export async function notifyOffice(transaction, kind, target, getValues) {
  for (const user of await listOfficeUsers(transaction)) {
    const locale = await getLocale(transaction, user);
    const values = getValues(locale);
    const title = locale.t(`${kind}.title`, values);
    addNotification(transaction, user, { kind, title, body: locale.t(`${kind}.body`, values), target });
  }
}
