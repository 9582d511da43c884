import { getFileUrl } from '@wrenchbook/domain/attachments/attachment.js';
import { createNotFoundError } from '@wrenchbook/domain/errors/DomainError.js';
import { isId } from '@wrenchbook/domain/values/ids.js';
import { findLinkToken } from '../../repositories/linkTokens.js';
import { findOnlyCompanyId } from '../../repositories/portalQueries.js';
import { hashToken } from '../accounts/tokens.js';
import { openDownload } from '../files/openDownload.js';
import { getRow } from '../rows/readRows.js';

/** A portal user without a customer: the actor with the least access, for the branding of the sign-in pages. */
function createAnonymousActor(companyId) {
  return { id: null, companyId, role: 'portal' };
}

function getCompany(context, companyId) {
  return getRow(context, createAnonymousActor(companyId), 'company', companyId);
}

/** Returns the server's company, or null when it has none or several. */
export async function findOnlyCompany(context) {
  const companyId = await findOnlyCompanyId(context.pool);
  return companyId && getCompany(context, companyId);
}

/** Returns `{ company, purpose }` for a valid link token, or null. The token is not redeemed. */
export async function findLink(context, token) {
  const link = await findLinkToken(context.pool, hashToken(token), context.getNow());
  return link && { company: await getCompany(context, link.companyId), purpose: link.purpose };
}

/** Opens a company's current logo, which is the only file that needs no session. */
export async function openLogo(context, companyId, attachmentId) {
  const company = isId(companyId) ? await getCompany(context, companyId) : null;
  if (company?.logoUrl !== getFileUrl(attachmentId)) throw createNotFoundError('attachment', attachmentId);
  return openDownload(context, createAnonymousActor(companyId), attachmentId, { size: 'thumbnail' });
}
