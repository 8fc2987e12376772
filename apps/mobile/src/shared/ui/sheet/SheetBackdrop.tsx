import { BottomSheetBackdrop, type BottomSheetBackdropProps } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";

/** Hidden from screen readers, which have the sheet's Close button. */
export const SheetBackdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.7}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
  />
);
