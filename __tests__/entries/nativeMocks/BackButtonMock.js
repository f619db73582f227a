import { advanceTime } from '../appLifecycle';

/** Android's Back, under React Native's BackHandler. */
export class BackButtonMock {
  constructor(app) {
    this.app = app;
  }

  /** A press that no listener handles moves the app to the background. */
  async press() {
    this.app.emitEvent('hardwareBackPress');
    await advanceTime();
  }

  createModules() {
    return {
      DeviceEventManager: {
        invokeDefaultBackPressHandler: () => this.app.changeState('background'),
      },
    };
  }
}
