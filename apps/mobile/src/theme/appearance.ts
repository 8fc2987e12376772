import AsyncStorage from "@react-native-async-storage/async-storage";
import { createContext, use } from "react";
import { useColorScheme } from "react-native";
import { create } from "zustand";
import { COLORS, type Colors, type Scheme } from "./colors";

export const APPEARANCES = ["dark", "light", "automatic"] as const;
export type Appearance = (typeof APPEARANCES)[number];

const STORAGE_KEY = "appearance";

export const useAppearance = create<Appearance>(() => "dark");

export const chooseAppearance = async (appearance: Appearance): Promise<void> => {
  useAppearance.setState(appearance);
  await AsyncStorage.setItem(STORAGE_KEY, appearance);
};

export const restoreAppearance = async (): Promise<void> => {
  const stored = await AsyncStorage.getItem(STORAGE_KEY);
  useAppearance.setState(APPEARANCES.find((appearance) => appearance === stored) ?? "dark");
};

/** For the root. Everything below it reads the context, which costs far less than two subscriptions. */
export const useChosenScheme = (): Scheme => {
  const appearance = useAppearance();
  const system = useColorScheme();
  if (appearance !== "automatic") return appearance;
  return system === "light" ? "light" : "dark";
};

/** A second provider holds a part of the app to one theme, whichever is chosen. */
export const SchemeContext = createContext<Scheme>("dark");

export const useScheme = (): Scheme => use(SchemeContext);

export const useColors = (): Colors => COLORS[useScheme()];
