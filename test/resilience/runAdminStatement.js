import pg from 'pg';
import { getDatabaseUrl } from '../../dev/database.js';

/** Runs a statement about a role or a database, which must come from a connection to another database. */
export async function runAdminStatement(statement) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
