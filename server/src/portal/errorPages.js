import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { toDomainError } from '../http/errorResponses.js';
import { isCsrfError } from './csrf.js';
import { loadAccount, renderPage } from './rendering.js';

/** Answers errors and unknown paths with a page instead of JSON. */
export function registerErrorPages(app, context) {
  async function showError(cause, request, reply) {
    const error = isCsrfError(cause) ? new DomainError('forbidden', cause.message) : toDomainError(cause, request);
    // After a server failure the database may be unreachable, so that page does without the company's branding.
    if (error.status < 500) await loadAccount(context, request);
    return renderPage(reply.code(error.status), 'error', { error, isFormExpired: isCsrfError(cause) });
  }

  app.setErrorHandler(showError);
  app.setNotFoundHandler((request, reply) =>
    showError(new DomainError('not_found', 'no portal route matches the path'), request, reply),
  );
}
