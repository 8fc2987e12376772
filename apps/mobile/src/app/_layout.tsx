import { Stack, ThemeProvider } from "expo-router";
import { hideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { useEffect } from "react";
import { useEarlyLoading } from "@/later/loading";
import { useStanding } from "@/lib/auth/session";
import { ConnectionFrame } from "@/pages/shell/components/connection-frame/ConnectionFrame";
import { useSystemChrome } from "@/pages/shell/hooks/useSystemChrome";
import { useHasStarted } from "@/pages/shell/start-up";
import { KitProvider } from "@/shared/ui/kit-provider/KitProvider";

export { CrashScreen as ErrorBoundary } from "@/pages/shell/screens/CrashScreen";

const RootLayout = (): ReactElement | null => {
  const isReady = useHasStarted();
  const standing = useStanding();
  const theme = useSystemChrome();
  useEarlyLoading();
  useEffect(() => {
    if (isReady) hideAsync();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <ThemeProvider value={theme}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      <KitProvider>
        <ConnectionFrame>
          <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
            <Stack.Protected guard={standing === "member"}>
              <Stack.Screen name="(member)" />
            </Stack.Protected>
            <Stack.Protected guard={standing === "newcomer"}>
              <Stack.Screen name="onboarding" />
            </Stack.Protected>
            <Stack.Protected guard={standing === "visitor"}>
              <Stack.Screen name="sign-in" />
            </Stack.Protected>
          </Stack>
        </ConnectionFrame>
      </KitProvider>
    </ThemeProvider>
  );
};

export default RootLayout;
