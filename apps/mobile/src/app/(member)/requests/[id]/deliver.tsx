import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { LaterScreen } from "@/later/LaterScreen";

const DeliverRoute = (): ReactElement => (
  <>
    {/* On iOS, a line drawn to the right would otherwise swipe the screen away. */}
    <Stack.Screen options={{ gestureEnabled: false }} />
    <LaterScreen name="DeliverScreen" />
  </>
);

export default DeliverRoute;
