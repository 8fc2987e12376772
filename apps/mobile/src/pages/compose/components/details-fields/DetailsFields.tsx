import { SPACES, STORE_IDS, STYLE_IDS } from "@dfc/rules/catalog";
import { VISIBILITIES } from "@dfc/rules/dilemma-status";
import { COUNT_LIMITS, TEXT_LIMITS } from "@dfc/rules/limits";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useMe } from "@/lib/auth/session";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { type Choice, ChoiceTags } from "@/shared/ui/choice-tags/ChoiceTags";
import { Field } from "@/shared/ui/field/Field";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { RoomChoices } from "@/shared/ui/room-choices/RoomChoices";
import { Switcher } from "@/shared/ui/switcher/Switcher";
import type { ComposeForm } from "../../form/useComposeForm";
import { BriefFields } from "../brief-fields/BriefFields";

const STYLES_SHOWN = 8;
const STORES_SHOWN = 5;

const favouritesFirst = <Id extends string>(
  favourites: readonly Id[],
  all: readonly Id[],
  nameOf: (id: Id) => string,
): Choice<Id>[] =>
  [...new Set([...favourites, ...all])].map((value) => ({ value, label: nameOf(value) }));

export const DetailsFields = ({ form }: { form: ComposeForm }): ReactElement => {
  const { t } = useTranslation();
  const me = useMe();
  const { styleName, storeName } = useCatalogNames();
  const { control } = form;
  const space = useController({ control, name: "space" });
  const room = useController({ control, name: "roomType" });
  const styles = useController({ control, name: "styles" });
  const stores = useController({ control, name: "stores" });
  const visibility = useController({ control, name: "visibility" });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t("compose.fields.title")}
        placeholder={t("compose.details.titleExample")}
        limit={TEXT_LIMITS.title}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="description"
        label={t("compose.optional", { label: t("compose.fields.description") })}
        placeholder={t("compose.details.descriptionExample")}
        limit={TEXT_LIMITS.description}
        multiline
      />
      <Field label={t("compose.fields.space")}>
        <Switcher
          role="radio"
          label={t("compose.fields.space")}
          options={SPACES.map((value) => ({ value, label: t(`catalog.spaces.${value}`) }))}
          value={space.field.value}
          onChange={(chosen) => {
            if (chosen === space.field.value) return;
            space.field.onChange(chosen);
            room.field.onChange(null);
          }}
        />
      </Field>
      <RoomChoices
        space={space.field.value}
        value={room.field.value ? [room.field.value] : []}
        error={room.fieldState.error && t("compose.details.chooseRoom")}
        onChange={([chosen]) => room.field.onChange(chosen ?? null)}
      />
      <ChoiceTags
        label={t("compose.fields.styles")}
        options={favouritesFirst(me.styles, STYLE_IDS, styleName)}
        max={COUNT_LIMITS.dilemmaStyles.max}
        foldAfter={STYLES_SHOWN}
        value={styles.field.value}
        error={styles.fieldState.error?.message}
        onChange={styles.field.onChange}
      />
      <ChoiceTags
        label={t("compose.optional", { label: t("compose.fields.stores") })}
        options={favouritesFirst(me.stores, STORE_IDS, storeName)}
        max={COUNT_LIMITS.dilemmaStores.max}
        foldAfter={STORES_SHOWN}
        value={stores.field.value}
        error={stores.fieldState.error?.message}
        onChange={stores.field.onChange}
      />
      <BriefFields form={form} />
      <Field
        label={t("compose.fields.visibility")}
        hint={t(`compose.details.visibilityHints.${visibility.field.value}`)}
      >
        <Switcher
          role="radio"
          label={t("compose.fields.visibility")}
          options={VISIBILITIES.map((value) => ({
            value,
            label: t(`compose.visibility.${value}`),
          }))}
          value={visibility.field.value}
          onChange={visibility.field.onChange}
        />
      </Field>
    </>
  );
};
