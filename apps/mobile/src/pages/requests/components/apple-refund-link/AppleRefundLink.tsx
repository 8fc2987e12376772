import { openURL } from "expo-linking";
import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/shared/ui/button/Button";

const APPLE_REFUNDS_URL = "https://reportaproblem.apple.com/";

export const AppleRefundLink = (): ReactElement => (
  <Button
    role="link"
    variant="bare"
    isCompact
    icon={ExternalLink}
    label={useTranslation().t("billing.appleRefund")}
    onPress={() => openURL(APPLE_REFUNDS_URL)}
  />
);
