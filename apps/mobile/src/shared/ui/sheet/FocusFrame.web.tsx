import type { ReactElement, ReactNode, RefCallback } from "react";

const CONTROLS = '[tabindex="0"], input, textarea';

const holdFocus: RefCallback<HTMLElement> = (sheet) => {
  if (!sheet) return;
  const opener = document.activeElement as HTMLElement | null;
  const wrapAround = (event: KeyboardEvent): void => {
    if (event.key !== "Tab") return;
    const controls = [...sheet.querySelectorAll<HTMLElement>(CONTROLS)];
    if (event.shiftKey) controls.reverse();
    if (event.target !== sheet && event.target !== controls.at(-1)) return;
    event.preventDefault();
    controls[0]?.focus();
  };
  sheet.addEventListener("keydown", wrapAround);
  sheet.focus({ preventScroll: true });
  return () => {
    sheet.removeEventListener("keydown", wrapAround);
    // An action may have moved the focus on, to a dialog or to another sheet.
    if (sheet.contains(document.activeElement)) opener?.focus({ preventScroll: true });
  };
};

/** Takes the keyboard's focus into a sheet, keeps Tab inside, and hands the focus back. */
export const FocusFrame = ({ children }: { children: ReactNode }): ReactElement => (
  <div ref={holdFocus} tabIndex={-1} style={{ outline: "none" }}>
    {children}
  </div>
);
