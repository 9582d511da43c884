import { setImmediate } from 'node:timers/promises';

/**
 * Holds every storage, file and network operation of the devices, and runs them one at a time in a random order.
 * Client code runs only between operations, so the seed alone decides how it interleaves.
 */
export function createIoScheduler(random) {
  let operations = [];

  /** Resolves like `run`, once the operation has had its turn. */
  function enqueue(owner, run) {
    return new Promise((resolve, reject) => operations.push({ owner, execute: () => run().then(resolve, reject) }));
  }

  async function runOperations(maxCount = Infinity) {
    await setImmediate();
    for (let count = 0; count < maxCount && operations.length > 0; count += 1) {
      const [operation] = operations.splice(random.drawInteger(0, operations.length - 1), 1);
      await operation.execute();
      await setImmediate();
    }
  }

  /** The code that awaits the operations of `owner` never resumes, as in a killed process. */
  function dropOperations(owner) {
    operations = operations.filter((operation) => operation.owner !== owner);
  }

  return { enqueue, runOperations, dropOperations };
}
