import { assertSameCustomer } from '../customers/assertSameCustomer.js';
import { assertUnique } from '../mutations/assertUnique.js';
import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { toComparisonKey } from '../values/text.js';
import { assertAssignable } from '../workOrders/assignees.js';

export const OWNERSHIPS = ['owned', 'rented', 'sold', 'maintained'];

const descriptiveFields = {
  serial: types.shortText.required(),
  name: types.shortText,
  model: types.shortText,
  customerId: types.defineReference('customer'),
  branchId: types.defineReference('branch'),
  technicianId: types.defineReference('user'),
  ownership: types.defineEnum(OWNERSHIPS),
  saleDate: types.calendarDate,
  warrantyEnd: types.calendarDate,
  contractEnd: types.calendarDate,
  notes: types.longText,
};
const TECHNICIAN_FIELDS = [...Object.keys(descriptiveFields), 'customFields'];

async function deriveFields(change) {
  const { row, fields, hasChanged } = change;
  const serialKey = toComparisonKey(row.serial);
  if (hasChanged('serial')) await assertUnique(change, { serialKey }, 'duplicate_serial', 'serial');
  if (hasChanged('technicianId')) await assertAssignable(change.unitOfWork, row.technicianId, 'technicianId');

  // Equipment that moves to another customer leaves the previous customer's branch.
  const branchId = hasChanged('customerId') && !('branchId' in fields) ? null : row.branchId;
  await assertSameCustomer({ ...change, row: { ...row, branchId } }, 'branch', 'branchId');
  return { serialKey, branchId, ownership: row.ownership ?? (row.customerId ? 'maintained' : 'owned') };
}

export const equipment = defineEntity({
  name: 'equipment',
  fields: { ...descriptiveFields, archivedAt: types.instant },
  computedFields: { serialKey: types.shortText.required() },
  hiddenFields: { portal: ['notes'] },
  writeAccess: { technician: { create: TECHNICIAN_FIELDS, update: TECHNICIAN_FIELDS } },
  visibilityFields: ['customerId'],
  attachmentOwnerType: 'equipment',
  getSearchValues: (row) => [row.serial, row.name, row.model],
  deriveFields,
});
