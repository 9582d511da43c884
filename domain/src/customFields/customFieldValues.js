import { hasValue, mergeTypedValues } from './typedValues.js';

/** Returns the row's `customFields` after `change`. Archived definitions still accept queued values. */
export async function mergeCustomFields({ unitOfWork, mutation, previousRow, fields }) {
  const definitions = await unitOfWork.listRows('customFieldDef', { entity: mutation.entity });
  return mergeTypedValues(definitions, previousRow?.customFields, fields.customFields, 'customFields');
}

/** Returns the definitions that forms and details show, in their order. */
export function listActiveDefinitions(definitions) {
  return definitions
    .filter((definition) => !definition.archivedAt)
    .sort((first, second) => first.sortIndex - second.sortIndex || first.createdAt.localeCompare(second.createdAt));
}

export function listMissingCustomFields(definitions, values) {
  return listActiveDefinitions(definitions).filter(({ required, key }) => required && !hasValue(values?.[key]));
}
