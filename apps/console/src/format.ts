import type { Decision } from "@dfc/client/types";
import { type Money, toMajorUnits } from "@dfc/rules/money";

export const formatTime = (time: string): string =>
  new Date(time).toLocaleString("en", { dateStyle: "medium", timeStyle: "short" });

const OUTCOMES = { hide: "hidden", restore: "restored", dismiss: "dismissed" } as const;

export const formatDecision = ({ targetType, action, moderator, createdAt }: Decision): string =>
  `${targetType} ${OUTCOMES[action]} · @${moderator} · ${formatTime(createdAt)}`;

export const formatMoney = (money: Money): string =>
  toMajorUnits(money).toLocaleString("en", { style: "currency", currency: money.currency });
