import type { Dilemma, FeedbackRequest } from "@dfc/client/types";
import { numberPins } from "@dfc/rules/drawing/pins";
import { TEXT_LIMITS } from "@dfc/rules/limits";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Send from "lucide-react-native/icons/send";
import { type ReactElement, useReducer, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { AnnotatedGallery } from "@/shared/annotations/annotated-gallery/AnnotatedGallery";
import { PinNote } from "@/shared/annotations/pin-note/PinNote";
import { haptic } from "@/shared/hooks/haptics";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Group } from "@/shared/ui/group/Group";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Notice } from "@/shared/ui/notice/Notice";
import { Screen } from "@/shared/ui/screen/Screen";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { Switcher } from "@/shared/ui/switcher/Switcher";
import { TextField } from "@/shared/ui/text-field/TextField";
import { COLUMN_WIDTH, SPACE } from "@/theme/scales";
import { useIsCramped } from "@/theme/text-room";
import { useIsWide } from "@/theme/useIsWide";
import { bodyFault, type DeliveryDraft, findFaultyPin } from "../../form/delivery-draft";
import { annotationsOf, applyEdit, startEditing } from "../../form/editing";
import { useDraftSaving } from "../../hooks/kept-draft";
import { usePhotos } from "../../hooks/usePhotos";
import { useSending } from "../../hooks/useSending";
import { ClientBrief } from "../client-brief/ClientBrief";
import { DeliveryPreview } from "../delivery-preview/DeliveryPreview";
import { DrawingStep } from "../drawing-step/DrawingStep";

const STEPS = ["draw", "write", "preview"] as const;
type Step = (typeof STEPS)[number];

const BODY_HEIGHT = 220;

type WorkspaceProps = {
  request: FeedbackRequest;
  /** Undefined if the designer can no longer see it. */
  dilemma: Dilemma | undefined;
  kept: DeliveryDraft;
};

export const Workspace = ({ request, dilemma, kept }: WorkspaceProps): ReactElement => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isCramped = useIsCramped();
  const { offlineMessage } = useOnlineAction();
  const isOpen = request.status === "accepted";
  const [step, setStep] = useState<Step>(isOpen ? "draw" : "preview");
  const [isBriefOpen, setIsBriefOpen] = useState(false);
  const [hasTried, setHasTried] = useState(false);
  const [editing, edit] = useReducer(applyEdit, kept, startEditing);
  const { draft } = editing;
  const isUnsaved = useDraftSaving(request.id, kept, draft);
  const photos = usePhotos({ requestId: request.id, dilemma, images: draft.images, edit });
  const sending = useSending(request.id, draft);

  const images = photos.all.flatMap(({ media, ...image }) => (media ? { ...image, media } : []));
  const pins = numberPins(annotationsOf(editing));
  const brief = <ClientBrief request={request} dilemma={dilemma} />;
  const blocker = offlineMessage ?? photos.uploads.blocker;
  const isLeaving = sending.isSending || sending.isSent;

  /** Leads to the first thing to put right, or else delivers. */
  const deliver = (): void => {
    const fault = findFaultyPin(draft);
    if (!fault && !bodyFault(draft.body)) {
      sending.send();
      return;
    }
    haptic("error");
    setHasTried(true);
    setStep(fault ? "draw" : "write");
    if (fault) edit({ kind: "show", ...fault });
  };

  const footers = {
    draw: undefined,
    write: <Button label={t("annotate.steps.preview")} onPress={() => setStep("preview")} />,
    preview: (isOpen || isLeaving || sending.failure) && (
      <>
        {sending.failure && (
          <Notice tone="danger" message={t("annotate.refused", { reason: sending.failure })} />
        )}
        {blocker && !isLeaving && <Notice tone="warning" message={blocker} />}
        <Button
          icon={Send}
          label={t("annotate.deliver")}
          isBusy={isLeaving}
          isDisabled={Boolean(blocker) || !isOpen}
          onPress={deliver}
        />
      </>
    ),
  };
  const warning =
    (isUnsaved && t("annotate.unsaved")) || (!isOpen && !isLeaving && t("annotate.ended"));
  const isDrawing = step === "draw";
  const steps = (
    <View style={[styles.steps, !isWide && styles.stepsOnPhone]}>
      <Switcher
        label={t("annotate.title")}
        options={STEPS.map((value) => ({ value, label: t(`annotate.steps.${value}`) }))}
        value={step}
        onChange={(next) => !isLeaving && setStep(next)}
      />
    </View>
  );

  return (
    <Screen
      title={t("annotate.title")}
      titleSlot={isCramped ? undefined : steps}
      actions={
        !isWide && (
          <IconButton
            icon={ClipboardList}
            label={t("annotate.brief")}
            onPress={() => setIsBriefOpen(true)}
          />
        )
      }
      width="wide"
      isScroll={!isDrawing}
      footer={
        footers[step] && (
          <Column gap="sm" style={isWide && styles.footerBeside}>
            {footers[step]}
          </Column>
        )
      }
    >
      {isCramped && steps}
      {warning && <Notice tone="warning" message={warning} />}
      <View style={[isDrawing && styles.fill, isWide && styles.sideBySide]}>
        <Column isFill={isDrawing || isWide} gap="xl">
          {isDrawing && (
            <DrawingStep
              photos={photos}
              editing={editing}
              edit={edit}
              onNext={() => setStep("write")}
            />
          )}
          {step === "write" && (
            <>
              <TextField
                label={t("annotate.body")}
                placeholder={t("annotate.bodyPrompt")}
                hint={t("annotate.savesItself")}
                multiline
                limit={TEXT_LIMITS.feedback}
                value={draft.body}
                error={hasTried || draft.body.trim() ? bodyFault(draft.body) : undefined}
                onChangeText={(body) => edit({ kind: "write", body })}
                style={styles.body}
              />
              {!isWide && brief}
              <AnnotatedGallery images={images} />
            </>
          )}
          {step === "preview" && (
            <DeliveryPreview body={draft.body} images={images} isPrivate={request.keepPrivate} />
          )}
        </Column>
        {isWide && (
          <View style={styles.side}>
            <ScrollView contentContainerStyle={isDrawing && styles.sideContent}>
              {brief}
              {isDrawing && pins.length > 0 && (
                <Group title={t("annotate.pins")} gap="xs">
                  {pins.map((pin) => (
                    <PinNote
                      key={pin.number}
                      pin={pin}
                      isSelected={pin.index === editing.selected}
                      onPress={() => edit({ kind: "select", index: pin.index })}
                    />
                  ))}
                </Group>
              )}
            </ScrollView>
          </View>
        )}
      </View>
      <Sheet title={t("annotate.brief")} isOpen={isBriefOpen} onClose={() => setIsBriefOpen(false)}>
        {brief}
      </Sheet>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  steps: { maxWidth: COLUMN_WIDTH },
  stepsOnPhone: { width: "100%", alignSelf: "center" },
  sideBySide: { flexDirection: "row", gap: SPACE.xl },
  footerBeside: { width: COLUMN_WIDTH, alignSelf: "flex-end" },
  side: { width: COLUMN_WIDTH },
  sideContent: { gap: SPACE.xl, padding: SPACE.lg, paddingLeft: 0 },
  body: { minHeight: BODY_HEIGHT },
});
