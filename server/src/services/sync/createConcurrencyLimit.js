/** Returns a function that runs async tasks in the order of their arrival, at most `maxRunningCount` at a time. */
export function createConcurrencyLimit(maxRunningCount) {
  const startCallbacks = [];
  let runningCount = 0;

  return async function runLimited(runTask) {
    if (runningCount < maxRunningCount) runningCount += 1;
    else await new Promise((resolve) => startCallbacks.push(resolve));
    try {
      return await runTask();
    } finally {
      const startNextTask = startCallbacks.shift();
      if (startNextTask) startNextTask();
      else runningCount -= 1;
    }
  };
}
