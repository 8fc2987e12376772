import { SECOND_MS } from "@dfc/rules/time";
import { launchImageLibraryAsync } from "expo-image-picker";
import type { PickRules, Source } from "./attachment";

/** The system's picker, which needs no permission. Resolves to nothing if it is dismissed. */
export const pickFromLibrary = async ({ limit, isPhotosOnly }: PickRules): Promise<Source[]> => {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: isPhotosOnly ? ["images"] : ["images", "videos"],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? []).map(({ uri, type, mimeType, fileSize, duration }) => ({
    uri,
    kind: type === "video" ? "video" : "photo",
    mimeType,
    byteSize: fileSize,
    seconds: duration ? duration / SECOND_MS : undefined,
  }));
};
