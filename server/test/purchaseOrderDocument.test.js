import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { addUser, createUniqueEmail, signUpCompany } from '../../test/support/testClients.js';
import { extractPdfText } from '../../test/support/testFiles.js';

const server = setUpTestServer();
let admin;
let supplier;
let part;
let path;

beforeEach(async () => {
  admin = await signUpCompany(server);
  supplier = await admin.create('suppliers', { name: 'Midwest Supply', email: createUniqueEmail(), notes: 'INTERNAL' });
  part = await admin.create('parts', { sku: 'F1', name: 'Fan motor', cost: '12.35', price: '777.00' });
  await admin.create('supplier-parts', { supplierId: supplier.id, partId: part.id, supplierSku: 'MRS-440' });
  const truck = await admin.create('warehouses', { name: 'Truck 1' });
  const { id } = await admin.create('purchase-orders', { supplierId: supplier.id, receiveWarehouseId: truck.id });
  await admin.create('purchase-order-lines', { purchaseOrderId: id, partId: part.id, qtyOrdered: '2.5' });
  path = `/api/v1/purchase-orders/${id}`;
});

async function readText(client) {
  return extractPdfText(await client.get(`${path}/order.pdf`));
}

describe('the PDF', () => {
  test("has the part numbers of the order's supplier", async () => {
    const otherSupplier = await admin.create('suppliers', { name: 'Coldparts' });
    await admin.create('supplier-parts', { supplierId: otherSupplier.id, partId: part.id, supplierSku: 'CP-9' });

    expect(await readText(admin)).toContain('MRS-440 Fan motor');
  });

  test('rounds each amount half up', async () => {
    expect(await readText(admin)).toContain('2.5 $12.35 $30.88 Our part no. F1 Total $30.88');
  });

  test('has no sale price and no notes about the supplier', async () => {
    expect(await readText(admin)).not.toMatch(/777|INTERNAL/);
  });

  test('has no costs for a technician', async () => {
    const text = await readText(await addUser(admin, 'technician'));

    expect(text).toContain('MRS-440 Fan motor 2.5');
    expect(text).not.toMatch(/\$|12\.35|30\.88/);
  });

  test('marks a draft', async () => {
    expect(await readText(admin)).toContain('Draft');
  });

  test.each(['warehouse', 'customer'])('has the address of the %s that it ships to', async (shipToKind) => {
    const shipTo = await admin.create(`${shipToKind}s`, { name: 'Harbor', address: '410 Pier St' });
    await admin.request('PATCH', path, { shipToKind, shipToId: shipTo.id });

    expect(await readText(admin)).toMatch(/Ship to.*410 Pier St/);
  });

  test("has the company's address for a warehouse without one", async () => {
    await admin.request('PATCH', '/api/v1/company', { addressText: '2140 Elston Ave' });
    await admin.request('PATCH', path, { shipToKind: 'warehouse' });

    expect(await readText(admin)).toMatch(/Ship to.*Truck 1.*2140 Elston Ave/);
  });

  test('is refused to a subcontractor', async () => {
    await expect(readText(await addUser(admin, 'subcontractor'))).rejects.toThrow('returned 403');
  });

  test('is refused to a portal user', async () => {
    const { id: customerId } = await admin.create('customers', { name: 'Harbor' });

    await expect(readText(await addUser(admin, 'portal', { customerId }))).rejects.toThrow('returned 403');
  });

  test('does not exist for another company', async () => {
    await expect(readText(await signUpCompany(server))).rejects.toThrow('returned 404');
  });
});

describe('the email', () => {
  test('brings the PDF to the supplier', async () => {
    await admin.request('PATCH', path, { status: 'sent' });

    await admin.post(`${path}/order-email`);

    const [attachment] = (await server.waitForMail(supplier.email)).attachments;
    expect(attachment.filename).toBe('Purchase order PO-00001.pdf');
    expect(extractPdfText(attachment.content)).toContain('MRS-440 Fan motor 2.5 $12.35');
  });

  test('directs replies to its sender', async () => {
    await admin.request('PATCH', path, { status: 'sent' });

    await admin.post(`${path}/order-email`);

    expect((await server.waitForMail(supplier.email)).replyTo.text).toBe(admin.user.email);
  });

  test('is refused for a draft', async () => {
    const response = await admin.request('POST', `${path}/order-email`);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'purchase_order_not_sent' } } });
  });

  test('gets 429 after 200 documents in an hour', async () => {
    await admin.request('PATCH', path, { status: 'sent' });
    await admin.post(`${path}/order-email`);
    await server.context.pool.query('UPDATE auth_attempts SET attempt_count = 200');

    expect((await admin.request('POST', `${path}/order-email`)).status).toBe(429);
  });

  test('cannot be sent by a technician', async () => {
    const technician = await addUser(admin, 'technician');
    await admin.request('PATCH', path, { status: 'sent' });

    const response = await technician.request('POST', `${path}/order-email`, { to: technician.user.email });

    expect(response.status).toBe(403);
  });
});
