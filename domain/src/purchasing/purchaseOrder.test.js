import { setUpInventory } from '../../test/inventoryFixtures.js';

/** Creates a draft for 10 units, to be received in the empty shop. */
async function setUpDraft() {
  const fixture = await setUpInventory();
  const { admin, partId, shopId } = fixture;
  const { id: supplierId } = await admin.create('supplier', { name: 'Polar Supply' });
  const { id } = await admin.create('purchaseOrder', { supplierId, receiveWarehouseId: shopId });
  const line = await admin.create('purchaseOrderLine', { purchaseOrderId: id, partId, qtyOrdered: 10 });

  return {
    ...fixture,
    id,
    line,
    getStatus: () => admin.getRow('purchaseOrder', id).status,
    updateOrder: (fields) => admin.update('purchaseOrder', id, fields),
    receiveQuantities: (...quantities) =>
      admin.create('reception', { purchaseOrderId: id, lines: quantities.map((qty) => ({ poLineId: line.id, qty })) }),
  };
}

async function setUpSentOrder() {
  const fixture = await setUpDraft();
  await fixture.updateOrder({ status: 'sent' });
  return fixture;
}

describe('a draft', () => {
  test('is numbered apart from work orders', async () => {
    const { admin, id } = await setUpDraft();

    expect(admin.getRow('purchaseOrder', id).number).toBe('PO-00001');
  });

  test("has lines that default to the part's cost", async () => {
    const { line } = await setUpDraft();

    expect(line.unitCost).toBe('4.00');
  });

  test('needs a receiving warehouse when it ships to the company', async () => {
    const { updateOrder } = await setUpDraft();

    await expect(updateOrder({ receiveWarehouseId: null })).rejects.toMatchObject({ field: 'receiveWarehouseId' });
  });

  test('is received in the warehouse that it ships to', async () => {
    const { updateOrder, truckId } = await setUpDraft();

    expect((await updateOrder({ shipToKind: 'warehouse', shipToId: truckId })).receiveWarehouseId).toBe(truckId);
  });

  test('that ships to a warehouse follows a new receiving warehouse', async () => {
    const { updateOrder, truckId } = await setUpDraft();
    await updateOrder({ shipToKind: 'warehouse' });

    expect((await updateOrder({ receiveWarehouseId: truckId })).shipToId).toBe(truckId);
  });

  test('that ships to a customer cannot name a warehouse', async () => {
    const { updateOrder, truckId } = await setUpDraft();

    await expect(updateOrder({ shipToKind: 'customer', shipToId: truckId })).rejects.toMatchObject({
      field: 'shipToId',
    });
  });

  test('cannot be sent without lines', async () => {
    const { admin, line, updateOrder } = await setUpDraft();
    await admin.delete('purchaseOrderLine', line.id);

    await expect(updateOrder({ status: 'sent' })).rejects.toMatchObject({ code: 'purchase_order_empty' });
  });

  test('cannot be received', async () => {
    const { receiveQuantities } = await setUpDraft();

    await expect(receiveQuantities(1)).rejects.toMatchObject({ code: 'purchase_order_not_sent' });
  });
});

describe('a sent purchase order', () => {
  test('has read-only lines', async () => {
    const { admin, line } = await setUpSentOrder();

    const result = admin.update('purchaseOrderLine', line.id, { qtyOrdered: 12 });

    await expect(result).rejects.toMatchObject({ code: 'purchase_order_not_draft' });
  });

  test('cannot be deleted', async () => {
    const { admin, id } = await setUpSentOrder();

    await expect(admin.delete('purchaseOrder', id)).rejects.toMatchObject({ code: 'purchase_order_not_draft' });
  });

  test('is partially received after 4 of 10', async () => {
    const { receiveQuantities, getStatus, getOnHand, shopId } = await setUpSentOrder();

    await receiveQuantities(4);

    expect([getStatus(), getOnHand(shopId)]).toEqual(['partially_received', '4']);
  });

  test('is received after 4 and then 6', async () => {
    const { receiveQuantities, getStatus, getOnHand, shopId } = await setUpSentOrder();
    await receiveQuantities(4);

    await receiveQuantities(6);

    expect([getStatus(), getOnHand(shopId)]).toEqual(['received', '10']);
  });

  test('refuses as a whole a reception whose lines exceed the remainder together', async () => {
    const { admin, line, receiveQuantities } = await setUpSentOrder();

    await expect(receiveQuantities(6, 6)).rejects.toMatchObject({ code: 'quantity_exceeds_remaining' });
    expect(admin.getRow('purchaseOrderLine', line.id).qtyReceived).toBe('0');
  });

  test('takes no reception once the rest is closed', async () => {
    const { receiveQuantities, updateOrder } = await setUpSentOrder();
    await receiveQuantities(7);
    await updateOrder({ status: 'received' });

    await expect(receiveQuantities(3)).rejects.toMatchObject({ code: 'quantity_exceeds_remaining' });
  });

  test('cannot be cancelled after a reception', async () => {
    const { receiveQuantities, updateOrder } = await setUpSentOrder();
    await receiveQuantities(7);

    await expect(updateOrder({ status: 'cancelled' })).rejects.toMatchObject({ code: 'invalid_status_transition' });
  });

  test('is restored by deleting its reception', async () => {
    const { admin, receiveQuantities, getStatus, getOnHand, shopId } = await setUpSentOrder();
    const reception = await receiveQuantities(10);

    await admin.delete('reception', reception.id);

    expect([getStatus(), getOnHand(shopId)]).toEqual(['sent', '0']);
  });

  test('that ships to a customer changes no stock', async () => {
    const { customerId, updateOrder, receiveQuantities, getStatus, getOnHand, shopId } = await setUpDraft();
    await updateOrder({ shipToKind: 'customer', shipToId: customerId, status: 'sent' });

    await receiveQuantities(10);

    expect([getStatus(), getOnHand(shopId)]).toEqual(['received', '0']);
  });
});

test('a count stands when an earlier delivery is undone after it', async () => {
  const { admin, id, line, partId, shopId, getOnHand } = await setUpSentOrder();
  const lines = [{ poLineId: line.id, qty: 10 }];
  const reception = await admin.create('reception', { purchaseOrderId: id, lines, receivedAt: '2027-01-11T09:00:00Z' });
  await admin.create('stockMovement', { kind: 'count', partId, warehouseId: shopId, countedQuantity: 0 });

  await admin.delete('reception', reception.id);

  expect(getOnHand(shopId)).toBe('0');
});

test("a line that changes to another part takes that part's cost", async () => {
  const { admin, line } = await setUpDraft();
  const { id: partId } = await admin.create('part', { sku: 'C-1', name: 'Compressor', cost: 500 });

  expect(await admin.update('purchaseOrderLine', line.id, { partId })).toMatchObject({ unitCost: '500.00' });
});
