import type { Media } from "@dfc/client/types";
import { SECOND_MS } from "@dfc/rules/time";
import { create } from "zustand";
import { isFailure } from "@/lib/api/failure";
import { useSession } from "@/lib/auth/session";
import { type Attachment, folderOf, type Source } from "./attachment";
import { takeStrayShots } from "./camera-order";
import { isFinal } from "./faults";
import { eraseFolder } from "./kept-files";
import { keepSource, type Preview, prepareFile } from "./prepare";
import { sendAttachment } from "./send";
import { hasNetwork, lanes, networkReturn, pause } from "./waiting";

export type Upload = Preview & {
  /** `offline` resumes by itself, `failed` can be retried, and `unusable` can only be removed. */
  phase: "preparing" | "offline" | "sending" | "ready" | "failed" | "unusable";
  /** From 0 to 1. */
  progress: number;
  media?: Media;
  error?: unknown;
};

export const STARTING: Upload = { phase: "preparing", progress: 0 };

const RETRY_DELAYS_MS = [SECOND_MS, 2 * SECOND_MS, 4 * SECOND_MS];

/** Every upload's progress, by id. It is not saved: a resumed one asks the server where it stood. */
export const useUploads = create<Record<string, Upload | undefined>>(() => ({}));

const running = new Map<string, AbortController>();
// A decoded photo takes 50 MB or more, so they are prepared one at a time.
const whenFreeToPrepare = lanes(1);
const whenFreeToSend = lanes(3);

type Job = { attachment: Attachment; signal: AbortSignal; report: (news: Partial<Upload>) => void };

const sendWithRetries = async (job: Job, isNew: boolean): Promise<void> => {
  const { attachment, signal, report } = job;
  const onProgress = (progress: number): void => report({ progress });
  let delays = [...RETRY_DELAYS_MS];

  for (let isFirst = isNew; !signal.aborted; isFirst = false) {
    if (!hasNetwork()) {
      report({ phase: "offline", progress: 0 });
      await networkReturn();
      delays = [...RETRY_DELAYS_MS];
    }
    report({ phase: "sending", progress: 0 });
    try {
      const media = await whenFreeToSend(async () =>
        signal.aborted ? undefined : sendAttachment(attachment, { isFirst, signal, onProgress }),
      );
      return report({ phase: "ready", progress: 1, media });
    } catch (error) {
      if (signal.aborted || isFinal(error) || isFailure(error, "upload_quota")) throw error;
      if (!hasNetwork()) continue;
      const delay = delays.shift();
      if (delay === undefined) throw error;
      await pause(delay);
    }
  }
};

/** Keeps, prepares and sends a new `source`; without one, starts over from the kept file. */
export const startUpload = async (attachment: Attachment, source?: Source): Promise<void> => {
  const { id, path } = attachment;
  const controller = new AbortController();
  const { signal } = controller;
  running.get(id)?.abort();
  running.set(id, controller);
  const report = (news: Partial<Upload>): void => {
    if (signal.aborted) return;
    useUploads.setState((all) => ({ [id]: { ...STARTING, ...all[id], ...news } }));
  };

  report({ ...STARTING, ...(source?.kind === "photo" && { previewUri: source.uri }) });
  try {
    if (source && path) await keepSource(source, path);
    await whenFreeToPrepare(async () => signal.aborted || prepareFile(attachment, report));
    await sendWithRetries({ attachment, signal, report }, source !== undefined);
  } catch (error) {
    report({ phase: isFinal(error) ? "unusable" : "failed", error });
  }
};

/** Takes up what a saved form holds, unless it is under way already. */
export const resumeUploads = (attachments: readonly Attachment[]): void => {
  for (const attachment of attachments) {
    if (!useUploads.getState()[attachment.id]) startUpload(attachment);
  }
};

/** For media that came from the server, so that it shows at once, offline too. */
export const noteUploaded = (media: Media): void =>
  useUploads.setState({ [media.id]: { phase: "ready", progress: 1, media } });

/** Stops the uploads and erases their files. The server drops its copies if nothing uses them. */
export const releaseUploads = async (attachments: readonly Attachment[]): Promise<void> => {
  for (const { id } of attachments) {
    running.get(id)?.abort();
    running.delete(id);
    useUploads.setState({ [id]: undefined });
  }
  await Promise.all(attachments.map(({ path }) => path && eraseFolder(folderOf(path))));
};

// One account's files must never go on uploading under the next one's token.
useSession.subscribe(({ token }, before) => {
  if (token === before.token) return;
  for (const controller of running.values()) controller.abort();
  running.clear();
  takeStrayShots();
  useUploads.setState({}, true);
});
