const firebase = require('./firebase-files');

// Without its config file, Firebase's native code would stop the build or the start.
const platforms = {
  ...(!firebase.android && { android: null }),
  ...(!firebase.ios && { ios: null }),
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
