import { ENTITY_DEFINITIONS } from '@wrenchbook/domain/entities.js';
import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { ROLES } from '@wrenchbook/domain/users/roles.js';
import { convertInputSchema, convertOutputSchema } from './convertYupSchema.js';
import { ID, toSchemaName } from './jsonSchemas.js';

export function listWriteRoles(entity, action) {
  return ROLES.filter((role) => canWrite(role, entity, action));
}

function listExcludedRoles(definition, field) {
  return definition.readRoles.filter((role) => !canRead(role, definition.name, field.name));
}

function describeRowField(definition, field) {
  const excludedRoles = listExcludedRoles(definition, field);
  const sentences = [
    field.references && `Refers to \`${field.references}\`.`,
    excludedRoles.length > 0 && `Absent for the roles: ${excludedRoles.join(', ')}.`,
  ].filter(Boolean);
  return {
    ...convertOutputSchema(field.schema),
    ...(sentences.length > 0 && { description: sentences.join(' ') }),
    ...(!definition.fields[field.name] && { readOnly: true }),
  };
}

export function describeRow(definition) {
  const { fieldList } = definition;
  return {
    type: 'object',
    properties: Object.fromEntries(fieldList.map((field) => [field.name, describeRowField(definition, field)])),
    required: fieldList.filter((field) => listExcludedRoles(definition, field).length === 0).map(({ name }) => name),
  };
}

/** Returns the row schema of every entity, by schema name. */
export function buildEntitySchemas() {
  return Object.fromEntries(
    ENTITY_DEFINITIONS.map((definition) => [toSchemaName(definition.name), describeRow(definition)]),
  );
}

export function describeCreateBody({ fields, requiredFields, isServerCreated }) {
  const properties = Object.entries(fields).map(([name, schema]) => [name, convertInputSchema(schema)]);
  return {
    type: 'object',
    properties: {
      ...Object.fromEntries(properties),
      ...(!isServerCreated && { id: { ...ID, description: 'Generated when omitted.' } }),
    },
    required: requiredFields,
    additionalProperties: false,
  };
}

/** An omitted field keeps its value, so no field has a default. */
export function describeUpdateBody({ fields, createOnlyFields }) {
  const properties = Object.entries(fields)
    .filter(([name]) => !createOnlyFields.includes(name))
    .map(([name, schema]) => [name, convertInputSchema(schema.default(undefined))]);
  return { type: 'object', properties: Object.fromEntries(properties), additionalProperties: false };
}
