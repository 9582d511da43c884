import { BULK_PRIORITY } from '../../repositories/jobQueue.js';
import { enqueueMails } from '../mail/enqueueMails.js';
import { addNotification, getLocale } from './addNotification.js';
import { prefetchReferences } from './prefetchReferences.js';
import { findPortalUser, listRecipientContacts } from './recipients.js';

const PORTAL_PATHS = { workOrder: '/portal/work-orders', equipment: '/portal/equipment' };

function isForCustomer(message) {
  return message.recipientKinds.includes('customer_contact');
}

async function prefetchContacts(transaction, messages) {
  const customerIds = messages.map(({ customerId }) => customerId);
  await transaction.source.prefetchLists('contact', 'customerId', customerIds);
  const contacts = [];
  for (const { customerId, contactId } of messages) {
    contacts.push(...(await listRecipientContacts(transaction, customerId, contactId)));
  }
  await prefetchReferences(transaction, contacts, 'user', 'portalUserId');
}

/** Returns `[{ kind, name, email, user }]`. A contact without portal access has no `user`. */
async function listRecipients(transaction, message) {
  const technicians = message.recipientKinds.includes('technician') ? message.technicians : [];
  const recipients = technicians.map((user) => ({ kind: 'technician', name: user.name, email: user.email, user }));
  if (!isForCustomer(message)) return recipients;

  for (const contact of await listRecipientContacts(transaction, message.customerId, message.contactId)) {
    const user = await findPortalUser(transaction, contact);
    recipients.push({ kind: 'customer_contact', name: contact.name, email: contact.email, user });
  }
  return recipients;
}

/** Adds the notification of `recipient`, if they have an inbox, and returns their mail. */
async function composeMessage(transaction, { event, target, getContent }, recipient) {
  const locale = await getLocale(transaction, recipient.user);
  const { t, language } = locale;
  const { values, summary, details } = getContent(locale);
  const key = `${event}.${recipient.kind}`;
  const title = t(`${key}.title`, values);
  if (recipient.user) addNotification(transaction, recipient.user, { kind: event, title, body: summary, target });

  const portalUrl = `${transaction.config.publicUrl}${PORTAL_PATHS[target.entity]}/${target.rowId}`;
  return {
    companyId: transaction.actor.companyId,
    to: recipient.email,
    language,
    subject: title,
    paragraphs: [t('mail:greeting', { name: recipient.name }), t(`${key}.message`)],
    details: details.filter(({ value }) => value),
    action: recipient.user?.role === 'portal' ? { label: t('openPortal'), url: portalUrl } : undefined,
  };
}

/**
 * Delivers what notification rules produce, by inbox and mail, and returns the messages that had a recipient.
 * A message is `{ event, target, recipientKinds, technicians, customerId, contactId, getContent }`.
 * `getContent(locale)` returns the `values` of the title, the `summary` for the inbox and the `details` for the mail.
 */
export async function sendRuleMessages(transaction, messages) {
  await prefetchContacts(transaction, messages.filter(isForCustomer));
  const mails = [];
  const deliveredMessages = [];
  for (const message of messages) {
    const recipients = await listRecipients(transaction, message);
    for (const recipient of recipients) mails.push(await composeMessage(transaction, message, recipient));
    if (recipients.length > 0) deliveredMessages.push(message);
  }
  // A daily run can enqueue thousands, and a sign-in link must not wait behind them.
  await enqueueMails(transaction.db, mails, { priority: BULK_PRIORITY });
  return deliveredMessages;
}
