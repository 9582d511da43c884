import path from 'node:path';

/** Returns the attachment id of the logo of a `company` that has one. */
export function getLogoId(company) {
  return path.posix.basename(company.logoUrl);
}
