import { convertSchema } from '@sodaru/yup-to-json-schema';
import { DECIMAL } from './jsonSchemas.js';

const FORMATS = { id: 'uuid', date: 'date', instant: 'date-time' };

/** Adds what yup's built-in tests do not express: the `meta.kind` of a field, and null among the values of an enum. */
function refineSchema(convertedSchema, description, isInput) {
  const schema = { ...convertedSchema };
  const kind = description.meta?.kind;

  if (schema.enum && description.nullable) schema.enum = [...schema.enum, null];
  if (FORMATS[kind]) {
    schema.format = FORMATS[kind];
    delete schema.pattern;
  }
  if (kind === 'decimal') {
    schema.examples = DECIMAL.examples;
    if (isInput) schema.type = [schema.type, 'number'].flat();
    else schema.pattern = DECIMAL.pattern;
  }
  if (!isInput || schema.properties) delete schema.default;
  if (schema.items) schema.items = refineSchema(schema.items, description.innerType, isInput);
  for (const [name, property] of Object.entries(schema.properties ?? {})) {
    schema.properties[name] = refineSchema(property, description.fields[name], isInput);
  }
  return schema;
}

/** Returns the JSON schema of the values that `yupSchema` accepts. */
export function convertInputSchema(yupSchema) {
  return refineSchema(convertSchema(yupSchema), yupSchema.describe(), true);
}

/** Returns the JSON schema of the normalized values that responses hold. */
export function convertOutputSchema(yupSchema) {
  return refineSchema(convertSchema(yupSchema), yupSchema.describe(), false);
}
