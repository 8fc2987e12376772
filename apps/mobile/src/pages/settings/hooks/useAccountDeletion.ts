import { deleteAccount, setDesignerSettings } from "@dfc/client/sdk";
import { designerSettingsInput } from "@dfc/rules/inputs/designer";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { type Control, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { showFormFailure } from "@/lib/api/form-failure";
import { queryClient } from "@/lib/api/query-client";
import { endSession, useMe } from "@/lib/auth/session";
import { wipeAccountStorage } from "@/lib/storage/account-storage";
import { showToast } from "@/lib/toast";
import { askToConfirm } from "@/shared/ui/confirm/confirm";
import { type MoneyAtStake, moneyAtStakeQuery } from "./useMoneyAtStake";

const contactInput = designerSettingsInput.pick({ payoutContact: true });

type Contact = { payoutContact: string };
type AccountDeletion = { control: Control<Contact>; submit: () => void; isBusy: boolean };

export const useAccountDeletion = (stake: MoneyAtStake | undefined): AccountDeletion => {
  const { t } = useTranslation();
  const { id, handle } = useMe();
  const form = useForm({
    resolver: zodResolver(contactInput),
    values: { payoutContact: stake?.payoutContact ?? "" },
    resetOptions: { keepDirtyValues: true },
  });

  const deletion = useMutation({
    meta: { isQuiet: true },
    mutationFn: async (body: Contact): Promise<void> => {
      if (body.payoutContact !== stake?.payoutContact) await setDesignerSettings({ body });
      await deleteAccount();
      await endSession();
      await wipeAccountStorage(id);
      showToast(t("settings.deletion.done"), "success");
    },
    onError: (error) => showFormFailure(error, form),
  });

  const confirmThenDelete = async (contact: Contact, latest: MoneyAtStake): Promise<void> => {
    if (latest.unrecorded) {
      showToast(t(`settings.deletion.unrecorded.${latest.unrecorded}`), "error");
      return;
    }
    const isUnpayable = latest.needsContact && contact.payoutContact === "";
    const isConfirmed = await askToConfirm({
      title: t("settings.deletion.question", { handle }),
      message: t(isUnpayable ? "settings.deletion.finalUnpaid" : "settings.deletion.final"),
      confirmLabel: t("settings.deletion.confirm"),
      isDanger: true,
    });
    if (isConfirmed) deletion.mutate(contact);
  };

  // Read again, since a purchase may have been approved or confirmed while the screen was open.
  const check = useMutation({ mutationFn: () => queryClient.fetchQuery(moneyAtStakeQuery(id)) });
  const submit = form.handleSubmit((contact) =>
    check.mutate(undefined, { onSuccess: (latest) => confirmThenDelete(contact, latest) }),
  );

  return {
    control: form.control,
    submit: () => submit(),
    isBusy: check.isPending || deletion.isPending,
  };
};
