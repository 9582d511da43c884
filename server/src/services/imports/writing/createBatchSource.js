import { matchesFilter } from '@wrenchbook/domain/mutations/createChangeBuffer.js';

const PARENT_FIELDS = ['customerId', 'partId'];

/**
 * Answers the reads of a batch without a query per row: the database has nothing on a row that the batch creates,
 * and a filter that names a customer or a part is answered from that parent's prefetched list.
 */
export function createBatchSource(source) {
  const newIds = new Set();

  return {
    markNewId: (id) => newIds.add(id),

    getRow(entity, id) {
      if (newIds.has(id)) return null;
      // An import lists a part's stock before it adds any, so stock that is not cached does not exist.
      return entity === 'stock' ? source.getCachedRow(entity, id) : source.getRow(entity, id);
    },

    async listRows(entity, filter) {
      const parentField = PARENT_FIELDS.find((field) => filter[field]);
      if (!parentField) return source.listRows(entity, filter);
      if (newIds.has(filter[parentField])) return [];
      const rows = await source.listRows(entity, { [parentField]: filter[parentField] });
      return rows.filter((row) => matchesFilter(row, filter));
    },
  };
}
