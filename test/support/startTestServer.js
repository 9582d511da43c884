import { rm } from 'node:fs/promises';
import { readConfig } from '@wrenchbook/server/config.js';
import { createContext } from '@wrenchbook/server/createContext.js';
import { startServer } from '@wrenchbook/server/startServer.js';
import { dropDatabase } from '../../dev/database.js';
import { startSmtpServer } from '../../dev/mailbox/startSmtpServer.js';
import { createServerEnvironment } from './createServerEnvironment.js';
import { createTemporaryDatabase } from './temporaryDatabase.js';
import { waitUntil } from './waitUntil.js';

/** Starts the real server on its own database, media directory and SMTP server. `environment` overrides settings. */
export async function startTestServer(environment = {}) {
  const databaseUrl = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL);
  const smtpServer = await startSmtpServer();
  const defaults = await createServerEnvironment(databaseUrl, smtpServer.url);
  const config = readConfig({ ...defaults, LOG_LEVEL: 'error', ...environment });

  let fixedNow = null;
  const context = createContext(config, { getNow: () => fixedNow ?? new Date().toISOString() });
  const server = await startServer(context);
  // The port is known only now.
  config.publicUrl = environment.PUBLIC_URL ?? server.url;

  const listMail = (address) => smtpServer.messages.filter((message) => message.recipients.includes(address));

  return {
    url: server.url,
    context,
    listMail,
    /** Resolves with the message number `index` (from 0) to `address`. */
    waitForMail: (address, index = 0) => waitUntil(() => listMail(address)[index]),
    /** Stops the server's clock at `instant`; null lets it run again. */
    setNow(instant) {
      fixedNow = instant && new Date(instant).toISOString();
    },
    async stop() {
      await server.stop();
      await smtpServer.stop();
      await dropDatabase(databaseUrl);
      await rm(defaults.MEDIA_DIRECTORY, { recursive: true });
    },
  };
}
