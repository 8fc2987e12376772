import { type ReactElement, useState } from "react";
import { SheetLayer } from "./SheetLayer";
import { SheetPanel, type SheetProps } from "./SheetPanel";

export type { SheetProps };

/** As tall as its content, which scrolls. It is drawn at the root, outside the screen's contexts. */
export const Sheet = (props: SheetProps): ReactElement | null => {
  // Until it is first opened, a sheet costs its screen nothing.
  const [hasOpened, setHasOpened] = useState(false);
  if (props.isOpen && !hasOpened) setHasOpened(true);
  if (!hasOpened) return null;
  return (
    <SheetLayer>
      <SheetPanel {...props} />
    </SheetLayer>
  );
};
