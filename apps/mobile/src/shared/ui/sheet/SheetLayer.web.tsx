import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { createPortal } from "react-dom";
import { SHEET_LAYER_ID } from "./sheet-context";

/** Each sheet brings its own provider, and is drawn in the layer that `Stage` keeps for them. */
export const SheetLayer = ({ children }: { children: ReactNode }): ReactNode =>
  createPortal(
    <BottomSheetModalProvider>{children}</BottomSheetModalProvider>,
    document.getElementById(SHEET_LAYER_ID) as HTMLElement,
  );
