import {
  linkTokenSchema,
  magicLinkSchema,
  passwordSchema,
  signInSchema,
  signUpSchema,
} from '@wrenchbook/domain/users/accountSchemas.js';
import { createInvitation } from '../services/accounts/invitations.js';
import { requestMagicLink, signInWithLink } from '../services/accounts/links.js';
import { setPassword, signInWithPassword } from '../services/accounts/passwords.js';
import { getUserActivity, signOut } from '../services/accounts/sessions.js';
import { signUp } from '../services/accounts/signUp.js';

/** The routes that need no token. */
export function registerSignInRoutes(app, context) {
  app.post('/auth/signup', { schema: { body: signUpSchema } }, (request) => signUp(context, request.body));

  app.post('/auth/login', { schema: { body: signInSchema } }, (request) => signInWithPassword(context, request.body));

  app.post('/auth/magic', { schema: { body: magicLinkSchema } }, async (request, reply) => {
    await requestMagicLink(context, request.body.email);
    return reply.code(202).send();
  });

  app.post('/auth/magic/verify', { schema: { body: linkTokenSchema } }, (request) =>
    signInWithLink(context, request.body.token),
  );
}

export function registerAccountRoutes(app, context) {
  app.post('/auth/password', { schema: { body: passwordSchema } }, async (request, reply) => {
    await setPassword(context, request.actor, request.body);
    return reply.code(204).send();
  });

  app.post('/auth/logout', async (request, reply) => {
    await signOut(context, request.actor);
    return reply.code(204).send();
  });

  app.post('/api/v1/users/:id/invitation', (request) => createInvitation(context, request.actor, request.params.id));

  app.get('/api/v1/users/:id/activity', (request) => getUserActivity(context, request.actor, request.params.id));
}
