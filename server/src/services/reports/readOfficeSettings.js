import { createForbiddenError } from '@wrenchbook/domain/errors/DomainError.js';
import { isOffice } from '@wrenchbook/domain/users/roles.js';
import { withReadTransaction } from '../../repositories/transactions.js';
import { readRow } from '../rows/readRows.js';

export function assertOffice(actor, operation) {
  if (!isOffice(actor.role)) throw createForbiddenError(actor, operation);
}

/** Returns the company's `currency` and `timeZone`, and the `language` of `actor`. */
export function readOfficeSettings({ pool }, actor) {
  return withReadTransaction(pool, actor, async (db) => {
    const company = await readRow(db, actor, 'company', actor.companyId);
    const user = actor.id ? await readRow(db, actor, 'user', actor.id) : null;
    return { currency: company.currency, timeZone: company.timeZone, language: user?.language ?? company.language };
  });
}
