import { createChangeBuffer } from './createChangeBuffer.js';

/**
 * Buffers changes over `source`, which has async `getRow(entity, id)` and `listRows(entity, equalityFilter)`.
 * Reads include the buffered changes, so a unit of work is itself a source.
 */
export function createUnitOfWork(source, changes = createChangeBuffer()) {
  return {
    changes,

    /** Returns null for a missing row and for a null `id`. */
    async getRow(entity, id) {
      if (!id) return null;
      if (changes.hasRow(entity, id)) return changes.getRow(entity, id);
      return (await source.getRow(entity, id)) ?? null;
    },

    async listRows(entity, filter = {}) {
      return changes.overlayRows(entity, filter, await source.listRows(entity, filter));
    },
  };
}
