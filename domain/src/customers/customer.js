import { DomainError } from '../errors/DomainError.js';
import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { extractDigits } from '../values/text.js';

const TECHNICIAN_FIELDS = ['name', 'address', 'phone', 'email', 'latitude', 'longitude', 'notes', 'customFields'];

async function deriveFields({ unitOfWork, actor, row }) {
  if (row.defaultRate !== null && row.currency !== null) return {};
  const company = await unitOfWork.getRow('company', actor.companyId);
  return {
    defaultRate: row.defaultRate ?? company?.defaultRate ?? null,
    currency: row.currency ?? company?.currency ?? null,
  };
}

async function checkDelete({ unitOfWork, row }) {
  const workOrders = await unitOfWork.listRows('workOrder', { customerId: row.id });
  if (workOrders.length === 0) return;
  throw new DomainError('customer_has_work_orders', `customer ${row.id} has work orders; set archivedAt instead`);
}

export const customer = defineEntity({
  name: 'customer',
  fields: {
    name: types.shortText.required(),
    address: types.defineText(500),
    phone: types.shortText,
    email: types.email,
    latitude: types.latitude,
    longitude: types.longitude,
    defaultRate: types.money,
    currency: types.currency,
    notes: types.longText,
    archivedAt: types.instant,
  },
  hiddenFields: { subcontractor: ['defaultRate'], portal: ['defaultRate', 'notes'] },
  writeAccess: { technician: { create: TECHNICIAN_FIELDS, update: TECHNICIAN_FIELDS } },
  attachmentOwnerType: 'customer',
  getSearchValues: (row) => [row.name, row.address, row.email, row.phone, extractDigits(row.phone)],
  deriveFields,
  checkDelete,
});
