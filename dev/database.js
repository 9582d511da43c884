import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/wrenchbook_dev';

/** Returns the URL of the development database, or of `databaseName` on the same PostgreSQL server. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (databaseName) url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs a statement about a role or a database, which must come from a connection to another database. */
export async function runAdminStatement(text, values) {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres'), connectionTimeoutMillis: 15_000 });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `PostgreSQL at ${client.host}:${client.port} did not accept the connection (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL, as in postgres://user:password@localhost:5432/wrenchbook_dev.',
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the database of `databaseUrl` unless it exists, as a copy of `templateUrl`'s when that is given. */
export async function ensureDatabase(databaseUrl, templateUrl) {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminStatement('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount > 0) return;
  const template = pg.escapeIdentifier(templateUrl ? getDatabaseName(templateUrl) : 'template0');
  await runAdminStatement(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${template} ENCODING 'UTF8'`);
}

export async function dropDatabase(databaseUrl) {
  await runAdminStatement(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`);
}
