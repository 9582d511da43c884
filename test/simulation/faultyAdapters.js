import { createUnreachableError } from '@wrenchbook/mobile/services/api/apiErrors.js';

const WRITE_FAILURE_PROBABILITY = 0.02;
const REQUEST_FAULTS = [
  [28, null],
  [1, 'lostRequest'],
  [3, 'lostResponse'],
  [1, 'lateRequest'],
  [1, 'repeatedRequest'],
];

/** Wraps a key-value storage so that writes interleave and fail. `multiRemove` is not atomic. */
export function createFaultyStorage(simulation, device, storage) {
  const { random, scheduler } = simulation;

  function scheduleWrite(write) {
    return scheduler.enqueue(device, async () => {
      if (simulation.hasFaults && random.drawBoolean(WRITE_FAILURE_PROBABILITY)) throw new Error('the disk is full');
      await write();
      await device.assertStoredState?.().catch((error) => simulation.errors.push(error));
    });
  }

  return {
    ...storage,
    setItem: (key, value) => scheduleWrite(() => storage.setItem(key, value)),
    async multiRemove(keys) {
      for (const key of keys) await scheduleWrite(() => storage.removeItem(key));
    },
  };
}

export function createScheduledFiles({ scheduler }, device, files) {
  return {
    findFileUri: files.findFileUri,
    copyFile: (uri, path) => scheduler.enqueue(device, () => files.copyFile(uri, path)),
    appendFile: (form, filePart) => scheduler.enqueue(device, () => files.appendFile(form, filePart)),
    deleteFile: (path) => scheduler.enqueue(device, () => files.deleteFile(path)),
  };
}

/** Wraps the real API client. A request that has left the device can reach the server after a timeout or a restart. */
export function createFaultyApi(simulation, device, api) {
  const { random, scheduler } = simulation;

  async function scheduleRequest(sendRequest) {
    if (!device.isOnline) throw createUnreachableError('the device is offline');
    const fault = simulation.hasFaults ? random.pickWeighted(REQUEST_FAULTS) : null;
    const deliverRequest = () => scheduler.enqueue('network', () => Promise.allSettled([sendRequest()]));

    if (['lateRequest', 'repeatedRequest'].includes(fault)) simulation.lateRequests.push(deliverRequest);
    if (['lostRequest', 'lateRequest'].includes(fault)) throw createUnreachableError(fault);
    const { client } = device;
    const [{ value, reason: error }] = await deliverRequest();
    if (error) simulation.errors.push(error);
    // The process that sent the request was killed.
    if (device.client !== client) return new Promise(() => {});

    return scheduler.enqueue(device, async () => {
      if (fault === 'lostResponse') throw createUnreachableError(fault);
      if (error) throw error;
      return value;
    });
  }

  return {
    get: (url, params) => scheduleRequest(() => api.get(url, params)),
    post(url, body) {
      for (const mutation of body.mutations) device.sentMutations.set(mutation.id, mutation);
      simulation.writeRequestCount += 1;
      return scheduleRequest(() => api.post(url, body));
    },
    // The abort signal is left out: a cancellation always comes too late to stop the request.
    upload(url, form) {
      simulation.writeRequestCount += 1;
      return scheduleRequest(() => api.upload(url, form));
    },
  };
}
