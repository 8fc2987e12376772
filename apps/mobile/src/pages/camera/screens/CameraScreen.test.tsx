import { chooseInLibrary, PHOTO } from "@test/fake-device";
import { router } from "@test/fake-router";
import { renderScreen } from "@test/render-screen";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { startActivityAsync } from "expo-intent-launcher";
import { openSettings } from "expo-linking";
import { AppState, Dimensions, Platform } from "react-native";
import { placeCameraOrder, takeStrayShots } from "@/lib/uploads/camera-order";
import { CameraScreen } from "./CameraScreen";

const mockLens = { takePictureAsync: jest.fn(), recordAsync: jest.fn(), stopRecording: jest.fn() };
const mockGranted = { camera: true, microphone: true };

jest.mock("expo-camera", () => {
  const { createElement, useEffect, useImperativeHandle } = require("react");
  const permission = (device) => jest.fn(async () => ({ granted: mockGranted[device] }));
  return {
    // As on iOS, it says that it is ready only once.
    CameraView: ({ ref, ...props }) => {
      useImperativeHandle(ref, () => mockLens);
      useEffect(() => props.onCameraReady(), []);
      return createElement("CameraView", { ...props, testID: "camera" });
    },
    Camera: {
      requestCameraPermissionsAsync: permission("camera"),
      getCameraPermissionsAsync: permission("camera"),
      requestMicrophonePermissionsAsync: permission("microphone"),
      getMicrophonePermissionsAsync: permission("microphone"),
    },
  };
});
jest.mock("expo-intent-launcher", () => ({
  ActivityAction: { APPLICATION_DETAILS_SETTINGS: "app-settings" },
  startActivityAsync: jest.fn(),
}));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("expo-constants", () => ({
  expoConfig: { android: { package: "the.app" }, extra: { apiUrl: "http://localhost" } },
}));

const onShot = jest.fn();
const show = (rules = {}) => {
  placeCameraOrder({ limit: 10, onShot, ...rules });
  renderScreen(<CameraScreen />);
};
const press = async (name, role = "button") => {
  await waitFor(() => expect(screen.getByRole(role, { name })).toBeEnabled());
  await act(async () => void fireEvent.press(screen.getByRole(role, { name })));
};
const camera = () => screen.getByTestId("camera");
const moveApp = (state) =>
  act(async () => jest.mocked(AppState.addEventListener).mock.lastCall[1](state));

const turnPhone = () =>
  act(() => {
    const { width, height, ...rest } = Dimensions.get("window");
    Dimensions.set({ window: { ...rest, width: height, height: width } });
  });
const UPRIGHT = Dimensions.get("window");

beforeEach(() => {
  Dimensions.set({ window: UPRIGHT });
  Object.assign(mockGranted, { camera: true, microphone: true });
  let count = 0;
  mockLens.takePictureAsync.mockImplementation(async () => ({ uri: `shot-${++count}` }));
  mockLens.recordAsync.mockImplementation(
    () =>
      new Promise((resolve) =>
        mockLens.stopRecording.mockImplementation(() => resolve({ uri: "clip" })),
      ),
  );
});

