import { router } from "expo-router";
import { paths } from "./paths";

/** A screen opened by a link has nothing behind it, so Back leads to Home. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace(paths.home));
