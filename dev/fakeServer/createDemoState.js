import { buildDemoSteps, getDemoActor } from '../demo/buildDemoSteps.js';
import { DEMO_PASSWORD } from '../demo/demoLogins.js';
import { DEMO_COMPANY_ID } from '../demo/getDemoId.js';
import { createAccounts } from './createAccounts.js';
import { createMemoryCompany } from './createMemoryCompany.js';
import { commitMutations, storeUpload } from './writes.js';

/** Returns `{ companies, accounts }` with the demo company, whose users' session tokens work without signing in. */
export async function createDemoState(now) {
  const company = createMemoryCompany();
  for (const { userKey, occurredAt, mutations, uploads } of buildDemoSteps(now)) {
    const actor = getDemoActor(userKey);
    await commitMutations(company, actor, mutations, occurredAt);
    for (const { fields, renderFile } of uploads) {
      await storeUpload(company, actor, fields, await renderFile(), occurredAt);
    }
  }

  const companies = new Map([[DEMO_COMPANY_ID, company]]);
  const accounts = createAccounts(companies);
  for (const user of company.getLatestSnapshot().listRows('user')) {
    accounts.passwordsByUserId.set(user.id, DEMO_PASSWORD);
    accounts.createSession(user);
  }
  return { companies, accounts };
}
