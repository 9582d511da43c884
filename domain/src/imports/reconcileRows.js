import { groupBy } from '../values/groupBy.js';
import { toComparisonKey } from '../values/text.js';

/** Returns the key by which the names of records are compared. */
export function toNameKey(name) {
  return toComparisonKey(name).replace(/\s+/g, ' ');
}

function isShared(field, values, fields) {
  const { owner, target } = field.sharedWith ?? {};
  return owner in values && !fields.some(({ name }) => name === target);
}

/** `firstRows` maps a field name to the first accepted row of the same record that has a value for it. */
function reconcileRow(row, fields, firstRows) {
  const values = { ...row.values };
  const problems = [];
  for (const field of fields.filter(({ name, isRelated }) => name in values && !isRelated)) {
    const { name } = field;
    const firstRow = firstRows.get(name);
    if (isShared(field, values, fields)) {
      values[field.sharedWith.target] = values[name];
    } else if (firstRow && toNameKey(String(firstRow.values[name])) !== toNameKey(String(values[name]))) {
      problems.push({ field: name, cause: 'contradictsRow', otherRowNumber: firstRow.rowNumber });
    }
    if (firstRow) values[name] = firstRow.values[name];
  }
  return { ...row, values, problems, isRepeat: firstRows.size > 0 };
}

function reconcileRecordRows(rows, fields) {
  const firstRows = new Map();
  return rows.map((row) => {
    const reconciledRow = reconcileRow(row, fields, firstRows);
    if (reconciledRow.problems.length > 0) return reconciledRow;
    for (const name of Object.keys(row.values)) {
      if (!firstRows.has(name)) firstRows.set(name, row);
    }
    return reconciledRow;
  });
}

/**
 * Puts the parsed rows of each record together. A record may take several rows, one per contact, branch, warehouse
 * or supplier, but a row that gives the record itself another value than an earlier row gets a problem.
 */
export function reconcileRows(rows, fields) {
  const keyName = fields.find((field) => field.isKey).name;
  const rowsByRecord = groupBy(rows, ({ values }) => values.id ?? toNameKey(values[keyName]));
  return [...rowsByRecord.values()].flatMap((recordRows) => reconcileRecordRows(recordRows, fields));
}
