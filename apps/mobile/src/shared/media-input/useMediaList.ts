import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useMe } from "@/lib/auth/session";
import { showToast } from "@/lib/toast";
import {
  type Attachment,
  newAttachment,
  type PickRules,
  type Source,
} from "@/lib/uploads/attachment";
import { placeCameraOrder } from "@/lib/uploads/camera-order";
import { pickFromLibrary } from "@/lib/uploads/pick";
import { releaseUploads, startUpload } from "@/lib/uploads/uploads";
import { paths } from "@/shared/navigation/paths";
import { type UploadStatus, useUploadStatus } from "./useUploadStatus";

type MediaListOptions = PickRules & {
  items: Attachment[];
  /** Given a function, because shots arrive one after another while the camera is on top. */
  update: (change: (items: Attachment[]) => Attachment[]) => void;
  /** Names the folder, within the account's, where the files are kept. */
  folder: string;
};

export type MediaList = UploadStatus &
  PickRules & {
    items: Attachment[];
    add: (sources: Source[]) => void;
    openLibrary: () => Promise<void>;
    openCamera: () => void;
    remove: (item: Attachment) => void;
  };

/** Photos and videos for a form that stores its own `items`, such as a draft that saves itself. */
export const useMediaList = ({ items, update, folder, ...rules }: MediaListOptions): MediaList => {
  const { t } = useTranslation();
  const me = useMe();
  const status = useUploadStatus(items);
  // With a limit of one, a new choice takes the place of the old.
  const isSingle = rules.limit === 1;
  const room = { ...rules, limit: isSingle ? 1 : rules.limit - items.length };

  const add = (sources: Source[]): void => {
    if (sources.length > room.limit) showToast(t("uploads.overLimit", { count: rules.limit }));
    const added = sources.slice(0, room.limit).map((source) => {
      const attachment = newAttachment(source, `${me.id}/${folder}`);
      startUpload(attachment, source);
      return attachment;
    });
    if (added.length === 0) return;
    update((present) => (isSingle ? added : [...present, ...added]));
    if (isSingle) releaseUploads(items);
  };

  return {
    ...rules,
    ...status,
    items,
    add,
    openLibrary: () =>
      pickFromLibrary(room).then(add, () => showToast(t("uploads.libraryFailed"), "error")),
    openCamera: () => {
      placeCameraOrder({ ...room, onShot: (shot) => add([shot]) });
      router.push(paths.camera);
    },
    remove: (item) => {
      update((present) => present.filter(({ id }) => id !== item.id));
      releaseUploads([item]);
    },
  };
};
