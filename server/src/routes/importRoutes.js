import { readFile } from 'node:fs/promises';
import { createRequiredError } from '@wrenchbook/domain/errors/DomainError.js';
import { IMPORT_COLLECTIONS, MAX_IMPORT_BYTES } from '@wrenchbook/domain/imports/importLimits.js';
import * as types from '@wrenchbook/domain/schemas/fieldTypes.js';
import { object } from 'yup';
import { parseJsonField } from '../http/parseJsonField.js';
import { withUploadForm } from '../http/withUploadForm.js';
import { assertKnownNames } from '../services/assertKnownNames.js';
import { getImportRun } from '../services/imports/importRuns.js';
import { assertImportAccess, importSpreadsheet } from '../services/imports/importSpreadsheet.js';
import { createFileError } from '../services/imports/reading/createFileError.js';

const importQuerySchema = object({ dryRun: types.flag, importId: types.id });

async function readImportForm({ fields, files: [file] }) {
  if (!file) throw createRequiredError('file');
  if (file.sizeBytes > MAX_IMPORT_BYTES) throw createFileError('tooLarge');
  assertKnownNames(fields, ['mapping', 'formats']);
  const choices = { mapping: parseJsonField(fields, 'mapping'), formats: parseJsonField(fields, 'formats') };
  return { ...choices, bytes: await readFile(file.path) };
}

export function registerImportRoutes(app, context) {
  for (const collection of IMPORT_COLLECTIONS) {
    app.post(`/api/v1/imports/${collection}`, { schema: { querystring: importQuerySchema } }, async (request) => {
      const { actor, query } = request;
      assertImportAccess(actor, collection);
      assertKnownNames(query, Object.keys(importQuerySchema.fields));
      const form = await withUploadForm(context, request, { maxFileCount: 1 }, readImportForm);
      return importSpreadsheet(context, actor, {
        ...form,
        collection,
        isDryRun: query.dryRun,
        importId: query.importId,
      });
    });
  }

  app.get('/api/v1/import-runs/:id', ({ actor, params }) => getImportRun(context, actor, params.id));
}
