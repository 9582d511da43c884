import { createId } from '@wrenchbook/domain/values/ids.js';
import { Directory, File, Paths } from 'expo-file-system';
import { createStorageError, normalizeDownloadError } from './fileErrors.js';

// A `path` is relative to the app's document directory, whose absolute location changes when iOS updates the app.

function createTemporaryFile() {
  return new File(Paths.cache, createId());
}

/** Files are written to the cache and then moved, so that an interruption never leaves a partial file at `path`. */
async function commitFile(temporaryFile, path) {
  const file = new File(Paths.document, path);
  try {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(file, { overwrite: true });
  } catch (error) {
    throw createStorageError(error);
  }
  return file.uri;
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

/**
 * A download task waits 60 seconds for data, whereas `File.downloadFileAsync` waits 10 on Android.
 * Its default, a background session, would wait for a connection on iOS instead of failing.
 */
async function downloadTemporaryFile({ uri, headers }) {
  const file = createTemporaryFile();
  const task = File.createDownloadTask(uri, file, { headers, sessionType: 'foreground' });
  try {
    return await task.downloadAsync();
  } catch (nativeError) {
    const error = normalizeDownloadError(nativeError, Paths.availableDiskSpace);
    // Android leaves the bytes received so far.
    deleteIfPresent(file);
    throw error;
  } finally {
    task.release();
  }
}

export const deviceFiles = {
  /** Returns the URI of a stored file, or null. */
  findFileUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  /** Returns the names of a directory's entries; none for a missing directory. */
  listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async copyFile(sourceUri, path) {
    const temporaryFile = createTemporaryFile();
    await new File(sourceUri).copy(temporaryFile);
    await commitFile(temporaryFile, path);
  },

  /** Writes a Uint8Array to the cache and returns its URI. */
  async writeTemporaryFile(bytes) {
    const file = createTemporaryFile();
    try {
      file.create();
      file.write(bytes);
    } catch (error) {
      throw createStorageError(error);
    }
    return file.uri;
  },

  /** `source` is `{ uri, headers }`. When the server refuses it, the error has the response's `status`. */
  async downloadFile(source, path) {
    return commitFile(await downloadTemporaryFile(source), path);
  },

  /** React Native streams a `{ uri, name, type }` part from disk. */
  async appendFile(form, filePart) {
    form.append('file', filePart);
  },

  deleteFile: async (path) => deleteIfPresent(new File(Paths.document, path)),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
};
