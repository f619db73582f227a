import { advanceTime } from '../appLifecycle';
import { isAndroid } from '../platform';
import { EVENT_EMITTER_METHODS } from './eventEmitterMethods';

const TASK_ID = 'react-native-background-fetch';
const STATUS_AVAILABLE = 2;

/** react-native-background-fetch, which is linked on Android only. */
export class BackgroundFetchMock {
  /** The scheduled job's configuration, or null. It outlives the process. */
  config = null;
  hasUnfinishedTask = false;

  constructor(app) {
    this.app = app;
  }

  /** Runs the periodic job, if one is scheduled. */
  async runTask({ isTimeout = false } = {}) {
    if (!this.config) {
      return;
    }
    const event = { taskId: TASK_ID, timeout: isTimeout };
    if (this.app.state !== 'terminated') {
      this.hasUnfinishedTask = true;
      this.app.emitEvent('fetch', event);
    } else if (
      this.config.enableHeadless &&
      this.config.stopOnTerminate === false
    ) {
      this.hasUnfinishedTask = true;
      this.app.startHeadlessTask('BackgroundFetch', event);
    }
    await advanceTime();
  }

  createModules() {
    if (!isAndroid) {
      return {};
    }
    return {
      RNBackgroundFetch: {
        ...EVENT_EMITTER_METHODS,
        configure: async config => {
          this.config = config;
          return STATUS_AVAILABLE;
        },
        stop: async () => {
          this.config = null;
          return true;
        },
        finish: () => {
          this.hasUnfinishedTask = false;
        },
      },
    };
  }
}
