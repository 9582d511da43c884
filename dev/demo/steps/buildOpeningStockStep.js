import { sumDecimals } from '@wrenchbook/domain/values/decimals.js';
import { PARTS, STOCK } from '../data/parts.js';
import { buildDemoCreate, createStep } from '../demoMutations.js';
import { getDemoId } from '../getDemoId.js';
import { SETUP_DAY_OFFSET } from './buildSetupSteps.js';

function getOpeningQuantity(usages, warehouseKey, partKey) {
  const partId = getDemoId('part', partKey);
  const warehouseId = getDemoId('warehouse', warehouseKey);
  const usedQuantities = usages
    .filter(({ fields }) => fields.partId === partId && fields.warehouseId === warehouseId)
    .map(({ fields }) => fields.quantity);
  return sumDecimals([STOCK[warehouseKey][partKey] ?? 0, ...usedQuantities]).toNumber();
}

/** Stocks each warehouse with what it holds today plus what `workOrderSteps` take from it. */
export function buildOpeningStockStep({ getInstant }, workOrderSteps) {
  const usages = workOrderSteps.flatMap((step) => step.mutations).filter(({ entity }) => entity === 'partUsage');
  const mutations = [];
  for (const warehouseId of Object.keys(STOCK)) {
    for (const partId of Object.keys(PARTS)) {
      const quantity = getOpeningQuantity(usages, warehouseId, partId);
      const fields = { kind: 'adjustment', partId, warehouseId, quantity, reason: 'Opening stock' };
      if (quantity > 0) mutations.push(buildDemoCreate('stockMovement', `${warehouseId}:${partId}`, fields));
    }
  }
  return createStep('ines', getInstant(SETUP_DAY_OFFSET, '14:00'), mutations);
}
