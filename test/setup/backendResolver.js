const { withPhoneBuilds } = require('./withPhoneBuilds');

module.exports = withPhoneBuilds(['@firebase/firestore'], (request, options) =>
  options.defaultResolver(request, options),
);
