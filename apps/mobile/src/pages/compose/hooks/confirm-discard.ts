import { i18n } from "@/lib/i18n/i18n";
import { askToConfirm } from "@/shared/ui/confirm/confirm";

export const confirmDiscard = (what: "draft" | "changes" | "poll" | "option"): Promise<boolean> =>
  askToConfirm({
    title: i18n.t(`compose.discarding.${what}`),
    message: i18n.t("compose.discarding.message"),
    confirmLabel: i18n.t("compose.discard"),
    isDanger: true,
  });
