import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { DeliverScreen } from "@/pages/deliver/screens/DeliverScreen";

const DeliverRoute = (): ReactElement => (
  <>
    {/* On iOS, a line drawn to the right would otherwise swipe the screen away. */}
    <Stack.Screen options={{ gestureEnabled: false }} />
    <DeliverScreen />
  </>
);

export default DeliverRoute;
