import { getTypedValueSchema } from '@wrenchbook/domain/customFields/typedValues.js';

/** A choice in `storedValues` stays valid after its option has been removed. */
export function buildCustomFieldSchemas(definitions, storedValues = {}) {
  const entries = definitions.map((definition) => {
    const options = [...(definition.options ?? []), storedValues[definition.key]].filter(Boolean);
    const schema = getTypedValueSchema({ ...definition, options });
    return [`customFields.${definition.key}`, definition.required ? schema.required() : schema];
  });
  return Object.fromEntries(entries);
}
