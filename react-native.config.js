// Crashlytics adds an Xcode build phase that fails without GoogleService-Info.plist, so iOS links
// Firebase only when that file is named.
const UNLINKED_ON_IOS = { platforms: { ios: null } };

module.exports = {
  dependencies: process.env.GOOGLE_SERVICE_INFO_PLIST
    ? {}
    : {
        '@react-native-firebase/app': UNLINKED_ON_IOS,
        '@react-native-firebase/crashlytics': UNLINKED_ON_IOS,
      },
};
