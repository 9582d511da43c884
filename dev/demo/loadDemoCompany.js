import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { findPasswordHash, savePasswordHash } from '@wrenchbook/server/repositories/accounts.js';
import { withCompanyLock } from '@wrenchbook/server/repositories/transactions.js';
import { hashPassword } from '@wrenchbook/server/services/accounts/passwords.js';
import { storeUpload } from '@wrenchbook/server/services/files/storeUpload.js';
import { applyAllOrThrow } from '@wrenchbook/server/services/writes/applyMutations.js';
import { runWriteTransaction } from '@wrenchbook/server/services/writes/runWriteTransaction.js';
import pg from 'pg';
import { buildDemoSteps, getDemoActor } from './buildDemoSteps.js';
import { createCalendar } from './createCalendar.js';
import { USERS } from './data/team.js';
import { DEMO_PASSWORD } from './demoLogins.js';
import { DEMO_COMPANY_ID } from './getDemoId.js';

/** The statements of one query share a transaction, and the foreign keys are checked at its end. */
async function deleteDemoRows(pool) {
  const { rows } = await pool.query(
    `SELECT table_name AS name FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
     WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND column_name = 'company_id'`,
  );
  const condition = `company_id = ${pg.escapeLiteral(DEMO_COMPANY_ID)}`;
  await pool.query(rows.map(({ name }) => `DELETE FROM ${pg.escapeIdentifier(name)} WHERE ${condition}`).join(';'));
}

/** Runs a step with the server's clock set back to the step's instant. */
async function applyStep(context, { userKey, occurredAt, mutations, uploads }) {
  const pastContext = { ...context, getNow: () => occurredAt };
  const actor = getDemoActor(userKey);
  await runWriteTransaction(pastContext, actor, (transaction) => applyAllOrThrow(transaction, mutations));
  for (const { fields, renderFile } of uploads) {
    const { bytes } = await renderFile();
    await storeUpload(pastContext, actor, fields, await context.fileStore.writeTemporaryFile([bytes]));
  }
}

/** Leaves only the notifications since yesterday noon unread. */
function markOldNotificationsRead(context, actor) {
  return runWriteTransaction(context, actor, async (transaction) => {
    const cutoff = createCalendar(transaction.now).getInstant(-1, '12:00');
    const notifications = await transaction.unitOfWork.listRows('notification', { userId: actor.id });
    const mutations = notifications
      .filter((notification) => notification.createdAt < cutoff)
      .map((notification) => buildUpdate('notification', notification, { read: true }));
    await applyAllOrThrow(transaction, mutations);
  });
}

async function savePasswords(pool) {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  await withCompanyLock(pool, DEMO_COMPANY_ID, async (db) => {
    for (const userKey of Object.keys(USERS)) await savePasswordHash(db, getDemoActor(userKey), passwordHash);
  });
}

/** A database can outlive its media directory, as it does when the repository is cloned again. */
async function restoreMissingFiles({ pool, fileStore }, steps) {
  const { rows } = await pool.query('SELECT id FROM attachments WHERE company_id = $1', [DEMO_COMPANY_ID]);
  const attachmentIds = new Set(rows.map((row) => row.id));
  for (const { fields, renderFile } of steps.flatMap((step) => step.uploads)) {
    if (!attachmentIds.has(fields.id) || (await fileStore.findFile(DEMO_COMPANY_ID, fields.id))) continue;
    const { bytes } = await renderFile();
    await fileStore.commitFile(await fileStore.writeTemporaryFile([bytes]), DEMO_COMPANY_ID, fields.id);
  }
}

/**
 * Loads the demo company into a migrated database, dated relative to `context.getNow()`, unless it is there already.
 * The passwords are saved last and mark a complete load; the rows of an interrupted one are deleted first.
 */
export async function loadDemoCompany(context) {
  const { pool } = context;
  const steps = buildDemoSteps(context.getNow());
  const isLoaded = Boolean(await findPasswordHash(pool, getDemoActor('ines')));
  if (isLoaded) return restoreMissingFiles(context, steps);

  await deleteDemoRows(pool);
  for (const step of steps) await applyStep(context, step);
  for (const userKey of Object.keys(USERS)) await markOldNotificationsRead(context, getDemoActor(userKey));
  await savePasswords(pool);
}
