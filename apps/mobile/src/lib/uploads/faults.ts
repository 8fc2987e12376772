import { REFUSALS, type RefusalCode } from "@dfc/rules/errors";
import { MEDIA_LIMITS } from "@dfc/rules/limits";
import { CallFailure, describeFailure } from "@/lib/api/failure";
import { i18n } from "@/lib/i18n/i18n";
import type { Source } from "./attachment";

/** The device lost a file, or had no room to keep it. */
export class DeviceFault extends Error {
  constructor(readonly code: "missing" | "notKept") {
    super(code);
  }
}

/** Too large, not a photo or video, damaged or too long. */
const REFUSED_FILE_STATUSES = [413, 415, 422];

/** Trying again can't help: the item has to be removed. */
export const isFinal = (error: unknown): boolean =>
  error instanceof DeviceFault ||
  (error instanceof CallFailure && REFUSED_FILE_STATUSES.includes(error.status));

export const describeUploadFault = (error: unknown): string =>
  error instanceof DeviceFault ? i18n.t(`uploads.faults.${error.code}`) : describeFailure(error);

const refusal = (code: RefusalCode): CallFailure => new CallFailure(code, REFUSALS[code][0]);

/** Refuses what the server would, as far as the facts are known, before anything is sent. */
export const checkLimits = ({ kind, byteSize = 0, seconds = 0 }: Omit<Source, "uri">): void => {
  const longest = MEDIA_LIMITS.videoSeconds + MEDIA_LIMITS.videoGraceSeconds;
  if (Number.isFinite(seconds) && seconds > longest) throw refusal("video_too_long");
  if (byteSize > MEDIA_LIMITS[`${kind}Bytes`]) throw refusal(`${kind}_too_large`);
};
