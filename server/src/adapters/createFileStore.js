import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { access, constants, mkdir, open, readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

async function findFileStats(filePath) {
  try {
    return await stat(filePath);
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    throw error;
  }
}

async function flushDirectory(directory) {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/**
 * Stores files as `<mediaDirectory>/<companyId>/<name>`. A file is written under `tmp/` and then renamed, so a stored
 * file is always complete, and several servers can share the directory.
 */
export function createFileStore({ mediaDirectory }) {
  const temporaryDirectory = path.join(mediaDirectory, 'tmp');

  /** Creates `mediaDirectory` if it is missing, and throws unless this process may write there. */
  async function prepareDirectory() {
    try {
      await mkdir(mediaDirectory, { recursive: true });
      await access(mediaDirectory, constants.W_OK);
    } catch (error) {
      throw new Error(`MEDIA_DIRECTORY must be a writable directory: ${error.message}`, { cause: error });
    }
  }

  function getPath(companyId, name) {
    return path.join(mediaDirectory, companyId, name);
  }

  /** Returns `{ path, sizeBytes }`, or null for a missing file. */
  async function findFile(companyId, name) {
    const filePath = getPath(companyId, name);
    const stats = await findFileStats(filePath);
    return stats && { path: filePath, sizeBytes: stats.size };
  }

  /** Writes the stream or iterable `source` through to the disk, and returns `{ name, path, sizeBytes }`. */
  async function writeTemporaryFile(source) {
    await mkdir(temporaryDirectory, { recursive: true });
    const name = randomUUID();
    const filePath = path.join(temporaryDirectory, name);
    // Opening first ensures that the file exists by the time a failed `source` has it deleted.
    const output = createWriteStream(null, { fd: await open(filePath, 'wx'), flush: true });
    try {
      await pipeline(source, output);
      return { name, path: filePath, sizeBytes: output.bytesWritten };
    } catch (error) {
      await rm(filePath, { force: true });
      throw error;
    }
  }

  /** Returns null for a missing file. */
  async function readTemporaryText(name) {
    const filePath = path.join(temporaryDirectory, name);
    return (await findFileStats(filePath)) && readFile(filePath, 'utf8');
  }

  /** Gives a temporary file its permanent name, durably. */
  async function commitFile(temporaryFile, companyId, name) {
    const filePath = getPath(companyId, name);
    const createdDirectory = await mkdir(path.dirname(filePath), { recursive: true });
    if (createdDirectory) await flushDirectory(mediaDirectory);
    await rename(temporaryFile.path, filePath);
    await flushDirectory(path.dirname(filePath));
  }

  function deleteFile(companyId, name) {
    return rm(getPath(companyId, name), { force: true });
  }

  /** Does nothing for a file that has been committed. */
  function deleteTemporaryFile({ name }) {
    return rm(path.join(temporaryDirectory, name), { force: true });
  }

  /** Deletes the temporary files that no server has written to for `maxIdleMs`. */
  async function deleteIdleTemporaryFiles(maxIdleMs) {
    if (!(await findFileStats(temporaryDirectory))) return;
    for (const name of await readdir(temporaryDirectory)) {
      const filePath = path.join(temporaryDirectory, name);
      const stats = await findFileStats(filePath);
      if (stats && Date.now() - stats.mtimeMs > maxIdleMs) await rm(filePath, { force: true });
    }
  }

  return {
    prepareDirectory,
    getPath,
    findFile,
    writeTemporaryFile,
    readTemporaryText,
    commitFile,
    deleteFile,
    deleteTemporaryFile,
    deleteIdleTemporaryFiles,
  };
}
