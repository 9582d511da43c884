import { isEmptyUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { isAssignable, isOffice } from '@wrenchbook/domain/users/roles.js';
import { MS_PER_HOUR } from '@wrenchbook/domain/values/dates.js';
import { isReadOnly, PRIORITIES } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { createSaveBuilder } from './createSaveBuilder.js';
import { COUNTER_SKU } from './setUpCompany.js';

// Each list is `[[weight, build]]`, where `build` returns one mutation or those of one save.

const MAX_ATTEMPT_COUNT = 20;

function listFieldSaves(builder) {
  const { random, now, pickId, pickRow, pickOwnRow, pickWorkOrder, drawText, drawQuantity } = builder;
  const { createRow, createChild, updateRow, deleteRow } = builder;
  const startedAt = new Date(Date.parse(now) - MS_PER_HOUR).toISOString();
  const isOwnTimer = (entry) => entry.endedAt === null && entry.technicianId === builder.actor.id;

  // There are few serials, so two devices take the same one and the second create is rejected.
  function createEquipmentWithWorkOrder() {
    const customerId = pickId('customer');
    const equipment = createRow('equipment', { customerId, serial: `SN-${random.drawInteger(1, 3)}` });
    return [equipment, createRow('workOrder', { customerId, equipmentId: equipment.rowId, description: drawText() })];
  }

  return [
    [1, () => createRow('workOrder', { customerId: pickId('customer'), description: drawText() })],
    [3, createEquipmentWithWorkOrder],
    [
      4,
      () => updateRow('workOrder', pickWorkOrder(), { description: drawText(), priority: random.pickItem(PRIORITIES) }),
    ],
    [
      2,
      () => updateRow('workOrder', pickWorkOrder(), { status: random.pickItem(['on_hold', 'assigned', 'completed']) }),
    ],
    [3, () => createChild('note', { body: drawText(), isCustomerVisible: random.drawBoolean() })],
    [8, () => updateRow('note', pickOwnRow('note'), { body: drawText(), isCustomerVisible: random.drawBoolean() })],
    [1, () => deleteRow('note', pickOwnRow('note'))],
    [2, () => createChild('laborEntry', {})],
    [3, () => updateRow('laborEntry', pickRow('laborEntry', isOwnTimer), { endedAt: now })],
    [3, () => createChild('laborEntry', { startedAt, endedAt: now })],
    [
      3,
      () =>
        updateRow('laborEntry', pickOwnRow('laborEntry'), { billableHours: drawQuantity(), description: drawText() }),
    ],
    [1, () => deleteRow('laborEntry', pickOwnRow('laborEntry'))],
  ];
}

function listInventorySaves(builder) {
  const { actor, pickId, pickRow, pickOwnRow, pickPartId, drawQuantity } = builder;
  const { createRow, createChild, updateRow, deleteRow } = builder;
  const drawLine = () => ({ partId: pickPartId(), warehouseId: pickId('warehouse'), quantity: drawQuantity() });
  const createMovement = (kind, fields) => createRow('stockMovement', { kind, ...drawLine(), ...fields });

  function incrementCounter() {
    if (actor.role !== 'admin') return undefined;
    return createMovement('adjustment', {
      partId: pickRow('part', (part) => part.sku === COUNTER_SKU).id,
      quantity: 1,
    });
  }

  function createReception() {
    const line = pickRow('purchaseOrderLine');
    const lines = [{ poLineId: line?.id, qty: drawQuantity() }];
    return createRow('reception', { purchaseOrderId: line?.purchaseOrderId, lines });
  }

  return [
    [4, () => createChild('partUsage', drawLine())],
    [3, () => updateRow('partUsage', pickOwnRow('partUsage'), { ...drawLine(), partId: undefined })],
    [2, () => deleteRow('partUsage', pickOwnRow('partUsage'))],
    [1, () => createChild('plannedPart', { partId: pickPartId(), qty: drawQuantity() })],
    [2, () => createMovement('transfer', { destinationWarehouseId: pickId('warehouse') })],
    [2, () => createMovement('count', { countedQuantity: drawQuantity() })],
    [2, () => createMovement('adjustment', { quantity: `-${drawQuantity()}` })],
    [12, incrementCounter],
    [4, createReception],
    [2, () => deleteRow('reception', pickRow('reception'))],
  ];
}

function listOfficeSaves(builder) {
  const { random, actor, users, pickId, pickRow, pickWorkOrder, drawText, drawQuantity } = builder;
  const { createRow, updateRow, deleteRow } = builder;
  const drawAudience = () => random.pickItem(['staff', 'subcontractors', 'everyone']);

  function reassignWorkOrder() {
    const assignees = users.filter((user) => isAssignable(user) && random.drawBoolean(0.6));
    return updateRow('workOrder', pickWorkOrder(), { assigneeIds: assignees.map((user) => user.id) });
  }

  function closeWorkOrder() {
    const workOrder = pickWorkOrder();
    if (actor.role !== 'admin' || !workOrder) return updateRow('workOrder', workOrder, { status: 'cancelled' });
    return [
      updateRow('workOrder', workOrder, { status: 'completed' }),
      updateRow('workOrder', { ...workOrder, status: 'completed' }, { status: 'closed' }),
    ];
  }

  function reopenWorkOrder() {
    if (actor.role !== 'admin') return undefined;
    return updateRow('workOrder', pickRow('workOrder', isReadOnly), { status: 'assigned', statusReason: drawText() });
  }

  function changeScope() {
    const user = random.pickItem(users.filter(({ role }) => role !== 'admin'));
    if (user.role === 'portal') return updateRow('user', user, { customerId: pickId('customer') });
    const role = random.pickItem(['dispatcher', 'technician', 'subcontractor']);
    return updateRow('user', user, { role, defaultWarehouseId: pickId('warehouse') });
  }

  return [
    [10, reassignWorkOrder],
    [6, closeWorkOrder],
    [25, reopenWorkOrder],
    [4, changeScope],
    [2, () => updateRow('workOrder', pickWorkOrder(), { useHoursBank: random.drawBoolean() })],
    [1, () => createRow('hoursBankTopUp', { hoursBankId: pickId('hoursBank'), hours: drawQuantity() })],
    [1, () => updateRow('customer', pickRow('customer'), { name: drawText() })],
    [1, () => updateRow('equipment', pickRow('equipment'), { customerId: pickId('customer') })],
    [2, () => createRow('article', { title: drawText(), body: drawText(), audience: drawAudience() })],
    [3, () => updateRow('article', pickRow('article'), { audience: drawAudience() })],
    [1, () => deleteRow('article', pickRow('article'))],
  ];
}

function isWritable(role, { entity, action, fields }) {
  return canWrite(role, entity, action) && Object.keys(fields).every((field) => canWrite(role, entity, action, field));
}

/** Returns the mutations of a save that the device's role may write. The rules can still refuse it. */
export function buildRandomSave(simulation, device) {
  const builder = createSaveBuilder(simulation, device);
  const { role } = builder.actor;
  const choices = [...listFieldSaves(builder), ...listInventorySaves(builder)];
  if (isOffice(role)) choices.push(...listOfficeSaves(builder));

  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const build = simulation.random.pickWeighted(choices);
    const mutations = [build()].flat().filter((mutation) => mutation && !isEmptyUpdate(mutation));
    if (mutations.length > 0 && mutations.every((mutation) => isWritable(role, mutation))) return mutations;
  }
  return [];
}
