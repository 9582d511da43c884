import isEqual from 'fast-deep-equal';

/** Returns the key of `fieldWrites` for a field, or for one `key` of a field that merges by key. */
export function getWritePath(field, key) {
  return key === undefined ? field : `${field}.${key}`;
}

/** True when a rule merged the written ids into the stored ones, as it does when a technician joins a work order. */
function isMergedList(definition, { field, newValue }, resultRow) {
  return (
    Boolean(resultRow) && definition.fields[field].meta().kind === 'idList' && !isEqual(resultRow[field], newValue)
  );
}

/** Lists each value that `mutation` writes: one per field, or one per key for fields that merge by key. */
function listWrittenValues(definition, currentRow, { fields, baseFields = {} }) {
  return Object.entries(fields).flatMap(([field, newValue]) => {
    const hasBase = field in baseFields;
    if (!definition.mergedFields.includes(field)) {
      return [{ field, hasBase, baseValue: baseFields[field], overwrittenValue: currentRow[field], newValue }];
    }
    return Object.keys(newValue).map((key) => ({
      field,
      key,
      hasBase,
      baseValue: baseFields[field]?.[key] ?? null,
      overwrittenValue: currentRow[field]?.[key] ?? null,
      newValue: newValue[key],
    }));
  });
}

/**
 * Compares an update with what other users wrote to `currentRow` since the writer read it.
 * Returns null without a conflict, else `{ overwrites: [{ field, key, overwrittenValue, newValue, userId }] }`,
 * where `userId` wrote the overwritten value. `overwrites` is empty when the edits touched different fields.
 */
export function detectConflicts(definition, currentRow, mutation, actor, resultRow) {
  if (mutation.baseVersion === undefined) return null;

  const otherWrites = new Map(
    Object.entries(currentRow.fieldWrites ?? {}).filter(([, write]) => write.userId !== actor.id),
  );
  const isUnseen = (write) => write.version > mutation.baseVersion;

  const overwrites = [];
  for (const { hasBase, baseValue, ...value } of listWrittenValues(definition, currentRow, mutation)) {
    const write = otherWrites.get(getWritePath(value.field, value.key));
    if (!write || isEqual(value.overwrittenValue, value.newValue) || isMergedList(definition, value, resultRow))
      continue;
    const hasChanged = hasBase ? !isEqual(baseValue, value.overwrittenValue) : isUnseen(write);
    if (hasChanged) overwrites.push({ ...value, userId: write.userId });
  }

  const hasConflict = overwrites.length > 0 || [...otherWrites.values()].some(isUnseen);
  return hasConflict ? { overwrites } : null;
}
