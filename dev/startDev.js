import { fileURLToPath } from 'node:url';
import { readConfig } from '@wrenchbook/server/config.js';
import { createContext } from '@wrenchbook/server/createContext.js';
import { migrateDatabase } from '@wrenchbook/server/repositories/migrateDatabase.js';
import { startServer } from '@wrenchbook/server/startServer.js';
import { ensureDatabase, getDatabaseUrl } from './database.js';
import { loadDemoCompany } from './demo/loadDemoCompany.js';
import { readFreePort } from './launcher/ports.js';
import { runDevSession } from './launcher/runDevSession.js';
import { startMailbox } from './mailbox/startMailbox.js';

const MEDIA_DIRECTORY = fileURLToPath(new URL('.data/media', import.meta.url));

async function startRealBackend({ port, serverUrl }) {
  const mailboxPort = await readFreePort('MAILBOX_PORT');
  const databaseUrl = getDatabaseUrl();
  await ensureDatabase(databaseUrl);

  const mailbox = await startMailbox({ port: mailboxPort });
  const defaults = { HOST: '0.0.0.0', PUBLIC_URL: serverUrl, MEDIA_DIRECTORY, SIGNUP_MODE: 'open', LOG_LEVEL: 'warn' };
  const context = createContext(
    readConfig({ ...defaults, ...process.env, DATABASE_URL: databaseUrl, PORT: port, SMTP_URL: mailbox.smtpUrl }),
  );

  console.log('Preparing the database…');
  await migrateDatabase(context);
  // The server starts afterwards, so that neither a device nor a daily job sees a half-loaded company.
  await loadDemoCompany(context);
  const server = await startServer(context);

  return {
    addresses: {
      Server: serverUrl,
      'Customer portal': `${serverUrl}/portal`,
      'API reference': `${serverUrl}/api/docs`,
      Mailbox: mailbox.url,
    },
    async stop() {
      await server.stop();
      await mailbox.stop();
    },
  };
}

await runDevSession(startRealBackend);
