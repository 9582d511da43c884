import { buildEntitySchemas } from './entitySchemas.js';
import { ERROR_RESPONSE, ERROR_SCHEMA } from './operationParts.js';
import { ACCOUNT_PATHS } from './paths/accountPaths.js';
import { buildCollectionPaths } from './paths/collectionPaths.js';
import { FILE_PATHS } from './paths/filePaths.js';
import { IMPORT_PATHS } from './paths/importPaths.js';
import { REPORT_PATHS } from './paths/reportPaths.js';
import { SYNC_PATHS } from './paths/syncPaths.js';

const DESCRIPTION = `Work orders, labor, equipment, inventory and purchasing.

- Send an API key or a session token as \`Authorization: Bearer\`. A key has the role dispatcher, or only its reads, and cannot write users.
- Decimals are returned as strings, and accepted as strings or numbers.
- A repeated filter matches any of its values, and an empty one matches null. \`…From\` and \`…To\` are inclusive bounds.
- A write that is not listed, such as deleting a work order, answers 403 for every role.`;

export function buildOpenApiDocument() {
  return {
    openapi: '3.1.0',
    info: { title: 'Wrenchbook API', version: '1', description: DESCRIPTION },
    security: [{ bearerToken: [] }],
    paths: {
      ...ACCOUNT_PATHS,
      ...buildCollectionPaths(),
      ...FILE_PATHS,
      ...REPORT_PATHS,
      ...IMPORT_PATHS,
      ...SYNC_PATHS,
    },
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: { Error: ERROR_RESPONSE },
      schemas: { ...buildEntitySchemas(), Error: ERROR_SCHEMA },
    },
  };
}
