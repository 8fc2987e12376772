import { COUNT_LIMITS, TEXT_LIMITS } from "@dfc/rules/limits";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/lib/i18n/useFormat";
import { newId } from "@/lib/new-id";
import { releaseUploads } from "@/lib/uploads/uploads";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Notice } from "@/shared/ui/notice/Notice";
import { OptionRow } from "@/shared/ui/option-row/OptionRow";
import { Stepper } from "@/shared/ui/stepper/Stepper";
import { TextField } from "@/shared/ui/text-field/TextField";
import type { ComposeForm } from "../../form/useComposeForm";
import { useFaultAt } from "../../form/useFaultAt";
import {
  BLANK_POLL,
  blankOption,
  type ComposeValues,
  isOptionBlank,
  isPollBlank,
  type OptionValues,
  type PollValues,
  pollAttachments,
} from "../../form/values";
import { confirmDiscard } from "../../hooks/confirm-discard";
import { OptionFields } from "../option-fields/OptionFields";

type PollFieldsProps = {
  form: ComposeForm;
  values: ComposeValues;
  /** Of a poll that is running already. Editing never moves it. */
  closesAt?: string | null;
};

export const PollFields = ({ form, values, closesAt }: PollFieldsProps): ReactElement => {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const faultAt = useFaultAt(form);
  const { poll } = values;
  const { min, max } = COUNT_LIMITS.pollOptions;
  const pollFault = faultAt("poll");

  const change = (changes: Partial<PollValues>): void =>
    form.setValue("poll", { ...form.getValues("poll"), ...changes });
  const changeOption = (key: string, changes: Partial<OptionValues>): void => {
    const options = form.getValues("poll.options");
    change({ options: options.map((old) => (old.key === key ? { ...old, ...changes } : old)) });
  };

  const removeOption = async (option: OptionValues): Promise<void> => {
    if (!isOptionBlank(option) && !(await confirmDiscard("option"))) return;
    change({ options: poll.options.filter(({ key }) => key !== option.key) });
    if (option.media) releaseUploads([option.media]);
  };
  const removePoll = async (): Promise<void> => {
    if (!(await confirmDiscard("poll"))) return;
    change(BLANK_POLL);
    releaseUploads(pollAttachments(poll));
  };

  return (
    <>
      {pollFault && <Notice tone="danger" message={pollFault} />}
      <TextField
        label={t("compose.optional", { label: t("compose.poll.question") })}
        placeholder={t("compose.poll.questionExample")}
        limit={TEXT_LIMITS.pollQuestion}
        value={poll.question}
        error={faultAt("poll.question")}
        returnKeyType="done"
        onChangeText={(question) => change({ question })}
      />
      <Column gap="lg">
        {poll.options.map((option, index) => (
          <OptionFields
            key={option.key}
            option={option}
            index={index}
            postMedia={values.media}
            fault={faultAt(`poll.options.${index}.label`)}
            onChange={(changes) => changeOption(option.key, changes)}
            onRemove={poll.options.length > min ? () => removeOption(option) : undefined}
          />
        ))}
        {poll.options.length < max && (
          <Button
            variant="outlined"
            icon={Plus}
            label={t("compose.poll.addOption")}
            onPress={() => change({ options: [...poll.options, blankOption(newId())] })}
          />
        )}
      </Column>
      {closesAt ? (
        <Notice message={t("compose.poll.stillCloses", { time: dateTime(closesAt) })} />
      ) : (
        <OptionRow label={t("compose.poll.length")} hint={t("compose.poll.lengthHint")}>
          <Stepper
            label={t("compose.poll.length")}
            range={COUNT_LIMITS.pollDays}
            value={poll.durationDays}
            valueText={t("common.time.days", { count: poll.durationDays })}
            onChange={(durationDays) => change({ durationDays })}
          />
        </OptionRow>
      )}
      {!isPollBlank(poll) && (
        <Button variant="bare" label={t("compose.poll.remove")} onPress={removePoll} />
      )}
    </>
  );
};
