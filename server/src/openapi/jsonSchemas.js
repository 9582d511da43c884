export const TEXT = { type: 'string' };
export const INTEGER = { type: 'integer' };
export const BOOLEAN = { type: 'boolean' };
export const ANY_OBJECT = { type: 'object' };
export const ID = { type: 'string', format: 'uuid' };
export const DATE = { type: 'string', format: 'date' };
export const INSTANT = { type: 'string', format: 'date-time' };
export const DECIMAL = { type: 'string', pattern: '^-?\\d+(\\.\\d+)?$', examples: ['12.50'] };
export const BINARY = { type: 'string', format: 'binary' };

/** Refers to a schema of `components`. An entity's name refers to the schema of its rows. */
export function referToSchema(name) {
  return { $ref: `#/components/schemas/${toSchemaName(name)}` };
}

export function toSchemaName(name) {
  return name[0].toUpperCase() + name.slice(1);
}

export function describeObject(requiredProperties, optionalProperties = {}) {
  return {
    type: 'object',
    properties: { ...requiredProperties, ...optionalProperties },
    required: Object.keys(requiredProperties),
  };
}

export function describeArray(items) {
  return { type: 'array', items };
}

export function allowNull(schema) {
  return { ...schema, type: [schema.type, 'null'] };
}
