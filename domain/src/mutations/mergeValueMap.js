/** Returns `currentValues` with `changedValues` merged by key. A null value removes its key. */
export function mergeValueMap(currentValues, changedValues) {
  const entries = Object.entries({ ...currentValues, ...changedValues });
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}
