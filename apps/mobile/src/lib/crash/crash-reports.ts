import type * as Firebase from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";

// Loaded only when configured: without its google-services files, Firebase throws.
const firebase: typeof Firebase | undefined = Constants.expoConfig?.extra?.hasFirebase
  ? require("@react-native-firebase/crashlytics")
  : undefined;

// Making the instance installs the handler of uncaught errors, so it can't wait for sign-in.
const crashlytics = firebase?.getCrashlytics();

/** The user's id is the only thing about them that a report carries. */
export const setCrashUser = (userId: string | undefined): void => {
  if (crashlytics) firebase?.setUserId(crashlytics, userId ?? "");
};

export const reportCrash = (error: Error): void => {
  if (crashlytics) firebase?.recordError(crashlytics, error);
};