test("check 9: a denied camera explains itself, opens the app's settings, and starts on return", async () => {
  mockGranted.camera = false;
  show();
  expect(await screen.findByText(/The camera is turned off/)).toBeOnTheScreen();
  await press("Open settings");
  const isAndroid = Platform.OS === "android";
  expect(jest.mocked(startActivityAsync).mock.calls).toEqual(
    isAndroid ? [["app-settings", { data: "package:the.app" }]] : [],
  );
  expect(openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);

  mockGranted.camera = true;
  await moveApp("active");
  expect(camera()).toBeOnTheScreen();
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("without the camera, the library is one tap away", async () => {
  mockGranted.camera = false;
  chooseInLibrary(PHOTO, PHOTO);
  show();
  await press("Choose from library");
  expect(onShot).toHaveBeenCalledTimes(2);
  expect(router.back).toHaveBeenCalled();
});

test("shots are taken in a row up to the limit, and a retaken one is dropped", async () => {
  show({ limit: 2 });
  for (const name of ["Take photo", "Retake", "Take photo", "Take another", "Take photo"])
    await press(name);
  expect(screen.queryByRole("button", { name: "Take another" })).toBeNull();
  await press("Use photo");
  await press("Use photo");
  expect(onShot.mock.calls.map(([{ uri }]) => uri)).toEqual(["shot-2", "shot-3"]);
  expect(router.back).toHaveBeenCalledTimes(1);
  expect(Camera.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
});

test("flip and flash reach the camera, and a video's flash is the torch", async () => {
  show();
  for (const name of ["Flash: off", "Flash: automatic", "Flip camera"]) await press(name);
  expect(camera().props).toMatchObject({ facing: "front", flash: "on", enableTorch: false });
  await press("Video", "radio");
  await press("Flash: off");
  expect(camera().props).toMatchObject({ mode: "video", enableTorch: true, mute: false });
});

test("with the microphone denied, a video is silent and says so", async () => {
  mockGranted.microphone = false;
  show();
  await press("Video", "radio");
  await press("Start recording");
  expect(screen.getByText(/videos will have no sound/)).toBeOnTheScreen();
  expect(screen.getByText("60 s left")).toBeOnTheScreen();
  expect(camera().props.mute).toBe(true);
  expect(mockLens.recordAsync).toHaveBeenCalledWith(expect.objectContaining({ maxDuration: 60 }));
  await press("Stop recording");
  await press("Use video");
  expect(onShot).toHaveBeenCalledWith({ uri: "clip", kind: "video" });
});

test("the preview has the sensor's shape, whichever way the phone is held", async () => {
  const measure = (layout) =>
    fireEvent(screen.getByTestId("viewfinder"), "layout", { nativeEvent: { layout } });
  show();
  await screen.findByTestId("camera");
  measure({ width: 390, height: 600 });
  expect(camera()).toHaveStyle({ width: 390, height: 520 });
  turnPhone();
  measure({ width: 500, height: 360 });
  expect(camera()).toHaveStyle({ width: 480, height: 360 });
});

test("turning the phone starts the video camera again, but not during a recording", async () => {
  show();
  await press("Video", "radio");
  const upright = camera();
  turnPhone();
  const sideways = camera();
  expect(sideways === upright).toBe(false);
  await press("Start recording");
  turnPhone();
  expect(camera() === sideways).toBe(true);
});

test("the camera rests while a clip replays, and records again afterwards", async () => {
  show();
  await press("Video", "radio");
  for (const name of ["Start recording", "Stop recording"]) await press(name);
  expect(screen.queryByTestId("camera")).toBeNull();
  for (const name of ["Retake", "Start recording"]) await press(name);
  expect(mockLens.recordAsync).toHaveBeenCalledTimes(2);
});

test("leaving the app ends a recording and keeps it", async () => {
  show();
  await press("Video", "radio");
  await press("Start recording");
  await moveApp("background");
  expect(screen.getByRole("button", { name: "Use video" })).toBeOnTheScreen();
});

test("a failed shot, and a camera that can't start, can both be tried again", async () => {
  mockLens.takePictureAsync.mockRejectedValueOnce(new Error("Capture failed"));
  show({ isPhotosOnly: true });
  await press("Take photo");
  expect(screen.queryByRole("radio", { name: "Video" })).toBeNull();
  fireEvent(camera(), "mountError");
  expect(screen.getByText(/The camera can’t be started/)).toBeOnTheScreen();
  await press("Try again");
  await press("Take photo");
  expect(screen.getByRole("button", { name: "Use photo" })).toBeOnTheScreen();
});

test("a camera opened by a link starts a post with its shot", async () => {
  renderScreen(<CameraScreen />);
  await press("Take photo");
  await press("Use photo");
  expect(router.replace).toHaveBeenCalledWith("/compose");
  expect(takeStrayShots()).toEqual([{ uri: "shot-1", kind: "photo" }]);
});
