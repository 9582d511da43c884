import { findNamedRecord, saveMainRecord } from '../writing/saveMainRecord.js';

async function importRow(run, writer, { values }) {
  await saveMainRecord(run, writer, await findNamedRecord(run, writer, values), values);
}

async function prefetchRecords(source, nameIndex, valueList) {
  const supplierIds = valueList.flatMap(({ name }) => nameIndex.listIds('supplier', name));
  await source.prefetchRows('supplier', supplierIds);
}

export const supplierImporter = {
  entity: 'supplier',
  sheetNamePattern: /supplier|vendor|proveedor/i,
  namedEntities: ['supplier'],
  prefetchRecords,
  importRow,
};
