import { SECOND_MS } from "@dfc/rules/time";
import { onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { create } from "zustand";

type Connection = { hasNetwork: boolean; isServerAnswering: boolean };

export const useConnection = create<Connection>(() => ({
  hasNetwork: true,
  isServerAnswering: true,
}));

export const useIsOnline = (): boolean => useConnection(({ hasNetwork }) => hasNetwork);

export const noteServerAnswering = (isServerAnswering: boolean): void =>
  useConnection.setState({ isServerAnswering });

const RECHECK_MS = 2 * SECOND_MS;
let recheck: ReturnType<typeof setTimeout> | undefined;

// Not `isInternetReachable`: a server on the same Wi-Fi needs no internet.
const noteNetwork = ({ isConnected }: NetworkState): void => {
  const hasNetwork = isConnected !== false;
  useConnection.setState({ hasNetwork });
  onlineManager.setOnline(hasNetwork);
  // Android reports no network to an app that it has put to sleep, and sends no event on waking it.
  clearTimeout(recheck);
  if (!hasNetwork) recheck = setTimeout(readNetwork, RECHECK_MS);
};

const readNetwork = async (): Promise<void> => noteNetwork(await getNetworkStateAsync());

export const watchNetwork = (): Promise<void> => {
  addNetworkStateListener(noteNetwork);
  return readNetwork();
};
