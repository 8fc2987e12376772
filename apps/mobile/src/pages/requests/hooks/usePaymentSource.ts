import { getBillingOptions } from "@dfc/client/queries";
import type { TierId } from "@dfc/rules/catalog";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { describeFailure } from "@/lib/api/failure";
import type { Payment } from "@/lib/billing/pay";
import { useTiers } from "@/lib/billing/useTiers";
import { useTill } from "@/lib/billing/useTill";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import type { NoticeProps } from "@/shared/ui/notice/Notice";

type PaymentSource = {
  /** Undefined while loading, and where there is no way to pay. */
  source?: Payment["source"];
  /** Why paying is not possible now. */
  obstacle?: NoticeProps;
};

/** A credit for this tier comes first, then the store, if it is there and sells the tier. */
export const usePaymentSource = (tierId: TierId): PaymentSource => {
  const { t } = useTranslation();
  const { isOffline } = useOnlineAction();
  const account = useQuery({ ...getBillingOptions(), refetchOnMount: "always" });
  const till = useTill();
  const tiers = useTiers();

  const warn = (message: string, retry?: () => unknown): NoticeProps => ({
    message,
    tone: "warning",
    action: retry && { label: t("common.retry"), onPress: () => retry() },
  });
  const hasCredit = account.data?.credits.some(({ priceTierId }) => priceTierId === tierId);
  const isSold = !tiers.isError && tiers.data?.some(({ id }) => id === tierId);
  const seller = isSold ? till : undefined;
  const source = hasCredit ? "credit" : seller;

  if (isOffline) return { source, obstacle: warn(t("billing.offline")) };
  if (source) return { source };
  if (!account.data) {
    return account.error ? { obstacle: warn(describeFailure(account.error), account.refetch) } : {};
  }
  if (!till)
    return {
      obstacle: warn(t(Platform.OS === "web" ? "billing.noStore" : "billing.storeNotOffered")),
    };
  return tiers.isPending ? {} : { obstacle: warn(t("billing.storeAway"), tiers.refetch) };
};
