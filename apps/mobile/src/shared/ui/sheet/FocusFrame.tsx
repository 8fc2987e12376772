import type { ReactNode } from "react";

/** Only the web twin has work to do. */
export const FocusFrame = ({ children }: { children: ReactNode }): ReactNode => children;
