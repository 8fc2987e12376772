// Stand-ins for native code that every screen reaches. A test mocks anything rarer by itself.
import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock("@gorhom/bottom-sheet", () => require("./fake-sheet"));
jest.mock("expo-router", () => require("./fake-router"));
jest.mock("expo-router/react-navigation", () => ({ usePreventRemove: () => {} }));

// FlashList draws nothing until it has measured itself. FlatList would add rows on a timer, so
// it is told to draw them all at once.
jest.mock("@shopify/flash-list", () => ({
  FlashList: (props) =>
    require("react").createElement(require("react-native").FlatList, {
      ...props,
      initialNumToRender: 1000,
      updateCellsBatchingPeriod: 3_600_000,
    }),
}));

jest.mock("expo-image", () => {
  const Image = (props) => require("react").createElement("ExpoImage", props);
  return {
    Image: Object.assign(Image, {
      clearMemoryCache: jest.fn(),
      clearDiskCache: jest.fn(),
      prefetch: jest.fn(),
    }),
  };
});
jest.mock("expo-crypto", () => ({
  getRandomValues: (array) => require("node:crypto").randomFillSync(array),
}));
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "en" }] }));
jest.mock("expo-network", () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(),
}));
jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: {},
  NotificationFeedbackType: {},
  selectionAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock("expo-file-system", () => require("./fake-device").fileSystem);
jest.mock("expo-image-picker", () => require("./fake-device").picker);
jest.mock("expo-image-manipulator", () => require("./fake-device").manipulator);
jest.mock("expo-video", () => require("./fake-device").videoPlayer);
jest.mock("expo-video-thumbnails", () => require("./fake-device").thumbnails);
jest.mock("react-native-compressor", () => require("./fake-device").compressor);
