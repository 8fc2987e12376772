import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { queryClient } from "@/lib/api/query-client";
import { ConfirmHost } from "@/shared/ui/confirm/ConfirmHost";
import { ToastHost } from "@/shared/ui/toast-host/ToastHost";
import { SchemeContext, useChosenScheme } from "@/theme/appearance";
import { Stage } from "./Stage";
import { WindowInsetsContext } from "./window-insets";

/** Everything that a screen expects around it, in the app and in tests. */
export const KitProvider = ({ children }: { children: ReactNode }): ReactElement => (
  <QueryClientProvider client={queryClient}>
    <SchemeContext value={useChosenScheme()}>
      <WindowInsetsContext value={useSafeAreaInsets()}>
        <Stage>{children}</Stage>
        <ConfirmHost />
        <ToastHost />
      </WindowInsetsContext>
    </SchemeContext>
  </QueryClientProvider>
);
