/** Returns `enqueue(task)`, which runs `task` once every earlier task has settled. */
export function createSerialQueue() {
  let lastResult = Promise.resolve();
  return function enqueue(task) {
    const runTask = () => task();
    lastResult = lastResult.then(runTask, runTask);
    return lastResult;
  };
}
