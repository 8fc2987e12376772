import { type Attachment, needsTransparency, posterPathOf, type Source } from "./attachment";
import { inspectVideo, shrinkPhoto, shrinkVideo } from "./convert";
import { checkLimits, DeviceFault } from "./faults";
import { findFile, keepFile } from "./kept-files";

export type Preview = { previewUri?: string; seconds?: number };

/** What the device can't read or convert is sent as it is, for the server to judge. */
const orAsItIs = <Result>(work: Promise<Result>): Promise<Result | undefined> =>
  work.catch(() => undefined);

export const keepSource = async (source: Source, path: string): Promise<void> => {
  // A video's size counts only once it has been compressed.
  checkLimits(source.kind === "video" ? { ...source, byteSize: undefined } : source);
  await keepFile(source.uri, path).catch(() => {
    throw new DeviceFault("notKept");
  });
};

/** A kept file as the source of another attachment. Undefined if the device doesn't have it. */
export const sourceOfKept = async ({ kind, path }: Attachment): Promise<Source | undefined> => {
  const file = path && (await findFile(path));
  if (!path || !file) return undefined;
  return { uri: file.uri, kind, mimeType: needsTransparency(path) ? "image/png" : undefined };
};

/** Shrinks a kept file in place, and makes a video's poster. Doing it again changes nothing. */
export const prepareFile = async (
  { kind, path }: Attachment,
  onPreview: (preview: Preview) => void,
): Promise<void> => {
  const file = path && (await findFile(path));
  if (!path || !file) return;
  const keep = async (uri: string | undefined, target: string): Promise<string | undefined> => {
    if (uri) await orAsItIs(keepFile(uri, target));
    return (await findFile(target))?.uri;
  };

  if (kind === "photo") {
    const smaller = await orAsItIs(shrinkPhoto(file.uri, needsTransparency(path)));
    onPreview({ previewUri: await keep(smaller, path) });
    return;
  }
  const facts = await orAsItIs(inspectVideo(file.uri));
  if (!facts) return;
  const { seconds } = facts;
  onPreview({ previewUri: await keep(facts.posterUri, posterPathOf(path)), seconds });
  checkLimits({ kind, seconds });
  await keep(await orAsItIs(shrinkVideo(file.uri, facts)), path);
};
