import { createContext } from "react";

export const IsInSheetContext = createContext(false);

export const SHEET_LAYER_ID = "sheets";
