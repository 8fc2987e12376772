import type * as Firebase from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";

// Loaded only when configured: without its google-services files, Firebase throws.
const firebase: typeof Firebase | undefined = Constants.expoConfig?.extra?.hasFirebase
  ? require("@react-native-firebase/crashlytics")
  : undefined;

/** The user's id is the only thing about them that a report carries. */
export const setCrashUser = (userId: string | undefined): void => {
  firebase?.setUserId(firebase.getCrashlytics(), userId ?? "");
};

export const reportCrash = (error: Error): void => {
  firebase?.recordError(firebase.getCrashlytics(), error);
};
