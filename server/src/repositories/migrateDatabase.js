import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations, or the first `count` of them. Servers that start together wait for each other. */
export async function migrateDatabase({ config, logger, pool }, count = Infinity) {
  await runner({
    databaseUrl: config.databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    count,
    migrationsSchema: 'migrations',
    migrationsTable: 'applied',
    createMigrationsSchema: true,
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
  await runMigrations({ pgPool: pool });
}
