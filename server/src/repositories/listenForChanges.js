import { EventEmitter } from 'node:events';
import pg from 'pg';
import { CHANGE_CHANNEL } from './changeLog.js';

const RECONNECT_DELAY_MS = 1000;
// The connection only receives, so a lost peer is detected only by keep-alive probes.
const CONNECTION_OPTIONS = { keepAlive: true, keepAliveInitialDelayMillis: 30_000, connectionTimeoutMillis: 15_000 };

/** Listens for committed changes from every server, and reconnects when the connection drops. */
export async function listenForChanges({ config, logger }) {
  const companyEvents = new EventEmitter().setMaxListeners(0);
  let client;
  let reconnectTimer;
  let isClosed = false;

  const logError = (error) => logger.warn({ err: error }, 'change listener connection failed');

  function scheduleReconnect() {
    clearTimeout(reconnectTimer);
    if (!isClosed) reconnectTimer = setTimeout(() => connect().catch(logError), RECONNECT_DELAY_MS);
  }

  async function connect() {
    client = new pg.Client({ connectionString: config.databaseUrl, ...CONNECTION_OPTIONS });
    client.on('error', logError);
    client.on('end', scheduleReconnect);
    client.on('notification', ({ payload: companyId }) => companyEvents.emit(companyId));
    await client.connect();
    await client.query(`LISTEN ${CHANGE_CHANNEL}`);
    // Any company may have changed while no connection was listening.
    for (const companyId of companyEvents.eventNames()) companyEvents.emit(companyId);
  }

  await connect();

  return {
    /** Calls `listener` after each change in the company. Returns the function that unsubscribes. */
    subscribe(companyId, listener) {
      companyEvents.on(companyId, listener);
      return () => companyEvents.off(companyId, listener);
    },

    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
