import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchSignedIn, server } from '../support/app/testDevice.jsx';
import { createStockedPart, readOnHand } from '../support/app/testInventory.js';
import { press, type } from '../support/app/userActions.js';
import { waitForRows } from '../support/app/waitForRows.js';
import { addUser, createWorkOrder, signUpCompany } from '../support/testClients.js';
import { createPart } from '../support/testWork.js';

/** Creates a user of `role` who is assigned to "Cooler is warm" and has 10 of "Filter drier" on "Truck 2". */
async function setUpTruck(role = 'technician') {
  const admin = await signUpCompany(server);
  const mainWarehouse = await admin.create('warehouses', { name: 'Main warehouse' });
  const truck = await admin.create('warehouses', { name: 'Truck 2', kind: 'truck' });
  const part = await createStockedPart(admin, truck, 10, { sku: 'DRY-038', cost: '9.80', price: '18.50' });
  const worker = await addUser(admin, role, { defaultWarehouseId: truck.id });
  const workOrder = await createWorkOrder(admin, { type: 'information', assigneeIds: [worker.user.id] });
  const expectTruckStock = (onHand) => waitFor(async () => expect(await readOnHand(admin, part, truck)).toBe(onHand));
  return { admin, worker, workOrder, part, truck, mainWarehouse, expectTruckStock };
}

const pickFilterDrier = () => press('Cooler is warm', 'Parts', 'Add parts', 'Add Filter drier');

describe('parts on a work order', () => {
  test('acceptance check 3: using 3 of 10 leaves 7 on the truck, offline at once and then on the server', async () => {
    const { worker, expectTruckStock } = await setUpTruck();
    const device = await launchSignedIn(worker);
    device.setOnline(false);

    await pickFilterDrier();
    await type('Quantity of Filter drier', '3');
    await press('Add 1 part', 'Back', 'Inventory');

    expect(await screen.findByText('7 on truck')).toBeOnTheScreen();
    device.setOnline(true);
    await expectTruckStock('7');
  });

  test('a quantity typed as 2,5 takes 2.5 from stock', async () => {
    const { worker, expectTruckStock } = await setUpTruck();
    await launchSignedIn(worker);

    await pickFilterDrier();
    await type('Quantity of Filter drier', '2,5');
    await press('Add 1 part');

    await expectTruckStock('7.5');
  });

  test.each([
    ['0', 'Enter a number above 0.'],
    ['-2', 'Enter a number above 0.'],
    ['9999999999', 'Enter 999999999 or less.'],
  ])('a quantity of %s gets an error and saves nothing', async (quantity, expectedMessage) => {
    const { admin, worker } = await setUpTruck();
    await launchSignedIn(worker);

    await pickFilterDrier();
    await type('Quantity of Filter drier', quantity);
    await press(/^Add (1 part|parts)$/);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await admin.list('part-usages')).toEqual([]);
  });

  test('using more than the truck holds warns and is saved', async () => {
    const { worker, expectTruckStock } = await setUpTruck();
    await launchSignedIn(worker);

    await pickFilterDrier();
    await type('Quantity of Filter drier', '12');
    expect(await screen.findByText('Truck 2 will show −2. You can still save.')).toBeOnTheScreen();
    await press('Add 1 part');

    await expectTruckStock('-2');
  });

  test('a part name of 120 characters is not cut short, and its stepper works', async () => {
    const { admin, worker, part, expectTruckStock } = await setUpTruck();
    const name = 'Filter drier'.padEnd(120, ' with sight glass');
    await admin.update('parts', part.id, { name });
    await launchSignedIn(worker);

    await press('Cooler is warm', 'Parts', 'Add parts', `Add ${name}`, `Increase Quantity of ${name}`);
    expect(screen.getByText(name).props.numberOfLines).toBeUndefined();
    await press('Add 1 part');

    await expectTruckStock('8');
  });

  test('one tap turns a planned part into a used one', async () => {
    const { admin, worker, workOrder, part, expectTruckStock } = await setUpTruck();
    await admin.create('planned-parts', { workOrderId: workOrder.id, partId: part.id, qty: 2 });
    await launchSignedIn(worker);

    await press('Cooler is warm', 'Parts', 'Use Filter drier');

    expect(await screen.findByText('1 of 1 used')).toBeOnTheScreen();
    await expectTruckStock('8');
  });

  test('changing a usage from 5 to 2 after reopening the work order corrects the stock', async () => {
    const { admin, worker, workOrder, part, expectTruckStock } = await setUpTruck();
    await worker.create('part-usages', { workOrderId: workOrder.id, partId: part.id, quantity: 5 });
    await admin.update('work-orders', workOrder.id, { status: 'completed' });
    await admin.update('work-orders', workOrder.id, { status: 'closed' });
    await admin.update('work-orders', workOrder.id, { status: 'assigned', statusReason: 'Three came back unused' });
    await launchSignedIn(admin);

    await press('Cooler is warm');
    expect(await screen.findAllByText(/Three came back unused/)).not.toHaveLength(0);
    await press('Parts', 'Filter drier');
    await type('Quantity', '2');
    await press('Save');

    await expectTruckStock('8');
  });

  test('a required custom field of part usages is asked for in the picker', async () => {
    const { admin, worker } = await setUpTruck();
    await admin.create('custom-field-defs', {
      entity: 'partUsage',
      key: 'lot',
      label: 'Lot',
      type: 'text',
      required: true,
    });
    await launchSignedIn(worker);
    await pickFilterDrier();
    await press('Add 1 part');
    await screen.findByText('This is required.');

    await type('Lot', 'L-77');
    await press('Add 1 part');

    await waitForRows(admin, 'part-usages', [{ customFields: { lot: 'L-77' } }]);
  });

  test('a subcontractor logs a part in five taps and sees no price', async () => {
    const { worker, expectTruckStock } = await setUpTruck('subcontractor');
    await launchSignedIn(worker);

    await press('Cooler is warm', 'Parts', 'Add parts', 'Add Filter drier', 'Add 1 part');

    await screen.findByText('DRY-038 · Truck 2');
    expect(screen.queryByText(/\$/)).toBeNull();
    await expectTruckStock('9');
  });

  test('a subcontractor without a warehouse is told what to do', async () => {
    const { admin, worker } = await setUpTruck('subcontractor');
    await admin.update('users', worker.user.id, { defaultWarehouseId: null });
    await launchSignedIn(worker);

    await press('Cooler is warm', 'Parts', 'Add parts');

    expect(await screen.findByText(/Ask the office to give you one/)).toBeOnTheScreen();
  });
});

