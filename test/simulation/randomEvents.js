import assert from 'node:assert/strict';
import { MS_PER_DAY, MS_PER_HOUR } from '@wrenchbook/domain/values/dates.js';
import { listDependentEntries } from '@wrenchbook/mobile/sync/queue/rejections.js';
import { createSaveBuilder } from './createSaveBuilder.js';
import { buildRandomSave } from './randomSaves.js';

const CLOCK_OFFSETS_MS = [0, -MS_PER_HOUR, 3 * MS_PER_HOUR, -400 * MS_PER_DAY, 30 * MS_PER_DAY];

async function saveWork(simulation, device) {
  const occurredAt = device.getNow();
  const mutations = buildRandomSave(simulation, device);
  await device.client.save(mutations);
  const isStored = ({ id }) => [...device.keyValueStorage.values.values()].some((text) => text.includes(id));
  assert.ok(mutations.every(isStored), `${device.name}: a save was confirmed before it was stored`);
  device.confirmedMutations.push(...mutations.map((mutation) => ({ ...mutation, occurredAt })));
}

async function attachFile(simulation, device) {
  const ownerId = createSaveBuilder(simulation, device).pickWorkOrder()?.id;
  const content = `File ${simulation.random.drawId()}`;
  const uri = URL.createObjectURL(new Blob([content]));
  const fields = { ownerType: 'work_order', ownerId, kind: 'document', fileName: 'readings.txt' };
  const { id } = await device.client.addUpload({ uri, mime: 'text/plain', sizeBytes: content.length }, fields);
  device.confirmedUploads.push({ id, ownerId, content });
}

async function cancelUpload(client, upload) {
  upload.cancellation = 'requested';
  await client.cancelUpload(upload.id);
  upload.cancellation = 'confirmed';
}

/** Cancels a file at a random point of its upload. */
async function attachAndCancelFile(simulation, device) {
  const { random, scheduler } = simulation;
  await attachFile(simulation, device);
  device.startTask('uploads', device.client.runUploads);
  for (let turnCount = random.drawInteger(0, 4); turnCount > 0; turnCount -= 1) {
    await scheduler.enqueue(device, async () => undefined);
  }
  await cancelUpload(device.client, device.confirmedUploads.at(-1));
}

async function cancelOrRetryUpload({ random }, { client, confirmedUploads }) {
  const unsentUploads = client.store.getState().uploads.filter(({ status }) => ['waiting', 'failed'].includes(status));
  const upload = random.pickItem(confirmedUploads.filter(({ id }) => unsentUploads.some((other) => other.id === id)));
  if (!upload) return;
  await (random.drawBoolean() ? client.retryUpload(upload.id) : cancelUpload(client, upload));
}

async function retryOrDiscardRejection({ random }, { client, discardedMutations }) {
  const entries = client.store.getState().rejectedMutations;
  const entry = random.pickItem(entries);
  if (!entry) return;
  const { id, fields } = entry.mutation;

  if (random.drawBoolean(0.25)) {
    discardedMutations.push(...[entry, ...listDependentEntries(entry, entries)].map(({ mutation }) => mutation));
    return client.discardRejected(id);
  }
  const editedFields = entry.error.code === 'duplicate_serial' ? { ...fields, serial: random.drawId() } : undefined;
  return client.retryRejected(id, editedFields);
}

const USER_ACTIONS = [
  [24, saveWork],
  [3, attachFile],
  [1, attachAndCancelFile],
  [1, cancelOrRetryUpload],
  [4, retryOrDiscardRejection],
];

/** The app shows no screen before its first pull. */
function startUserAction(simulation, device) {
  if (!device.client.store.getState().hasRows) return;
  const runAction = simulation.random.pickWeighted(USER_ACTIONS);
  device.startTask('user', () => runAction(simulation, device));
}

/** Makes one random thing happen to `device`. What it starts goes on while later events happen. */
export function startRandomEvent(simulation, device) {
  const { random, lateRequests } = simulation;
  const startEvent = random.pickWeighted([
    [120, () => startUserAction(simulation, device)],
    [36, () => device.startTask('sync', device.client.runSync)],
    [14, () => device.startTask('uploads', device.client.runUploads)],
    [6, () => Object.assign(device, { isOnline: random.drawBoolean(0.7) })],
    [4, () => Object.assign(device, { clockOffsetMs: random.pickItem(CLOCK_OFFSETS_MS) })],
    [10, () => lateRequests.shift()?.()],
    [10, () => device.restart()],
    [1, () => device.restart({ isCacheCleared: true })],
  ]);
  startEvent();
}
