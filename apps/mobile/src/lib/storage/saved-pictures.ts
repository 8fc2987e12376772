import { Image } from "expo-image";

export const forgetPictures = async (): Promise<void> => {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
};
