import csrfProtection from '@fastify/csrf-protection';
import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { getCookieOptions } from './cookies.js';

/** A sibling subdomain can plant a cookie with a secret that it knows, but cannot forge this header. */
async function refuseCrossOriginPost(request) {
  const fetchSite = request.headers['sec-fetch-site'];
  if (request.method !== 'POST' || !['cross-site', 'same-site'].includes(fetchSite)) return;
  throw new DomainError('forbidden', `a form must not be submitted with Sec-Fetch-Site ${fetchSite}`);
}

/**
 * Makes every POST need the field `_csrf`. Its secret is in a cookie, so any server can verify any form.
 * Routes with `config.isUploadForm` parse their own body, and call `verifyCsrfToken` afterwards.
 */
export async function registerCsrfProtection(app, { config }) {
  await app.register(csrfProtection, {
    cookieKey: 'wrenchbook_csrf',
    cookieOpts: getCookieOptions(config),
    getToken: (request) => request.body?._csrf,
  });
  app.addHook('onRequest', refuseCrossOriginPost);
  app.addHook('preHandler', (request, reply, done) => {
    if (request.method !== 'POST' || request.routeOptions.config.isUploadForm) done();
    else app.csrfProtection(request, reply, done);
  });
}

/** Returns whether `request.body` has a valid token. When it does not, the error response has been sent. */
export function verifyCsrfToken(request, reply) {
  let isValid = false;
  request.server.csrfProtection(request, reply, () => {
    isValid = true;
  });
  return isValid;
}

export function isCsrfError(error) {
  return ['FST_CSRF_MISSING_SECRET', 'FST_CSRF_INVALID_TOKEN'].includes(error.code);
}
