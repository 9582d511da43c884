import { readFile } from 'node:fs/promises';
import { createRequiredError } from '@wrenchbook/domain/errors/DomainError.js';
import { IMPORT_COLLECTIONS, MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@wrenchbook/domain/imports/importLimits.js';
import { parseJsonField } from '../../http/parseJsonField.js';
import { getImportRun } from '../../services/imports/importRuns.js';
import { importSpreadsheet } from '../../services/imports/importSpreadsheet.js';
import { createFormHandler } from '../forms.js';
import { renderPage } from '../rendering.js';
import { registerUploadRoute } from '../uploads.js';

/** The import page, and the requests that its script makes. */
export function registerImportRoutes(app, context) {
  async function submitFile({ actor, params, body }, reply) {
    if (body.files.length === 0) throw createRequiredError('file');
    const isDryRun = params.importId === undefined;
    const result = await importSpreadsheet(context, actor, {
      collection: body.collection,
      bytes: await readFile(body.files[0].path),
      mapping: parseJsonField(body, 'mapping'),
      formats: parseJsonField(body, 'formats'),
      importId: params.importId,
      isDryRun,
    });
    return renderPage(reply, 'importResult', { result, isDryRun });
  }

  const handleFile = createFormHandler(submitFile, (request, reply) => renderPage(reply, 'importResult'));

  app.get('/import', (request, reply) =>
    renderPage(reply, 'import', {
      collections: IMPORT_COLLECTIONS,
      defaults: { collection: IMPORT_COLLECTIONS[0] },
      maxBytes: MAX_IMPORT_BYTES,
      maxRowCount: MAX_IMPORT_ROWS,
    }),
  );
  registerUploadRoute(app, context, '/import/preview', handleFile);
  registerUploadRoute(app, context, '/import/runs/:importId', handleFile);
  app.get('/import/runs/:importId', ({ actor, params }) => getImportRun(context, actor, params.importId));
}
