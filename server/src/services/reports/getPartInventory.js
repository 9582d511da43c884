import { calculateInventoryFigures } from '@wrenchbook/domain/inventory/inventoryFigures.js';
import { listRowsByIds } from '../../repositories/rowQueries.js';
import { withReadTransaction } from '../../repositories/transactions.js';
import { assertReadAccess, readRow } from '../rows/readRows.js';

export async function getPartInventory({ pool }, actor, partId) {
  assertReadAccess(actor, 'partDemand');
  return withReadTransaction(pool, actor, async (db) => {
    const part = await readRow(db, actor, 'part', partId);
    const listPartRows = (entity) => listRowsByIds(db, actor.role, entity, 'partId', [part.id]);
    const purchaseOrderLines = await listPartRows('purchaseOrderLine');
    const purchaseOrderIds = purchaseOrderLines.map((line) => line.purchaseOrderId);
    const figuresByPartId = calculateInventoryFigures({
      parts: [part],
      stocks: await listPartRows('stock'),
      partDemands: await listPartRows('partDemand'),
      purchaseOrders: await listRowsByIds(db, actor.role, 'purchaseOrder', 'id', purchaseOrderIds),
      purchaseOrderLines,
    });
    return figuresByPartId.get(part.id);
  });
}
