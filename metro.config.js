const { getDefaultConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// Adds the debug id that pairs a bundle with its source map, and leaves out
// Sentry's browser-only packages.
module.exports = withSentryConfig(getDefaultConfig(__dirname), {
  includeWebFeedback: false,
  includeWebReplay: false,
});
