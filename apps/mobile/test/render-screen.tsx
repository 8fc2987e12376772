import { onlineManager } from "@tanstack/react-query";
import { act, render } from "@testing-library/react-native";
import { useSession } from "@/lib/auth/session";
import { useConnection } from "@/lib/network/connection";
import { KitProvider } from "@/shared/ui/kit-provider/KitProvider";
import { route } from "./fake-router";
import { ME } from "./people";

/** Renders inside the app's providers, signed in as `ME` with any changes, or out with `null`. */
export const renderScreen = (screen, { me = {}, params = {} } = {}) => {
  route.params = params;
  useSession.setState(me ? { token: "test-token", user: { ...ME, ...me } } : {}, true);
  return render(screen, { wrapper: KitProvider });
};

export const setOnline = (hasNetwork) =>
  act(() => {
    useConnection.setState({ hasNetwork });
    onlineManager.setOnline(hasNetwork);
  });
