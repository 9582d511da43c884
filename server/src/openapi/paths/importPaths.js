import { IMPORT_COLLECTIONS, MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@wrenchbook/domain/imports/importLimits.js';
import { FORMAT_OPTIONS } from '@wrenchbook/domain/imports/parseCell.js';
import { allowNull, BINARY, BOOLEAN, describeArray, describeObject, ID, INTEGER, TEXT } from '../jsonSchemas.js';
import {
  describeCollectionParameter,
  describeJsonResponses,
  describeMultipartBody,
  ID_PARAMETER,
} from '../operationParts.js';

const FORMATS = Object.values(FORMAT_OPTIONS).flat();

const form = describeObject(
  {
    file: { ...BINARY, description: `CSV or XLSX, of at most ${MAX_IMPORT_BYTES} bytes and ${MAX_IMPORT_ROWS} rows.` },
  },
  {
    mapping: { ...TEXT, description: 'A JSON object from column header to field name, or to null to skip the column.' },
    formats: { ...TEXT, description: `A JSON object from column header to one of ${FORMATS.join(', ')}.` },
  },
);

const column = describeObject({
  header: TEXT,
  field: allowNull(TEXT),
  sampleValues: describeArray(TEXT),
  format: allowNull(TEXT),
  formatOptions: describeArray({ ...TEXT, enum: FORMATS }),
  isAmbiguous: { ...BOOLEAN, description: 'The column needs an entry in `formats`.' },
});

const problem = describeObject({
  rowNumber: INTEGER,
  field: allowNull(TEXT),
  header: allowNull(TEXT),
  value: TEXT,
  cause: TEXT,
  message: { ...TEXT, description: "In the user's language." },
});

const result = describeObject({
  sheetName: allowNull(TEXT),
  columns: describeArray(column),
  fields: describeArray(describeObject({ name: TEXT, label: TEXT, isRequired: BOOLEAN })),
  missingFields: describeArray(TEXT),
  rowCount: INTEGER,
  createdCount: INTEGER,
  updatedCount: INTEGER,
  unchangedCount: INTEGER,
  refusedCount: INTEGER,
  relatedCounts: { type: 'object', additionalProperties: INTEGER, description: 'Other new rows, by entity.' },
  rows: describeArray(
    describeObject({ rowNumber: INTEGER, label: TEXT, action: { ...TEXT, enum: ['created', 'updated'] } }),
  ),
  errors: describeArray(problem),
  warnings: describeArray(problem),
});

export const IMPORT_PATHS = {
  '/api/v1/imports/{collection}': {
    parameters: [describeCollectionParameter(IMPORT_COLLECTIONS)],
    post: {
      tags: ['imports'],
      operationId: 'importSpreadsheet',
      summary: 'Preview or import a spreadsheet',
      description: 'Roles: admin, dispatcher.',
      parameters: [
        { name: 'dryRun', in: 'query', description: 'Reports the result and saves nothing.', schema: BOOLEAN },
        { name: 'importId', in: 'query', description: 'A new id under which progress is stored.', schema: ID },
      ],
      requestBody: describeMultipartBody(form),
      responses: describeJsonResponses(200, 'What was, or would be, imported.', result),
    },
  },
  '/api/v1/import-runs/{id}': {
    parameters: [ID_PARAMETER],
    get: {
      tags: ['imports'],
      operationId: 'getImportRun',
      summary: 'Read the progress of an import',
      description: 'Roles: admin, dispatcher.',
      responses: describeJsonResponses(
        200,
        'The progress. `result` is null until the import ends.',
        describeObject({ processedCount: INTEGER, rowCount: INTEGER, result: allowNull(result) }),
      ),
    },
  },
};
