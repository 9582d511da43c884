import { fileURLToPath } from 'node:url';
import { createColors } from '@wrenchbook/domain/branding/createColors.js';
import { Eta } from 'eta';
import { getTranslator } from '../../i18n/getTranslator.js';

// Mail clients ignore style sheets and modern layout, hence the template's tables and inline styles.
const eta = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)), cache: true });

function renderText({ paragraphs, details, action, signature }) {
  const blocks = [
    ...paragraphs,
    details.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    action && `${action.label}: ${action.url}`,
    `-- \n${signature}`,
  ];
  return blocks.filter(Boolean).join('\n\n');
}

/** Returns the `{ text, html }` of `mail` in the branding of `company`. `logo` is `{ cid, width, height }` or null. */
export function renderMail(mail, company, logo) {
  const signature = [company.name, company.addressText, company.phone].filter(Boolean).join('\n');
  const content = { details: [], ...mail, signature };
  const t = getTranslator(mail.language, 'mail');
  return {
    text: renderText(content),
    html: eta.render('mail', { ...content, company, logo, t, colors: createColors(company) }),
  };
}
