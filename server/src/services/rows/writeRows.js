import { randomUUID } from 'node:crypto';
import { createNotFoundError, createValidationError } from '@wrenchbook/domain/errors/DomainError.js';
import { assertActionAccess } from '@wrenchbook/domain/mutations/writeAccess.js';
import * as types from '@wrenchbook/domain/schemas/fieldTypes.js';
import { isPlainObject, validateValue } from '@wrenchbook/domain/schemas/validateValue.js';
import { deriveId, isId } from '@wrenchbook/domain/values/ids.js';
import { applySingleMutation, parseSubmission } from '../writes/applyMutations.js';
import { getRow } from './readRows.js';

/** The same `idempotencyKey` from the same caller for the same target gives the same id, hence the recorded result. */
function getMutationId(actor, { entity, action, rowId }, idempotencyKey) {
  const key = validateValue(types.shortText, idempotencyKey, 'Idempotency-Key');
  return key ? deriveId('request', actor.apiKeyId ?? actor.id, entity, action, rowId, key) : randomUUID();
}

function readFields(body = {}) {
  if (!isPlainObject(body)) throw createValidationError('body', 'invalid', 'must be an object');
  return body;
}

async function changeExistingRow(context, actor, input, { idempotencyKey } = {}) {
  assertActionAccess(actor, input);
  if (!isId(input.rowId)) throw createNotFoundError(input.entity, input.rowId);
  const id = getMutationId(actor, input, idempotencyKey);
  try {
    await applySingleMutation(context, actor, parseSubmission(actor, { ...input, id }));
  } catch (error) {
    // For a row that the caller may not read, `getRow` replaces the refusal with `not_found`.
    if (error.status === 403) await getRow(context, actor, input.entity, input.rowId);
    throw error;
  }
}

/** Creates a row from `body`, which may choose its `id`, and returns the row as `actor` may see it. */
export async function createRow(context, actor, entity, body, { idempotencyKey } = {}) {
  const { id: chosenId, ...fields } = readFields(body);
  const id = getMutationId(actor, { entity, action: 'create' }, idempotencyKey);
  const rowId = validateValue(types.id, chosenId, 'id') ?? (idempotencyKey ? deriveId('row', id) : randomUUID());
  await applySingleMutation(context, actor, parseSubmission(actor, { id, entity, action: 'create', rowId, fields }));
  return getRow(context, actor, entity, rowId);
}

export async function updateRow(context, actor, entity, rowId, body, options) {
  await changeExistingRow(context, actor, { entity, action: 'update', rowId, fields: readFields(body) }, options);
  return getRow(context, actor, entity, rowId);
}

export async function deleteRow(context, actor, entity, rowId, options) {
  await changeExistingRow(context, actor, { entity, action: 'delete', rowId }, options);
}
