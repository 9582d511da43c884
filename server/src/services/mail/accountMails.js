import { getTranslator } from '../../i18n/getTranslator.js';

function buildLinkMail(kind, company, user, url) {
  const language = user.language ?? company.language;
  const t = getTranslator(language, 'mail');
  const values = { name: user.name, company: company.name };
  return {
    companyId: company.id,
    to: user.email,
    language,
    subject: t(`${kind}.subject`, values),
    paragraphs: [t('greeting', values), t(`${kind}.body`, values), t(`${kind}.expiry`)],
    action: { label: t(`${kind}.action`), url },
  };
}

export function buildMagicLinkMail(company, user, url) {
  return buildLinkMail('magicLink', company, user, url);
}

export function buildInvitationMail(company, user, url) {
  return buildLinkMail('invitation', company, user, url);
}
