import { useEffect, useSyncExternalStore } from "react";

const watchers = new Set();
const watch = (watcher) => {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
};

export const router = {
  push: jest.fn(),
  navigate: jest.fn(),
  replace: jest.fn(),
  back: jest.fn(),
  dismissTo: jest.fn(),
  setParams: jest.fn((params) => {
    route.params = { ...route.params, ...params };
    for (const watcher of watchers) watcher();
  }),
  canGoBack: jest.fn(() => true),
};
const navigation = {
  addListener: jest.fn(() => () => {}),
  setOptions: jest.fn(),
  setParams: jest.fn(),
  dispatch: jest.fn(),
};

export const route = { params: {} };

export const useNavigation = () => navigation;
export const useLocalSearchParams = () => useSyncExternalStore(watch, () => route.params);
export const useIsFocused = () => true;
export const usePathname = () => "/";
export const useFocusEffect = (effect) => useEffect(() => effect(), [effect]);
export const Link = ({ children }) => children;
export const Stack = { Screen: () => null };
export const Redirect = ({ href }) => {
  useEffect(() => void router.replace(href), [href]);
  return null;
};
