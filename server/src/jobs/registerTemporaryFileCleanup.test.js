import { existsSync } from 'node:fs';
import { mkdtemp, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { subMinutes } from 'date-fns/subMinutes';
import Fastify from 'fastify';
import { createFileStore } from '../adapters/createFileStore.js';
import { registerTemporaryFileCleanup } from './registerTemporaryFileCleanup.js';

let mediaDirectory;
let app;

beforeEach(async () => {
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'wrenchbook-media-'));
  app = Fastify();
});

afterEach(async () => {
  await app.close();
  await rm(mediaDirectory, { recursive: true });
});

test.each([
  ['deletes the partial upload of a killed server', 61, false],
  ['keeps an upload that another server is receiving', 1, true],
])('start-up %s', async (title, idleMinutes, isKept) => {
  const fileStore = createFileStore({ mediaDirectory });
  const file = await fileStore.writeTemporaryFile(['half a photo']);
  const lastWriteTime = subMinutes(new Date(), idleMinutes);
  await utimes(file.path, lastWriteTime, lastWriteTime);
  registerTemporaryFileCleanup(app, { fileStore, logger: app.log });

  await app.ready();

  expect(existsSync(file.path)).toBe(isKept);
});
