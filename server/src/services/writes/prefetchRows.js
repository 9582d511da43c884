import { listReferences } from '@wrenchbook/domain/mutations/checkReferences.js';
import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { toComparisonKey } from '@wrenchbook/domain/values/text.js';

const UNIQUE_KEYS = [
  { entity: 'equipment', field: 'serial', keyField: 'serialKey' },
  { entity: 'part', field: 'sku', keyField: 'skuKey' },
];

/** Loads, with one query per table, the rows that the rules of `mutations` are about to read one by one. */
export async function prefetchRows(source, mutations) {
  const namedRows = mutations.flatMap((mutation) => [mutation, ...listReferences(mutation.entity, mutation.fields)]);
  for (const [entity, references] of groupBy(namedRows, (reference) => reference.entity)) {
    await source.prefetchRows(
      entity,
      references.map((reference) => reference.rowId),
    );
  }

  const getValue = ({ entity, rowId, fields }, field) => fields[field] ?? source.getCachedRow(entity, rowId)?.[field];
  const getWorkOrderId = (mutation) =>
    mutation.entity === 'workOrder' ? mutation.rowId : getValue(mutation, 'workOrderId');
  await source.prefetchRows('workOrder', mutations.map(getWorkOrderId));

  const laborMutations = mutations.filter(
    ({ entity, action, fields }) =>
      entity === 'laborEntry' ||
      (entity === 'workOrder' && (action === 'create' || fields.status || fields.assigneeIds)),
  );
  const customerIds = laborMutations.map(
    (mutation) => mutation.fields.customerId ?? source.getCachedRow('workOrder', getWorkOrderId(mutation))?.customerId,
  );
  await source.prefetchLists('laborEntry', 'workOrderId', laborMutations.map(getWorkOrderId));
  await source.prefetchRows('customer', customerIds);
  await source.prefetchLists('laborRate', 'customerId', customerIds);
  await source.prefetchLists('hoursBank', 'customerId', customerIds);

  const partMutations = mutations.filter(({ entity }) => entity === 'partUsage');
  await source.prefetchLists('plannedPart', 'workOrderId', partMutations.map(getWorkOrderId));
  await source.prefetchLists(
    'stock',
    'partId',
    mutations.map((mutation) => getValue(mutation, 'partId')),
  );

  for (const { entity, field, keyField } of UNIQUE_KEYS) {
    const keyedMutations = mutations.filter((mutation) => mutation.entity === entity && mutation.fields[field]);
    await source.prefetchLists(
      entity,
      keyField,
      keyedMutations.map(({ fields }) => toComparisonKey(fields[field])),
    );
  }
}
