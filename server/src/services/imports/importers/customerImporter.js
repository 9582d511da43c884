import { selectByName } from '../writing/createRecordWriter.js';
import { RowProblem } from '../writing/RowProblem.js';
import { findNamedRecord, saveMainRecord } from '../writing/saveMainRecord.js';

export async function saveBranch(writer, customerId, name, address) {
  const branch = selectByName(await writer.listRows('branch', { customerId }), name, 'branchName');
  return writer.saveRecord('branch', branch, { address }, { customerId, name });
}

function getContactName({ contactName = '', contactLastName = '', contactEmail }) {
  const name = contactName.endsWith(` ${contactLastName}`) ? contactName : `${contactName} ${contactLastName}`.trim();
  return name || contactEmail;
}

/** A customer's first contact becomes the primary one. */
async function saveContact(writer, customerId, branchId, values) {
  const name = getContactName(values);
  if (!name && values.contactPhone) throw new RowProblem('contactName', 'missingValue');
  if (!name) return;
  const contacts = await writer.listRows('contact', { customerId });
  const fields = { email: values.contactEmail, phone: values.contactPhone };
  const initialFields = { customerId, branchId, name, isPrimary: contacts.length === 0 };
  await writer.saveRecord('contact', selectByName(contacts, name, 'contactName'), fields, initialFields);
}

async function importRow(run, writer, { values }) {
  const customer = await saveMainRecord(run, writer, await findNamedRecord(run, writer, values), values);
  const branchName = values.branchName ?? values.branchAddress;
  const branch = branchName ? await saveBranch(writer, customer.id, branchName, values.branchAddress) : null;
  await saveContact(writer, customer.id, branch?.id, values);
}

async function prefetchRecords(source, nameIndex, valueList) {
  const customerIds = valueList.flatMap(({ id, name }) => [id, ...nameIndex.listIds('customer', name)]);
  await source.prefetchRows('customer', customerIds);
  await source.prefetchLists('branch', 'customerId', customerIds);
  await source.prefetchLists('contact', 'customerId', customerIds);
}

export const customerImporter = {
  entity: 'customer',
  sheetNamePattern: /customer|client/i,
  namedEntities: ['customer'],
  prefetchRecords,
  importRow,
};
