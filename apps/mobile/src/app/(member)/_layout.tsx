import { type Href, router, Stack } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { Platform } from "react-native";
import { useLoadedScreens } from "@/later/loading";
import { useIncomingNotifications } from "@/pages/notifications/hooks/useIncomingNotifications";
import { useAccount } from "@/pages/shell/hooks/useAccount";
import { useReducedMotion } from "@/shared/hooks/useReducedMotion";
import { takeWaitingLink } from "@/shared/navigation/waiting-link";

// On a phone, a screen opened by a link has the tabs behind it for the system's Back.
export const unstable_settings = Platform.OS === "web" ? {} : { anchor: "(tabs)" };

const NO_SWIPE = { gestureEnabled: false };

const MemberLayout = (): ReactElement => {
  const isMotionReduced = useReducedMotion();
  useAccount();
  useIncomingNotifications();
  const RequestsInBackground = useLoadedScreens()?.RequestsInBackground;

  useEffect(() => {
    const path = takeWaitingLink();
    if (path) router.push(path as Href);
  }, []);

  return (
    <>
      {RequestsInBackground && <RequestsInBackground />}
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? "fade" : "default",
          // From iOS 26 any drag to the right goes back, the before/after slider's included.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="(tabs)" />
        {/* On iOS a swipe would lose a recording, or take a line drawn from the edge for Back. */}
        <Stack.Screen name="camera" options={NO_SWIPE} />
        <Stack.Screen name="requests/[id]/deliver" options={NO_SWIPE} />
      </Stack>
    </>
  );
};

export default MemberLayout;
