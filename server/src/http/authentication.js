import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { findActor } from '../services/accounts/findActor.js';

/** Sets `request.actor` from the Bearer token, or to null without a valid one. */
export function registerAuthentication(app, context) {
  app.decorateRequest('actor', null);
  app.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (token) request.actor = await findActor(context, token);
  });
}

export async function requireActor(request) {
  if (request.actor) return;
  throw new DomainError('unauthenticated', 'the Authorization header has no valid session token or API key');
}
