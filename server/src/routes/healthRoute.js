import { pingDatabase } from '../repositories/createPool.js';

export function registerHealthRoute(app, context) {
  app.get('/health', { config: { rateLimit: false } }, async () => {
    await pingDatabase(context.pool);
    return { status: 'ok' };
  });
}
