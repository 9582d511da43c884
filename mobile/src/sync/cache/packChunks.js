import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { createId } from '@wrenchbook/domain/values/ids.js';

export const CHUNK_KEY_PREFIX = 'chunk:';
// At most 3 bytes a character, this stays far below the 2 MB at which Android refuses to read a value.
const MAX_CHUNK_LENGTH = 128 * 1024;

function packRows(entity, rows) {
  const chunks = [];
  for (const row of rows) {
    const json = JSON.stringify(row);
    if (chunks.length === 0 || chunks.at(-1).length + json.length > MAX_CHUNK_LENGTH) {
      chunks.push({ key: CHUNK_KEY_PREFIX + createId(), entity, rows: [], length: 0 });
    }
    chunks.at(-1).rows.push(row);
    chunks.at(-1).length += json.length;
  }
  return chunks;
}

/**
 * Applies `changes` to `chunks` (`[{ key, entity, rows, length }]`) without altering any of them: the rows of a chunk
 * that changed, or that is under half full, move to chunks with new keys. Returns `{ keptChunks, newChunks }`.
 */
export function packChunks(chunks, changes) {
  const replacedChunks = new Set();
  const newChunks = [];

  for (const [entity, entityChanges] of groupBy(changes, (change) => change.entity)) {
    const changedIds = new Set(entityChanges.map((change) => change.id));
    const isReplaced = (chunk) =>
      chunk.length < MAX_CHUNK_LENGTH / 2 || chunk.rows.some((row) => changedIds.has(row.id));
    const entityChunks = chunks.filter((chunk) => chunk.entity === entity && isReplaced(chunk));
    const unchangedRows = entityChunks.flatMap((chunk) => chunk.rows).filter((row) => !changedIds.has(row.id));
    const changedRows = entityChanges.map((change) => change.row).filter(Boolean);

    entityChunks.forEach((chunk) => replacedChunks.add(chunk));
    newChunks.push(...packRows(entity, unchangedRows.concat(changedRows)));
  }
  return { keptChunks: chunks.filter((chunk) => !replacedChunks.has(chunk)), newChunks };
}
