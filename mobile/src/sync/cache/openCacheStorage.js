import { CHUNK_KEY_PREFIX, packChunks } from './packChunks.js';

const MANIFEST_KEY = 'manifest';

const INITIAL_MANIFEST = {
  // The version of everything that an account stores: manifest, chunks, saves and uploads.
  formatVersion: 1,
  chunks: [],
  cursor: null,
  scopeKey: null,
  // The saves up to this number are reflected in the stored rows.
  dequeuedSaveNumber: 0,
  // The next pull starts from nothing and replaces every row.
  needsRebuild: true,
  // The server was restored from a backup, so the next push repeats recent saves.
  needsResend: false,
  syncedAt: null,
};

/** Returns null when a chunk is missing. */
async function loadChunks(storage, manifest) {
  const texts = await storage.getTexts(manifest.chunks.map((chunk) => chunk.key));
  if (texts.includes(null)) return null;
  return manifest.chunks.map((chunk, index) => ({
    ...chunk,
    rows: JSON.parse(texts[index]),
    length: texts[index].length,
  }));
}

/**
 * Stores the confirmed rows. Chunks are written under new keys first, and one write of the manifest then switches
 * rows, cursor and dequeued saves together, so an interruption at any point leaves a consistent state.
 */
export async function openCacheStorage(storage) {
  let manifest = (await storage.getJson(MANIFEST_KEY)) ?? INITIAL_MANIFEST;
  let chunks = await loadChunks(storage, manifest);
  if (!chunks) {
    chunks = [];
    manifest = { ...manifest, chunks, needsRebuild: true };
  }

  async function updateManifest(fields) {
    const nextManifest = { ...manifest, ...fields };
    await storage.setJson(MANIFEST_KEY, nextManifest);
    manifest = nextManifest;
  }

  /** Stores `changes` (`[{ entity, id, row }]`), over no rows at all when `isRebuild`. */
  async function writeChanges(changes, { isRebuild, ...manifestFields }) {
    const { keptChunks, newChunks } = packChunks(isRebuild ? [] : chunks, changes);
    const nextChunks = [...keptChunks, ...newChunks];
    for (const chunk of newChunks) await storage.setJson(chunk.key, chunk.rows);
    await updateManifest({ ...manifestFields, chunks: nextChunks.map(({ key, entity }) => ({ key, entity })) });
    chunks = nextChunks;
  }

  async function removeUnusedChunks() {
    const usedKeys = new Set(chunks.map((chunk) => chunk.key));
    const storedKeys = await storage.listKeys(CHUNK_KEY_PREFIX);
    await storage.removeKeys(storedKeys.filter((key) => !usedKeys.has(key)));
  }

  return { getManifest: () => manifest, getChunks: () => chunks, updateManifest, writeChanges, removeUnusedChunks };
}
