import { createStore, del, entries, set } from 'idb-keyval';
import { createBlobFiles } from '../../createBlobFiles.js';

export async function createBrowserFiles() {
  const store = createStore('wrenchbook-files', 'files');
  return createBlobFiles({
    storedBlobs: await entries(store),
    onChange: (path, blob) => (blob ? set(path, blob, store) : del(path, store)),
  });
}
