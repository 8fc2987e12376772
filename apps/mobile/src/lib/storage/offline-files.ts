import { Image } from "expo-image";

/** A phone has the app installed, and expo-image keeps its pictures, so there is nothing to do. */
export const keepFilesForOffline = async (): Promise<void> => {};

export const forgetPictures = async (): Promise<void> => {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
};
