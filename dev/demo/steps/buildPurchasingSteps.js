import { addMinutes } from '../createCalendar.js';
import { PURCHASE_ORDERS } from '../data/purchaseOrders.js';
import { buildDemoCreate, buildDemoUpdate, createStep } from '../demoMutations.js';
import { getDemoId } from '../getDemoId.js';

function buildReception(key, quantities) {
  const lines = Object.entries(quantities).map(([partKey, qty]) => ({
    poLineId: getDemoId('purchaseOrderLine', `${key}:${partKey}`),
    qty,
  }));
  return buildDemoCreate('reception', key, { purchaseOrderId: key, lines });
}

function buildPurchaseOrderSteps({ getInstant }, key, { dayOffset, lines, status, delivery, ...fields }) {
  const mutations = [
    buildDemoCreate('purchaseOrder', key, { ...fields, shipToKind: 'warehouse', receiveWarehouseId: 'main' }),
    ...Object.entries(lines).map(([partId, qtyOrdered]) =>
      buildDemoCreate('purchaseOrderLine', `${key}:${partId}`, { purchaseOrderId: key, partId, qtyOrdered }),
    ),
  ];
  if (status) mutations.push(buildDemoUpdate('purchaseOrder', key, { status }));

  // Lines are listed by creation time, so each mutation gets a minute of its own.
  const createdAt = getInstant(dayOffset, '10:00');
  const steps = mutations.map((mutation, index) => createStep('ruth', addMinutes(createdAt, index), [mutation]));
  if (!delivery) return steps;
  return [...steps, createStep('ines', getInstant(delivery.dayOffset, '09:30'), [buildReception(key, delivery.lines)])];
}

export function buildPurchasingSteps(calendar) {
  return Object.entries(PURCHASE_ORDERS).flatMap(([key, order]) => buildPurchaseOrderSteps(calendar, key, order));
}
