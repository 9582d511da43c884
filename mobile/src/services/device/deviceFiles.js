import { createId } from '@wrenchbook/domain/values/ids.js';
import { Directory, File, Paths } from 'expo-file-system';

// A `path` is relative to the app's document directory, whose absolute location changes when iOS updates the app.

function createTemporaryFile() {
  return new File(Paths.cache, createId());
}

/** Files are written to the cache and then moved, so that an interruption never leaves a partial file at `path`. */
async function commitFile(temporaryFile, path) {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await temporaryFile.move(file, { overwrite: true });
  return file.uri;
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

export const deviceFiles = {
  /** Returns the URI of a stored file, or null. */
  findFileUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async copyFile(sourceUri, path) {
    const temporaryFile = createTemporaryFile();
    await new File(sourceUri).copy(temporaryFile);
    await commitFile(temporaryFile, path);
  },

  /** Writes a Uint8Array to the cache and returns its URI. */
  async writeTemporaryFile(bytes) {
    const file = createTemporaryFile();
    file.create();
    file.write(bytes);
    return file.uri;
  },

  async downloadFile({ uri, headers }, path) {
    return commitFile(await File.downloadFileAsync(uri, createTemporaryFile(), { headers }), path);
  },

  /** React Native streams a `{ uri, name, type }` part from disk. */
  async appendFile(form, filePart) {
    form.append('file', filePart);
  },

  deleteFile: async (path) => deleteIfPresent(new File(Paths.document, path)),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
};
