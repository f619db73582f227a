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

/** Runs a generator to its return value, letting the screen render at each `yield`. */
export const runInSteps = async generator => {
  let step = generator.next();
  while (!step.done) {
    await waitForDelay(0);
    step = generator.next();
  }
  return step.value;
};

/** Runs a generator to its return value without pausing. */
export const runToCompletion = generator => {
  let step = generator.next();
  while (!step.done) {
    step = generator.next();
  }
  return step.value;
};

export const RECORDS_PER_STEP = 250;

/** As `items.forEach`, but a generator that yields the fraction done after every RECORDS_PER_STEP records. */
export function* forEachInSteps(items, visitItem, countRecords = () => 1) {
  let recordCount = 0;
  for (let index = 0; index < items.length; index += 1) {
    if (recordCount >= RECORDS_PER_STEP) {
      yield index / items.length;
      recordCount = 0;
    }
    visitItem(items[index]);
    recordCount += countRecords(items[index]);
  }
}
