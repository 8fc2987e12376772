import { Camera } from "expo-camera";
import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { openSettings as openOwnSettings } from "expo-linking";
import { AppState, Platform } from "react-native";

export type Device = "camera" | "microphone";

const PERMISSIONS = {
  camera: { ask: Camera.requestCameraPermissionsAsync, read: Camera.getCameraPermissionsAsync },
  microphone: {
    ask: Camera.requestMicrophonePermissionsAsync,
    read: Camera.getMicrophonePermissionsAsync,
  },
};

export const askForAccess = async (device: Device): Promise<boolean> =>
  (await PERMISSIONS[device].ask()).granted;

/** Calls back if access turns out to be granted, as on coming back from the system's settings. */
export const watchForAccess = (device: Device, onGranted: () => void): (() => void) => {
  // Reads and never asks: Android's own dialog is a trip to the background, which would ask again.
  const listener = AppState.addEventListener("change", async (state) => {
    if (state === "active" && (await PERMISSIONS[device].read()).granted) onGranted();
  });
  return () => listener.remove();
};

export const openSettings = async (): Promise<void> => {
  if (Platform.OS !== "android") return openOwnSettings();
  await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
};
