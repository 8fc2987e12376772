import { toMajorUnits } from "@dfc/rules/money";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@dfc/rules/time";
import { useTranslation } from "react-i18next";
import { serverNow } from "@/lib/api/server-clock";

type Time = string | number | Date;

export type Format = {
  /** "5 min", "30 h" or "3 days". */
  span: (ms: number) => string;
  /** "5 min ago", or the date after a week. Pass `useNow()` to keep it fresh. */
  ago: (time: Time, now?: number) => string;
  /** The span left until `time`. */
  until: (time: Time, now?: number) => string;
  date: (time: Time) => string;
  dateTime: (time: Time) => string;
  number: (value: number, fractionDigits?: number) => string;
  money: (amountMinor: number, currency: string) => string;
};

const HOURS_UNTIL_MS = 2 * DAY_MS;
const RELATIVE_UNTIL_MS = 7 * DAY_MS;
const DATE = { day: "numeric", month: "short", year: "numeric" } as const;
const DATE_TIME = { day: "numeric", month: "short", hour: "numeric", minute: "2-digit" } as const;

const toMs = (time: Time): number => new Date(time).getTime();

/** A video's length, such as "0:42". */
export const asClock = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;

/** Spans are worded by hand because Hermes has no Intl.RelativeTimeFormat. */
export const useFormat = (): Format => {
  const { t, i18n } = useTranslation();
  const { language } = i18n;

  const span = (ms: number): string => {
    const minutes = Math.max(1, Math.round(ms / MINUTE_MS));
    if (minutes * MINUTE_MS < HOUR_MS) return t("common.time.minutes", { count: minutes });
    if (ms <= HOURS_UNTIL_MS) return t("common.time.hours", { count: Math.round(ms / HOUR_MS) });
    return t("common.time.days", { count: Math.round(ms / DAY_MS) });
  };
  const date = (time: Time): string => new Date(time).toLocaleDateString(language, DATE);

  return {
    span,
    date,
    ago: (time, now) => {
      const elapsed = (now ?? serverNow()) - toMs(time);
      if (elapsed < MINUTE_MS) return t("common.time.now");
      if (elapsed >= RELATIVE_UNTIL_MS) return date(time);
      return t("common.time.ago", { span: span(elapsed) });
    },
    until: (time, now) => span(toMs(time) - (now ?? serverNow())),
    dateTime: (time) => new Date(time).toLocaleString(language, DATE_TIME),
    number: (value, fractionDigits) =>
      value.toLocaleString(language, {
        minimumFractionDigits: fractionDigits ?? 0,
        maximumFractionDigits: fractionDigits ?? 0,
      }),
    money: (amountMinor, currency) =>
      toMajorUnits({ amountMinor, currency }).toLocaleString(language, {
        style: "currency",
        currency,
      }),
  };
};
