import type { Media } from "@dfc/client/types";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { useMe } from "@/lib/auth/session";
import type { Attachment, PickRules } from "@/lib/uploads/attachment";
import { eraseFolder } from "@/lib/uploads/kept-files";
import { releaseUploads, useUploads } from "@/lib/uploads/uploads";
import { type MediaList, useMediaList } from "./useMediaList";

type MediaInputOptions = PickRules & {
  /** Called once for each item, when it is on the server. */
  onUploaded?: (media: Media, item: Attachment) => void;
};

type MediaInput = MediaList & {
  /** The items that are on the server, in the order in which they were added. */
  uploaded: Media[];
  clear: () => void;
};

const FOLDER = "passing";

/** The accounts whose folder has been emptied of what an earlier, killed run left there. */
const swept = new Set<string>();

/** Photos and videos for a form that lasts as long as its screen. Show it with `MediaGrid`. */
export const useMediaInput = ({ onUploaded, ...rules }: MediaInputOptions): MediaInput => {
  const me = useMe();
  const [items, update] = useState<Attachment[]>([]);
  const list = useMediaList({ ...rules, items, update, folder: FOLDER });
  const uploaded = useUploads(useShallow((all) => items.flatMap(({ id }) => all[id]?.media ?? [])));

  const announced = useRef(new Set<string>());
  useEffect(() => {
    for (const item of items) {
      const media = uploaded.find(({ id }) => id === item.id);
      if (!media || announced.current.has(item.id)) continue;
      announced.current.add(item.id);
      onUploaded?.(media, item);
    }
  }, [items, uploaded, onUploaded]);

  const releaseAll = useEffectEvent(() => void releaseUploads(items));
  useEffect(() => {
    if (!swept.has(me.id)) eraseFolder(`${me.id}/${FOLDER}`);
    swept.add(me.id);
    return () => releaseAll();
  }, [me.id]);

  const clear = (): void => {
    update([]);
    releaseUploads(items);
  };
  return { ...list, uploaded, clear };
};
