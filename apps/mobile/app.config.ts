import type { ExpoConfig } from "expo/config";
import { FIREBASE_PACKAGES, firebaseFiles } from "./firebase-files";

const APP_ID = "community.designfeedback.app";
const PAGE_COLOR = "#0e0e0f";
const CAMERA_REASON = "Take photos and videos of the space that you want advice on.";
const MICROPHONE_REASON = "Record your voice while you film a space.";
const PHOTOS_REASON = "Choose photos and videos of the space that you want advice on.";

const WEB_BASE_PATH = "/app";
const SHARED_SCREENS = ["dilemmas", "people", "requests"];

const hasFirebase = firebaseFiles !== undefined;
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// Both systems hand a web link to an app only over HTTPS.
const linkHosts = apiUrl?.startsWith("https:") ? [new URL(apiUrl).hostname] : undefined;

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
    associatedDomains: linkHosts?.map((host) => `applinks:${host}`),
    googleServicesFile: firebaseFiles?.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles?.android,
    intentFilters: linkHosts?.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: SHARED_SCREENS.map((screen) => ({
        scheme: "https",
        host,
        pathPrefix: `${WEB_BASE_PATH}/${screen}/`,
      })),
    })),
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
    ...(hasFirebase ? FIREBASE_PACKAGES : []),
  ],
  experiments: { typedRoutes: true, reactCompiler: true, baseUrl: WEB_BASE_PATH },
  extra: { apiUrl, hasFirebase },
};

export default config;
