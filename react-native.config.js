module.exports = {
  dependencies: {
    // An iOS background refresh cannot count on a position.
    'react-native-background-fetch': { platforms: { ios: null } },
  },
};
