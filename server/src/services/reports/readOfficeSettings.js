import { withReadTransaction } from '../../repositories/transactions.js';
import { readRow } from '../rows/readRows.js';

/** Returns the company's `currency` and `timeZone`, and the `language` of `actor`. */
export function readOfficeSettings({ pool }, actor) {
  return withReadTransaction(pool, actor, async (db) => {
    const company = await readRow(db, actor, 'company', actor.companyId);
    const user = actor.id ? await readRow(db, actor, 'user', actor.id) : null;
    return { currency: company.currency, timeZone: company.timeZone, language: user?.language ?? company.language };
  });
}
