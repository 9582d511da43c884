import pg from 'pg';

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 15_000;

const { builtins } = pg.types;
const TYPE_PARSERS = {
  // The default parser would turn a calendar date into a Date in the server's time zone.
  [builtins.DATE]: (text) => text,
  [builtins.TIMESTAMPTZ]: (text) => new Date(text).toISOString(),
  [builtins.INT8]: Number,
};

export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // Row policies inflate plan costs, which would trigger JIT compilation of short queries.
    options: '-c timezone=UTC -c datestyle=ISO -c jit=off',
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
