import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchSignedIn } from '../support/app/testDevice.jsx';
import { readOnHand, setUpTruck } from '../support/app/testInventory.js';
import { press, type } from '../support/app/userActions.js';
import { waitForRows } from '../support/app/waitForRows.js';
import { createPart } from '../support/testWork.js';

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

  test('an adjustment of -2 is stored with its reason', async () => {
    const { admin, truck } = await setUpTruck();
    await admin.update('users', admin.user.id, { defaultWarehouseId: truck.id });
    await launchSignedIn(admin);

    await press('Inventory', 'Filter drier', 'More actions', 'Add or remove stock');
    await type('Difference', '-2');
    await type('Reason', 'Damaged');
    await press('Save');

    const expectedMovement = { warehouseId: truck.id, quantity: '-2', reason: 'Damaged' };
    await waitForRows(admin, 'stock-movements', [expectedMovement], { kind: 'adjustment' });
  });

  test('a scanned code that no part has becomes the barcode of a new part', async () => {
    const { admin } = await setUpTruck();
    await launchSignedIn(admin);
    await press('Cooler is warm', 'Parts', 'Plan parts', 'Scan a code');
    fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data: '4006381333931' });

    await press('New part');
    await type('Name', 'Contactor');
    await type('Part number', 'CON-30');
    await press('Save');

    await waitForRows(admin, 'parts', [{ name: 'Contactor', barcode: '4006381333931' }], { q: 'contactor' });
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
