import { randomUUID } from 'node:crypto';
import { buildSignUpMutations } from '@wrenchbook/domain/company/buildSignUpMutations.js';
import { createForbiddenError, createRequiredError, DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import * as schemas from '@wrenchbook/domain/users/accountSchemas.js';
import { createMemoryCompany } from '../createMemoryCompany.js';
import { readRow } from '../rowPolicies.js';
import { commitMutations } from '../writes.js';

/** There is no mail and no portal here, so a link opens the app directly and is passed to `onLink`. */
function sendLink({ accounts, onLink }, request, user) {
  const query = new URLSearchParams({ token: accounts.createLinkToken(user), server: `http://${request.host}` });
  const url = `wrenchbook://link?${query}`;
  onLink?.(user.email, url);
  return url;
}

async function signUp({ companies, accounts }, input) {
  if (accounts.findUser(input.email)) {
    throw new DomainError('duplicate_email', `email ${input.email} is already used`, { field: 'email' });
  }
  const actor = { id: randomUUID(), companyId: randomUUID(), role: 'admin' };
  const company = createMemoryCompany();
  await commitMutations(company, actor, buildSignUpMutations(input, { actor, now: new Date().toISOString() }));
  companies.set(actor.companyId, company);
  accounts.passwordsByUserId.set(actor.id, input.password);
  return accounts.createSession(accounts.findUser(input.email));
}

function signInWithPassword({ accounts }, { email, password }) {
  const user = accounts.findActiveUser(email);
  if (user && accounts.passwordsByUserId.get(user.id) === password) return accounts.createSession(user);
  throw new DomainError('invalid_credentials', 'email or password is incorrect');
}

async function signInWithLink({ companies, accounts }, { token }) {
  const user = accounts.redeemLinkToken(token);
  if (!user) throw new DomainError('link_invalid', 'token is unknown or already used');
  const assignedFields = { firstSignedInAt: user.firstSignedInAt ?? new Date().toISOString() };
  await commitMutations(companies.get(user.companyId), user, [{ ...buildUpdate('user', user, {}), assignedFields }]);
  return accounts.createSession(accounts.findUser(user.email), { canResetPassword: true });
}

function setPassword({ accounts }, actor, { password, currentPassword }) {
  if (!actor.canResetPassword && !currentPassword) throw createRequiredError('currentPassword');
  if (!actor.canResetPassword && currentPassword !== accounts.passwordsByUserId.get(actor.id)) {
    throw new DomainError('current_password_incorrect', 'currentPassword is incorrect', { field: 'currentPassword' });
  }
  accounts.passwordsByUserId.set(actor.id, password);
  accounts.createSession(actor, { canResetPassword: false });
}

export function registerSignInRoutes(app, state) {
  app.post('/auth/signup', { schema: { body: schemas.signUpSchema } }, ({ body }) => signUp(state, body));
  app.post('/auth/login', { schema: { body: schemas.signInSchema } }, ({ body }) => signInWithPassword(state, body));
  app.post('/auth/magic', { schema: { body: schemas.magicLinkSchema } }, (request, reply) => {
    const user = state.accounts.findActiveUser(request.body.email);
    if (user) sendLink(state, request, user);
    return reply.code(202).send();
  });
  app.post('/auth/magic/verify', { schema: { body: schemas.linkTokenSchema } }, ({ body }) =>
    signInWithLink(state, body),
  );
}

export function registerAccountRoutes(app, state) {
  app.post('/auth/password', { schema: { body: schemas.passwordSchema } }, (request, reply) => {
    setPassword(state, request.actor, request.body);
    return reply.code(204).send();
  });

  app.post('/auth/logout', (request, reply) => {
    state.accounts.endSession(request.actor.token);
    return reply.code(204).send();
  });

  app.post('/api/v1/users/:id/invitation', (request) => {
    const { actor, company, params } = request;
    if (actor.role !== 'admin') throw createForbiddenError(actor, 'invite a user');
    const user = readRow(company.getLatestSnapshot(), actor, 'user', params.id);
    if (user.firstSignedInAt) throw new DomainError('already_signed_in', `user ${user.id} has signed in before`);
    return { url: sendLink(state, request, user) };
  });
}
