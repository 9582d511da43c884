import { existsSync } from 'node:fs';
import { mkdtemp, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MS_PER_HOUR } from '@wrenchbook/domain/values/dates.js';
import { subMinutes } from 'date-fns/subMinutes';
import { createFileStore } from './createFileStore.js';

let mediaDirectory;

beforeEach(async () => {
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'wrenchbook-media-'));
});

afterEach(() => rm(mediaDirectory, { recursive: true }));

test.each([
  ['deletes the partial upload of a killed server', 61, false],
  ['keeps an upload that another server is receiving', 1, true],
])('deleteIdleTemporaryFiles %s', async (title, idleMinutes, isKept) => {
  const fileStore = createFileStore({ mediaDirectory });
  const file = await fileStore.writeTemporaryFile(['half a photo']);
  const lastWriteTime = subMinutes(new Date(), idleMinutes);
  await utimes(file.path, lastWriteTime, lastWriteTime);

  await fileStore.deleteIdleTemporaryFiles(MS_PER_HOUR);

  expect(existsSync(file.path)).toBe(isKept);
});
