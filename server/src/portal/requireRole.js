import { createForbiddenError } from '@wrenchbook/domain/errors/DomainError.js';

/** Returns a hook that refuses users whose role is not one of `roles`. */
export function requireRole(roles) {
  return async ({ actor, routeOptions }) => {
    if (!roles.includes(actor.role)) throw createForbiddenError(actor, `open ${routeOptions.url}`);
  };
}
