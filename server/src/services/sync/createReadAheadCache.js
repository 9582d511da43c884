/**
 * Holds up to `maxEntryCount` results that were read before they were requested, each for `expiryMs`. While it is full,
 * nothing more is read ahead, which bounds both its memory and the work spent on results that nobody requests.
 */
export function createReadAheadCache({ maxEntryCount, expiryMs }) {
  const entries = new Map();

  /** Removes the entry of `key` and resolves with its result; with undefined if there is none or its read failed. */
  async function takeResult(key) {
    const entry = entries.get(key);
    entries.delete(key);
    clearTimeout(entry?.expiryTimer);
    return entry?.result;
  }

  /** Starts `readResult()` unless `key` has an entry. Resolves like `takeResult`, but leaves the entry in place. */
  async function startRead(key, readResult) {
    if (!entries.has(key) && entries.size < maxEntryCount) {
      entries.set(key, {
        // The request for `key` repeats a failed read, and reports its own error.
        result: readResult().catch(() => undefined),
        expiryTimer: setTimeout(() => entries.delete(key), expiryMs).unref(),
      });
    }
    return entries.get(key)?.result;
  }

  return { startRead, takeResult };
}
