import { deviceFiles } from '../device/deviceFiles.js';
import { deleteUnusedDownloads } from './deleteUnusedDownloads.js';

const database = { getRow: (entity, id) => (id === 'held' ? { id } : null) };

test.each([
  ['keeps', 'downloads/attachments/held/full/manual.pdf', true],
  ['deletes', 'downloads/attachments/dropped/full/photo.jpg', false],
  ['deletes', 'downloads/exports/report.pdf', false],
])('%s %s', async (verb, path, isExpectedToExist) => {
  await deviceFiles.copyFile(await deviceFiles.writeTemporaryFile(new Uint8Array([1])), path);

  await deleteUnusedDownloads(deviceFiles, 'downloads', database);

  expect(deviceFiles.findFileUri(path) !== null).toBe(isExpectedToExist);
});
