import { authRoutes } from "#domains/auth/routes";
import { commentRoutes } from "#domains/comments/routes";
import { dilemmaRoutes } from "#domains/dilemmas/routes";
import { feedRoutes } from "#domains/feeds/routes";
import { liveRoutes } from "#domains/live/routes";
import { mediaRoutes } from "#domains/media/routes";
import { notificationRoutes } from "#domains/notifications/routes";
import { peopleRoutes } from "#domains/people/routes";
import { pollRoutes } from "#domains/polls/routes";
import { searchRoutes } from "#domains/search/routes";
import { systemRoutes } from "#domains/system/routes";
import { trendRoutes } from "#domains/trends/routes";
import type { Routes } from "#shared/routes";
import { sandboxRoutes } from "./sandbox";

export const ROUTES: Routes[] = [
  systemRoutes,
  authRoutes,
  peopleRoutes,
  mediaRoutes,
  dilemmaRoutes,
  pollRoutes,
  commentRoutes,
  feedRoutes,
  searchRoutes,
  trendRoutes,
  notificationRoutes,
  liveRoutes,
  sandboxRoutes,
];
