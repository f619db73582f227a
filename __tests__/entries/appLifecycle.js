import { act, render } from '@testing-library/react-native';
import { EVENT_EMITTER_METHODS } from './nativeMocks/eventEmitterMethods';
import { isAndroid } from './platform';

// The preset replaces these two. Here they run, on mocked native modules.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Linking/Linking');

// Each process reloads every module, but the test renderer needs one React.
const sharedReact = jest.requireActual('react');
jest.doMock('react', () => sharedReact);

// Longer than the store's debounce.
const FLUSH_DURATION_MS = 200;

/** Advances the fake timers, and renders what they caused. */
export const advanceTime = async (durationMs = FLUSH_DURATION_MS) => {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
};

/** Once `isAlive` is false, the module's calls have no effect and never settle. */
const bindToProcess = (nativeModule, isAlive) =>
  new Proxy(nativeModule, {
    get: (target, key) =>
      typeof target[key] === 'function' && !isAlive()
        ? () => new Promise(() => {})
        : target[key],
  });

/** The app as the operating system starts, backgrounds and kills it. */
export class AppLifecycle {
  /** 'terminated', 'background' or 'active' */
  state = 'terminated';
  /** What `loadBundle` returned in the current process. */
  exports = null;

  reactNative = null;
  renderedRoot = null;
  headlessTasks = [];

  constructor({ createNativeModules, loadBundle }) {
    this.createNativeModules = createNativeModules;
    this.loadBundle = loadBundle;
  }

  /** Starts a process if there is none. */
  startInBackground() {
    if (this.state === 'terminated') {
      this.startProcess('background');
    }
    // AppDelegate.swift creates the root view at every launch. Android needs an activity.
    if (!isAndroid) {
      this.mountRoot();
    }
  }

  /** Opens the app from its icon, with a cold start if it has no process. */
  async open() {
    if (this.state === 'terminated') {
      this.startProcess('active');
    }
    this.changeState('active');
    this.mountRoot();
    // The first pass loads the store, and the second runs the screens' effects.
    await advanceTime();
    await advanceTime();
  }

  async moveToBackground() {
    this.changeState('background');
    await advanceTime();
  }

  /** Ends the process without notice. The mocks keep what a phone would keep. */
  kill() {
    this.state = 'terminated';
    this.reactNative = null;
    this.renderedRoot?.unmount();
    this.renderedRoot = null;
    // clearAllTimers also resets the fake clock.
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
  }

  async restart() {
    this.kill();
    await this.open();
  }

  /** Takes an open app to `state`. The system terminates it from the background. */
  async enterState(state) {
    if (state !== 'active') {
      await this.moveToBackground();
    }
    if (state === 'terminated') {
      this.kill();
    }
  }

  /** An event without a process is lost. */
  emitEvent(eventName, payload) {
    act(() => {
      this.reactNative?.DeviceEventEmitter.emit(eventName, payload);
    });
  }

  /** Android only. */
  startHeadlessTask(taskKey, payload) {
    this.startInBackground();
    const taskId = this.headlessTasks.length;
    this.headlessTasks.push({ isFinished: false });
    this.reactNative.AppRegistry.startHeadlessTask(taskId, taskKey, payload);
  }

  hasUnfinishedHeadlessTask() {
    return this.headlessTasks.some(task => !task.isFinished);
  }

  startProcess(initialState) {
    jest.resetModules();
    const reactNative = require('react-native');
    this.reactNative = reactNative;
    this.state = initialState;
    this.headlessTasks = [];

    const nativeModules = {
      ...this.createLifecycleModules(),
      ...this.createNativeModules(),
    };
    for (const [name, nativeModule] of Object.entries(nativeModules)) {
      reactNative.NativeModules[name] = bindToProcess(
        nativeModule,
        () => this.reactNative === reactNative,
      );
    }
    this.exports = this.loadBundle();
  }

  createLifecycleModules() {
    return {
      AppState: {
        ...EVENT_EMITTER_METHODS,
        getConstants: () => ({ initialAppState: this.state }),
        getCurrentAppState: callback => callback({ app_state: this.state }),
      },
      HeadlessJsTaskSupport: {
        notifyTaskFinished: taskId => {
          this.headlessTasks[taskId].isFinished = true;
        },
      },
    };
  }

  changeState(state) {
    if (state !== this.state) {
      this.state = state;
      this.emitEvent('appStateDidChange', { app_state: state });
    }
  }

  mountRoot() {
    const Root = this.exports?.Root;
    if (Root && !this.renderedRoot) {
      this.renderedRoot = render(<Root />);
    }
  }
}
