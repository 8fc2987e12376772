import { loadAsync } from "expo-font";
import { FONT_FILES } from "./fonts";

export const loadFonts = (): Promise<unknown> => loadAsync(FONT_FILES);
