import { randomUUID } from 'node:crypto';
import { createFormatters } from '../../i18n/createFormatters.js';
import { getTranslator } from '../../i18n/getTranslator.js';

/** Returns `{ language, t }` and the formatters for text to `user`, or for the company's language without one. */
export async function getLocale({ unitOfWork, actor }, user) {
  const company = await unitOfWork.getRow('company', actor.companyId);
  const language = user?.language ?? company.language;
  const formatters = createFormatters({ language, timeZone: company.timeZone });
  return { language, t: getTranslator(language, 'notifications'), ...formatters };
}

/** Adds a notification to the inbox of `user`. `target` is the `{ entity, rowId }` that it opens, if any. */
export function addNotification({ unitOfWork }, user, { kind, title, body, target }) {
  unitOfWork.insertRow('notification', { id: randomUUID(), userId: user.id, kind, title, body, ...target });
}

export function getWorkOrderTarget(workOrder) {
  return { entity: 'workOrder', rowId: workOrder.id };
}
