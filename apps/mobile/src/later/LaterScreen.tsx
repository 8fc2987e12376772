import { type ReactElement, use } from "react";
import { laterScreens, type Screens } from "./loading";

/** A screen that is no part of the code that the app starts with. */
export const LaterScreen = ({ name }: { name: keyof Screens }): ReactElement => {
  const screens = laterScreens();
  const Loaded = ("then" in screens ? use(screens) : screens)[name];
  return <Loaded />;
};
