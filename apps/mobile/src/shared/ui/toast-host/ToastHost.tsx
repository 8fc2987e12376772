import { type ReactElement, use } from "react";
import Toast from "react-native-toast-message";
import { WindowInsetsContext } from "@/shared/ui/kit-provider/window-insets";
import { BAR_HEIGHT, CONTROL_HEIGHT, SPACE } from "@/theme/scales";
import { ToastCard, type ToastCardProps } from "./ToastCard";

const VISIBLE_MS = 4000;

const draw = (toast: ToastCardProps): ReactElement => <ToastCard {...toast} />;
const CONFIG = { success: draw, error: draw, info: draw };

/** Above a tab bar and a floating button, or a footer, so that a toast covers no fixed control. */
const CLEARANCE = BAR_HEIGHT + CONTROL_HEIGHT + SPACE.xl;

export const ToastHost = (): ReactElement => {
  const { top, bottom } = use(WindowInsetsContext);
  return (
    <Toast
      config={CONFIG}
      topOffset={top + BAR_HEIGHT}
      bottomOffset={bottom + CLEARANCE}
      visibilityTime={VISIBLE_MS}
    />
  );
};
