import { isAssignable } from '@wrenchbook/domain/users/roles.js';
import { toComparisonKey } from '@wrenchbook/domain/values/text.js';
import { selectByName } from '../writing/createRecordWriter.js';
import { RowProblem } from '../writing/RowProblem.js';
import { saveMainRecord } from '../writing/saveMainRecord.js';
import { saveBranch } from './customerImporter.js';

/** The name decides, since that is what people edit in an export. The id tells customers of the same name apart. */
async function resolveCustomer(writer, { customerId, customerName }) {
  const customerWithId = await writer.getRow('customer', customerId);
  if (!customerName && customerId && !customerWithId) throw new RowProblem('customerId', 'unknownCustomer');
  if (!customerName) return customerWithId;
  return (
    selectByName([customerWithId], customerName, 'customerName') ??
    (await writer.findByName('customer', customerName, 'customerName')) ??
    writer.createRecord('customer', { name: customerName })
  );
}

async function resolveBranch(writer, customerId, name) {
  if (name && customerId) return saveBranch(writer, customerId, name);
  if (name) writer.addWarning('branchName', 'branchWithoutCustomer');
  return null;
}

async function resolveTechnician(writer, equipment, name) {
  if (!name) return null;
  const users = await writer.listNameCandidates('user', name);
  const currentUser = users.find((user) => user.id === equipment?.technicianId);
  const technician = currentUser ?? selectByName(users.filter(isAssignable), name, 'technicianName');
  if (!technician) writer.addWarning('technicianName', 'unknownTechnician');
  return technician;
}

async function importRow(run, writer, { values }) {
  const [equipmentWithSerial] = await writer.listRows('equipment', { serialKey: toComparisonKey(values.serial) });
  const equipment = (await writer.getRow('equipment', values.id)) ?? equipmentWithSerial;
  const customer = await resolveCustomer(writer, values);
  const branch = await resolveBranch(writer, customer?.id ?? equipment?.customerId, values.branchName);
  const technician = await resolveTechnician(writer, equipment, values.technicianName);
  const referenceFields = { customerId: customer?.id, branchId: branch?.id, technicianId: technician?.id };
  await saveMainRecord(run, writer, equipment, values, referenceFields);
}

async function prefetchRecords(source, nameIndex, valueList) {
  const serialKeys = valueList.map(({ serial }) => toComparisonKey(serial));
  const customerIds = valueList.flatMap((values) => [
    values.customerId,
    ...nameIndex.listIds('customer', values.customerName),
  ]);
  await source.prefetchLists('equipment', 'serialKey', serialKeys);
  await source.prefetchRows('customer', customerIds);
  await source.prefetchLists('branch', 'customerId', customerIds);
}

export const equipmentImporter = {
  entity: 'equipment',
  sheetNamePattern: /equip|asset/i,
  namedEntities: ['customer', 'user'],
  prefetchRecords,
  importRow,
};
