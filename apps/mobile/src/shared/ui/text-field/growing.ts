import { Platform, type TextStyle } from "react-native";

/** Makes a multiline input as tall as its text, as a phone's is by itself. */
export const GROWING = Platform.OS === "web" && ({ fieldSizing: "content" } as TextStyle);
