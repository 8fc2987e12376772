import type { ReactNode } from "react";

/** On phones, the provider in `Stage` draws every sheet. */
export const SheetLayer = ({ children }: { children: ReactNode }): ReactNode => children;
