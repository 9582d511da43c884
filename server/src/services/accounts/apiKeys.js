import { randomUUID } from 'node:crypto';
import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { deriveId } from '@wrenchbook/domain/values/ids.js';
import { insertApiKeySecret } from '../../repositories/apiKeySecrets.js';
import { getRow } from '../rows/readRows.js';
import { applyAllOrThrow, parseSubmission } from '../writes/applyMutations.js';
import { runWriteTransaction } from '../writes/runWriteTransaction.js';
import { API_KEY_PREFIX, createToken, hashToken } from './tokens.js';

const VISIBLE_KEY_LENGTH = 10;

/**
 * Returns the new row with its secret `key`, of which only the hash is stored.
 * The secret cannot be returned twice, so a repeated `idempotencyKey` throws `already_exists`.
 */
export async function createApiKey(context, actor, fields, { idempotencyKey } = {}) {
  const apiKeyId = idempotencyKey ? deriveId('apiKey', actor.id, idempotencyKey) : randomUUID();
  const submission = parseSubmission(actor, buildCreate('apiKey', fields, apiKeyId));
  if (submission.error) throw submission.error;

  const key = API_KEY_PREFIX + createToken();
  const assignedFields = { keyPrefix: key.slice(0, VISIBLE_KEY_LENGTH) };
  await runWriteTransaction(context, actor, async (transaction) => {
    await applyAllOrThrow(transaction, [{ ...submission.mutation, assignedFields }]);
    await insertApiKeySecret(transaction.db, { tokenHash: hashToken(key), companyId: actor.companyId, apiKeyId });
  });
  return { ...(await getRow(context, actor, 'apiKey', apiKeyId)), key };
}
