import { createId } from '@wrenchbook/domain/values/ids.js';
import { Directory, File, Paths } from 'expo-file-system';

// A `path` is relative to the app's document directory, whose absolute location changes when iOS updates the app.

function prepareFile(path) {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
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
    await new File(sourceUri).copy(prepareFile(path), { overwrite: true });
  },

  /** Writes a Uint8Array to the cache and returns its URI. */
  async writeTemporaryFile(bytes) {
    const file = new File(Paths.cache, createId());
    file.create();
    file.write(bytes);
    return file.uri;
  },

  /** Downloads to the cache first, so that an interrupted download never leaves a partial file at `path`. */
  async downloadFile({ uri, headers }, path) {
    const temporaryFile = await File.downloadFileAsync(uri, new File(Paths.cache, createId()), { headers });
    const file = prepareFile(path);
    await temporaryFile.move(file, { overwrite: true });
    return file.uri;
  },

  /** React Native streams a `{ uri, name, type }` part from disk. */
  async appendFile(form, filePart) {
    form.append('file', filePart);
  },

  deleteFile: async (path) => deleteIfPresent(new File(Paths.document, path)),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
};
