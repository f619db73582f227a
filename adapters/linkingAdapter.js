import { Linking, NativeModules, Platform } from 'react-native';

export const linking = {
  // On iOS, Linking reads the initial URL from launchOptions, which hold none in
  // the UIScene life cycle. ios/Gateworth/SceneLink.m keeps it instead.
  getInitialURL: () =>
    Platform.OS === 'ios'
      ? NativeModules.SceneLink.getLatestURL()
      : Linking.getInitialURL(),

  addEventListener: (eventType, listener) =>
    Linking.addEventListener(eventType, listener),

  openURL: url => Linking.openURL(url),
};
