import { FONT_FILES } from "./fonts";

/** Unlike expo-font, this starts each download at once. On the web a bundled file is its address. */
export const loadFonts = (): Promise<unknown> =>
  Promise.all(
    Object.entries(FONT_FILES).map(async ([family, address]) =>
      document.fonts.add(await new FontFace(family, `url("${address}")`).load()),
    ),
  );
