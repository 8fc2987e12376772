import type { Dilemma, Media } from "@dfc/client/types";
import { COUNT_LIMITS } from "@dfc/rules/limits";
import type { Dispatch } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { useUploads } from "@/lib/uploads/uploads";
import { type MediaList, useMediaList } from "@/shared/media-input/useMediaList";
import { allMediaOf } from "@/shared/requests/dilemma-media";
import { askToConfirm } from "@/shared/ui/confirm/confirm";
import type { DraftImage } from "../form/delivery-draft";
import type { Edit } from "../form/editing";
import { draftFolder } from "./kept-draft";

/** It has no `media` while it uploads. */
export type Photo = DraftImage & { media: Media | undefined };

export type Photos = {
  all: Photo[];
  /** The dilemma's photos, whether they are in the delivery or not. */
  offered: Media[];
  uploads: MediaList;
  remove: (photo: Photo) => Promise<void>;
};

type PhotoSources = {
  requestId: string;
  dilemma: Dilemma | undefined;
  images: DraftImage[];
  edit: Dispatch<Edit>;
};

export const usePhotos = ({ requestId, dilemma, images, edit }: PhotoSources): Photos => {
  const { t } = useTranslation();
  const items = images.flatMap(({ upload }) => upload ?? []);
  const uploads = useMediaList({
    items,
    // Removing is an edit of its own, so only what a change adds matters here.
    update: (change) =>
      edit({
        kind: "addImages",
        images: change([]).map((upload) => ({ mediaId: upload.id, annotations: [], upload })),
      }),
    folder: draftFolder(requestId),
    limit: COUNT_LIMITS.feedbackImages.max - (images.length - items.length),
    isPhotosOnly: true,
  });
  const uploaded = useUploads(useShallow((all) => items.flatMap(({ id }) => all[id]?.media ?? [])));
  const offered = dilemma ? allMediaOf(dilemma).filter(({ kind }) => kind === "photo") : [];
  const known = [...offered, ...uploaded];

  const remove = async ({ mediaId, annotations, upload }: Photo): Promise<void> => {
    const isSure =
      annotations.length === 0 ||
      (await askToConfirm({
        title: t("annotate.removal.title"),
        message: t("annotate.removal.message", { count: annotations.length }),
        confirmLabel: t("common.remove"),
        isDanger: true,
      }));
    if (!isSure) return;
    edit({ kind: "removeImage", mediaId });
    if (upload) uploads.remove(upload);
  };

  const all = images.map((image) => ({
    ...image,
    // The dilemma's copy comes first, because signed addresses expire.
    media: known.find(({ id }) => id === image.mediaId) ?? image.original,
  }));
  return { all, offered, uploads, remove };
};
