import { ROLES } from '../users/roles.js';
import * as types from './fieldTypes.js';

export const FULL_ACCESS = { create: true, update: true, delete: true };

const COMMON_COMPUTED_FIELDS = {
  id: types.id.required(),
  companyId: types.id.required(),
  version: types.defineInteger(1, 2 ** 31 - 1).required(),
  createdAt: types.instant.required(),
  createdBy: types.id,
  updatedAt: types.instant.required(),
};

/**
 * Builds an entity definition.
 *
 * - `fields`: yup schemas of the fields that clients write; `computedFields`: those that only rules write.
 * - `createOnlyFields`: fields that an update may not change.
 * - `readRoles`: roles that read at least some rows; `hiddenFields`: per role, the fields removed from every output.
 * - `writeAccess`: per role (`office` is admin and dispatcher) and action, `true` or the list of writable fields.
 * - `isWorkOrderChild`: rows sync with their work order. `isSynced: false`: rows are read online only.
 * - `isServerCreated`: only server code creates rows, because it must supply `mutation.assignedFields`.
 * - `visibilityFields`: fields whose change can hide the row from a reader.
 * - `attachmentOwnerType`: the `ownerType` of this entity's attachments.
 * - `getSearchValues(row)`: the values that a text search looks in.
 * - `listExtraReferences(fields)`: references whose entity depends on another field.
 *
 * The rules receive the `change` that `applyMutation` describes, in this order:
 * `authorize` refuses by row, `deriveFields` checks a create or update and returns the computed fields,
 * `checkDelete` refuses a deletion, and `applyEffects` changes other rows once this one is written.
 */
export function defineEntity({ fields, computedFields = {}, hiddenFields = {}, writeAccess = {}, ...options }) {
  const writableFields = { ...fields, customFields: types.valueMap };
  const allFields = { ...COMMON_COMPUTED_FIELDS, ...writableFields, ...computedFields };
  const fieldList = Object.entries(allFields).map(([name, schema]) => ({ name, schema, ...schema.meta() }));
  const { office = FULL_ACCESS, ...roleAccess } = writeAccess;

  return {
    readRoles: ROLES,
    createOnlyFields: [],
    visibilityFields: [],
    isSynced: true,
    isWorkOrderChild: false,
    ...options,
    fields: writableFields,
    allFields,
    fieldList,
    hiddenFields: { ...hiddenFields, portal: [...(hiddenFields.portal ?? []), 'customFields'] },
    writeAccess: { admin: office, dispatcher: office, ...roleAccess },
    defaults: Object.fromEntries(fieldList.map(({ name, schema }) => [name, schema.getDefault() ?? null])),
    requiredFields: Object.keys(fields).filter((name) => !fields[name].isValidSync(undefined)),
    referenceFields: fieldList.filter((field) => field.references),
    mergedFields: fieldList.filter((field) => field.isMergedByKey).map((field) => field.name),
  };
}
