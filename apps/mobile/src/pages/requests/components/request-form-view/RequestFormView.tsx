import { itemsOf } from "@dfc/client/paging";
import type { Profile } from "@dfc/client/types";
import { TEXT_LIMITS } from "@dfc/rules/limits";
import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useMe } from "@/lib/auth/session";
import { useCheckouts } from "@/lib/billing/checkouts";
import { useTierPrice } from "@/lib/billing/useTiers";
import { useTill } from "@/lib/billing/useTill";
import { paths } from "@/shared/navigation/paths";
import { CheckoutNotice } from "@/shared/requests/checkout-notice/CheckoutNotice";
import { useRequestList } from "@/shared/requests/useRequestList";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { Notice, type NoticeProps } from "@/shared/ui/notice/Notice";
import { PersonLine } from "@/shared/ui/person-line/PersonLine";
import { Screen } from "@/shared/ui/screen/Screen";
import { ToggleRow } from "@/shared/ui/toggle-row/ToggleRow";
import { useRequestForm } from "../../form/useRequestForm";
import type { DilemmaChoice } from "../../hooks/useOwnDilemmas";
import { usePayment } from "../../hooks/usePayment";
import { usePaymentSource } from "../../hooks/usePaymentSource";
import { DilemmaPicker } from "../dilemma-picker/DilemmaPicker";
import { RequestTerms } from "../request-terms/RequestTerms";
import { SandboxControl } from "../sandbox-control/SandboxControl";

type RequestFormViewProps = {
  designer: Profile;
  terms: NonNullable<Profile["designer"]>;
  choices: DilemmaChoice[];
  firstId: string | undefined;
  showMore?: () => void;
};

export const RequestFormView = ({
  designer,
  terms,
  choices,
  firstId,
  showMore,
}: RequestFormViewProps): ReactElement => {
  const { t } = useTranslation();
  const { control, handleSubmit } = useRequestForm(firstId ?? onlyIdOf(choices));
  const dilemma = useController({ control, name: "dilemmaId" }).field;
  const privacy = useController({ control, name: "keepPrivate" }).field;
  const chosen = choices.find(({ id }) => id === dilemma.value);
  const tierId = terms.priceTierId;
  const price = useTierPrice()(tierId);
  const store = useTill()?.billing.store;
  const { source, obstacle } = usePaymentSource(tierId);
  const { start, isPaying, setback } = usePayment(designer.id, chosen?.id);

  const isThisPair = (other: { designerId: string; dilemmaId: string }): boolean =>
    other.designerId === designer.id && other.dilemmaId === chosen?.id;
  const checkout = useCheckouts(useMe().id).find(isThisPair);
  const open = itemsOf(useRequestList("sent").data).find((one) => one.deadline && isThisPair(one));

  const findBlocker = (): NoticeProps | undefined => {
    if (open) {
      const onPress = (): void => router.replace(paths.request(open.id));
      const action = { label: t("requests.ask.view"), onPress };
      return { message: t("errors.refusals.request_already_open"), action };
    }
    if (!terms.accepting) {
      return { message: t("errors.refusals.designer_not_accepting"), tone: "warning" };
    }
    return obstacle ?? (chosen ? undefined : { message: t("requests.ask.chooseFirst") });
  };
  const blocker = isPaying ? undefined : findBlocker();
  // The full terms may be scrolled out of view, and this must be read before paying.
  const appleTerms = store === "app_store" &&
    source !== "credit" && { message: t("billing.appleInBrief") };
  const notice = blocker ?? setback ?? appleTerms;

  const submit = handleSubmit((values) => {
    if (!source) return;
    const order = { ...values, designerId: designer.id };
    start({ order, designerHandle: designer.handle, tierId, source });
  });

  const footer =
    checkout && !isPaying ? (
      <CheckoutNotice checkout={checkout} />
    ) : (
      <Column gap="sm">
        {notice && <Notice {...notice} />}
        <Button
          label={source === "credit" ? t("billing.useCredit") : t("billing.pay", { price })}
          isBusy={isPaying}
          isDisabled={!source || Boolean(blocker)}
          onPress={() => submit()}
        />
      </Column>
    );
  // The order froze these, so changing them now would only mislead.
  const isFrozen = isPaying || Boolean(checkout);

  return (
    <Screen title={t("requests.ask.title")} isScroll footer={footer}>
      <PersonLine
        person={designer}
        size="lg"
        detail={t("requests.ask.turnaround", { count: terms.turnaroundDays })}
      />
      <DilemmaPicker
        choices={choices}
        chosen={chosen}
        isDisabled={isPaying}
        onChange={dilemma.onChange}
        showMore={showMore}
      />
      <FormTextField
        control={control}
        name="note"
        label={t("requests.ask.note")}
        placeholder={t("requests.ask.notePlaceholder")}
        limit={TEXT_LIMITS.requestNote}
        readOnly={isFrozen}
        multiline
      />
      <ToggleRow
        icon={Lock}
        label={t("requests.ask.keepPrivate")}
        hint={t(privacy.value ? "requests.ask.privateHint" : "requests.ask.publicHint")}
        value={Boolean(privacy.value)}
        isDisabled={isFrozen}
        onChange={privacy.onChange}
      />
      <RequestTerms
        price={price}
        turnaroundDays={terms.turnaroundDays}
        hasCredit={source === "credit"}
        isAppStore={store === "app_store"}
      />
      {store === "sandbox" && <SandboxControl />}
    </Screen>
  );
};

const onlyIdOf = ([first, second]: DilemmaChoice[]): string | undefined =>
  second ? undefined : first?.id;
