import { readFile } from 'node:fs/promises';
import { renderPdf } from '@wrenchbook/server/services/documents/pdf/renderPdf.js';
import sharp from 'sharp';
import { getDemoId } from './getDemoId.js';

function readDrawing(name) {
  return readFile(new URL(`drawings/${name}.svg`, import.meta.url));
}

async function renderDrawing(name, format) {
  const drawing = await readDrawing(name);
  return { mime: `image/${format}`, bytes: await sharp(drawing).toFormat(format).toBuffer() };
}

async function renderManual() {
  const content = [
    { text: 'Koldline WC-800 service manual', fontSize: 22, bold: true },
    { text: 'Evaporator wiring, 115 V, 60 Hz', fontSize: 14, marginBottom: 24 },
    { svg: String(await readDrawing('wiring')), marginBottom: 24 },
    { text: 'From top to bottom:', bold: true },
    { ol: ['Fan relay and left fan motor', 'Fan relay and right fan motor', 'Defrost relay and 750 W heater'] },
    { text: 'Disconnect the power before you remove a fan guard.', marginTop: 16 },
  ];
  return { mime: 'application/pdf', bytes: await renderPdf({ content }) };
}

function createUpload(key, fields, renderFile) {
  return { fields: { id: getDemoId('attachment', key), ...fields }, renderFile };
}

function getWorkOrderOwner(workOrderKey) {
  return { ownerType: 'work_order', ownerId: getDemoId('workOrder', workOrderKey) };
}

/** `drawingName` names a file in drawings/. */
export function buildPhotoUpload(workOrderKey, drawingName) {
  const fields = {
    ...getWorkOrderOwner(workOrderKey),
    kind: 'photo',
    fileName: `${drawingName}.jpg`,
    isCustomerVisible: true,
  };
  return createUpload(`${workOrderKey}:${drawingName}`, fields, () => renderDrawing(drawingName, 'jpeg'));
}

export function buildSignatureUpload(workOrderKey, signerName) {
  const fields = { ...getWorkOrderOwner(workOrderKey), kind: 'signature', fileName: 'signature.png', signerName };
  return createUpload(`${workOrderKey}:signature`, fields, () => renderDrawing('signature', 'png'));
}

export function buildManualUpload(ownerType, ownerId) {
  const fields = { ownerType, ownerId, kind: 'document', fileName: 'WC-800 service manual.pdf' };
  return createUpload(`manual:${ownerType}`, fields, renderManual);
}
