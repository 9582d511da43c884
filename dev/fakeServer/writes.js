import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { applyMutation } from '@wrenchbook/domain/mutations/applyMutation.js';
import { assignNumbers } from '@wrenchbook/domain/mutations/assignNumbers.js';
import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { checkReferences } from '@wrenchbook/domain/mutations/checkReferences.js';
import { createRowWriter } from '@wrenchbook/domain/mutations/createRowWriter.js';
import { createUnitOfWork } from '@wrenchbook/domain/mutations/createUnitOfWork.js';
import { validateMutation } from '@wrenchbook/domain/mutations/validateMutation.js';
import { notifyConflicts } from '@wrenchbook/server/services/notifications/notifyConflicts.js';
import { parseSubmission } from '@wrenchbook/server/services/writes/applyMutations.js';

/** Applies all of the validated `mutations` or none. It does no I/O, so no other request can interleave with it. */
export async function commitMutations(company, actor, mutations, now = new Date().toISOString()) {
  const snapshot = company.getLatestSnapshot();
  const unitOfWork = createRowWriter(createUnitOfWork(snapshot), { actor, now });
  const outcomes = [];
  for (const mutation of mutations) {
    await checkReferences(unitOfWork, mutation);
    const { conflict } = await applyMutation(unitOfWork, mutation, { actor, now });
    outcomes.push({ mutation, conflict });
  }
  await assignNumbers(unitOfWork, actor.companyId);

  const source = { getCachedRow: snapshot.getRow, prefetchRows: () => {} };
  await notifyConflicts({ source, unitOfWork, actor, outcomes });
  company.snapshots.push(snapshot.applyChanges(unitOfWork.changes.listChanges()));
  for (const handleChange of company.changeListeners) handleChange();
}

async function applySubmission(company, actor, { id, mutation, error: validationError }) {
  try {
    if (validationError) throw validationError;
    await commitMutations(company, actor, [mutation]);
    return { id, status: 'applied' };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return { id, status: 'rejected', error: error.toJSON() };
  }
}

/** Applies the client's `inputs` in order. A repeated id gets its recorded result. */
export async function pushMutations(company, actor, inputs) {
  const results = [];
  for (const input of inputs) {
    const submission = parseSubmission(actor, input);
    const result =
      company.resultsByMutationId.get(submission.id) ?? (await applySubmission(company, actor, submission));
    if (submission.id) company.resultsByMutationId.set(submission.id, result);
    results.push(result);
  }
  return results;
}

/** Stores `bytes` as an attachment unless `id` was stored before. Unlike the real server, it trusts `mime`. */
export async function storeUpload(company, actor, { id, occurredAt, ...fields }, { mime, bytes }, now) {
  const mutation = validateMutation({ ...buildCreate('attachment', fields, id || undefined), occurredAt });
  const { rowId } = mutation;
  if (!company.filesByAttachmentId.has(rowId)) {
    await commitMutations(company, actor, [{ ...mutation, assignedFields: { mime, sizeBytes: bytes.length } }], now);
    company.filesByAttachmentId.set(rowId, bytes);
  }
  const row = company.getLatestSnapshot().getRow('attachment', rowId);
  if (row?.createdBy !== actor.id) throw new DomainError('already_exists', `id ${rowId} was used by another upload`);
  return { id: row.id, fileUrl: row.fileUrl, mime: row.mime, sizeBytes: row.sizeBytes };
}
