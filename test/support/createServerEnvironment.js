import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Returns the variables of a server under test, with a new `MEDIA_DIRECTORY` that the caller deletes. */
export async function createServerEnvironment(databaseUrl, smtpUrl) {
  return {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'wrenchbook-media-')),
    SMTP_URL: smtpUrl,
    PORT: '0',
    SIGNUP_MODE: 'open',
    RATE_LIMIT_PER_MINUTE: '100000000',
  };
}
