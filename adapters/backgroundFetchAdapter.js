import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

const FETCH_CONFIG = {
  // In minutes; the shortest interval that either platform allows.
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

// The system throttles an app that leaves a task unfinished.
const runTask = async (taskId, task) => {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
};

/** Registers `task` for the fetch events of a terminated Android app. */
export const registerHeadlessTask = task => {
  if (Platform.OS === 'android') {
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? BackgroundFetch.finish(taskId) : runTask(taskId, task),
    );
  }
};

export const startPeriodicTask = async task => {
  try {
    await BackgroundFetch.configure(
      FETCH_CONFIG,
      taskId => runTask(taskId, task),
      taskId => BackgroundFetch.finish(taskId),
    );
  } catch (error) {
    // iOS rejects when Background App Refresh is off, which is not a fault.
    if ((await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE) {
      throw error;
    }
  }
};

export const stopPeriodicTask = () => BackgroundFetch.stop();
