import pg from 'pg';

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 15_000;
// A new connection plans every prepared statement again, which takes several times as long as a whole pull.
const IDLE_TIMEOUT_MS = 15 * 60_000;

/** Converts `2027-01-11 09:00:00.5+00` to `2027-01-11T09:00:00.500Z`, several times as fast as Date would. */
function parseInstant(text) {
  if (text[4] !== '-' || !text.endsWith('+00')) return new Date(text).toISOString();
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

const { builtins } = pg.types;
const TYPE_PARSERS = {
  // The default parser would turn a calendar date into a Date in the server's time zone.
  [builtins.DATE]: (text) => text,
  [builtins.TIMESTAMPTZ]: parseInstant,
  [builtins.INT8]: Number,
};

export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    // A query is sent without waiting for the result of the one before it.
    pipeline: true,
    // Row policies inflate plan costs, which would trigger JIT compilation of short queries.
    // The default random_page_cost suits spinning disks, and makes one company's queries scan whole tables.
    options: '-c timezone=UTC -c datestyle=ISO -c jit=off -c random_page_cost=1.1',
    types: { getTypeParser: (oid, format) => TYPE_PARSERS[oid] ?? pg.types.getTypeParser(oid, format) },
  });

  // Without these listeners a dropped connection would end the process.
  const logConnectionError = (error) => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export async function pingDatabase(pool) {
  await pool.query('SELECT 1');
}
