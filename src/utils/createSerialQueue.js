/** Returns a function that runs async jobs one at a time. A rejected job does not stop the rest. */
export function createSerialQueue() {
  let lastResult = Promise.resolve();
  return function enqueueJob(job) {
    const runJob = () => job();
    lastResult = lastResult.then(runJob, runJob);
    return lastResult;
  };
}
