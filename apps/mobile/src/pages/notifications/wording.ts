import type { Notification } from "@dfc/client/types";
import { STAGES } from "@dfc/rules/dilemma-status";
import { LEVELS } from "@dfc/rules/levels";
import type { TFunction } from "i18next";

/** One sentence on what happened. The dilemma's title is shown beside it, not in it. */
export const sentenceOf = ({ type, actor, count, detail }: Notification, t: TFunction): string => {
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
    default:
      return t(`notifications.${type}`, { name });
  }
};
