import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import type { Attachment } from "@/lib/uploads/attachment";
import { resumeUploads, STARTING, type Upload, useUploads } from "@/lib/uploads/uploads";

export const useUpload = (id: string): Upload => useUploads((all) => all[id]) ?? STARTING;

export type UploadStatus = {
  /** Why the form can't be sent yet. Undefined once every item is on the server. */
  blocker: string | undefined;
  /** The first item that waits for the user, to retry or remove it. */
  stuck: Attachment | undefined;
};

/** Keeps the items uploading, and says what is left. Progress alone causes no render. */
export const useUploadStatus = (items: readonly Attachment[]): UploadStatus => {
  const { t } = useTranslation();
  const phases = useUploads(
    useShallow((all) => items.map(({ id }) => (all[id] ?? STARTING).phase)),
  );
  // Not on each render, which would restart the uploads that a sent form has just released.
  const ids = items.map(({ id }) => id).join();
  const resume = useEffectEvent(() => resumeUploads(items));
  useEffect(() => {
    if (ids) resume();
  }, [ids]);

  const itemsIn = (...wanted: Upload["phase"][]): Attachment[] =>
    items.filter((_, index) => wanted.some((phase) => phase === phases[index]));
  const groups = [
    ["unusable", itemsIn("unusable")],
    ["failed", itemsIn("failed")],
    ["offline", itemsIn("offline")],
    ["pending", itemsIn("preparing", "sending")],
  ] as const;
  const worst = groups.find(([, group]) => group.length > 0);
  return {
    blocker: worst && t(`uploads.blockers.${worst[0]}`, { count: worst[1].length }),
    stuck: itemsIn("unusable", "failed")[0],
  };
};
