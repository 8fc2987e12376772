import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { queryClient } from "@/lib/api/query-client";
import { ConfirmHost } from "@/shared/ui/confirm/ConfirmHost";
import { ToastHost } from "@/shared/ui/toast-host/ToastHost";

/** Everything that a screen expects around it, in the app and in tests. */
export const KitProvider = ({ children }: { children: ReactNode }): ReactElement => (
  <GestureHandlerRootView>
    <QueryClientProvider client={queryClient}>
      <KeyboardProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        <ConfirmHost />
        <ToastHost />
      </KeyboardProvider>
    </QueryClientProvider>
  </GestureHandlerRootView>
);
