import { screen } from '@testing-library/react-native';
import { launchSignedIn, waitUntilSynced } from '../support/app/testDevice.jsx';
import { setUpTruck } from '../support/app/testInventory.js';
import { press, resizeWindow, type } from '../support/app/userActions.js';
import { waitForRows } from '../support/app/waitForRows.js';
import { createPart } from '../support/testWork.js';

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
    await waitUntilSynced();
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

  test('a part name of 120 characters stays whole beside a working stepper at 320 wide', async () => {
    const { admin, worker, part, expectTruckStock } = await setUpTruck();
    const name = 'Filter drier'.padEnd(120, ' with sight glass');
    await admin.update('parts', part.id, { name });
    resizeWindow(320, 568);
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

    await press('Cooler is warm', 'Parts', 'Filter drier');
    await type('Quantity', '2');
    await press('Save');

    await expectTruckStock('8');
  });

  test('the reason for reopening a work order is in its history', async () => {
    const { admin, workOrder } = await setUpTruck();
    await admin.update('work-orders', workOrder.id, { status: 'cancelled' });
    await admin.update('work-orders', workOrder.id, { status: 'assigned', statusReason: 'Three came back unused' });
    await admin.update('work-orders', workOrder.id, { status: 'on_hold', statusReason: 'Waiting for a part' });
    await launchSignedIn(admin);

    await press('Cooler is warm');

    expect(await screen.findByText(/Three came back unused/)).toBeOnTheScreen();
  });

  test('deleting a usage puts its parts back on the truck', async () => {
    const { worker, workOrder, part, expectTruckStock } = await setUpTruck();
    await worker.create('part-usages', { workOrderId: workOrder.id, partId: part.id, quantity: 5 });
    await launchSignedIn(worker);

    await press('Cooler is warm', 'Parts', 'Filter drier', 'Delete');
    await screen.findByText('Take this part off the job?');
    await press('Delete');

    await expectTruckStock('10');
  });

  test('the signature screen lists the used parts', async () => {
    const { worker, workOrder, part } = await setUpTruck();
    await worker.create('part-usages', { workOrderId: workOrder.id, partId: part.id, quantity: 5 });
    await launchSignedIn(worker);

    await press('Cooler is warm', 'Files', 'Not signed yet');

    await screen.findByLabelText('Signature pad');
    expect(screen.getByText('Filter drier')).toBeOnTheScreen();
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

  test('a subcontractor logs a part in five taps', async () => {
    const { worker, expectTruckStock } = await setUpTruck('subcontractor');
    await launchSignedIn(worker);

    await press('Cooler is warm', 'Parts', 'Add parts', 'Add Filter drier', 'Add 1 part');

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

test('planning a part adds it to the work order', async () => {
  const { admin, worker, part } = await setUpTruck();
  await launchSignedIn(worker);

  await press('Cooler is warm', 'Parts', 'Plan parts', 'Add Filter drier', 'Plan 1 part');

  await waitForRows(admin, 'planned-parts', [{ partId: part.id, qty: '1' }]);
});

test('an extra charge takes the name and price of the part that was picked last', async () => {
  const { admin, worker } = await setUpTruck();
  await createPart(admin, { name: 'Compressor', price: '900' });
  await launchSignedIn(worker);

  await press('Cooler is warm', 'Parts', 'Add charge', 'Part', 'Filter drier');
  await screen.findByDisplayValue('Filter drier');
  await press('Part', 'Compressor');
  await screen.findByDisplayValue('Compressor');
  await press('Save');

  await waitForRows(admin, 'extra-charges', [{ description: 'Compressor', unitPrice: '900.00' }]);
});
