import { createMedia, getOwnMedia } from "@dfc/client/sdk";
import type { Media } from "@dfc/client/types";
import { SECOND_MS } from "@dfc/rules/time";
import { CallFailure, failureOfReply, isFailure } from "@/lib/api/failure";
import { absoluteUrl } from "@/lib/api/server-address";
import { useSession } from "@/lib/auth/session";
import { type Attachment, posterPathOf } from "./attachment";
import { checkLimits, DeviceFault, isFinal } from "./faults";
import { findFile, sendFile, type Transfer } from "./kept-files";

export const STALL_SECONDS = 30;
/** After the last byte, the server still has to process the file. */
const REPLY_SECONDS = 90;

type Attempt = Pick<Transfer, "signal" | "onProgress">;

/** Gives up when nothing has moved for a while, however long the whole file takes. */
const put = async (path: string, { signal, onProgress, ...target }: Transfer): Promise<Media> => {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  signal.addEventListener("abort", abort);
  // Ticks and not the clock, so that time spent suspended in the background doesn't count.
  let secondsLeft = STALL_SECONDS;
  const watch = setInterval(() => --secondsLeft <= 0 && abort(), SECOND_MS);

  const { status, body } = await sendFile(path, {
    ...target,
    signal: signal.aborted ? signal : controller.signal,
    onProgress: (fraction) => {
      secondsLeft = fraction < 1 ? STALL_SECONDS : REPLY_SECONDS;
      onProgress(fraction);
    },
  })
    .catch(() => {
      throw new CallFailure(controller.signal.aborted ? "timeout" : "unreachable");
    })
    .finally(() => {
      clearInterval(watch);
      signal.removeEventListener("abort", abort);
    });
  if (status !== 200) throw failureOfReply(status, body);
  return JSON.parse(body) as Media;
};

const findOnServer = async (id: string, signal: AbortSignal): Promise<Media | undefined> => {
  try {
    const { data: media } = await getOwnMedia({ path: { id }, signal });
    return media.uploadState === "ready" ? media : undefined;
  } catch (error) {
    if (isFailure(error, "not_found")) return undefined;
    throw error;
  }
};

const sendBytes = async ({ id, kind, path }: Attachment, attempt: Attempt): Promise<Media> => {
  const file = path && (await findFile(path));
  if (!path || !file) throw new DeviceFault("missing");
  const { byteSize } = file;
  checkLimits({ kind, byteSize });
  const { data } = await createMedia({ body: { id, kind, byteSize }, signal: attempt.signal });
  return put(path, { ...attempt, url: absoluteUrl(data.uploadUrl) });
};

/** A poster that the server refuses is no reason to lose the video. */
const addPoster = async (media: Media, path: string, signal: AbortSignal): Promise<Media> => {
  if (media.pictures || !(await findFile(path))) return media;
  return put(path, {
    url: absoluteUrl(`/media/${media.id}/poster`),
    headers: { Authorization: `Bearer ${useSession.getState().token}` },
    signal,
    onProgress: () => undefined,
  }).catch((error) => (isFinal(error) ? media : Promise.reject(error)));
};

/** One try. Unless it `isFirst`, it asks the server, which may have the file or have dropped it. */
export const sendAttachment = async (
  attachment: Attachment,
  { isFirst, ...attempt }: Attempt & { isFirst: boolean },
): Promise<Media> => {
  const stored = isFirst ? undefined : await findOnServer(attachment.id, attempt.signal);
  const media = stored ?? (await sendBytes(attachment, attempt));
  return attachment.path ? addPoster(media, posterPathOf(attachment.path), attempt.signal) : media;
};
