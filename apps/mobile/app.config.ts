import { existsSync } from "node:fs";
import { join } from "node:path";
import type { ExpoConfig } from "expo/config";

const APP_ID = "community.designfeedback.app";
const PAGE_COLOR = "#0e0e0f";
const CAMERA_REASON = "Take photos and videos of the space that you want advice on.";
const MICROPHONE_REASON = "Record your voice while you film a space.";
const PHOTOS_REASON = "Choose photos and videos of the space that you want advice on.";

const ifPresent = (file: string): string | undefined =>
  existsSync(join(__dirname, file)) ? `./${file}` : undefined;

const androidFirebaseFile = ifPresent("google-services.json");
const iosFirebaseFile = ifPresent("GoogleService-Info.plist");
// Firebase's plugins stop a prebuild that lacks either file.
const hasFirebase = Boolean(androidFirebaseFile && iosFirebaseFile);
const firebasePlugins = hasFirebase
  ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"]
  : [];

const config: ExpoConfig = {
  name: "Design Feedback",
  slug: "design-feedback-community",
  version: "0.1.0",
  scheme: "designfeedback",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  backgroundColor: PAGE_COLOR,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: iosFirebaseFile,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: androidFirebaseFile,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#ff5b1f",
    },
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: PAGE_COLOR },
  plugins: [
    "expo-router",
    "expo-font",
    "expo-image",
    "expo-video",
    "expo-web-browser",
    "expo-iap",
    ["expo-localization", { supportedLocales: ["en", "fr"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 120, backgroundColor: PAGE_COLOR },
    ],
    ["expo-camera", { cameraPermission: CAMERA_REASON, microphonePermission: MICROPHONE_REASON }],
    [
      "expo-image-picker",
      {
        photosPermission: PHOTOS_REASON,
        cameraPermission: CAMERA_REASON,
        microphonePermission: MICROPHONE_REASON,
      },
    ],
    ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
    ...firebasePlugins,
  ],
  experiments: { typedRoutes: true, reactCompiler: true, baseUrl: "/app" },
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL, hasFirebase },
};

export default config;
