import { COLLECTIONS } from '../../routes/collections.js';
import { billingSchema } from '../../services/billing/recordBilling.js';
import { reportQuerySchema } from '../../services/reports/readReportScope.js';
import { GROUPED_REPORTS } from '../../services/reports/reportDefinitions.js';
import { convertInputSchema } from '../convertYupSchema.js';
import { DECIMAL, describeObject, INTEGER, TEXT, toSchemaName } from '../jsonSchemas.js';
import {
  describeCollectionParameter,
  describeJson,
  describeJsonBody,
  describeJsonResponses,
  describeQueryParameters,
  describeResponses,
  ID_PARAMETER,
} from '../operationParts.js';
import { BILLING_REPORT_SCHEMA, GROUPED_REPORT_SCHEMAS } from './reportSchemas.js';

const CSV_CONTENT = { 'text/csv': { schema: TEXT } };
const OFFICE_OPERATION = { tags: ['reports'], description: 'Roles: admin, dispatcher.' };

const COMMON_PARAMETER_DESCRIPTIONS = {
  from: "The first day of the period, in the company's time zone.",
  to: 'The last day of the period.',
  customerId: 'Only work for this customer.',
  technicianId: 'Only work of this user.',
  type: 'Only work orders of this type.',
  format: 'Defaults to `json`.',
  limit: 'The number of rows. Totals always cover all rows.',
  cursor: 'The `nextCursor` of the previous page.',
};

function describeReportPath({ operationId, summary, filterNames, schema }) {
  const querySchema = reportQuerySchema.pick([...Object.keys(COMMON_PARAMETER_DESCRIPTIONS), ...filterNames]);
  const parameters = describeQueryParameters(querySchema, COMMON_PARAMETER_DESCRIPTIONS);
  const responses = describeResponses(200, 'The report.', { ...describeJson(schema), ...CSV_CONTENT });
  return { get: { ...OFFICE_OPERATION, operationId, summary, parameters, responses } };
}

function listGroupedReportEntries({ name, filterNames }) {
  const operationId = `get${name.split('-').map(toSchemaName).join('')}Report`;
  const schemas = GROUPED_REPORT_SCHEMAS[name];
  const summaryOperation = { operationId, summary: 'Read the grouped rows', schema: schemas.summary };
  const detailsOperation = { operationId: `${operationId}Details`, summary: 'Drill down', schema: schemas.details };
  return [
    [`/api/v1/reports/${name}`, describeReportPath({ ...summaryOperation, filterNames })],
    [`/api/v1/reports/${name}/details`, describeReportPath({ ...detailsOperation, filterNames })],
  ];
}

export const REPORT_PATHS = {
  ...Object.fromEntries(GROUPED_REPORTS.flatMap(listGroupedReportEntries)),
  '/api/v1/reports/billing': describeReportPath({
    operationId: 'getBillingReport',
    summary: 'List the work orders that are ready to bill',
    filterNames: ['workOrderId'],
    schema: BILLING_REPORT_SCHEMA,
  }),
  '/api/v1/billing': {
    post: {
      tags: ['reports'],
      operationId: 'recordBilling',
      summary: 'Record that work orders were billed',
      description: 'Roles: admin, dispatcher. If an amount due has changed, nothing is recorded (409).',
      requestBody: describeJsonBody(convertInputSchema(billingSchema)),
      responses: describeJsonResponses(201, 'The billing is recorded.', describeObject({ billedCount: INTEGER })),
    },
  },
  '/api/v1/exports/{collection}': {
    parameters: [describeCollectionParameter([...COLLECTIONS.keys()])],
    get: {
      ...OFFICE_OPERATION,
      operationId: 'exportCollection',
      summary: 'Export a whole collection',
      responses: describeResponses(200, 'Every readable row.', CSV_CONTENT),
    },
  },
  '/api/v1/parts/{id}/inventory': {
    parameters: [ID_PARAMETER],
    get: {
      tags: ['parts'],
      operationId: 'getPartInventory',
      summary: 'Read the inventory figures of a part',
      description: 'Roles: admin, dispatcher, technician.',
      responses: describeJsonResponses(
        200,
        'The figures over all warehouses.',
        describeObject({ minQty: DECIMAL, inStock: DECIMAL, toReceive: DECIMAL, toPlan: DECIMAL, toOrder: DECIMAL }),
      ),
    },
  },
};
