import { addNetworkStateListener } from "expo-network";
import { useConnection, watchNetwork } from "./connection";

test("a network that comes back without an event is noticed", async () => {
  jest.useFakeTimers();
  await watchNetwork();
  jest.mocked(addNetworkStateListener).mock.lastCall[0]({ isConnected: false });
  expect(useConnection.getState().hasNetwork).toBe(false);
  await jest.advanceTimersByTimeAsync(2000);
  expect(useConnection.getState().hasNetwork).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
  jest.useRealTimers();
});
