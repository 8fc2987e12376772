import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { queryClient } from "@/lib/api/query-client";
import { ConfirmHost } from "@/shared/ui/confirm/ConfirmHost";
import { ToastHost } from "@/shared/ui/toast-host/ToastHost";
import { SchemeContext, useChosenScheme } from "@/theme/appearance";
import { Stage } from "./Stage";

/** Everything that a screen expects around it, in the app and in tests. */
export const KitProvider = ({ children }: { children: ReactNode }): ReactElement => (
  <QueryClientProvider client={queryClient}>
    <SchemeContext value={useChosenScheme()}>
      <Stage>{children}</Stage>
      <ConfirmHost />
      <ToastHost />
    </SchemeContext>
  </QueryClientProvider>
);
