import { authRoutes } from "#domains/auth/routes";
import { commentRoutes } from "#domains/comments/routes";
import { designerRoutes } from "#domains/designers/routes";
import { dilemmaRoutes } from "#domains/dilemmas/routes";
import { erasureRoutes } from "#domains/erasure/routes";
import { feedRoutes } from "#domains/feeds/routes";
import { ledgerRoutes } from "#domains/ledger/routes";
import { liveRoutes } from "#domains/live/routes";
import { mediaRoutes } from "#domains/media/routes";
import { notificationRoutes } from "#domains/notifications/routes";
import { peopleRoutes } from "#domains/people/routes";
import { pollRoutes } from "#domains/polls/routes";
import { reputationRoutes } from "#domains/reputation/routes";
import { orderRoutes, requestRoutes } from "#domains/requests/routes";
import { safetyRoutes } from "#domains/safety/routes";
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
  designerRoutes,
  reputationRoutes,
  orderRoutes,
  requestRoutes,
  ledgerRoutes,
  safetyRoutes,
  erasureRoutes,
  notificationRoutes,
  liveRoutes,
  sandboxRoutes,
];
