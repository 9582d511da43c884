import { screen, waitFor } from '@testing-library/react-native';
import { launchSignedIn, server, waitUntilSynced } from '../support/app/testDevice.jsx';
import { press, setDeviceTime, type } from '../support/app/userActions.js';
import { createWorkOrder, signUpCompany } from '../support/testClients.js';
import { addLabor } from '../support/testWork.js';

/** Ines Park worked 1 hour and bills 1.5 at $100 for "Cooler is warm", which is completed. */
async function setUpCompletedWork() {
  const admin = await signUpCompany(server);
  const customer = await admin.create('customers', { name: 'Harbor Market', defaultRate: '100' });
  const workOrder = await createWorkOrder(admin, { customerId: customer.id });
  await addLabor(admin, workOrder, { billableHours: '1.5' });
  await admin.update('work-orders', workOrder.id, { status: 'completed' });
  setDeviceTime('2026-01-20T09:30');
  return { admin, workOrder, device: await launchSignedIn(admin) };
}

async function readSharedFile({ adapters: { sharing } }) {
  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  const [uri, { fileName }] = sharing.shareFile.mock.calls[0];
  return { fileName, text: await (await fetch(uri)).text() };
}

/** Opens the import of a new company and picks a file with `content`. */
async function startImport(collectionName, content) {
  const admin = await signUpCompany(server);
  const { adapters } = await launchSignedIn(admin);
  const uri = await adapters.files.writeTemporaryFile(content);
  adapters.media.pickDocuments.mockResolvedValue([
    { uri, fileName: 'old.csv', mime: 'text/csv', sizeBytes: content.length },
  ]);
  await press('More', 'Import', collectionName, 'Choose file');
  return { admin, adapters };
}

/** Holds the next upload back until the returned function is called. */
function pauseNextUpload(files) {
  const { appendFile } = files;
  let resumeUpload;
  const resumed = new Promise((resolve) => (resumeUpload = resolve));
  jest.spyOn(files, 'appendFile').mockImplementationOnce((...args) => resumed.then(() => appendFile(...args)));
  return resumeUpload;
}

describe('reports', () => {
  test("a technician's hours drill down to the work order", async () => {
    await setUpCompletedWork();

    await press('More', 'Reports', 'Hours per technician', '1.5 of 1 h', 'Bill 1.50 h');

    expect(await screen.findByRole('heading', { name: 'WO-00001' })).toBeOnTheScreen();
  });

  test('after a restart offline, the last result shows with its time', async () => {
    const { device } = await setUpCompletedWork();
    await press('More', 'Reports');
    await screen.findByText('1.5 of 1 h');

    device.setOnline(false);
    setDeviceTime('2026-01-21T08:00');
    device.launch();
    await press('More', 'Reports');

    expect(await screen.findByText(/^Last updated: Yesterday, 9:30.AM/)).toBeOnTheScreen();
    expect(screen.getByText('1.5 of 1 h')).toBeOnTheScreen();
  });

  test('a report is shared as a CSV file named for its period', async () => {
    const { device } = await setUpCompletedWork();

    await press('More', 'Reports', 'Export CSV', 'Hours per technician');

    expect(await readSharedFile(device)).toEqual({
      fileName: 'Hours per technician 2026-01-01 2026-01-31.csv',
      text: expect.stringContaining('Ines Park,1,1.00,1.50,150'),
    });
  });
});

test('a collection is shared as a CSV file', async () => {
  const { device } = await setUpCompletedWork();

  await press('More', 'Export', 'Export Customers');

  expect(await readSharedFile(device)).toMatchObject({ text: expect.stringContaining('Harbor Market') });
});

