import { getDilemmaOptions } from "@dfc/client/queries";
import { TEXT_LIMITS } from "@dfc/rules/limits";
import { useQuery } from "@tanstack/react-query";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMe } from "@/lib/auth/session";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { MediaGrid } from "@/shared/media-input/media-grid/MediaGrid";
import { paths } from "@/shared/navigation/paths";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { Notice } from "@/shared/ui/notice/Notice";
import { Row } from "@/shared/ui/row/Row";
import { Screen } from "@/shared/ui/screen/Screen";
import { Text } from "@/shared/ui/text/Text";
import { Thumbnail } from "@/shared/ui/thumbnail/Thumbnail";
import { useUpdateForm } from "../form/useUpdateForm";

export const UpdateScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const myId = useMe().id;
  const { offlineMessage } = useOnlineAction();
  const { data: dilemma } = useQuery(getDilemmaOptions({ path: { id } }));
  const { form, media, isSending, failure, send } = useUpdateForm(id);
  if (dilemma && dilemma.ownerId !== myId) return <Redirect href={paths.dilemma(id)} />;

  const isDone = dilemma?.status === "done";
  const before = dilemma?.media.find(({ kind }) => kind === "photo");
  const blocker = offlineMessage ?? media.blocker;
  return (
    <Screen
      title={t(isDone ? "dilemma.beforeAfter.result" : "dilemma.updates.add")}
      isScroll
      footer={
        <>
          {failure && !blocker && <Notice tone="danger" message={failure} />}
          {blocker && <Notice message={blocker} />}
          <Button
            label={t("dilemma.updates.send")}
            isBusy={isSending}
            isDisabled={Boolean(blocker)}
            onPress={send}
          />
        </>
      }
    >
      {dilemma && (
        <Row gap="md">
          {before && <Thumbnail media={before} style={styles.before} />}
          <Column gap="xs" isFill>
            <Text variant="strong" numberOfLines={2}>
              {dilemma.title}
            </Text>
            {isDone && before && (
              <Text variant="small" tone="soft">
                {t("dilemma.milestone.afterPhotoHint")}
              </Text>
            )}
          </Column>
        </Row>
      )}
      <MediaGrid list={media} label={t("dilemma.updates.media")} />
      <FormTextField
        control={form.control}
        name="body"
        label={t(isDone ? "dilemma.updates.resultBody" : "dilemma.updates.body")}
        limit={TEXT_LIMITS.update}
        multiline
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ before: { width: 112, aspectRatio: 4 / 3 } });
