import { CHUNK_KEY_PREFIX, createStoredChunk, packChunks } from './chunks.js';

const MANIFEST_KEY = 'manifest';
/** The version of everything that an account stores: manifest, chunks, saves and uploads. */
const FORMAT_VERSION = 1;

const INITIAL_MANIFEST = {
  formatVersion: FORMAT_VERSION,
  chunks: [],
  cursor: null,
  scopeKey: null,
  // The saves up to this number are reflected in the stored rows.
  dequeuedSaveNumber: 0,
  dequeueLog: [],
  // The next pull starts from nothing and replaces every row.
  needsRebuild: true,
  // The server was restored from a backup, so the next push repeats recent saves.
  needsResend: false,
  syncedAt: null,
};

async function loadManifest(storage) {
  const manifest = (await storage.getJson(MANIFEST_KEY)) ?? INITIAL_MANIFEST;
  if (manifest.formatVersion === FORMAT_VERSION) return manifest;
  throw new Error(`stored formatVersion ${manifest.formatVersion} is not the supported version ${FORMAT_VERSION}`);
}

/** Returns null when a chunk is missing or truncated. */
async function loadChunks(storage, { chunks }) {
  const texts = await storage.getTexts(chunks.map((chunk) => chunk.key));
  if (chunks.some((chunk, index) => texts[index]?.length !== chunk.length)) return null;
  return chunks.map((chunk, index) => createStoredChunk(chunk, texts[index]));
}

/**
 * Stores the confirmed rows. Chunks are written under new keys first, and one write of the manifest then switches
 * rows, cursor and dequeued saves together, so an interruption at any point leaves a consistent state.
 */
export async function openCacheStorage(storage) {
  let manifest = await loadManifest(storage);
  let chunks = await loadChunks(storage, manifest);

  async function updateManifest(fields) {
    const nextManifest = { ...manifest, ...fields };
    await storage.setJson(MANIFEST_KEY, nextManifest);
    manifest = nextManifest;
  }

  /** Stores `changes` (`[{ entity, id, row }]`), over no rows at all when `isRebuild`. */
  async function writeChanges(changes, { isRebuild, ...manifestFields }) {
    const { keptChunks, newChunks } = packChunks(isRebuild ? [] : chunks, changes);
    const nextChunks = [...keptChunks, ...newChunks];
    for (const chunk of newChunks) await storage.setJson(chunk.key, chunk.getRows());
    await updateManifest({
      ...manifestFields,
      chunks: nextChunks.map(({ key, entity, length }) => ({ key, entity, length })),
    });
    chunks = nextChunks;
  }

  async function removeUnusedChunks() {
    const usedKeys = new Set(chunks.map((chunk) => chunk.key));
    const storedKeys = await storage.listKeys(CHUNK_KEY_PREFIX);
    await storage.removeKeys(storedKeys.filter((key) => !usedKeys.has(key)));
  }

  function resetChunks() {
    chunks = [];
    manifest = { ...manifest, chunks, needsRebuild: true, syncedAt: null };
  }

  /** Writes nothing. The manifest stays, and its missing chunks cause a rebuild after the next launch. */
  async function removeAllChunks() {
    resetChunks();
    await removeUnusedChunks();
  }

  if (!chunks) resetChunks();
  return {
    getManifest: () => manifest,
    getChunks: () => chunks,
    updateManifest,
    writeChanges,
    removeUnusedChunks,
    removeAllChunks,
  };
}
