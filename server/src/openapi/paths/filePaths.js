import { MAX_ATTACHMENT_BYTES } from '@wrenchbook/domain/attachments/attachment.js';
import { getEntityDefinition } from '@wrenchbook/domain/entities.js';
import { describeCreateBody } from '../entitySchemas.js';
import { BINARY, describeObject, ID, INSTANT, INTEGER, TEXT } from '../jsonSchemas.js';
import {
  describeJson,
  describeJsonResponses,
  describeMultipartBody,
  describeResponses,
  ID_PARAMETER,
} from '../operationParts.js';

const EMAIL = { ...TEXT, format: 'email' };

function describeUploadForm() {
  const { properties, required } = describeCreateBody(getEntityDefinition('attachment'));
  return {
    type: 'object',
    properties: {
      id: { ...ID, description: 'A repeat of the same id stores nothing twice.' },
      ...properties,
      occurredAt: INSTANT,
      file: { ...BINARY, description: `At most ${MAX_ATTACHMENT_BYTES} bytes.` },
    },
    required: [...required, 'file'],
  };
}

function describePdfPath(operation) {
  const responses = describeResponses(200, 'The document.', { 'application/pdf': { schema: BINARY } });
  return { parameters: [ID_PARAMETER], get: { ...operation, responses } };
}

function describeMailPath(operation) {
  const requestBody = { content: describeJson(describeObject({}, { to: EMAIL })) };
  const responses = describeJsonResponses(202, 'The mail is queued.', describeObject({ to: EMAIL }));
  return { parameters: [ID_PARAMETER], post: { ...operation, requestBody, responses } };
}

export const FILE_PATHS = {
  '/attachments': {
    post: {
      tags: ['attachments'],
      operationId: 'uploadFile',
      summary: 'Upload a file',
      requestBody: describeMultipartBody(describeUploadForm()),
      responses: describeJsonResponses(
        201,
        'The stored file. `mime` is detected from its content.',
        describeObject({ id: ID, fileUrl: TEXT, mime: TEXT, sizeBytes: INTEGER }),
      ),
    },
  },
  '/attachments/{id}': {
    parameters: [ID_PARAMETER],
    get: {
      tags: ['attachments'],
      operationId: 'downloadFile',
      summary: 'Download a file',
      description: 'A thumbnail is a JPEG, and exists for JPEG, PNG, WebP and GIF files.',
      parameters: [{ name: 'size', in: 'query', schema: { ...TEXT, enum: ['original', 'thumbnail'] } }],
      responses: describeResponses(200, 'The content.', { '*/*': { schema: BINARY } }),
    },
  },
  '/api/v1/work-orders/{id}/report.pdf': describePdfPath({
    tags: ['work-orders'],
    operationId: 'downloadServiceReport',
    summary: 'Download the service report',
    description: 'It holds the customer view, whoever requests it.',
  }),
  '/api/v1/work-orders/{id}/report-email': describeMailPath({
    tags: ['work-orders'],
    operationId: 'emailServiceReport',
    summary: 'Email the service report',
    description: "For the office and assignees. `to` defaults to the contact's address, then the customer's.",
  }),
  '/api/v1/purchase-orders/{id}/order.pdf': describePdfPath({
    tags: ['purchase-orders'],
    operationId: 'downloadPurchaseOrder',
    summary: 'Download the purchase order',
  }),
  '/api/v1/purchase-orders/{id}/order-email': describeMailPath({
    tags: ['purchase-orders'],
    operationId: 'emailPurchaseOrder',
    summary: 'Email a purchase order that is no longer a draft',
    description: "Roles: admin, dispatcher. `to` defaults to the supplier's address.",
  }),
};
