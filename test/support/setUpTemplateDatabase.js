import { readConfig } from '@wrenchbook/server/config.js';
import { closeContext, createContext } from '@wrenchbook/server/createContext.js';
import { migrateDatabase } from '@wrenchbook/server/repositories/migrateDatabase.js';
import { dropDatabase } from '../../dev/database.js';
import { createTemporaryDatabase } from './temporaryDatabase.js';

/** Migrates one database per test run; each test server starts from a copy. Returns the teardown. */
export default async function setUpTemplateDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  const context = createContext(readConfig({ DATABASE_URL: databaseUrl, LOG_LEVEL: 'error' }));
  await migrateDatabase(context);
  await closeContext(context);
  process.env.TEMPLATE_DATABASE_URL = databaseUrl;
  return () => dropDatabase(databaseUrl);
}
