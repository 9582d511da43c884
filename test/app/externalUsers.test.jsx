import { screen, waitFor } from '@testing-library/react-native';
import { createTestFile } from '../support/app/createTestMedia.jsx';
import { PNG_BYTES } from '../support/app/pngBytes.js';
import { launchSignedIn, server } from '../support/app/testDevice.jsx';
import { press, type } from '../support/app/userActions.js';
import { waitForRows } from '../support/app/waitForRows.js';
import { addUser, createWorkOrder, signUpCompany } from '../support/testClients.js';
import { addPartUsage, createPart } from '../support/testWork.js';

// Every price and cost of `addPricedWork` starts with 777, and every total has a currency sign.
const PRICE_PATTERN = /777|\$/;

const listPriceTexts = () => screen.queryAllByText(PRICE_PATTERN, { includeHiddenElements: true });

async function addPricedWork(admin, workOrder, technicianId) {
  const workOrderId = workOrder.id;
  const period = { startedAt: '2025-01-13T09:00:00Z', endedAt: '2025-01-13T10:00:00Z' };
  const labor = { description: 'Cleaned the coil', billableHours: '0.75', rate: '777.11' };
  await admin.create('labor-entries', { workOrderId, technicianId, ...period, ...labor });
  await addPartUsage(admin, workOrder, await createPart(admin, { price: '777.22', cost: '777.33' }), 1);
  await admin.create('extra-charges', { workOrderId, description: 'Trip fee', quantity: 1, unitPrice: '777.44' });
}

