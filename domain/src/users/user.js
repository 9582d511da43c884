import { createForbiddenError, createRequiredError, DomainError } from '../errors/DomainError.js';
import { stopRunningTimers } from '../labor/timers.js';
import { assertUnique } from '../mutations/assertUnique.js';
import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { isAssignable, isOffice, ROLES } from './roles.js';

const OWN_PROFILE_ACCESS = { update: ['name', 'language'] };
const PRIVATE_FIELDS = ['email', 'firstSignedInAt'];

const isActiveAdmin = (row) => row?.role === 'admin' && row.active;

function authorize({ actor, row, previousRow }) {
  if (!isOffice(actor.role) && row.id !== actor.id) throw createForbiddenError(actor, 'update another user');
  if (actor.role !== 'admin' && [row.role, previousRow?.role].includes('admin')) {
    throw createForbiddenError(actor, 'create or change an admin');
  }
}

async function assertAdminRemains({ unitOfWork, row, previousRow }) {
  if (!isActiveAdmin(previousRow) || isActiveAdmin(row)) return;
  const admins = await unitOfWork.listRows('user', { role: 'admin', active: true });
  if (admins.length <= 1) throw new DomainError('last_admin', `user ${row.id} is the last active admin`);
}

async function deriveFields(change) {
  const { row } = change;
  if (change.hasChanged('email')) await assertUnique(change, { email: row.email }, 'duplicate_email', 'email');
  await assertAdminRemains(change);
  if (row.role !== 'portal') return { customerId: null };
  if (!row.customerId) throw createRequiredError('customerId');
  return { defaultWarehouseId: null };
}

/** A contact's notifications go to its portal user, so a user who leaves the customer is unlinked. */
async function unlinkContacts({ unitOfWork, row }) {
  for (const contact of await unitOfWork.listRows('contact', { portalUserId: row.id })) {
    unitOfWork.updateRow('contact', contact, { portalUserId: null });
  }
}

async function applyEffects(change) {
  const { row, previousRow } = change;
  if (!previousRow) return;
  if (!isAssignable(row)) await stopRunningTimers(change, { technicianId: row.id });
  if (row.customerId !== previousRow.customerId) await unlinkContacts(change);
}

export const user = defineEntity({
  name: 'user',
  fields: {
    name: types.shortText.required(),
    email: types.email.required(),
    role: types.defineEnum(ROLES).default('technician').required(),
    customerId: types.defineReference('customer'),
    defaultWarehouseId: types.defineReference('warehouse'),
    active: types.flag.default(true),
    language: types.language,
  },
  computedFields: { firstSignedInAt: types.instant },
  hiddenFields: { subcontractor: [...PRIVATE_FIELDS, 'customFields'], portal: PRIVATE_FIELDS },
  writeAccess: {
    office: { create: true, update: true },
    technician: OWN_PROFILE_ACCESS,
    subcontractor: OWN_PROFILE_ACCESS,
    portal: OWN_PROFILE_ACCESS,
  },
  visibilityFields: ['role', 'customerId'],
  getSearchValues: (row) => [row.name],
  authorize,
  deriveFields,
  applyEffects,
});
