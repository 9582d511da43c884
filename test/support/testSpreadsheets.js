import { crc32 } from 'node:zlib';
import Papa from 'papaparse';

/** Returns the response of an import. `mapping` and `formats` go into the form, other options into the query. */
export function requestImport(client, collection, content, { mapping, formats, ...query } = {}) {
  const form = new FormData();
  if (mapping) form.append('mapping', JSON.stringify(mapping));
  if (formats) form.append('formats', JSON.stringify(formats));
  form.append('file', new Blob([content]), 'records');
  return client.request('POST', `/api/v1/imports/${collection}?${new URLSearchParams(query)}`, form);
}

/** Like `requestImport`, but returns the result and throws on an error status. */
export async function importFile(client, collection, content, options) {
  const { status, body } = await requestImport(client, collection, content, options);
  if (status !== 200) throw new Error(`the import of ${collection} returned ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Returns the rows of a CSV download as objects by header. */
export async function downloadCsvRows(client, path) {
  return Papa.parse(String(await client.get(path)), { header: true, delimiter: ',', skipEmptyLines: true }).data;
}

function packIntegers(...values) {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => bytes.writeUInt32LE(value, 4 * index));
  return bytes;
}

/** Returns an uncompressed ZIP archive of `textsByPath`. */
function buildZip(textsByPath) {
  const files = [];
  const directory = [];
  for (const [path, text] of Object.entries(textsByPath)) {
    const [name, data] = [Buffer.from(path), Buffer.from(text)];
    const sizes = packIntegers(0, 0, crc32(data), data.length, data.length, name.length);
    const offset = packIntegers(Buffer.concat(files).length);
    directory.push(Buffer.concat([Buffer.from('PK\x01\x02\x14\0\x14\0'), sizes, Buffer.alloc(10), offset, name]));
    files.push(Buffer.concat([Buffer.from('PK\x03\x04\x14\0'), sizes, name, data]));
  }
  const [fileBytes, directoryBytes] = [Buffer.concat(files), Buffer.concat(directory)];
  const endRecord = packIntegers(0, files.length | (files.length << 16), directoryBytes.length, fileBytes.length);
  return Buffer.concat([fileBytes, directoryBytes, Buffer.from('PK\x05\x06'), endRecord, Buffer.alloc(2)]);
}

function buildCellXml(cell, reference) {
  if (typeof cell === 'string') return `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === 'number') return `<c r="${reference}"><v>${cell}</v></c>`;
  return `<c r="${reference}" s="1"><v>${cell.serialDay}</v></c>`;
}

function buildSheetXml(rows) {
  const rowXmls = rows.map((cells, rowIndex) => {
    const cellXmls = cells.map((cell, index) => buildCellXml(cell, `${'ABCDEFGH'[index]}${rowIndex + 1}`));
    return `<row r="${rowIndex + 1}">${cellXmls.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowXmls.join('')}</sheetData></worksheet>`;
}

/** Returns the bytes of an XLSX file. A cell is text, a number, or `{ serialDay }` for a date. */
export function buildWorkbook(rowsBySheetName) {
  const names = Object.keys(rowsBySheetName);
  const typePrefix = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const sheets = names.map((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}"/>`);
  const relationships = [
    ...names.map(
      (name, index) => `<Relationship Id="s${index}" Type="${typePrefix}/worksheet" Target="s${index}.xml"/>`,
    ),
    `<Relationship Id="styles" Type="${typePrefix}/styles" Target="styles.xml"/>`,
  ];
  return buildZip({
    'xl/workbook.xml': `<workbook xmlns:r="${typePrefix}"><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}</Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(names.map((name, index) => [`xl/s${index}.xml`, buildSheetXml(rowsBySheetName[name])])),
  });
}
