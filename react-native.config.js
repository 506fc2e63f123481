const hasFirebase = process.env.GOOGLE_SERVICES_JSON || process.env.GOOGLE_SERVICE_INFO_PLIST;

const UNLINKED = { platforms: { android: null, ios: null } };

// Firebase's native code needs its configuration files, so a build without them omits it.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
