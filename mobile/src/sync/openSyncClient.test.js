import { readFileSync } from 'node:fs';
import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { createAccountStorage } from '#services/storage/createAccountStorage.js';
import { createMemoryStorage } from '../../../test/support/createMemoryStorage.js';
import { openSyncClient } from './openSyncClient.js';

// A fixture is what a released app has stored, so it is never edited. A new format version adds its own.
const VERSION_1_TEXT = readFileSync(new URL('fixtures/storageVersion1.json', import.meta.url), 'utf8');
const MANIFEST_KEY = 'account:test:manifest';

function createStorage(changeValues = () => undefined) {
  const values = JSON.parse(VERSION_1_TEXT);
  changeValues(values);
  return createMemoryStorage(new Map(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)])));
}

function openClient(keyValueStorage, api, files) {
  const user = Object.values(JSON.parse(VERSION_1_TEXT))
    .flat()
    .find((row) => row.role === 'technician');
  return openSyncClient({ user, api, files, storage: createAccountStorage(keyValueStorage, 'test') });
}

const listNoteBodies = ({ database }) => database.listRows('note').map(({ body }) => body);
const buildNote = ({ database }, body) =>
  buildCreate('note', { workOrderId: database.listRows('workOrder')[0].id, body });

describe('storage of format version 1', () => {
  test('opens with its rows and the effects of its pending mutations', async () => {
    const client = await openClient(createStorage());

    expect(client.database.listRows('workOrder')).toMatchObject([{ number: 'WO-00001', priority: 'high' }]);
    expect(listNoteBodies(client)).toEqual(['Applied note', 'Pending note']);
  });

  test('opens with its pending mutations, rejections and uploads', async () => {
    const { store } = await openClient(createStorage());

    expect(store.getState()).toMatchObject({
      hasRows: true,
      pendingMutations: [{ fields: { body: 'Pending note' } }, { fields: { priority: 'high' } }],
      rejectedMutations: [{ mutation: { fields: { serial: 'SN-1' } }, error: { code: 'duplicate_serial' } }],
      uploads: [{ status: 'confirmed' }, { status: 'failed' }, { status: 'waiting' }],
    });
  });
});

test('storage of an unknown format version is refused', async () => {
  const storage = createStorage((values) => Object.assign(values[MANIFEST_KEY], { formatVersion: 999 }));

  await expect(openClient(storage)).rejects.toThrow('formatVersion 999');
});

test('a truncated chunk costs the cache and none of the unsent work', async () => {
  const storage = createStorage();
  storage.values.set(
    [...storage.values.keys()].find((key) => key.includes(':chunk:')),
    '[{"id":',
  );

  const { store } = await openClient(storage);

  expect(store.getState().hasRows).toBe(false);
  expect(store.getState().pendingMutations).toHaveLength(2);
});

test('a queued mutation that makes a rule throw stays queued, and the others still show', async () => {
  const storage = createStorage((values) =>
    Object.assign(values['account:test:save:4'].entries[0].mutation, { fields: null }),
  );

  const { store, database } = await openClient(storage);

  expect(store.getState().pendingMutations).toHaveLength(2);
  expect(database.listRows('workOrder')).toMatchObject([{ priority: 'high' }]);
});

test('a save that cannot be stored is refused and does not show', async () => {
  const client = await openClient({ ...createStorage(), setItem: () => Promise.reject(new Error('disk full')) });

  await expect(client.save([buildNote(client, 'Unsaved note')])).rejects.toMatchObject({ code: 'storage_failed' });

  expect(listNoteBodies(client)).toEqual(['Applied note', 'Pending note']);
});

test('a save with one refused mutation stores none of them', async () => {
  const client = await openClient(createStorage());

  const save = client.save([buildNote(client, 'Unsaved note'), buildCreate('equipment', { serial: 'SN-1' })]);

  await expect(save).rejects.toMatchObject({ code: 'duplicate_serial' });
  expect(listNoteBodies(client)).toEqual(['Applied note', 'Pending note']);
});

test('a pull that cannot be stored leaves no chunk behind', async () => {
  const storage = createStorage();
  const expectedKeys = [...storage.values.keys()];
  const { scopeKey } = JSON.parse(storage.values.get(MANIFEST_KEY));
  const setItem = (key, value) =>
    key === MANIFEST_KEY ? Promise.reject(new Error('disk full')) : storage.setItem(key, value);
  const client = await openClient(
    { ...storage, setItem },
    {
      post: async (url, { mutations }) => ({ results: mutations.map(({ id }) => ({ id, status: 'applied' })) }),
      get: async () => ({ cursor: 'next', scopeKey, workOrderCount: 1, changes: { supplier: [{ id: 'supplier-1' }] } }),
    },
  );

  await expect(client.runSync()).rejects.toMatchObject({ code: 'storage_failed' });

  expect([...storage.values.keys()]).toEqual(expectedKeys);
});

test('an upload stays cancelled when its success response arrives afterwards', async () => {
  // The upload would wait for this pending update of its owner.
  const storage = createStorage((values) => delete values['account:test:save:5']);
  const files = { findFileUri: (path) => path, appendFile: async () => undefined, deleteFile: async () => undefined };
  async function upload(url, form) {
    await client.cancelUpload(form.get('id'));
    return { id: form.get('id') };
  }
  const client = await openClient(storage, { upload }, files);

  await client.runUploads();

  expect(client.store.getState().uploads.at(-1).status).toBe('cancelled');
});
