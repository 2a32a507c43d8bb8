const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

// The React Native builds of these packages need the device's XMLHttpRequest and WebSocket.
const NODE_PACKAGE_PATTERN = /^(axios|engine\.io-client|socket\.io-client|ws)$/;

module.exports = (request, options) => {
  const conditions = NODE_PACKAGE_PATTERN.test(request) ? ['node', 'require'] : options.conditions;
  return resolveForWorklets(request, {
    ...options,
    conditions,
    defaultResolver: (path, workletsOptions) =>
      resolveForReactNative(path, { ...workletsOptions, defaultResolver: options.defaultResolver }),
  });
};
