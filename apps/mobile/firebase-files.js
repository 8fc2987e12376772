const { existsSync } = require("node:fs");
const { join } = require("node:path");

const FILES = { android: "./google-services.json", ios: "./GoogleService-Info.plist" };

/** Undefined unless both files are there, since Firebase's plugins stop a prebuild that lacks one. */
exports.firebaseFiles = Object.values(FILES).every((file) => existsSync(join(__dirname, file)))
  ? FILES
  : undefined;

exports.FIREBASE_PACKAGES = ["@react-native-firebase/app", "@react-native-firebase/crashlytics"];
