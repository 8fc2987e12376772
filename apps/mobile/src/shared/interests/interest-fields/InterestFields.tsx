import type { Me } from "@dfc/client/types";
import { COUNT_LIMITS } from "@dfc/rules/limits";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StoreChoices } from "@/shared/ui/store-choices/StoreChoices";
import { StyleChoices } from "@/shared/ui/style-choices/StyleChoices";

export type Interests = Pick<Me, "styles" | "stores">;

/** The `styles` and `stores` of the form that a `FormProvider` around it holds. */
export const InterestFields = (): ReactElement => {
  const { t } = useTranslation();
  const styles = useController<Interests, "styles">({ name: "styles" });
  const stores = useController<Interests, "stores">({ name: "stores" });
  return (
    <>
      <StyleChoices
        label={t("auth.onboarding.styles")}
        max={COUNT_LIMITS.interestStyles.max}
        value={styles.field.value}
        onChange={styles.field.onChange}
        error={styles.fieldState.error?.message}
      />
      <StoreChoices
        label={t("auth.onboarding.stores")}
        max={COUNT_LIMITS.interestStores.max}
        value={stores.field.value}
        onChange={stores.field.onChange}
        error={stores.fieldState.error?.message}
      />
    </>
  );
};
