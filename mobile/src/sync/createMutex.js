/** Returns `runWithLock(task)`, which runs async tasks one at a time, in call order. */
export function createMutex() {
  let lastTask = Promise.resolve();

  return function runWithLock(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; it must not stop the tasks behind it.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
