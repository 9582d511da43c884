import { rm } from 'node:fs/promises';
import pg from 'pg';
import { dropDatabase } from '../../dev/database.js';
import { startSmtpServer } from '../../dev/mailbox/startSmtpServer.js';
import { createServerEnvironment } from '../support/createServerEnvironment.js';
import { spawnEntryPoint, waitForServerUrl } from '../support/spawnServer.js';
import { createTemporaryDatabase } from '../support/temporaryDatabase.js';
import { waitUntil } from '../support/waitUntil.js';

const BLOCKED_WRITES_QUERY = `SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
  WHERE datname = current_database() AND NOT granted`;

/**
 * Creates what server processes share: a database (migrated unless `databaseUrl` is given), a media directory and
 * an SMTP server. `db` is the test's own connection. `close` ends the processes and deletes everything.
 */
export async function createDeployment(databaseUrl) {
  let smtpServer = await startSmtpServer();
  const environment = await createServerEnvironment(
    databaseUrl ?? (await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL)),
    smtpServer.url,
  );
  const db = new pg.Client(environment.DATABASE_URL);
  await db.connect();
  const processes = [];

  function runEntryPoint(fileName, overrides) {
    const childProcess = spawnEntryPoint(fileName, { ...environment, ...overrides });
    processes.push(childProcess);
    return childProcess;
  }

  async function startServer(overrides) {
    const childProcess = runEntryPoint('main.js', overrides);
    return { ...childProcess, url: await waitForServerUrl(childProcess) };
  }

  /** Stops write transactions at their last statement, after their rows are written and before they commit. */
  async function blockCommits() {
    await db.query('BEGIN; LOCK TABLE change_log IN EXCLUSIVE MODE');
    return {
      waitForBlockedWrites: (count) => waitUntil(async () => (await db.query(BLOCKED_WRITES_QUERY)).rowCount === count),
      unblockCommits: () => db.query('ROLLBACK'),
    };
  }

  async function close() {
    await Promise.all(processes.map(({ kill }) => kill('SIGKILL')));
    await db.end();
    await smtpServer.stop();
    await dropDatabase(environment.DATABASE_URL);
    await rm(environment.MEDIA_DIRECTORY, { recursive: true });
  }

  return {
    environment,
    db,
    runEntryPoint,
    startServer,
    blockCommits,
    close,
    listMail: (address) => smtpServer.messages.filter((message) => message.recipients.includes(address)),
    stopSmtp: () => smtpServer.stop(),
    async restartSmtp() {
      smtpServer = await startSmtpServer({ port: smtpServer.port, messages: smtpServer.messages });
    },
  };
}
