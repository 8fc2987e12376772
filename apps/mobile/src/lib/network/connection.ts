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

// Not `isInternetReachable`: a server on the same Wi-Fi needs no internet.
const noteNetwork = ({ isConnected }: NetworkState): void => {
  const hasNetwork = isConnected !== false;
  useConnection.setState({ hasNetwork });
  onlineManager.setOnline(hasNetwork);
};

export const watchNetwork = async (): Promise<void> => {
  addNetworkStateListener(noteNetwork);
  noteNetwork(await getNetworkStateAsync());
};
