import { updateMeMutation } from "@dfc/client/queries";
import { profileInput } from "@dfc/rules/inputs/profile";
import { TEXT_LIMITS } from "@dfc/rules/limits";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { showFormFailure } from "@/lib/api/form-failure";
import { queryClient } from "@/lib/api/query-client";
import { setMe, useMe } from "@/lib/auth/session";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { MediaGrid } from "@/shared/media-input/media-grid/MediaGrid";
import { useMediaInput } from "@/shared/media-input/useMediaInput";
import { goBack } from "@/shared/navigation/go-back";
import { paths } from "@/shared/navigation/paths";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { Button } from "@/shared/ui/button/Button";
import { askToConfirm } from "@/shared/ui/confirm/confirm";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { OptionRow } from "@/shared/ui/option-row/OptionRow";
import { Row } from "@/shared/ui/row/Row";
import { Screen } from "@/shared/ui/screen/Screen";

const profileText = profileInput.pick({ handle: true, bio: true });

export const EditProfileScreen = (): ReactElement => {
  const { t } = useTranslation();
  const me = useMe();
  const navigation = useNavigation();
  const { whenOnline } = useOnlineAction();
  const form = useForm({
    resolver: zodResolver(profileText),
    defaultValues: { handle: me.handle, bio: me.bio },
  });
  const photo = useMediaInput({ limit: 1, isPhotosOnly: true });
  const [isPhotoRemoved, setIsPhotoRemoved] = useState(false);
  const [newPhoto] = photo.uploaded;
  const hasChanges = form.formState.isDirty || isPhotoRemoved || photo.items.length > 0;

  const save = useMutation({
    ...updateMeMutation(),
    meta: { isQuiet: true },
    onSuccess: (saved) => {
      setMe(saved);
      // The handle and the photo stand beside everything that the person wrote.
      queryClient.invalidateQueries();
      goBack();
    },
    onError: (error) => showFormFailure(error, form),
  });
  const submit = form.handleSubmit((values) =>
    save.mutate({
      body: { ...values, avatarMediaId: newPhoto?.id ?? (isPhotoRemoved ? null : undefined) },
    }),
  );

  // Every way back comes through here: the header's, Android's and the swipe on iOS.
  usePreventRemove(hasChanges && !save.isPending && !save.isSuccess, async ({ data }) => {
    const isConfirmed = await askToConfirm({
      title: t("profile.discard"),
      confirmLabel: t("profile.discardConfirm"),
      isDanger: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
  const avatarUrl = newPhoto?.pictures?.thumb ?? (isPhotoRemoved ? null : me.avatarUrl);

  return (
    <Screen
      title={t("profile.editTitle")}
      isScroll
      footer={
        <Button
          label={t("common.save")}
          isBusy={save.isPending}
          isDisabled={photo.items.length > photo.uploaded.length}
          onPress={whenOnline(() => submit())}
        />
      }
    >
      <Row gap="lg">
        <Avatar person={{ handle: me.handle, avatarUrl }} size="xl" />
        {avatarUrl && !newPhoto && (
          <Button
            variant="bare"
            label={t("profile.removePhoto")}
            onPress={() => setIsPhotoRemoved(true)}
          />
        )}
      </Row>
      <MediaGrid list={photo} label={t("profile.newPhoto")} />
      <FormTextField
        control={form.control}
        name="handle"
        label={t("profile.handle")}
        limit={TEXT_LIMITS.handle}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="bio"
        label={t("profile.bio")}
        limit={TEXT_LIMITS.bio}
        multiline
      />
      <OptionRow label={t("home.editInterests")} onPress={() => router.push(paths.interests)} />
    </Screen>
  );
};
