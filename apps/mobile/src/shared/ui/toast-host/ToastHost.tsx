import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { BAR_HEIGHT, CONTROL_HEIGHT, SPACE } from "@/theme/scales";
import { ToastCard, type ToastCardProps } from "./ToastCard";

const VISIBLE_MS = 4000;

const draw = (toast: ToastCardProps): ReactElement => <ToastCard {...toast} />;
const CONFIG = { success: draw, error: draw, info: draw };

/** Above a tab bar and a floating button, or a footer, so that a toast covers no fixed control. */
const CLEARANCE = BAR_HEIGHT + CONTROL_HEIGHT + SPACE.xl;

export const ToastHost = (): ReactElement => (
  <Toast
    config={CONFIG}
    position="bottom"
    bottomOffset={useSafeAreaInsets().bottom + CLEARANCE}
    visibilityTime={VISIBLE_MS}
  />
);
