import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';

const counter = types
  .defineInteger(1, 2 ** 31 - 1)
  .default(1)
  .required();
const INTERNAL_FIELDS = ['defaultRate', 'nextWoNumber', 'nextPoNumber'];

export const company = defineEntity({
  name: 'company',
  fields: {
    name: types.shortText.required(),
    addressText: types.defineText(500),
    phone: types.shortText,
    timeZone: types.timeZone.default('UTC').required(),
    currency: types.currency.default('USD').required(),
    language: types.language.default('en').required(),
    defaultRate: types.money.default('0.00').required(),
    woPrefix: types.defineText(10).default('WO-'),
    primaryColor: types.color,
    accentColor: types.color,
  },
  computedFields: { logoUrl: types.shortText, nextWoNumber: counter, nextPoNumber: counter },
  hiddenFields: { subcontractor: [...INTERNAL_FIELDS, 'customFields'], portal: INTERNAL_FIELDS },
  writeAccess: { office: { create: true, update: true } },
  isServerCreated: true,
  attachmentOwnerType: 'company',
});
