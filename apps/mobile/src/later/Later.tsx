import { type ComponentProps, type ComponentType, type ReactElement, use } from "react";
import { loadScreens, type Screens, useLoadedScreens } from "./loading";

type LaterProps<Name extends keyof Screens> = { name: Name } & ComponentProps<Screens[Name]>;

/** A screen, or a part of one, that is not in the code that the app starts with. */
export const Later = <Name extends keyof Screens>({
  name,
  ...props
}: LaterProps<Name>): ReactElement => {
  const screens = useLoadedScreens() ?? use(loadScreens());
  const Loaded = screens[name] as ComponentType<typeof props>;
  return <Loaded {...props} />;
};
