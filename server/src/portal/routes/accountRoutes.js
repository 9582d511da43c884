import { LANGUAGES } from '@wrenchbook/domain/schemas/fieldTypes.js';
import { validateObject } from '@wrenchbook/domain/schemas/validateValue.js';
import { MIN_PASSWORD_LENGTH, passwordSchema } from '@wrenchbook/domain/users/accountSchemas.js';
import { canResetPassword, setPassword } from '../../services/accounts/passwords.js';
import { updateRow } from '../../services/rows/writeRows.js';
import { redirectWithFlash } from '../cookies.js';
import { createFormHandler } from '../forms.js';
import { getPageLanguage, renderPage } from '../rendering.js';
import { endSession } from '../session.js';

export function registerAccountRoutes(app, context) {
  function showAccount(request, reply) {
    const defaults = { name: request.account.user.name, language: getPageLanguage(request) };
    return renderPage(reply, 'account', { defaults, languages: LANGUAGES });
  }

  async function submitProfile(request, reply) {
    const { name, language } = request.body;
    await updateRow(context, request.actor, 'user', request.actor.id, { name, language });
    return redirectWithFlash(reply, '/portal/account', 'profileSaved');
  }

  function showPassword(request, reply) {
    return renderPage(reply, 'password', {
      canResetPassword: canResetPassword(context, request.actor),
      minLength: MIN_PASSWORD_LENGTH,
    });
  }

  async function submitPassword(request, reply) {
    await setPassword(context, request.actor, validateObject(passwordSchema, request.body));
    return redirectWithFlash(reply, '/portal', 'passwordSaved');
  }

  app.get('/account', showAccount);
  app.post('/account', createFormHandler(submitProfile, showAccount));
  app.get('/password', showPassword);
  app.post('/password', createFormHandler(submitPassword, showPassword));

  app.post('/sign-out', async (request, reply) => {
    await endSession(context, request, reply);
    return redirectWithFlash(reply, '/portal/sign-in', 'signedOut');
  });
}
