export const waitForDelay = delayMs =>
  new Promise(resolve => setTimeout(resolve, delayMs));

/** Runs async tasks one at a time, in order. A failed task does not stop later ones. */
export const createTaskQueue = () => {
  let lastTask = Promise.resolve();
  return {
    enqueue: task => {
      lastTask = lastTask.then(task, task);
      return lastTask;
    },
  };
};
