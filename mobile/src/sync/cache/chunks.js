import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { createId } from '@wrenchbook/domain/values/ids.js';
import { splitByJsonLength } from '../splitByJsonLength.js';

export const CHUNK_KEY_PREFIX = 'chunk:';
// At most 3 bytes a character, this stays far below the 2 MB at which Android refuses to read a value.
const MAX_CHUNK_LENGTH = 128 * 1024;

// A chunk, `{ key, entity, length, getRows }`, is a stored JSON array of `length` characters with rows of one entity.

/** The `text` is parsed on first use, since the first screen needs few of the entities. */
export function createStoredChunk({ key, entity, length }, text) {
  let rows;
  function getRows() {
    rows ??= JSON.parse(text);
    text = null;
    return rows;
  }
  return { key, entity, length, getRows };
}

export function listChunkRows(chunks, entity) {
  return chunks.filter((chunk) => chunk.entity === entity).flatMap((chunk) => chunk.getRows());
}

function packRows(entity, rows) {
  return splitByJsonLength(rows, { maxLength: MAX_CHUNK_LENGTH }).map(({ items, length }) => ({
    key: CHUNK_KEY_PREFIX + createId(),
    entity,
    length,
    getRows: () => items,
  }));
}

/**
 * Applies `changes` to `chunks` without altering any of them: the rows of a chunk that changed, or that is under half
 * full, move to chunks with new keys. Returns `{ keptChunks, newChunks }`.
 */
export function packChunks(chunks, changes) {
  const replacedChunks = new Set();
  const newChunks = [];

  for (const [entity, entityChanges] of groupBy(changes, (change) => change.entity)) {
    const changedIds = new Set(entityChanges.map((change) => change.id));
    const isReplaced = (chunk) =>
      chunk.length < MAX_CHUNK_LENGTH / 2 || chunk.getRows().some((row) => changedIds.has(row.id));
    const entityChunks = chunks.filter((chunk) => chunk.entity === entity && isReplaced(chunk));
    const unchangedRows = listChunkRows(entityChunks, entity).filter((row) => !changedIds.has(row.id));
    const changedRows = entityChanges.map((change) => change.row).filter(Boolean);

    entityChunks.forEach((chunk) => replacedChunks.add(chunk));
    newChunks.push(...packRows(entity, unchangedRows.concat(changedRows)));
  }
  return { keptChunks: chunks.filter((chunk) => !replacedChunks.has(chunk)), newChunks };
}
