import type { Dilemma } from "@dfc/client/types";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "@/lib/toast";
import { goBack } from "@/shared/navigation/go-back";
import { paths } from "@/shared/navigation/paths";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Notice } from "@/shared/ui/notice/Notice";
import { Screen } from "@/shared/ui/screen/Screen";
import { Text } from "@/shared/ui/text/Text";
import { faultyFields, stepOf } from "../../form/steps";
import { useComposeForm } from "../../form/useComposeForm";
import { isSame, pollValuesOf } from "../../form/values";
import { confirmDiscard } from "../../hooks/confirm-discard";
import { useAutosave } from "../../hooks/useAutosave";
import { useBlocker } from "../../hooks/useBlocker";
import type { Opening } from "../../hooks/useOpening";
import { usePublishing } from "../../hooks/usePublishing";
import { useSteps } from "../../hooks/useSteps";
import { ComposeSteps } from "../compose-steps/ComposeSteps";
import { DetailsFields } from "../details-fields/DetailsFields";
import { MediaFields } from "../media-fields/MediaFields";
import { NextButton } from "../next-button/NextButton";
import { PollFields } from "../poll-fields/PollFields";
import { PollPreview } from "../poll-preview/PollPreview";
import { PostPreview } from "../post-preview/PostPreview";
import { WaitingDrafts } from "../waiting-drafts/WaitingDrafts";

type ComposeWizardProps = { opening: Opening; dilemma?: Dilemma };

export const ComposeWizard = ({ opening, dilemma }: ComposeWizardProps): ReactElement => {
  const { t } = useTranslation();
  const { id } = opening;
  const isEdit = dilemma !== undefined;
  const [form, written] = useComposeForm(opening.values);
  const steps = useSteps(form, opening.step, isEdit);
  const { step } = steps;

  const livePoll = dilemma?.poll;
  const lockedPoll = livePoll && (livePoll.voteCount > 0 || livePoll.isClosed) ? livePoll : null;
  const values = lockedPoll ? { ...written, poll: pollValuesOf(lockedPoll) } : written;
  const isChanged = !isSame(written, opening.base);

  const autosave = useAutosave({ id, isEdit, step, values: written }, isChanged);
  const blocker = useBlocker(values, steps);
  const { isBusy, send } = usePublishing({
    id,
    isEdit,
    form,
    onSent: autosave.discard,
    onFaultyStep: steps.revise,
  });

  const [hasLeftOpening, setHasLeftOpening] = useState(false);
  if (!hasLeftOpening && step !== opening.step) setHasLeftOpening(true);

  const keepAndLeave = async (): Promise<void> => {
    if (!(await autosave.save())) return showToast(t("compose.notSaved"), "error");
    if (isChanged) showToast(t(isEdit ? "compose.changesKept" : "compose.draftSaved"), "success");
    goBack();
  };

  const startOver = async (): Promise<void> => {
    if (!(await confirmDiscard(isEdit ? "changes" : "draft"))) return;
    await autosave.discard();
    router.replace(isEdit ? paths.editDilemma(id) : paths.compose);
  };

  const banner = opening.isRestored ? (
    <Notice
      message={t(isEdit ? "compose.changesRestored" : "compose.draftRestored")}
      action={{ label: t("compose.discard"), onPress: startOver }}
    />
  ) : (
    !isEdit && !isChanged && <WaitingDrafts />
  );

  const footer =
    step === "review" ? (
      <>
        {blocker && !isBusy && <Notice {...blocker} />}
        <Button
          label={t(isEdit ? "compose.saveChanges" : "compose.publish")}
          isBusy={isBusy}
          isDisabled={blocker !== undefined}
          onPress={() => (isEdit && !isChanged ? keepAndLeave() : send(values))}
        />
      </>
    ) : (
      <NextButton form={form} values={values} steps={steps} isPollLocked={lockedPoll !== null} />
    );

  return (
    <Screen
      // Each step starts at its top.
      key={step}
      title={t(isEdit ? "compose.editTitle" : `compose.steps.${step}`)}
      titleSlot={
        isEdit ? undefined : (
          <ComposeSteps
            step={step}
            unfinished={faultyFields(values).map(stepOf)}
            isDisabled={isBusy}
            onChoose={steps.goTo}
          />
        )
      }
      actions={
        !isEdit && (
          <Button
            variant="bare"
            isCompact
            label={t("common.save")}
            isDisabled={isBusy}
            onPress={keepAndLeave}
          />
        )
      }
      onBack={steps.back ?? (autosave.hasFailed ? goBack : keepAndLeave)}
      isScroll
      footer={footer}
    >
      {autosave.hasFailed && <Notice tone="danger" message={t("compose.notSaved")} />}
      {!hasLeftOpening && banner}
      {isEdit && step === "review" ? (
        <Text tone="soft">{t("compose.editLead")}</Text>
      ) : (
        <Column gap="xs">
          <Text variant="title" role="heading">
            {t(`compose.${step}.heading`)}
          </Text>
          <Text tone="soft">
            {step === "poll" && lockedPoll ? t("compose.poll.locked") : t(`compose.${step}.lead`)}
          </Text>
        </Column>
      )}
      {step === "media" && <MediaFields form={form} items={values.media} />}
      {step === "details" && <DetailsFields form={form} />}
      {step === "poll" &&
        (lockedPoll ? (
          <PollPreview poll={values.poll} running={lockedPoll} />
        ) : (
          <PollFields form={form} values={values} closesAt={livePoll?.closesAt} />
        ))}
      {step === "review" && (
        <PostPreview values={values} runningPoll={livePoll} onEdit={steps.revise} />
      )}
    </Screen>
  );
};
