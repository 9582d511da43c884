export async function fetchBlob(uri, headers) {
  const response = await fetch(uri, { headers });
  const { ok, status } = response;
  if (!ok) throw Object.assign(new Error(`GET ${uri} returned ${status}`), { status });
  return response.blob();
}

/** A stand-in for the `files` adapter that keeps files as object URLs. `onChange(path, blob)` may persist them. */
export function createBlobFiles({ storedBlobs = [], onChange, createUri = URL.createObjectURL } = {}) {
  const urisByPath = new Map(storedBlobs.map(([path, blob]) => [path, createUri(blob)]));

  async function storeBlob(path, blob) {
    await onChange?.(path, blob);
    urisByPath.set(path, createUri(blob));
    return urisByPath.get(path);
  }

  async function deleteFile(path) {
    await onChange?.(path, null);
    urisByPath.delete(path);
  }

  const listPaths = (directory) => [...urisByPath.keys()].filter((path) => path.startsWith(`${directory}/`));

  return {
    findFileUri: (path) => urisByPath.get(path) ?? null,
    listDirectory: (directory) => [
      ...new Set(listPaths(directory).map((path) => path.slice(directory.length).split('/')[1])),
    ],
    copyFile: async (sourceUri, path) => storeBlob(path, await fetchBlob(sourceUri)),
    writeTemporaryFile: async (bytes) => createUri(await new Response(bytes).blob()),
    downloadFile: async ({ uri, headers }, path) => storeBlob(path, await fetchBlob(uri, headers)),
    appendFile: async (form, { uri, name }) => form.append('file', await fetchBlob(uri), name),
    deleteFile,
    async deleteDirectory(directory) {
      await Promise.all(listPaths(directory).map(deleteFile));
    },
  };
}
