import type { Ref } from "react";
import type { Source } from "@/lib/uploads/attachment";

export type Facing = "back" | "front";
export type Flash = "off" | "auto" | "on";

/** Both kinds of shot resolve to the file's address. */
export type Lens = {
  takePhoto: () => Promise<string | undefined>;
  /** Resolves when it is stopped, or at the time limit. */
  record: () => Promise<string | undefined>;
  stopRecording: () => void;
};

export type ViewfinderProps = {
  ref: Ref<Lens>;
  kind: Source["kind"];
  facing: Facing;
  flash: Flash;
  isMuted: boolean;
  isSideways: boolean;
  onReady: () => void;
  onFail: () => void;
};
