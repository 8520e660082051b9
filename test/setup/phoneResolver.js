const { resolver } = require('jest-expo/ios/jest-preset');
const { withPhoneBuilds } = require('./withPhoneBuilds');

// Auth's React Native build is the only one with the phone's session persistence.
module.exports = withPhoneBuilds(['@firebase/auth', '@firebase/firestore'], require(resolver));
