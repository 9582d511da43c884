// These functions edit the `columns` of an import preview, which hold the user's choices until the next preview.

const NO_FORMAT = { format: null, formatOptions: [] };

export function listOtherHeaders(columns, header, field) {
  return columns
    .filter((column) => field !== null && column.field === field && column.header !== header)
    .map((column) => column.header);
}

/** Maps the column `header` to `field`, or to null to skip it. Other columns lose that field unless `isJoined`. */
export function setColumnField(columns, header, field, { isJoined = false } = {}) {
  const displacedHeaders = isJoined ? [] : listOtherHeaders(columns, header, field);
  return columns.map((column) => {
    if (column.header === header) return { ...column, ...NO_FORMAT, field };
    return displacedHeaders.includes(column.header) ? { ...column, ...NO_FORMAT, field: null } : column;
  });
}

export function setColumnFormat(columns, header, format) {
  return columns.map((column) => (column.header === header ? { ...column, format } : column));
}

export function listUnmappedRequiredFields({ columns, fields }) {
  return fields.filter(({ name, isRequired }) => isRequired && !columns.some((column) => column.field === name));
}

export function isFormatMissing(column) {
  return column.formatOptions.length > 0 && column.format === null;
}

export function hasMissingChoices(preview) {
  return listUnmappedRequiredFields(preview).length > 0 || preview.columns.some(isFormatMissing);
}

/** Names every column, so that the server matches none differently from what the user saw. */
export function toImportChoices(columns) {
  const mapHeaders = (property) => Object.fromEntries(columns.map((column) => [column.header, column[property]]));
  return { mapping: mapHeaders('field'), formats: mapHeaders('format') };
}
