import { DomainError } from '../errors/DomainError.js';
import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { extractDigits } from '../values/text.js';
import { assertSameCustomer } from './assertSameCustomer.js';

const TECHNICIAN_FIELDS = ['customerId', 'branchId', 'name', 'email', 'phone', 'isPrimary', 'customFields'];

async function deriveFields(change) {
  await assertSameCustomer(change, 'branch', 'branchId');
  await assertSameCustomer(change, 'user', 'portalUserId');
  return change.row.archivedAt ? { isPrimary: false } : {};
}

/** Portal access is managed from the contact, so deleting the contact would leave it active unnoticed. */
async function checkDelete({ unitOfWork, row }) {
  const portalUser = await unitOfWork.getRow('user', row.portalUserId);
  if (!portalUser?.active) return;
  throw new DomainError('contact_has_portal_access', `contact ${row.id} has the active portal user ${portalUser.id}`);
}

/** A customer has at most one primary contact. */
async function applyEffects({ unitOfWork, row, hasChanged }) {
  if (!row.isPrimary || !hasChanged('isPrimary')) return;
  for (const other of await unitOfWork.listRows('contact', { customerId: row.customerId })) {
    if (other.id !== row.id) unitOfWork.updateRow('contact', other, { isPrimary: false });
  }
}

export const contact = defineEntity({
  name: 'contact',
  fields: {
    customerId: types.defineReference('customer', 'cascade').required(),
    branchId: types.defineReference('branch', 'clear'),
    name: types.shortText.required(),
    email: types.email,
    phone: types.shortText,
    isPrimary: types.flag,
    portalUserId: types.defineReference('user'),
    archivedAt: types.instant,
  },
  createOnlyFields: ['customerId'],
  writeAccess: { technician: { create: TECHNICIAN_FIELDS, update: TECHNICIAN_FIELDS } },
  getSearchValues: (row) => [row.name, row.email, row.phone, extractDigits(row.phone)],
  deriveFields,
  checkDelete,
  applyEffects,
});
