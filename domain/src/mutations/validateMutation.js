import { findEntityDefinition } from '../entities.js';
import { createRequiredError, createValidationError } from '../errors/DomainError.js';
import * as types from '../schemas/fieldTypes.js';
import { assertStorable, isPlainObject, validateValue } from '../schemas/validateValue.js';
import { isId } from '../values/ids.js';

const ACTIONS = ['create', 'update', 'delete'];

function assertValid(isValid, field, message) {
  if (!isValid) throw createValidationError(field, 'invalid', message);
}

/** Returns the normalized `value` of one client-writable field. */
function validateField(definition, field, value) {
  assertStorable({ [field]: null }, 'fields');
  const schema = definition.fields[field];
  if (schema) return validateValue(schema, value, field);
  const reason = definition.allFields[field] ? 'is read-only' : `is not a field of ${definition.name}`;
  throw createValidationError(field.slice(0, 100), 'invalid', reason);
}

function isBlank(value) {
  return value === null || (typeof value === 'string' && value.trim() === '');
}

function validateFields(definition, action, inputFields) {
  const fields = {};
  for (const [field, inputValue] of Object.entries(inputFields)) {
    // In a create, a blank field is the same as an omitted one: it takes its default.
    if (inputValue === undefined || (action === 'create' && isBlank(inputValue))) continue;
    fields[field] = validateField(definition, field, inputValue);
  }
  const missingField = action === 'create' && definition.requiredFields.find((field) => !(field in fields));
  if (missingField) throw createRequiredError(missingField);
  return fields;
}

/** Checks everything in `input` but the values of its fields, and returns its entity definition. */
export function validateEnvelope(input) {
  assertValid(isPlainObject(input), 'mutation', 'must be an object');
  const definition = findEntityDefinition(input.entity);
  assertValid(isId(input.id), 'id', 'must be a UUID');
  assertValid(definition, 'entity', 'must be an entity name');
  assertValid(ACTIONS.includes(input.action), 'action', `must be one of ${ACTIONS.join(', ')}`);
  assertValid(isId(input.rowId), 'rowId', 'must be a UUID');
  assertValid(isPlainObject(input.fields ?? {}), 'fields', 'must be an object');
  assertValid(isPlainObject(input.baseFields ?? {}), 'baseFields', 'must be an object');
  assertValid(Number.isSafeInteger(input.baseVersion ?? 0), 'baseVersion', 'must be an integer');
  return definition;
}

/** Returns a copy of the client's mutation with normalized values, or throws `validation_failed`. */
export function validateMutation(input) {
  const definition = validateEnvelope(input);
  assertStorable(input.baseFields, 'baseFields');

  return {
    id: input.id.toLowerCase(),
    entity: definition.name,
    action: input.action,
    rowId: input.rowId.toLowerCase(),
    fields: input.action === 'delete' ? {} : validateFields(definition, input.action, input.fields ?? {}),
    baseVersion: input.baseVersion ?? undefined,
    baseFields: input.baseFields ?? undefined,
    occurredAt: validateValue(types.instant, input.occurredAt, 'occurredAt') ?? undefined,
  };
}
