/** react-native-haptic-feedback */
export class HapticsMock {
  playedTypes = [];

  createModules() {
    return {
      RNHapticFeedback: { trigger: type => this.playedTypes.push(type) },
    };
  }
}
