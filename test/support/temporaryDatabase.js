import { randomBytes } from 'node:crypto';
import { ensureDatabase, getDatabaseUrl } from '../../dev/database.js';

/** Returns the URL of a new database: a copy of `templateUrl`'s, or an empty one. */
export async function createTemporaryDatabase(templateUrl) {
  const databaseUrl = getDatabaseUrl(`wrenchbook_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}
