module.exports = {
  dependencies: {
    // Its own Xcode phase fails any build that has no Firebase file, debug builds too.
    // ios/scripts/finish-release.sh does that phase's job for releases.
    '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
  },
};
