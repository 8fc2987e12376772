const { FIREBASE_PACKAGES, firebaseFiles } = require("./firebase-files");

const UNLINKED = { platforms: { ios: null, android: null } };

// Once linked, Crashlytics adds a step to the iOS build that needs GoogleService-Info.plist.
module.exports = {
  dependencies: firebaseFiles
    ? {}
    : Object.fromEntries(FIREBASE_PACKAGES.map((name) => [name, UNLINKED])),
};
