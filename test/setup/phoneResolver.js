const { resolver } = require('jest-expo/ios/jest-preset');

const resolveModule = require(resolver);

/** Auth keeps its React Native build, the only one with the phone's session persistence. */
module.exports = (request, options) =>
  resolveModule(
    request,
    request === '@firebase/auth'
      ? { ...options, conditions: ['react-native', 'require'] }
      : options,
  );
