import { hasValue } from '../customFields/typedValues.js';
import { serializeQuantity } from '../values/decimals.js';
import { deriveId } from '../values/ids.js';

function calculateDigest(rows, field) {
  // A running timer has no `billableHours` yet, and the customer is not shown it.
  const lines = rows.filter((row) => hasValue(row[field])).map((row) => `${row.id}=${serializeQuantity(row[field])}`);
  return deriveId(field, ...lines.sort());
}

/** Identifies the hours and the parts that a customer signs for. Signatures store the result, so it must not change. */
export function calculateWorkDigests({ laborEntries, partUsages }) {
  return {
    laborDigest: calculateDigest(laborEntries, 'billableHours'),
    partsDigest: calculateDigest(partUsages, 'quantity'),
  };
}
