import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';

const TECHNICIAN_FIELDS = ['customerId', 'name', 'address', 'latitude', 'longitude', 'customFields'];

export const branch = defineEntity({
  name: 'branch',
  fields: {
    customerId: types.defineReference('customer', 'cascade').required(),
    name: types.shortText.required(),
    address: types.defineText(500),
    latitude: types.latitude,
    longitude: types.longitude,
    archivedAt: types.instant,
  },
  createOnlyFields: ['customerId'],
  writeAccess: { technician: { create: TECHNICIAN_FIELDS, update: TECHNICIAN_FIELDS } },
  getSearchValues: (row) => [row.name, row.address],
});
