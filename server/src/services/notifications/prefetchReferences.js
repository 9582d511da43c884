/** Loads, in one query, the rows of `entity` whose ids `rows` hold in `field`, and returns those that exist. */
export async function prefetchReferences({ source, unitOfWork }, rows, entity, field = `${entity}Id`) {
  const ids = rows.flatMap((row) => row[field]);
  await source.prefetchRows(entity, ids);
  const referencedRows = await Promise.all(ids.map((id) => unitOfWork.getRow(entity, id)));
  return referencedRows.filter(Boolean);
}
