import { validateObject } from '@wrenchbook/domain/schemas/validateValue.js';
import { linkTokenSchema, magicLinkSchema, signInSchema } from '@wrenchbook/domain/users/accountSchemas.js';
import { requestMagicLink, signInWithLink } from '../../services/accounts/links.js';
import { signInWithPassword } from '../../services/accounts/passwords.js';
import { findLink } from '../../services/portal/branding.js';
import { buildUrl } from '../buildUrl.js';
import { redirectWithFlash } from '../cookies.js';
import { createFormHandler } from '../forms.js';
import { renderPage } from '../rendering.js';
import { startSession } from '../session.js';

export function registerSignInRoutes(app, context) {
  function showSignIn(request, reply) {
    return renderPage(reply, 'signIn');
  }

  async function submitPassword(request, reply) {
    const session = await signInWithPassword(context, validateObject(signInSchema, request.body));
    return reply.redirect(await startSession(context, request, reply, session), 303);
  }

  async function submitMagicLinkRequest(request, reply) {
    const { email } = validateObject(magicLinkSchema, request.body);
    await requestMagicLink(context, email);
    return renderPage(reply, 'linkSent', { email });
  }

  /** Mail scanners open links, so this page only offers to redeem the token. */
  async function showLink(request, reply) {
    const token = String(request.query.token);
    const link = await findLink(context, token);
    if (!link) return renderPage(reply, 'linkExpired');

    request.account = { company: link.company };
    const appUrl = buildUrl('wrenchbook://link', { token, server: context.config.publicUrl });
    return renderPage(reply, 'link', { token, appUrl, purpose: link.purpose });
  }

  async function submitLink(request, reply) {
    const { token } = validateObject(linkTokenSchema, request.body);
    const link = await findLink(context, token);
    if (!link) return renderPage(reply.code(401), 'linkExpired');

    const returnPath = await startSession(context, request, reply, await signInWithLink(context, token));
    if (link.purpose === 'invitation') return reply.redirect('/portal/password', 303);
    return redirectWithFlash(reply, returnPath, 'signedInWithLink');
  }

  app.get('/sign-in', (request, reply) => (request.actor ? reply.redirect('/portal') : showSignIn(request, reply)));
  app.post('/sign-in', createFormHandler(submitPassword, showSignIn));
  app.get('/magic-link', (request, reply) => reply.redirect('/portal/sign-in'));
  app.post('/magic-link', createFormHandler(submitMagicLinkRequest, showSignIn));
  app.get('/link', showLink);
  app.post('/link', submitLink);
}
