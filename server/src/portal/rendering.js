import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import view from '@fastify/view';
import { LANGUAGES } from '@wrenchbook/domain/schemas/fieldTypes.js';
import { Eta } from 'eta';
import { createFormatters } from '../i18n/createFormatters.js';
import { getTranslator } from '../i18n/getTranslator.js';
import { findOnlyCompany } from '../services/portal/branding.js';
import { getAccount } from '../services/portal/getAccount.js';
import { consumeFlashKey } from './cookies.js';
import { VIEW_HELPERS } from './viewHelpers.js';

export async function registerViews(app) {
  app.decorateRequest('account', null);
  await app.register(view, {
    engine: { eta: new Eta() },
    root: fileURLToPath(new URL('views', import.meta.url)),
    production: true,
    defaultContext: { ...VIEW_HELPERS, form: { values: {}, error: null } },
  });
}

/** Sets `request.account` to `{ company, user, customer, today }`. Without a session, at most the company is known. */
export async function loadAccount(context, request) {
  request.account ??= request.actor
    ? await getAccount(context, request.actor)
    : { company: await findOnlyCompany(context) };
}

/** Browsers list their languages in order of preference. */
function findBrowserLanguage(request) {
  const languageTags = request.headers['accept-language']?.split(',') ?? [];
  return languageTags.map((tag) => tag.trim().slice(0, 2)).find((language) => LANGUAGES.includes(language));
}

/** A signed-in user reads pages in the same language as their mail. */
export function getPageLanguage(request) {
  const { user, company } = request.account ?? {};
  if (user) return user.language ?? company.language;
  return findBrowserLanguage(request) ?? company?.language ?? 'en';
}

/** Sends the template `pages/<page>`. */
export function renderPage(reply, page, pageData) {
  const { request } = reply;
  const account = request.account ?? {};
  const language = getPageLanguage(request);

  return reply.viewAsync(`pages/${page}`, {
    ...createFormatters({ language, timeZone: account.company?.timeZone ?? 'UTC' }),
    t: getTranslator(language, 'portal'),
    language,
    account,
    isCustomer: account.user?.role === 'portal',
    csrfToken: reply.generateCsrf(),
    formId: randomUUID(),
    flashKey: consumeFlashKey(request, reply),
    ...pageData,
  });
}