describe('subcontractor', () => {
  async function setUpSubcontractor() {
    const admin = await signUpCompany(server);
    const subcontractor = await addUser(admin, 'subcontractor');
    const workOrder = await createWorkOrder(admin, { assigneeIds: [subcontractor.user.id] });
    return { admin, subcontractor, workOrder };
  }

  test('acceptance check 9: a subcontractor finds only assigned work orders', async () => {
    const { admin, subcontractor, workOrder } = await setUpSubcontractor();
    await createWorkOrder(admin, { customerId: workOrder.customerId, description: 'Freezer is noisy' });
    await launchSignedIn(subcontractor);
    await screen.findByText('Cooler is warm');

    await type('Number, customer or serial', 'freezer');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  test('acceptance check 9: no tab of a work order shows a subcontractor a price', async () => {
    const { admin, subcontractor, workOrder } = await setUpSubcontractor();
    await addPricedWork(admin, workOrder, subcontractor.user.id);
    await launchSignedIn(subcontractor);

    const contentByTab = {
      Overview: 'Activity',
      Labor: 'Cleaned the coil',
      Parts: 'Trip fee',
      Tasks: /^No tasks/,
      Questions: /^No question/,
      Files: 'Add photo',
      Notes: 'No notes yet',
    };

    await press('Cooler is warm');

    for (const [tabName, content] of Object.entries(contentByTab)) {
      await press(tabName);
      await screen.findByText(content);
      expect(listPriceTexts()).toHaveLength(0);
    }
  });

  test('acceptance check 9: a subcontractor has no entry for reports, billing, export or inventory', async () => {
    const { subcontractor } = await setUpSubcontractor();
    await launchSignedIn(subcontractor);

    await press('More');

    await screen.findByRole('button', { name: 'Account' });
    expect(screen.queryByText(/^(Reports|Ready to bill|Export|Inventory)$/)).toBeNull();
  });
});

describe('portal user', () => {
  async function setUpPortalUser() {
    const admin = await signUpCompany(server);
    const { id: customerId } = await admin.create('customers', { name: 'Harbor Market' });
    const portalUser = await addUser(admin, 'portal', { name: 'Dana Whitlock', customerId });
    return { admin, portalUser, customerId };
  }

  test("acceptance check 10: a request appears in the admin's list as a new work order of that customer", async () => {
    const { admin, portalUser } = await setUpPortalUser();
    await launchSignedIn(portalUser);
    await press('New request');
    await type('What do you need?', 'Ice machine is noisy');
    await press('Send request');
    await screen.findByRole('heading', { name: 'WO-00001' });

    await launchSignedIn(admin);

    const card = await screen.findByRole('button', { name: 'Ice machine is noisy' });
    expect(card).toHaveTextContent(/WO-00001.*New.*Harbor Market/);
  });

  test('a request made offline arrives with all its fields and its photo', async () => {
    const { admin, portalUser, customerId } = await setUpPortalUser();
    await admin.create('branches', { customerId, name: 'Hill St' });
    const { id: branchId } = await admin.create('branches', { customerId, name: 'Pier St' });
    const equipment = await admin.create('equipment', { customerId, branchId, serial: 'K-1', model: 'Koldline' });
    const device = await launchSignedIn(portalUser);
    const photo = createTestFile(PNG_BYTES, { fileName: 'leak.png', mime: 'image/png' });
    device.adapters.media.pickPhotos.mockResolvedValue([photo]);
    device.setOnline(false);
    await press('New request', 'Support', 'High', 'Equipment', 'Koldline', 'Add photo', 'Choose from library');
    await screen.findByLabelText('Remove photo 1');
    await type('What do you need?', 'Ice machine is noisy');
    await type('Your reference', 'PO-88');
    await press('Send request');
    await screen.findByText(/This request is saved on your phone/);

    device.setOnline(true);

    await waitForRows(admin, 'attachments', [{ fileName: 'leak.png' }]);
    expect(await admin.list('work-orders')).toMatchObject([
      { type: 'support', priority: 'high', branchId, equipmentId: equipment.id, customerReference: 'PO-88' },
    ]);
  });

  test('a request cannot be sent while its photos are being prepared', async () => {
    const { portalUser } = await setUpPortalUser();
    const { media } = (await launchSignedIn(portalUser)).adapters;
    media.pickPhotos.mockResolvedValue([createTestFile(PNG_BYTES)]);
    media.preparePhoto.mockReturnValue(new Promise(() => {}));

    await press('New request', 'Add photo', 'Choose from library');

    expect(await screen.findByRole('button', { name: 'Send request' })).toBeDisabled();
  });

  test('a request shows billable hours, but no worked hours, prices or internal notes', async () => {
    const { admin, portalUser, customerId } = await setUpPortalUser();
    const workOrder = await createWorkOrder(admin, { customerId });
    await addPricedWork(admin, workOrder, admin.user.id);
    await admin.create('notes', { workOrderId: workOrder.id, body: 'Pays late' });
    await launchSignedIn(portalUser);

    await press('Cooler is warm');

    expect(await screen.findByText('0.75 h')).toBeOnTheScreen();
    expect(screen.queryByText(/1\.00 h|Pays late/)).toBeNull();
    expect(listPriceTexts()).toHaveLength(0);
  });

  test('a note on a request reaches the office', async () => {
    const { admin, portalUser, customerId } = await setUpPortalUser();
    await createWorkOrder(admin, { customerId });
    await launchSignedIn(portalUser);

    await press('Cooler is warm', 'Add note');
    await type('Note', 'Use the rear door');
    await press('Save');

    await waitForRows(admin, 'notes', [{ body: 'Use the rear door' }]);
  });

  test('the service report of a finished request is shared from the home screen', async () => {
    const { admin, portalUser, customerId } = await setUpPortalUser();
    const workOrder = await createWorkOrder(admin, { customerId, type: 'information' });
    await admin.update('work-orders', workOrder.id, { status: 'completed' });
    const { adapters } = await launchSignedIn(portalUser);

    await press('Report of WO-00001');

    await waitFor(() => expect(adapters.sharing.shareFile).toHaveBeenCalled());
    expect(adapters.sharing.shareFile.mock.lastCall[1].mime).toBe('application/pdf');
  });
});
