import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { MAX_PUSH_MUTATIONS } from '@wrenchbook/domain/sync/syncScope.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { addUser, createWorkOrder, signUpCompany } from '../../test/support/testClients.js';
import { PAGE_SIZE } from '../src/services/sync/readPage.js';

const server = setUpTestServer();

const listTemplateIds = ({ changes }) => changes.checklistTemplate.map(({ id }) => id);

/** Adds a page of checklist templates, which gives every worker's first pull two pages. */
async function fillPage(admin) {
  const buildTemplate = () => buildCreate('checklistTemplate', { name: 'Start-up' });
  for (let rowCount = 0; rowCount < PAGE_SIZE; rowCount += MAX_PUSH_MUTATIONS) {
    await admin.push(Array.from({ length: MAX_PUSH_MUTATIONS }, buildTemplate));
  }
}

async function pullFirstPage() {
  const admin = await signUpCompany(server);
  await fillPage(admin);
  return { admin, firstPage: await admin.pull() };
}

describe('a second page', () => {
  test('has the remaining rows', async () => {
    const { admin, firstPage } = await pullFirstPage();

    const secondPage = await admin.pull(firstPage.cursor);

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect(new Set([...listTemplateIds(firstPage), ...listTemplateIds(secondPage)]).size).toBe(PAGE_SIZE);
  });

  test('has what changed since the first', async () => {
    const { admin, firstPage } = await pullFirstPage();
    const [renamedId, deletedId] = listTemplateIds(firstPage);
    await admin.update('checklist-templates', renamedId, { name: 'Shutdown' });
    await admin.delete('checklist-templates', deletedId);

    const secondPage = await admin.pull(firstPage.cursor);

    expect(listTemplateIds(secondPage)).toContain(renamedId);
    expect(secondPage.deletions).toEqual({ checklistTemplate: [deletedId] });
  });

  test("has only a subcontractor's rows when they send an admin's cursor", async () => {
    const admin = await signUpCompany(server);
    const subcontractor = await addUser(admin, 'subcontractor');
    await fillPage(admin);
    await admin.create('suppliers', { name: 'Polar Supply' });
    const { cursor } = await admin.pull();

    const secondPage = await subcontractor.pull(cursor);

    expect(Object.keys(secondPage.changes)).toEqual(['checklistTemplate']);
  });

  test("has a subcontractor's customer that changed after its work order was sent", async () => {
    const admin = await signUpCompany(server);
    const subcontractor = await addUser(admin, 'subcontractor');
    const { customerId } = await createWorkOrder(admin, { assigneeIds: [subcontractor.user.id] });
    await fillPage(admin);
    const firstPage = await subcontractor.pull();
    await admin.update('customers', customerId, { name: 'Harbor Foods' });

    const secondPage = await subcontractor.pull(firstPage.cursor);

    expect(secondPage.changes.customer).toMatchObject([{ name: 'Harbor Foods' }]);
  });
});
