import { createApiKey } from '../services/accounts/apiKeys.js';

export function registerApiKeyRoutes(app, context) {
  app.post('/api/v1/api-keys', async (request, reply) => {
    const idempotencyKey = request.headers['idempotency-key'];
    const apiKey = await createApiKey(context, request.actor, request.body, { idempotencyKey });
    return reply.code(201).send(apiKey);
  });
}
