import { useEffect } from "react";

export const router = {
  push: jest.fn(),
  navigate: jest.fn(),
  replace: jest.fn(),
  back: jest.fn(),
  dismissTo: jest.fn(),
  setParams: jest.fn(),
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
export const useLocalSearchParams = () => route.params;
export const useIsFocused = () => true;
export const usePathname = () => "/";
export const useFocusEffect = (effect) => useEffect(() => effect(), [effect]);
export const Link = ({ children }) => children;
export const Stack = { Screen: () => null };
export const Redirect = ({ href }) => {
  useEffect(() => void router.replace(href), [href]);
  return null;
};
