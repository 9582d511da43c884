import rateLimit from '@fastify/rate-limit';
import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';

/** Limits requests per session or API key, and per IP address for requests without one. */
export async function registerRateLimit(app, { config }) {
  await app.register(rateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => request.actor?.tokenHash ?? request.ip,
    errorResponseBuilder: (request, { max, after }) =>
      new DomainError('rate_limited', `more than ${max} requests a minute; retry in ${after}`),
  });
}
