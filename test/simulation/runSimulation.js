import assert from 'node:assert/strict';
import { isRejection } from '@wrenchbook/mobile/services/api/apiErrors.js';
import { assertDeviceEqualsFreshPull } from './assertRows.js';
import { assertSavesKept } from './assertSaves.js';
import { assertCounterStock, assertStoredCounterStock, assertTotalsAddUp } from './assertTotals.js';
import { assertUploadsKept } from './assertUploads.js';
import { createIoScheduler } from './createIoScheduler.js';
import { createRandom } from './createRandom.js';
import { createSimulatedDevice } from './createSimulatedDevice.js';
import { startRandomEvent } from './randomEvents.js';
import { setUpCompany } from './setUpCompany.js';

const STEP_COUNT = 160;
// No multiple of it is a clock offset, so a device never has the same time twice.
const STEP_DURATION_MS = 61_001;
const MAX_OPERATIONS_PER_STEP = 7;
const MAX_ROUND_COUNT = 10;

const hasPendingMutations = ({ client }) => client.store.getState().pendingMutations.length > 0;

/** Syncs every device, without faults, until a whole round has sent nothing. */
async function syncUntilIdle(simulation) {
  const { devices, scheduler } = simulation;
  for (let roundCount = 0; roundCount < MAX_ROUND_COUNT; roundCount += 1) {
    const previousWriteCount = simulation.writeRequestCount;
    for (const { client, startTask } of devices) startTask('sync', () => client.runSync().then(client.runUploads));
    await scheduler.runOperations();
    if (simulation.writeRequestCount === previousWriteCount && !devices.some(hasPendingMutations)) return;
  }
  assert.fail(`the devices still send writes after ${MAX_ROUND_COUNT} rounds`);
}

async function runRandomSteps(simulation) {
  const { server, random, scheduler, devices } = simulation;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    simulation.nowMs += STEP_DURATION_MS;
    server.setNow(simulation.nowMs);
    const device = random.pickItem(devices);
    if (device.client) startRandomEvent(simulation, device);
    else device.launch();
    await scheduler.runOperations(random.drawInteger(0, MAX_OPERATIONS_PER_STEP));
    assertCounterStock(devices[0]);
  }
}

async function endFaults(simulation) {
  simulation.hasFaults = false;
  for (const deliverRequest of simulation.lateRequests) deliverRequest();
  await simulation.scheduler.runOperations();
  for (const device of simulation.devices) {
    device.isOnline = true;
    if (!device.client) device.launch();
  }
  await simulation.scheduler.runOperations();
}

/** Runs one random history on five devices of a new company. Throws when an invariant fails. Returns the outcomes. */
export async function runSimulation(server, seed) {
  const random = createRandom(seed);
  const simulation = {
    server,
    random,
    scheduler: createIoScheduler(random),
    nowMs: Date.parse('2027-03-01T22:00:00Z'),
    hasFaults: false,
    lateRequests: [],
    writeRequestCount: 0,
    errors: [],
  };
  server.setNow(simulation.nowMs);
  const devices = (await setUpCompany(server, random)).map((client) => createSimulatedDevice(simulation, client));
  simulation.devices = devices;
  await simulation.scheduler.runOperations();
  await syncUntilIdle(simulation);

  devices[0].assertStoredState = () => assertStoredCounterStock(devices[0]);
  simulation.hasFaults = true;
  await runRandomSteps(simulation);
  await endFaults(simulation);
  await syncUntilIdle(simulation);

  assert.ifError(simulation.errors.find((error) => !isRejection(error)));
  await assertTotalsAddUp(devices);
  const outcomes = [];
  for (const device of devices) {
    outcomes.push(...(await assertSavesKept(simulation, device)), ...(await assertUploadsKept(simulation, device)));
    await assertDeviceEqualsFreshPull(device);
  }
  return outcomes;
}
