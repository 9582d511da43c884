import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { createApiClient } from '@wrenchbook/mobile/services/api/createApiClient.js';
import { createAccountStorage } from '@wrenchbook/mobile/services/storage/createAccountStorage.js';
import { openSyncClient } from '@wrenchbook/mobile/sync/openSyncClient.js';
import { createBlobFiles } from '../../dev/createBlobFiles.js';
import { createMemoryStorage } from '../support/createMemoryStorage.js';
import { createFaultyApi, createFaultyStorage, createScheduledFiles } from './faultyAdapters.js';

/** The app's sync client on faulty adapters, with a record of what its user did. `client` is null during a launch. */
export function createSimulatedDevice(simulation, httpClient) {
  const { server, token, user } = httpClient;
  const runningTasks = new Set();
  const device = {
    name: `device of the ${user.role}`,
    httpClient,
    keyValueStorage: createMemoryStorage(),
    files: createBlobFiles(),
    client: null,
    isOnline: true,
    clockOffsetMs: 0,
    getNow: () => new Date(simulation.nowMs + device.clockOffsetMs).toISOString(),

    confirmedMutations: [],
    sentMutations: new Map(),
    discardedMutations: [],
    // `[{ id, ownerId, content, cancellation }]`; `cancellation` is 'requested' or 'confirmed'.
    confirmedUploads: [],

    startTask,
    launch,
    restart,
  };

  /** Starts `runTask` unless a task of that `kind` is running. A DomainError is a failure that the app would show. */
  async function startTask(kind, runTask) {
    if (runningTasks.has(kind)) return;
    runningTasks.add(kind);
    try {
      await runTask();
    } catch (error) {
      if (!(error instanceof DomainError)) simulation.errors.push(error);
    }
    runningTasks.delete(kind);
  }

  function openClient() {
    return openSyncClient({
      user,
      api: createFaultyApi(simulation, device, createApiClient({ serverUrl: server.url, token })),
      storage: createAccountStorage(createFaultyStorage(simulation, device, device.keyValueStorage), 'test'),
      files: createScheduledFiles(simulation, device, device.files),
      uploadDirectory: 'uploads',
      getNow: device.getNow,
    });
  }

  /** `isCacheCleared` stands for a sign-out and a new sign-in. */
  function launch({ isCacheCleared = false } = {}) {
    startTask('launch', async () => {
      if (isCacheCleared) await (await openClient()).clearCache();
      device.client = await openClient();
    });
  }

  /** Kills the app wherever it is, and launches it again. */
  function restart(options) {
    simulation.scheduler.dropOperations(device);
    runningTasks.clear();
    device.client = null;
    launch(options);
  }

  launch();
  return device;
}
