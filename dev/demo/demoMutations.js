import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { buildCreate, buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { validateMutation } from '@wrenchbook/domain/mutations/validateMutation.js';
import { getDemoId } from './getDemoId.js';

/** Demo data names other rows by key, as in `customerId: 'harbor'`. Returns `fields` with ids in place of the keys. */
export function resolveKeys(entity, fields) {
  const resolvedFields = { ...fields };
  for (const { name, references } of getEntityDefinition(entity).referenceFields) {
    const getId = (key) => getDemoId(references, key);
    if (fields[name])
      resolvedFields[name] = Array.isArray(fields[name]) ? fields[name].map(getId) : getId(fields[name]);
  }
  return resolvedFields;
}

export function buildDemoCreate(entity, key, fields) {
  return validateMutation(buildCreate(entity, resolveKeys(entity, fields), getDemoId(entity, key)));
}

export function buildDemoCreates(entity, fieldsByKey) {
  return Object.entries(fieldsByKey).map(([key, fields]) => buildDemoCreate(entity, key, fields));
}

export function buildDemoUpdate(entity, key, fields) {
  return validateMutation(buildUpdate(entity, { id: getDemoId(entity, key) }, resolveKeys(entity, fields)));
}

/** A step is what one user saves at one instant. Its `uploads`, each `{ fields, renderFile }`, follow its mutations. */
export function createStep(userKey, occurredAt, mutations, uploads = []) {
  return { userKey, occurredAt, mutations, uploads };
}
