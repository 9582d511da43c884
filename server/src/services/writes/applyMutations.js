import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { applyMutation } from '@wrenchbook/domain/mutations/applyMutation.js';
import { checkReferences } from '@wrenchbook/domain/mutations/checkReferences.js';
import { validateEnvelope, validateMutation } from '@wrenchbook/domain/mutations/validateMutation.js';
import { assertActionAccess } from '@wrenchbook/domain/mutations/writeAccess.js';
import { isId } from '@wrenchbook/domain/values/ids.js';
import pg from 'pg';
import { awaitPipeline } from '../../repositories/awaitPipeline.js';
import { isConnectionError, isDataError } from '../../repositories/databaseErrors.js';
import { findRecordedErrors, insertMutationResults } from '../../repositories/mutationResults.js';
import { convertDataError } from './convertDataError.js';
import { prefetchRows } from './prefetchRows.js';
import { runWriteTransaction } from './runWriteTransaction.js';

/** Returns a submission: `{ id, mutation }` for valid client input, `{ id, error }` otherwise. */
export function parseSubmission(actor, input) {
  const id = typeof input?.id === 'string' ? input.id : null;
  try {
    validateEnvelope(input);
    assertActionAccess(actor, input);
    return { id, mutation: validateMutation(input) };
  } catch (error) {
    return { id, error };
  }
}

/** Applies one validated mutation in a write transaction. Returns the DomainError that rejected it, or null. */
export async function tryMutation({ unitOfWork, actor, now, outcomes }, mutation) {
  try {
    await checkReferences(unitOfWork, mutation);
    const { conflict } = await applyMutation(unitOfWork, mutation, { actor, now });
    outcomes.push({ mutation, conflict });
    return null;
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    outcomes.push({ mutation, error });
    return error;
  }
}

/** Applies validated `mutations` in a write transaction. The first rejection is thrown, which rolls all back. */
export async function applyAllOrThrow(transaction, mutations) {
  for (const mutation of mutations) {
    const error = await tryMutation(transaction, mutation);
    if (error) throw error;
  }
}

function isRejected(submission) {
  return submission.error instanceof DomainError;
}

/** Whether `error` would recur with every retry: a value that PostgreSQL refuses, or a defect in a rule. */
function isCausedByMutation(error) {
  if (error instanceof pg.DatabaseError) return isDataError(error);
  return !(error instanceof DomainError || isConnectionError(error) || error.syscall);
}

function convertToRejection({ logger }, error) {
  if (isDataError(error)) return convertDataError(error);
  logger.error({ err: error }, 'mutation failed');
  return new DomainError('internal_error', 'the mutation failed unexpectedly and was not applied');
}

async function applySubmissions(transaction, submissions) {
  const { db, source, actor } = transaction;
  const mutations = submissions.map(({ mutation }) => mutation).filter(Boolean);
  const [errorsById] = await awaitPipeline([
    findRecordedErrors(db, submissions.map(({ id }) => id).filter(isId)),
    prefetchRows(source, mutations, actor.defaultWarehouseId),
  ]);

  const newResults = [];
  async function applyOnce(submission) {
    if (submission.error && !isRejected(submission)) throw submission.error;
    if (!isId(submission.id)) return submission.error.toJSON();
    const id = submission.id.toLowerCase();
    if (!errorsById.has(id)) {
      const error = submission.error ?? (await tryMutation(transaction, submission.mutation));
      errorsById.set(id, error?.toJSON() ?? null);
      newResults.push({ id, error });
    }
    return errorsById.get(id);
  }

  const results = [];
  for (const submission of submissions) {
    const error = await applyOnce(submission);
    results.push(error ? { id: submission.id, status: 'rejected', error } : { id: submission.id, status: 'applied' });
  }
  await insertMutationResults(db, newResults);
  return results;
}

/**
 * Applies `submissions` in order and returns `[{ id, status, error }]`. A repeated id gets its recorded result.
 * When one of them fails the transaction, each half is applied on its own, until only that mutation is rejected.
 * `assertPrecondition(transaction)` runs first under the company's lock, and refuses the whole call by throwing.
 */
export async function applyMutations(context, actor, submissions, assertPrecondition) {
  try {
    return await runWriteTransaction(context, actor, async (transaction) => {
      await assertPrecondition?.(transaction);
      return applySubmissions(transaction, submissions);
    });
  } catch (error) {
    if (!isCausedByMutation(error) || submissions.every(isRejected)) throw error;
    const applyPart = (part) => applyMutations(context, actor, part, assertPrecondition);
    if (submissions.length === 1)
      return applyPart([{ id: submissions[0].id, error: convertToRejection(context, error) }]);
    const middleIndex = Math.ceil(submissions.length / 2);
    const firstResults = await applyPart(submissions.slice(0, middleIndex));
    return [...firstResults, ...(await applyPart(submissions.slice(middleIndex)))];
  }
}

/** Applies one submission and throws its error if it is rejected. */
export async function applySingleMutation(context, actor, submission) {
  const [{ error }] = await applyMutations(context, actor, [submission]);
  if (error) throw new DomainError(error.code, error.message, error);
}
