/** Wraps a Jest resolver so that it selects the React Native build of each of `packageNames`. */
function withPhoneBuilds(packageNames, resolveModule) {
  return (request, options) =>
    resolveModule(
      request,
      packageNames.includes(request)
        ? { ...options, conditions: ['react-native', 'require'] }
        : options,
    );
}

module.exports = { withPhoneBuilds };