describe('stock', () => {
  test("scanning a supplier's number finds the part", async () => {
    const { admin, worker } = await setUpTruck();
    const belt = await createPart(admin, { name: 'V-belt' });
    const supplier = await admin.create('suppliers', { name: 'Cascade Supply' });
    await admin.create('supplier-parts', { supplierId: supplier.id, partId: belt.id, supplierSku: 'VB-A42' });
    await launchSignedIn(worker);

    await press('Inventory');
    await screen.findByText('Filter drier');
    await press('Scan a code');
    fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data: 'VB-A42' });

    await screen.findByDisplayValue('VB-A42');
    expect(screen.getByText('V-belt')).toBeOnTheScreen();
    expect(screen.queryByText('Filter drier')).toBeNull();
  });

  test('restocking 4 of 10 offline leaves 6 and 4', async () => {
    const { admin, worker, part, mainWarehouse, expectTruckStock } = await setUpTruck();
    const device = await launchSignedIn(worker);
    device.setOnline(false);

    await press('Inventory', 'Warehouses', 'Main warehouse', 'Restock', 'Add Filter drier');
    await type('Quantity of Filter drier', '4');
    await press('Transfer 1 part');
    await screen.findByText('Stock updated');
    device.setOnline(true);

    await expectTruckStock('6');
    expect(await readOnHand(admin, part, mainWarehouse)).toBe('4');
  });

  test("the office changes a technician's default from the warehouse", async () => {
    const { admin, worker, mainWarehouse } = await setUpTruck();
    await launchSignedIn(admin);

    await press('Inventory', 'Warehouses', 'Main warehouse', 'Default for', 'Marco Ortiz', 'Save');

    await waitFor(async () =>
      expect(await admin.read('users', worker.user.id)).toMatchObject({ defaultWarehouseId: mainWarehouse.id }),
    );
  });

  test("a technician's count shows its difference in the part's history", async () => {
    const { worker, expectTruckStock } = await setUpTruck();
    await launchSignedIn(worker);

    await press('Inventory', 'Filter drier', 'Count');
    await type('Counted quantity', '8');
    await press('Save', 'History');

    await expectTruckStock('8');
    expect(await screen.findByText('−2')).toBeOnTheScreen();
  });
});
