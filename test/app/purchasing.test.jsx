import { screen, waitFor } from '@testing-library/react-native';
import { launchSignedIn, server, waitUntilSynced } from '../support/app/testDevice.jsx';
import { createStockedPart } from '../support/app/testInventory.js';
import { press, type } from '../support/app/userActions.js';
import { waitForRows } from '../support/app/waitForRows.js';
import { addUser, createWorkOrder, signUpCompany } from '../support/testClients.js';
import { createPart } from '../support/testWork.js';

/** Creates a company with the supplier "Cascade Supply" and 2 of "Filter drier", whose minimum is 5. */
async function setUpCompany() {
  const admin = await signUpCompany(server);
  const warehouse = await admin.create('warehouses', { name: 'Main warehouse' });
  const supplier = await admin.create('suppliers', { name: 'Cascade Supply', email: 'orders@cascade.example' });
  const part = await createStockedPart(admin, warehouse, 2, {
    minQty: 5,
    cost: '9.80',
    preferredSupplierId: supplier.id,
  });
  const expectFigures = (figures) =>
    waitFor(async () => expect(await admin.get(`/api/v1/parts/${part.id}/inventory`)).toMatchObject(figures));
  return { admin, warehouse, supplier, part, expectFigures };
}

/** Creates the draft PO-00001 for 10 of the company's part. */
async function createDraft({ admin, warehouse, supplier, part }, shipping = { receiveWarehouseId: warehouse.id }) {
  const purchaseOrder = await admin.create('purchase-orders', { supplierId: supplier.id, ...shipping });
  await admin.create('purchase-order-lines', { purchaseOrderId: purchaseOrder.id, partId: part.id, qtyOrdered: 10 });
  return purchaseOrder;
}

async function createSentOrder(company, shipping) {
  const { id } = await createDraft(company, shipping);
  await company.admin.update('purchase-orders', id, { status: 'sent' });
}

async function openOrder(client) {
  const device = await launchSignedIn(client);
  await press('Inventory', 'Orders', 'PO-00001');
  return device;
}

async function pickRecord(label, name) {
  await press(label, name);
  await screen.findByRole('button', { name: label, value: { text: name } });
}

async function receiveQuantity(quantity) {
  await press('Receive delivery');
  await type('Quantity of Filter drier', quantity);
  await press(`Receive ${quantity} items`);
}