describe('billing', () => {
  test('recording an invoice takes the work order off the list', async () => {
    const { admin } = await setUpCompletedWork();

    await press('More', 'Ready to bill', 'Select all', 'Record billing');
    await type('Invoice reference', 'INV-1001');
    await press('Mark as billed');

    expect(await screen.findByText('Nothing to bill')).toBeOnTheScreen();
    expect(await admin.list('billing-records')).toMatchObject([
      { invoiceReference: 'INV-1001', laborAmount: '150.00' },
    ]);
  });

  test('a billing that is undone on its work order is ready to bill again', async () => {
    const { admin, workOrder } = await setUpCompletedWork();
    await admin.create('billing-records', { workOrderId: workOrder.id, laborAmount: '150', invoiceReference: 'INV-1' });

    await press('To close 1', 'Cooler is warm', 'Undo billing INV-1', 'Undo billing');
    await screen.findByText('Billing undone');
    await press('Back', 'More', 'Ready to bill');

    expect(await screen.findByLabelText('Due in USD $150.00')).toBeOnTheScreen();
  });

  test('a reopened work order still lists its invoice', async () => {
    const { admin, workOrder } = await setUpCompletedWork();
    await admin.create('billing-records', { workOrderId: workOrder.id, laborAmount: '150', invoiceReference: 'INV-1' });
    await admin.update('work-orders', workOrder.id, { status: 'in_progress' });

    await press('Open 1', 'Cooler is warm');

    expect(await screen.findByText('INV-1')).toBeOnTheScreen();
  });

  test('work that arrives while the sheet is open records nothing and shows the new amount', async () => {
    const { admin, workOrder } = await setUpCompletedWork();
    await press('More', 'Ready to bill', 'Select all', 'Record billing');
    await type('Invoice reference', 'INV-1001');

    await addLabor(admin, workOrder);
    await press('Mark as billed');

    expect(await screen.findByLabelText('Due in USD $250.00')).toBeOnTheScreen();
    expect(await admin.list('billing-records')).toEqual([]);
  });
});

describe('import', () => {
  test('a file with a remapped column becomes customers on the phone', async () => {
    await startImport('Customers', 'Debtor;Phone\nKälte Süd;555-0101\n');

    await press('Debtor', 'Name', 'Preview', 'Import 1 row', 'Done');
    await waitUntilSynced();
    await press('Customers');

    expect(await screen.findByText('Kälte Süd')).toBeOnTheScreen();
  });

  test('an ambiguous date is read in the order that the user chooses', async () => {
    const { admin } = await startImport('Equipment', 'Serial,Sale date\nKC-1,01/02/2025\n');

    await press(/^Day first/, 'Preview', 'Import 1 row');
    await screen.findByText('1 row imported');

    expect(await admin.list('equipment')).toMatchObject([{ saleDate: '2025-02-01' }]);
  });

  test('a user who leaves during the import is told its result', async () => {
    const { adapters } = await startImport('Suppliers', 'Creditor,Phone\nCascade Supply,555-0102\n');
    await press('Choose', 'Cascade Supply', 'Preview');
    await screen.findByText('Import 1 row');
    const resumeUpload = pauseNextUpload(adapters.files);

    await press('Import 1 row');
    await screen.findByText('Importing');
    await press('Back');
    resumeUpload();

    expect(await screen.findByText('1 row imported')).toBeOnTheScreen();
    expect(screen.queryByText('Another file')).toBeNull();
  });

  test('the preview names the row and cause of a refusal, and saves nothing', async () => {
    const { admin } = await startImport('Parts', 'SKU,Name,Cost\nF1,Filter,4.50\nF2,Belt,call\n');

    expect(await screen.findByText('Cost: "call" is not a number.')).toBeOnTheScreen();
    expect(screen.getByText('Row 3')).toBeOnTheScreen();
    expect(await admin.list('parts')).toEqual([]);
  });

  test('a file that is not UTF-8 gets a message on how to save it', async () => {
    await startImport('Customers', Buffer.from('Name\nKälte Süd\n', 'latin1'));

    expect(await screen.findByRole('alert')).toHaveTextContent(/^This file is not UTF-8 text/);
  });
});
