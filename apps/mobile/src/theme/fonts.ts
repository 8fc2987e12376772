import { Archivo_800ExtraBold } from "@expo-google-fonts/archivo/800ExtraBold";
import { HankenGrotesk_400Regular } from "@expo-google-fonts/hanken-grotesk/400Regular";
import { HankenGrotesk_600SemiBold } from "@expo-google-fonts/hanken-grotesk/600SemiBold";
import { SpaceMono_400Regular } from "@expo-google-fonts/space-mono/400Regular";
import type { TextStyle } from "react-native";

export const FONT_FILES = {
  Archivo_800ExtraBold,
  HankenGrotesk_400Regular,
  HankenGrotesk_600SemiBold,
  SpaceMono_400Regular,
};

export const FONT = {
  display: "Archivo_800ExtraBold",
  body: "HankenGrotesk_400Regular",
  strong: "HankenGrotesk_600SemiBold",
  mono: "SpaceMono_400Regular",
} as const satisfies Record<string, keyof typeof FONT_FILES>;

const capitals = { textTransform: "uppercase" } as const;

export const TYPE = {
  poster: { ...capitals, fontFamily: FONT.display, fontSize: 40, lineHeight: 42 },
  title: { ...capitals, fontFamily: FONT.display, fontSize: 28, lineHeight: 32 },
  heading: { ...capitals, fontFamily: FONT.display, fontSize: 18, lineHeight: 22 },
  body: { fontFamily: FONT.body, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: FONT.strong, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: FONT.body, fontSize: 13, lineHeight: 18 },
  label: { ...capitals, fontFamily: FONT.mono, fontSize: 11, lineHeight: 16, letterSpacing: 0.6 },
  mono: { fontFamily: FONT.mono, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPE;
