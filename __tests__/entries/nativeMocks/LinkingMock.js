import { isAndroid } from '../platform';
import { EVENT_EMITTER_METHODS } from './eventEmitterMethods';

/** React Native's Linking, as MainActivity.kt and SceneDelegate.swift feed it. */
export class LinkingMock {
  /** The URLs that the app asked the system to open. */
  openedUrls = [];
  hasOpenedSettings = false;

  launchUrl = null;
  latestUrl = null;

  constructor(app) {
    this.app = app;
  }

  /** Opens the app by `url`. An event that has no listener yet is lost. */
  async openLink(url) {
    if (this.app.state === 'terminated') {
      this.launchUrl = url;
    } else {
      this.latestUrl = url;
      this.app.emitEvent('url', { url });
    }
    await this.app.open();
  }

  createModules() {
    this.latestUrl = this.launchUrl;
    this.launchUrl = null;

    const getLatestUrl = async () => this.latestUrl;
    const outgoingMethods = {
      openURL: async url => {
        this.openedUrls.push(url);
      },
      openSettings: async () => {
        this.hasOpenedSettings = true;
      },
    };
    if (isAndroid) {
      return {
        IntentAndroid: { ...outgoingMethods, getInitialURL: getLatestUrl },
      };
    }
    return {
      LinkingManager: {
        ...EVENT_EMITTER_METHODS,
        ...outgoingMethods,
        // Reads launchOptions, which hold no URL in the UIScene life cycle.
        getInitialURL: async () => null,
      },
      SceneLink: { getLatestURL: getLatestUrl },
    };
  }
}
