import { findActor } from '../services/accounts/findActor.js';
import { signOut } from '../services/accounts/sessions.js';

export const SESSION_COOKIE = 'wrenchbook_session';
const RETURN_PATH_COOKIE = 'wrenchbook_return_path';
const RETURN_PATH_MAX_AGE_SECONDS = 30 * 60;
const RETURN_PATH_PATTERN = /^\/portal\/[!-~]*$/;

/** Sets `request.actor` from the session cookie. Pages need a user, so Bearer tokens and API keys do not count. */
export async function loadSession(context, request) {
  const token = request.cookies[SESSION_COOKIE];
  const actor = token ? await findActor(context, token) : null;
  request.actor = actor?.apiKeyId ? null : actor;
}

/** Redirects to the sign-in page, which later returns to the requested page. */
export async function requireSession(request, reply) {
  if (request.actor) return;
  if (request.method === 'GET' && request.headers.accept?.includes('text/html')) {
    reply.setCookie(RETURN_PATH_COOKIE, request.url, { maxAge: RETURN_PATH_MAX_AGE_SECONDS });
  }
  return reply.redirect('/portal/sign-in', 303);
}

/** Replaces the browser's session with `session`, and returns the path to continue at. */
export async function startSession(context, request, reply, session) {
  if (request.actor) await signOut(context, request.actor);
  reply.setCookie(SESSION_COOKIE, session.token).clearCookie(RETURN_PATH_COOKIE);
  const returnPath = request.cookies[RETURN_PATH_COOKIE] ?? '';
  return RETURN_PATH_PATTERN.test(returnPath) ? returnPath : '/portal';
}

export async function endSession(context, request, reply) {
  await signOut(context, request.actor);
  reply.clearCookie(SESSION_COOKIE);
}
