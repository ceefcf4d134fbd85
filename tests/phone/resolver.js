const withReactNative = require('@react-native/jest-preset/jest/resolver');
const withReanimated = require('react-native-reanimated/jest/resolver');

/** Jest takes one resolver, and both packages need their own. */
module.exports = (request, options) =>
  withReanimated(request, {
    ...options,
    defaultResolver: (name, narrowed) =>
      withReactNative(name, { ...narrowed, defaultResolver: options.defaultResolver }),
  });
