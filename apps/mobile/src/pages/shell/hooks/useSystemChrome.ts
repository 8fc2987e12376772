import { DarkTheme, DefaultTheme, type Theme } from "expo-router";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Appearance, Platform } from "react-native";
import { useAppearance, useChosenScheme } from "@/theme/appearance";
import { COLORS } from "@/theme/colors";

/** Makes what the system draws (bars, pickers, scrollbars) match, and returns the router's theme. */
export const useSystemChrome = (): Theme => {
  const appearance = useAppearance();
  const scheme = useChosenScheme();
  const colors = COLORS[scheme];
  const { language } = useTranslation().i18n;

  useEffect(() => {
    setBackgroundColorAsync(colors.page);
    if (Platform.OS === "web") {
      document.documentElement.lang = language;
      document.documentElement.style.colorScheme = scheme;
    } else {
      Appearance.setColorScheme(appearance === "automatic" ? "unspecified" : appearance);
    }
  }, [appearance, scheme, colors, language]);

  const base = scheme === "dark" ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: colors.page, primary: colors.accent } };
};
