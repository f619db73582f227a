import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from '../appLifecycle';

/** Android's Back, under React Native's BackHandler. */
export class BackButtonMock {
  constructor(app) {
    this.app = app;
  }

  /** A press that no listener handles moves the app to the background. */
  async press() {
    // A Modal is a window of its own, so BackHandler receives no event.
    const modal = screen.UNSAFE_queryByType('Modal');
    if (modal) {
      fireEvent(modal, 'requestClose');
    } else {
      this.app.emitEvent('hardwareBackPress');
    }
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
