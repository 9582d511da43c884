import { createMemoryCompany } from '../fakeServer/createMemoryCompany.js';
import { commitMutations } from '../fakeServer/writes.js';
import { buildDemoSteps, getDemoActor } from './buildDemoSteps.js';
import { getDemoId } from './getDemoId.js';

async function applySteps(steps) {
  const company = createMemoryCompany();
  for (const { userKey, occurredAt, mutations } of steps) {
    await commitMutations(company, getDemoActor(userKey), mutations, occurredAt);
  }
  return company.getLatestSnapshot();
}

describe.each([
  ['Monday at 00:01', new Date(2027, 0, 11, 0, 1)],
  ['Saturday at 23:59', new Date(2027, 2, 20, 23, 59)],
])('loaded on a %s', (title, loadTime) => {
  const now = loadTime.toISOString();
  const steps = buildDemoSteps(now);

  test('no step lies in the future', () => {
    expect(steps.filter((step) => step.occurredAt > now)).toEqual([]);
  });

  test("only Marco's timer runs, for 42 minutes", async () => {
    const snapshot = await applySteps(steps);

    const runningEntries = snapshot.listRows('laborEntry', { endedAt: null });

    expect(runningEntries).toMatchObject([{ technicianId: getDemoId('user', 'marco') }]);
    expect(loadTime - Date.parse(runningEntries[0].startedAt)).toBe(42 * 60_000);
  });

  test('no stock is negative', async () => {
    const snapshot = await applySteps(steps);

    expect(snapshot.listRows('stock').filter((stock) => Number(stock.onHand) < 0)).toEqual([]);
  });
});
