import { COUNT_LIMITS } from "@dfc/rules/limits";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import type { PickRules, Source } from "@/lib/uploads/attachment";
import { currentCameraOrder, holdStrayShot, placeCameraOrder } from "@/lib/uploads/camera-order";
import { goBack } from "@/shared/navigation/go-back";
import { paths } from "@/shared/navigation/paths";

export type Order = PickRules & {
  kept: Source[];
  /** Hands shots to the form at once, so that they upload while more are taken. */
  keep: (shots: Source[]) => void;
  /** Keeps any last shots, and leaves. */
  finish: (shots?: Source[]) => void;
};

/** What the form behind the camera asked for. `limit` is the room that is left. */
export const useOrder = (): Order => {
  const [placed] = useState(currentCameraOrder);
  const [kept, setKept] = useState<Source[]>([]);
  useEffect(() => () => placeCameraOrder(undefined), []);
  const limit = (placed?.limit ?? COUNT_LIMITS.dilemmaMedia.max) - kept.length;

  const keep = (shots: Source[]): void => {
    const fitting = shots.slice(0, limit);
    for (const shot of fitting) (placed?.onShot ?? holdStrayShot)(shot);
    setKept([...kept, ...fitting]);
  };

  const finish = (shots: Source[] = []): void => {
    keep(shots);
    if (!placed && kept.length + shots.length > 0) router.replace(paths.compose);
    else goBack();
  };
  return { limit, isPhotosOnly: placed?.isPhotosOnly, kept, keep, finish };
};
