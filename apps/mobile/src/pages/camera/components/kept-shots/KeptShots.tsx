import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Text } from "@/shared/ui/text/Text";
import type { Order } from "../../hooks/useOrder";

/** How many shots have gone to the form, and the way back to it. */
export const KeptShots = ({ order }: { order: Order }): ReactElement | null => {
  const { t } = useTranslation();
  if (order.kept.length === 0) return null;
  return (
    <Column gap="xs" align="center">
      <Button variant="inset" isCompact label={t("common.done")} onPress={() => order.finish()} />
      <Text variant="mono" tone="onScrim" aria-live="polite">
        {t("camera.added", { count: order.kept.length })}
      </Text>
    </Column>
  );
};
