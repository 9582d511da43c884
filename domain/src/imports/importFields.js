import { getEntityDefinition } from '../entities.js';
import * as types from '../schemas/fieldTypes.js';
import { HEADER_ALIASES } from './headerAliases.js';

// An import field is `{ name, type, schema, aliases }`; `type` selects its cell parser. Optional properties:
// - `isKey`: rows with the same value are the same record.
// - `isRelated`: the value belongs to another record, so the rows of one record may differ in it.
// - `sharedWith`: `{ owner, target }`. In a row that has `owner`, the value also fills `target` if that has no column.
// - `separator` joins several columns; with `takesAllAliases` every matching column is used, not only the best.

function defineField(name, type, options = {}) {
  return { name, type, aliases: HEADER_ALIASES[name] ?? [], ...options };
}

function defineRelatedField(name, type, schema = types.shortText) {
  return defineField(name, type, { schema, isRelated: true });
}

const address = defineField('address', 'text', { separator: ', ', takesAllAliases: true });
const phone = defineField('phone', 'identifier');
const email = defineField('email', 'text');
const notes = defineField('notes', 'text', { separator: '\n' });

const OWNERSHIP_ALIASES = {
  owned: ['own', 'our own', 'propio'],
  rented: ['rental', 'leased', 'alquilado', 'rentado'],
  sold: ['vendido'],
  maintained: ['maintenance', 'del cliente', 'en mantenimiento', 'mantenimiento'],
};

const FIELDS_BY_ENTITY = {
  customer: [
    defineField('name', 'text', { isKey: true, aliases: HEADER_ALIASES.ownCustomerName }),
    { ...address, sharedWith: { owner: 'branchName', target: 'branchAddress' } },
    { ...phone, sharedWith: { owner: 'contactName', target: 'contactPhone' } },
    { ...email, sharedWith: { owner: 'contactName', target: 'contactEmail' } },
    defineField('defaultRate', 'decimal'),
    defineField('currency', 'text'),
    defineField('latitude', 'coordinate'),
    defineField('longitude', 'coordinate'),
    notes,
    defineRelatedField('contactName', 'text'),
    defineRelatedField('contactLastName', 'text'),
    defineRelatedField('contactEmail', 'text', types.email),
    defineRelatedField('contactPhone', 'identifier'),
    defineRelatedField('branchName', 'text'),
    { ...defineRelatedField('branchAddress', 'text', types.defineText(500)), separator: ', ' },
  ],
  equipment: [
    defineField('serial', 'identifier', { isKey: true }),
    defineField('name', 'text', { aliases: HEADER_ALIASES.equipmentName }),
    defineField('model', 'identifier'),
    defineField('customerName', 'text', { schema: types.shortText }),
    defineField('branchName', 'text', { schema: types.shortText }),
    defineField('technicianName', 'text', { schema: types.shortText }),
    defineField('ownership', 'choice', { choices: OWNERSHIP_ALIASES }),
    defineField('saleDate', 'date'),
    defineField('warrantyEnd', 'date'),
    defineField('contractEnd', 'date'),
    notes,
    defineField('customerId', 'id'),
  ],
  part: [
    defineField('sku', 'identifier', { isKey: true }),
    defineField('name', 'text', { aliases: HEADER_ALIASES.partName }),
    defineField('unit', 'text'),
    defineField('cost', 'decimal'),
    defineField('price', 'decimal'),
    defineField('minQty', 'decimal'),
    defineField('barcode', 'identifier'),
    defineRelatedField('openingStock', 'decimal', types.signedQuantity),
    defineRelatedField('warehouseName', 'text'),
    defineRelatedField('supplierName', 'text'),
    defineRelatedField('supplierSku', 'identifier'),
  ],
  supplier: [
    defineField('name', 'text', { isKey: true, aliases: HEADER_ALIASES.ownSupplierName }),
    email,
    phone,
    address,
    notes,
  ],
};

const COMMON_FIELDS = [defineField('isArchived', 'archived', { schema: types.flag }), defineField('id', 'id')];

const TYPES_BY_CUSTOM_TYPE = { text: 'identifier', number: 'decimal', date: 'date', bool: 'boolean', choice: 'choice' };

function defineCustomField({ key, label, type, options }) {
  const choices = Object.fromEntries((options ?? []).map((option) => [option, []]));
  return { name: `customFields.${key}`, customKey: key, label, choices, type: TYPES_BY_CUSTOM_TYPE[type] };
}

/** Returns the fields that a spreadsheet of `entity` can fill, the key field first. */
export function listImportFields(entity, customFieldDefinitions) {
  const { allFields } = getEntityDefinition(entity);
  return [
    ...[...FIELDS_BY_ENTITY[entity], ...COMMON_FIELDS].map((field) => ({ schema: allFields[field.name], ...field })),
    ...customFieldDefinitions.map(defineCustomField),
  ];
}
