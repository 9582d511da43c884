/** Avoids a query per row: the database has neither a row that the batch creates, nor any that refer to it. */
export function createBatchSource(source) {
  const newIds = new Set();

  return {
    markNewId: (id) => newIds.add(id),

    getRow(entity, id) {
      if (newIds.has(id)) return null;
      // An import lists a part's stock before it adds any, so stock that is not cached does not exist.
      return entity === 'stock' ? source.getCachedRow(entity, id) : source.getRow(entity, id);
    },

    listRows(entity, filter) {
      return newIds.has(filter.partId ?? filter.customerId) ? [] : source.listRows(entity, filter);
    },
  };
}
