import {
  createForbiddenError,
  createRequiredError,
  createValidationError,
  DomainError,
} from '../errors/DomainError.js';
import { defineEntity, FULL_ACCESS } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { isOffice } from '../users/roles.js';
import { assertOwnRow, authorizeWorkOrderChild } from '../workOrders/workOrderAccess.js';
import { calculateWorkDigests } from './calculateWorkDigests.js';

export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;
const ATTACHMENT_KINDS = ['photo', 'document', 'signature'];
export const OWNER_ENTITIES = {
  work_order: 'workOrder',
  equipment: 'equipment',
  article: 'article',
  customer: 'customer',
  company: 'company',
};

/** Whether `role` may add files to owners of `ownerType`. A work order must also be writable by the user. */
export function canAttachTo(role, ownerType) {
  if (isOffice(role) || ownerType === 'work_order') return true;
  return role === 'technician' && ['equipment', 'customer'].includes(ownerType);
}

export function getFileUrl(attachmentId) {
  return `/attachments/${attachmentId}`;
}

async function authorize(change) {
  const { actor, action, row } = change;
  const { ownerType, ownerId, kind } = change.previousRow ?? row;
  if (!canAttachTo(actor.role, ownerType)) throw createForbiddenError(actor, `write files of ${ownerType}`);
  if (ownerType === 'work_order') await authorizeWorkOrderChild(change, ownerId);
  if (action === 'create') return;
  if (kind === 'signature') throw new DomainError('signature_immutable', `attachment ${row.id} is a signature`);
  assertOwnRow(change, 'createdBy');
}

/** A client that sends no digests is taken to have shown the work that is recorded when its signature arrives. */
async function deriveWorkDigests(unitOfWork, signature) {
  const filter = { workOrderId: signature.ownerId };
  const { laborDigest, partsDigest } = calculateWorkDigests({
    laborEntries: await unitOfWork.listRows('laborEntry', filter),
    partUsages: await unitOfWork.listRows('partUsage', filter),
  });
  return { laborDigest: signature.laborDigest ?? laborDigest, partsDigest: signature.partsDigest ?? partsDigest };
}

async function deriveFields({ unitOfWork, action, actor, row }) {
  if (action !== 'create') return {};
  const isSignature = row.kind === 'signature';
  if (isSignature && row.ownerType !== 'work_order') {
    throw createValidationError('ownerType', 'invalid', 'must be work_order for a signature');
  }
  if (isSignature && !row.signerName) throw createRequiredError('signerName');

  return {
    fileUrl: getFileUrl(row.id),
    workOrderId: row.ownerType === 'work_order' ? row.ownerId : null,
    isCustomerVisible: row.isCustomerVisible || isSignature || actor.role === 'portal',
    ...(isSignature && (await deriveWorkDigests(unitOfWork, row))),
  };
}

/** A company's only attachment is its logo: a new one replaces the last. */
async function applyEffects({ unitOfWork, action, row }) {
  if (row.ownerType !== 'company' || action === 'update') return;
  for (const logo of await unitOfWork.listRows('attachment', { ownerId: row.ownerId })) {
    if (logo.id !== row.id) unitOfWork.deleteRow('attachment', logo.id);
  }
  const company = await unitOfWork.getRow('company', row.ownerId);
  unitOfWork.updateRow('company', company, { logoUrl: action === 'create' ? row.fileUrl : null });
}

export const attachment = defineEntity({
  name: 'attachment',
  fields: {
    ownerType: types.defineEnum(Object.keys(OWNER_ENTITIES)).required(),
    ownerId: types.id.required(),
    kind: types.defineEnum(ATTACHMENT_KINDS).required(),
    signerName: types.shortText,
    laborDigest: types.id,
    partsDigest: types.id,
    fileName: types.defineText(255),
    isCustomerVisible: types.flag,
  },
  computedFields: {
    workOrderId: types.defineReference('workOrder'),
    fileUrl: types.shortText.required(),
    mime: types.shortText.required(),
    sizeBytes: types.defineInteger(0, MAX_ATTACHMENT_BYTES).required(),
  },
  createOnlyFields: ['ownerType', 'ownerId', 'kind', 'signerName', 'laborDigest', 'partsDigest'],
  writeAccess: { technician: FULL_ACCESS, subcontractor: FULL_ACCESS, portal: { create: true } },
  isServerCreated: true,
  isWorkOrderChild: true,
  visibilityFields: ['isCustomerVisible'],
  getSearchValues: (row) => [row.fileName],
  listExtraReferences: ({ ownerType, ownerId }) =>
    ownerType && ownerId ? [{ field: 'ownerId', entity: OWNER_ENTITIES[ownerType], rowId: ownerId }] : [],
  authorize,
  deriveFields,
  applyEffects,
});
