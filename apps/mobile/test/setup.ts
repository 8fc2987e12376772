import "@/lib/api/transport";
import "@/lib/i18n/field-messages";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager, onlineManager } from "@tanstack/react-query";
import { act, cleanup, configure } from "@testing-library/react-native";
import { Animated } from "react-native";
import { queryClient } from "@/lib/api/query-client";
import { useConnection } from "@/lib/network/connection";
import { resetDevice } from "./fake-device";
import { resetServer } from "./fake-server";
import { FakeSocket } from "./fake-socket";

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

// On Android a toast slides in frame by frame, on timers that no test waits for.
Animated.spring = (value, { toValue }) => ({ start: () => value.setValue(toValue) });

// Garbage-collection timers would keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  jest.clearAllMocks();
  resetServer();
  resetDevice();
  FakeSocket.opened = [];
  globalThis.WebSocket = FakeSocket;
  useConnection.setState({ hasNetwork: true, isServerAnswering: true });
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

afterEach(() => {
  cleanup();
  queryClient.clear();
});
