import { type RefObject, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { showToast } from "@/lib/toast";
import type { Source } from "@/lib/uploads/attachment";
import { haptic } from "@/shared/hooks/haptics";
import { useDismissKey } from "@/shared/ui/sheet/useDismissKey";
import type { Lens } from "../components/viewfinder/lens";

type Shooting = {
  /** What is being taken right now. */
  taking: Source["kind"] | undefined;
  /** Taken, and neither kept nor thrown away yet. */
  shot: Source | undefined;
  take: (kind: Source["kind"]) => Promise<void>;
  stop: () => void;
  clear: () => void;
};

export const useShooting = (lens: RefObject<Lens | null>): Shooting => {
  const { t } = useTranslation();
  const [taking, setTaking] = useState<Source["kind"]>();
  const [shot, setShot] = useState<Source>();
  const isRecording = taking === "video";
  const stop = (): void => lens.current?.stopRecording();
  const clear = (): void => setShot(undefined);

  // Back, or a phone call, ends a recording and keeps what it has.
  useDismissKey(isRecording || shot !== undefined, isRecording ? stop : clear);
  useEffect(() => {
    if (!isRecording) return;
    const listener = AppState.addEventListener("change", (state) => {
      if (state !== "active") lens.current?.stopRecording();
    });
    return () => listener.remove();
  }, [isRecording, lens]);

  const take = async (kind: Source["kind"]): Promise<void> => {
    haptic("tap");
    setTaking(kind);
    const work = kind === "photo" ? lens.current?.takePhoto() : lens.current?.record();
    const uri = await work?.catch(() => undefined);
    setTaking(undefined);
    if (uri) setShot({ uri, kind });
    else showToast(t("camera.failed"), "error");
  };

  return { taking, shot, take, stop, clear };
};
