import { TEXT_LIMITS } from "@dfc/rules/limits";
import Archive from "lucide-react-native/icons/archive";
import Trash from "lucide-react-native/icons/trash";
import Undo from "lucide-react-native/icons/undo";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { Button } from "@/shared/ui/button/Button";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { Group } from "@/shared/ui/group/Group";
import { OptionRow } from "@/shared/ui/option-row/OptionRow";
import { QueryBoundary } from "@/shared/ui/query-boundary/QueryBoundary";
import { Screen } from "@/shared/ui/screen/Screen";
import { OwedSums } from "../components/owed-sums/OwedSums";
import { useAccountDeletion } from "../hooks/useAccountDeletion";
import { useMoneyAtStake } from "../hooks/useMoneyAtStake";

const EFFECTS = [
  { name: "removed", icon: Trash },
  { name: "refunded", icon: Undo },
  { name: "kept", icon: Archive },
] as const;

export const DeleteAccountScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { whenOnline } = useOnlineAction();
  const stake = useMoneyAtStake();
  const { control, submit, isBusy } = useAccountDeletion(stake.data);

  return (
    <Screen
      title={t("settings.deleteAccount")}
      isScroll
      footer={
        <Button
          variant="danger"
          label={t("settings.deletion.start")}
          isDisabled={!stake.data}
          isBusy={isBusy}
          onPress={whenOnline(submit)}
        />
      }
    >
      <Group title={t("settings.deletion.effects")} gap="none">
        {EFFECTS.map(({ name, icon }) => (
          <OptionRow
            key={name}
            icon={icon}
            label={t(`settings.deletion.${name}.label`)}
            hint={t(`settings.deletion.${name}.hint`)}
          />
        ))}
      </Group>
      <Group title={t("settings.deletion.owed")}>
        <QueryBoundary query={stake}>{({ sums }) => <OwedSums sums={sums} />}</QueryBoundary>
      </Group>
      {stake.data?.needsContact && (
        <FormTextField
          control={control}
          name="payoutContact"
          label={t("settings.deletion.contact")}
          hint={t("settings.deletion.contactHint")}
          limit={TEXT_LIMITS.payoutContact}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </Screen>
  );
};
