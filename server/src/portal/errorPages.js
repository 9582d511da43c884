import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { toDomainError } from '../http/errorResponses.js';
import { isCsrfError } from './csrf.js';
import { loadAccount, renderPage } from './rendering.js';

/** Answers errors and unknown paths with a page instead of JSON. */
export function registerErrorPages(app, context) {
  async function showError(cause, request, reply) {
    const error = isCsrfError(cause) ? new DomainError('forbidden', cause.message) : toDomainError(cause, request);
    // The pages of a rate limit and of a server failure read nothing from the database.
    if (error.status < 500 && error.status !== 429) await loadAccount(context, request);
    // To the user, an invalid query string is a wrong address.
    const textStatus = request.method === 'GET' && error.status === 400 ? 404 : error.status;
    return renderPage(reply.code(error.status), 'error', { error, textStatus, isFormExpired: isCsrfError(cause) });
  }

  app.setErrorHandler(showError);
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, (request, reply) =>
    showError(new DomainError('not_found', 'no portal route matches the path'), request, reply),
  );
}
