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

/** Holds a part of the app to one theme, whichever is chosen. */
export const FixedScheme = createContext<Scheme | undefined>(undefined);

export const useScheme = (): Scheme => {
  const chosen = useAppearance();
  const appearance = use(FixedScheme) ?? chosen;
  const system = useColorScheme();
  if (appearance !== "automatic") return appearance;
  return system === "light" ? "light" : "dark";
};

export const useColors = (): Colors => COLORS[useScheme()];
