import { execFileSync } from 'node:child_process';
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { createTestClient, inviteUser, signUpCompany } from '../support/testClients.js';
import { waitForQueuedJobs } from '../support/waitForQueuedJobs.js';
import { waitUntil } from '../support/waitUntil.js';
import { createDeployment } from './createDeployment.js';

let deployment;
let server;
let temporaryDirectory;
let admin;
let invitation;

beforeAll(async () => {
  deployment = await createDeployment();
  server = await deployment.startServer();
  temporaryDirectory = path.join(deployment.environment.MEDIA_DIRECTORY, 'tmp');
});
beforeEach(async () => {
  admin = await signUpCompany(server);
  await deployment.stopSmtp();
  invitation = await inviteUser(admin, 'technician');
  const failedJobQuery = 'SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL';
  await waitUntil(async () => (await deployment.db.query(failedJobQuery)).rowCount > 0);
});
afterAll(() => deployment.close());

/** Starts SMTP again, retries the queued mail at once, and returns the tokens that the invited user received. */
async function deliverQueuedMail() {
  await deployment.restartSmtp();
  await deployment.db.query(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at := now())',
  );
  await waitForQueuedJobs(deployment.db);
  return deployment.listMail(invitation.user.email).map((mail) => mail.text.match(/token=(\w+)/)[1]);
}

async function redeemToken(token) {
  return (await createTestClient(server).request('POST', '/auth/magic/verify', { token })).status;
}

describe('the token of an unsent invitation', () => {
  afterEach(deliverQueuedMail);

  test('is not in a dump of the database', () => {
    const dump = execFileSync('pg_dump', ['--data-only', deployment.environment.DATABASE_URL], { stdio: 'pipe' });

    expect([dump.includes(invitation.user.email), dump.includes(invitation.token)]).toEqual([true, false]);
  });

  test('is not in its temporary file', async () => {
    const [fileName] = await readdir(temporaryDirectory);

    expect(await readFile(path.join(temporaryDirectory, fileName), 'utf8')).not.toContain(invitation.token);
  });
});

test('a delayed invitation mail has the link that the request returned', async () => {
  expect(await deliverQueuedMail()).toEqual([invitation.token]);
});

test('a revoked invitation is not mailed', async () => {
  await admin.update('users', invitation.user.id, { active: false });

  expect(await deliverQueuedMail()).toEqual([]);
});

test('a sent invitation leaves no temporary file', async () => {
  await deliverQueuedMail();

  expect(await readdir(temporaryDirectory)).toEqual([]);
});

describe('an unsent invitation whose temporary file was lost in a restore', () => {
  beforeEach(() => rm(temporaryDirectory, { recursive: true }));

  test('is mailed with a second link, and the two sign in only once', async () => {
    const [mailedToken] = await deliverQueuedMail();

    expect([await redeemToken(mailedToken), await redeemToken(invitation.token)]).toEqual([200, 401]);
  });
});
