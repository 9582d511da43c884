import { hash, randomUUID } from 'node:crypto';
import { toDomainError } from '../http/errorResponses.js';

/** Returns a route handler that runs `submitForm`. On an error, `showPage` shows it with the submitted values. */
export function createFormHandler(submitForm, showPage) {
  return async (request, reply) => {
    try {
      return await submitForm(request, reply);
    } catch (cause) {
      const error = toDomainError(cause, request);
      reply.locals.form = { values: request.body, error };
      return showPage(request, reply.code(error.status));
    }
  };
}

/** Each rendered form has its own `formId`. Submitting it again with the same `values` gives the same key. */
export function getSubmissionKey(request, values) {
  return hash('sha256', JSON.stringify([request.body.formId ?? randomUUID(), values]));
}
