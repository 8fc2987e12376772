import type { Notification } from "@dfc/client/types";
import { NOTIFICATION_TARGETS } from "@dfc/rules/notifications";
import { createURL, openURL } from "expo-linking";
import { type Href, router } from "expo-router";
import { Platform } from "react-native";
import { paths } from "@/shared/navigation/paths";

export const targetPathOf = ({ type, targetId }: Notification): string => {
  const path = paths[NOTIFICATION_TARGETS[type]];
  return typeof path === "string" ? path : path(targetId);
};

/** The dilemma or request that the screen at this path shows, with all its news. */
export const targetIdAt = (pathname: string): string | undefined =>
  /^\/(?:dilemmas|requests)\/([\da-f-]{36})$/.exec(pathname)?.[1];

export const openTarget = (notification: Notification): void => {
  const { commentId } = notification;
  const path = targetPathOf(notification);
  const queryParams = commentId ? { comment: commentId } : {};
  // On the web, opening a URL would load the whole app again.
  if (Platform.OS === "web") router.push({ pathname: path, params: queryParams } as Href);
  else openURL(createURL(path, { queryParams }));
};
