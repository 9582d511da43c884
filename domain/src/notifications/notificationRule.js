import { createRequiredError } from '../errors/DomainError.js';
import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { OFFICE_ROLES } from '../users/roles.js';

export const NOTIFICATION_EVENTS = ['warranty_ending', 'contract_ending', 'wo_assigned', 'wo_completed'];
export const RECIPIENT_KINDS = ['technician', 'customer_contact'];

function deriveFields({ row }) {
  if (row.recipients.length === 0) throw createRequiredError('recipients');
}

export const notificationRule = defineEntity({
  name: 'notificationRule',
  fields: {
    event: types.defineEnum(NOTIFICATION_EVENTS).required(),
    leadDays: types.defineInteger(0, 365).default(0).required(),
    recipients: types.defineSet(types.defineEnum(RECIPIENT_KINDS), 2),
    active: types.flag.default(true),
  },
  readRoles: OFFICE_ROLES,
  deriveFields,
});
