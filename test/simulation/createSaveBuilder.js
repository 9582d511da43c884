import { buildCreate, buildDelete, buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { isOffice } from '@wrenchbook/domain/users/roles.js';
import { compareStrings } from '@wrenchbook/domain/values/sorting.js';
import { canWorkOn } from '@wrenchbook/domain/workOrders/workOrderAccess.js';
import { COUNTER_SKU } from './setUpCompany.js';

/** Builds mutations from the rows that `device` shows. An update or deletion of an undefined row is undefined. */
export function createSaveBuilder({ random, devices }, device) {
  const { database } = device.client;
  const actor = database.getActor();

  function pickRow(entity, isCandidate = () => true) {
    const rows = database.listRows(entity).filter(isCandidate);
    return random.pickItem(rows.sort((first, second) => compareStrings(first.id, second.id)));
  }
  const pickWorkOrder = () => pickRow('workOrder', (workOrder) => canWorkOn(actor, workOrder));

  return {
    random,
    actor,
    now: device.getNow(),
    users: devices.map(({ httpClient }) => database.getRow('user', httpClient.user.id)).filter(Boolean),
    pickRow,
    pickWorkOrder,
    pickId: (entity) => pickRow(entity)?.id,
    pickPartId: () => pickRow('part', (part) => part.sku !== COUNTER_SKU)?.id,
    pickOwnRow: (entity) => pickRow(entity, (row) => isOffice(actor.role) || row.createdBy === actor.id),
    drawText: () => `Text ${random.drawInteger(1, 1_000_000)}`,
    drawQuantity: () => String(random.drawInteger(1, 10) / 2),
    createRow: (entity, fields) => buildCreate(entity, fields, random.drawId()),
    createChild: (entity, fields) =>
      buildCreate(entity, { workOrderId: pickWorkOrder()?.id, ...fields }, random.drawId()),
    updateRow: (entity, row, values) => row && buildUpdate(entity, row, values),
    deleteRow: (entity, row) => row && buildDelete(entity, row.id),
  };
}
