import Constants from "expo-constants";
import { Platform } from "react-native";

const LOCAL_PORT = 3000;

/** Where the server puts the web build. */
export const WEB_BASE_PATH = "/app";

const defaultAddress = (): string => {
  // In development, the machine that serves the bundle also runs the server.
  if (Platform.OS === "web") {
    const { origin, hostname } = window.location;
    return __DEV__ ? `http://${hostname}:${LOCAL_PORT}` : origin;
  }
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost";
  return `http://${host}:${LOCAL_PORT}`;
};

const configured: string | undefined = Constants.expoConfig?.extra?.apiUrl;

export const SERVER_URL = (configured || defaultAddress()).replace(/\/+$/, "");

/** The API's URLs may be relative to the server. */
export const absoluteUrl = (url: string): string => (url.startsWith("/") ? SERVER_URL + url : url);
