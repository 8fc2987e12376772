import type { Notification } from "@dfc/client/types";
import { STAGES } from "@dfc/rules/dilemma-status";
import { LEVELS } from "@dfc/rules/levels";
import type { TFunction } from "i18next";

/** One sentence on what happened. The dilemma's title is shown beside it, not in it. */
export const sentenceOf = (notification: Notification, t: TFunction): string => {
  const { type, actor, count, detail } = notification;
  const role = notification.role ?? "requester";
  const name = actor ? `@${actor.handle}` : t("notifications.someone");
  switch (type) {
    case "vote":
      return t("notifications.vote", { count: count ?? 1 });
    case "status": {
      const stage = STAGES.find((known) => known === detail) ?? "open";
      return t("notifications.status", { name, stage: t(`catalog.stages.${stage}`) });
    }
    case "level": {
      const level = LEVELS.find((known) => known === detail) ?? "newcomer";
      return t("notifications.level", { level: t(`catalog.levels.${level}`) });
    }
    case "request_expired":
      return t(`notifications.request_expired.${role}`);
    case "request_refunded": {
      // Only the designer is told of the first, and only the requester of the second.
      if (detail === "cancelled" || detail === "duplicate")
        return t(`notifications.request_refunded.${detail}`, { name });
      const reason = detail === "overdue" || detail === "store_refund" ? detail : "unavailable";
      return t(`notifications.request_refunded.${reason}.${role}`);
    }
    default:
      return t(`notifications.${type}`, { name });
  }
};
