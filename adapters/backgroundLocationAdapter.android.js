// An Android-only file, because the library throws on import where it is not
// linked (see react-native.config.js).
import BackgroundFetch from 'react-native-background-fetch';

const FETCH_CONFIG = {
  // In minutes; the shortest interval that Android allows.
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

let wakeHandler = null;
// null until the first call, since a previous process may have left the task on.
let isMonitoring = null;

// The system throttles an app that leaves a task unfinished.
const runTask = async taskId => {
  try {
    await wakeHandler();
  } finally {
    BackgroundFetch.finish(taskId);
  }
};

export const onWake = handler => {
  wakeHandler = handler;
  // Receives the fetch events of a terminated app.
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );
};

export const setMonitoring = async isEnabled => {
  if (isEnabled === isMonitoring) {
    return;
  }
  isMonitoring = isEnabled;
  if (isEnabled) {
    await BackgroundFetch.configure(FETCH_CONFIG, runTask, taskId =>
      BackgroundFetch.finish(taskId),
    );
  } else {
    await BackgroundFetch.stop();
  }
};
