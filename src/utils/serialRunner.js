/** Returns a function that runs async tasks one at a time, and gives each caller its own result. */
export function createSerialRunner() {
  let lastTask = Promise.resolve();

  return function runSerially(task) {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
