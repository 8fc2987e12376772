import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { Later } from "@/later/Later";

const DeliverRoute = (): ReactElement => (
  <>
    {/* On iOS, a line drawn to the right would otherwise swipe the screen away. */}
    <Stack.Screen options={{ gestureEnabled: false }} />
    <Later name="DeliverScreen" />
  </>
);

export default DeliverRoute;