describe('ordering', () => {
  test('acceptance check 4: sending an order for the 3 to order moves them to "to receive"', async () => {
    const { admin, expectFigures } = await setUpCompany();
    await launchSignedIn(admin);
    await press('Inventory');
    await screen.findByLabelText('To order 3');

    await press('Orders', 'Create first purchase order');
    await pickRecord('Supplier', 'Cascade Supply');
    await press('Create draft', 'Add parts', 'Add Filter drier', 'Add 1 part');
    await press('Send order', 'Mark as sent', 'Back', 'Parts');

    expect(await screen.findByLabelText('To order 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('To receive 3')).toBeOnTheScreen();
    await expectFigures({ toOrder: '0', toReceive: '3' });
  });

  test('"Parts to order" creates one draft per supplier', async () => {
    const { admin, supplier, part } = await setUpCompany();
    const beltSupplier = await admin.create('suppliers', { name: 'Rainier Wholesale' });
    const belt = await createPart(admin, { name: 'V-belt', minQty: 6 });
    await launchSignedIn(admin);

    await press('Inventory', '2 parts to order', 'Choose supplier for V-belt', 'Rainier Wholesale', 'Create 2 drafts');

    await screen.findByText('PO-00002');
    async function listDraftLines({ id: supplierId }) {
      const [draft] = await admin.list('purchase-orders', { supplierId, status: 'draft' });
      return admin.list('purchase-order-lines', { purchaseOrderId: draft.id });
    }
    expect(await listDraftLines(supplier)).toMatchObject([{ partId: part.id, qtyOrdered: '3' }]);
    expect(await listDraftLines(beltSupplier)).toMatchObject([{ partId: belt.id, qtyOrdered: '6' }]);
  });

  test("emailing a draft sends it to the supplier's address", async () => {
    const company = await setUpCompany();
    await createDraft(company);
    await openOrder(company.admin);

    await press('Send order', 'Email to supplier', 'Send email');

    expect(await screen.findByText('Sent to orders@cascade.example')).toBeOnTheScreen();
    await company.expectFigures({ toReceive: '10' });
  });

  test('sharing a draft shares its PDF and marks it as sent', async () => {
    const company = await setUpCompany();
    await createDraft(company);
    const { adapters } = await openOrder(company.admin);

    await press('Send order', 'Share PDF');

    const expectedFile = { mime: 'application/pdf', fileName: 'PO-00001.pdf' };
    await waitFor(() => expect(adapters.sharing.shareFile).toHaveBeenCalledWith(expect.any(String), expectedFile));
    await company.expectFigures({ toReceive: '10' });
  });

  test('offline, a draft that could not be emailed can still be marked as sent', async () => {
    const company = await setUpCompany();
    await createDraft(company);
    const device = await openOrder(company.admin);
    device.setOnline(false);
    await press('Send order', 'Email to supplier', 'Send email');
    await screen.findByText(/Can't reach the server/);

    await press('Dismiss', 'Send order', 'Mark as sent');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  test('cancelling a sent order leaves nothing to receive', async () => {
    const company = await setUpCompany();
    await createSentOrder(company);
    await openOrder(company.admin);

    await press('More actions', 'Cancel order');
    await screen.findByText('Cancel this purchase order?');
    await press('Cancel order');

    await company.expectFigures({ toReceive: '0' });
  });

  test.each([
    ['cost', /\$/],
    ['way to receive it', 'Receive delivery'],
  ])('an order shows a technician no %s', async (subject, text) => {
    const company = await setUpCompany();
    await createSentOrder(company);

    await openOrder(await addUser(company.admin, 'technician'));

    await screen.findByText('0 of 10 received');
    expect(screen.queryByText(text)).toBeNull();
  });
});

describe('receiving', () => {
  test('acceptance check 5: receiving 4 and then 6 of 10 completes the order and adds 10 to stock', async () => {
    const company = await setUpCompany();
    await createSentOrder(company);
    await openOrder(company.admin);

    await receiveQuantity('4');
    await screen.findByText('Partly received');
    await receiveQuantity('6');

    expect(await screen.findByText('Received')).toBeOnTheScreen();
    await company.expectFigures({ inStock: '12', toReceive: '0' });
  });

  test('acceptance check 6: receiving an order that ships to a customer changes no stock', async () => {
    const company = await setUpCompany();
    await company.admin.create('customers', { name: 'Harbor Market' });
    await createDraft(company);
    await openOrder(company.admin);
    await press('Edit', 'Customer');
    await pickRecord('Receiving customer', 'Harbor Market');
    await press('Save', 'Send order', 'Mark as sent');

    await press('Receive delivery', 'Receive all', 'Receive 10 items');

    expect(await screen.findByText('Received')).toBeOnTheScreen();
    await waitForRows(company.admin, 'purchase-orders', [{ status: 'received' }]);
    await company.expectFigures({ inStock: '2' });
  });

  test('receiving 11 of 10 gets an error and changes nothing', async () => {
    const company = await setUpCompany();
    await createSentOrder(company);
    await openOrder(company.admin);

    await receiveQuantity('11');

    expect(await screen.findByText('That is more than is left to receive.')).toBeOnTheScreen();
    await waitUntilSynced();
    await company.expectFigures({ inStock: '2', toReceive: '10' });
  });

  test('closing the rest after 7 of 10 leaves nothing to receive', async () => {
    const company = await setUpCompany();
    await createSentOrder(company);
    await openOrder(company.admin);
    await receiveQuantity('7');

    await press('More actions', 'Close the rest', 'Close the rest');

    await company.expectFigures({ inStock: '9', toReceive: '0' });
  });

  test('undoing a delivery takes its parts out of stock', async () => {
    const company = await setUpCompany();
    await createSentOrder(company);
    await openOrder(company.admin);
    await receiveQuantity('4');
    await company.expectFigures({ inStock: '6' });

    await press('Today · 4 items', 'Undo delivery');
    await screen.findByText('Undo this delivery?');
    await press('Undo delivery');

    await company.expectFigures({ inStock: '2', toReceive: '10' });
  });

  test('a delivery names the held work order that was waiting for it, and opens it', async () => {
    const company = await setUpCompany();
    const { id: workOrderId } = await createWorkOrder(company.admin);
    await company.admin.create('planned-parts', { workOrderId, partId: company.part.id, qty: 3 });
    await company.admin.update('work-orders', workOrderId, { status: 'on_hold', statusReason: 'Waiting for a part' });
    await createSentOrder(company);
    await openOrder(company.admin);

    await receiveQuantity('10');
    await press('Cooler is warm');

    expect(await screen.findByRole('heading', { name: 'WO-00001' })).toBeOnTheScreen();
  });
});
