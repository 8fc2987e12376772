import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { BAR_HEIGHT } from "@/theme/scales";
import { ToastCard, type ToastCardProps } from "./ToastCard";

const VISIBLE_MS = 4000;

const draw = (toast: ToastCardProps): ReactElement => <ToastCard {...toast} />;
const CONFIG = { success: draw, error: draw, info: draw };

/** Toasts sit below the header, so that they never cover Back. */
export const ToastHost = (): ReactElement => (
  <Toast
    config={CONFIG}
    topOffset={useSafeAreaInsets().top + BAR_HEIGHT}
    visibilityTime={VISIBLE_MS}
  />
);
