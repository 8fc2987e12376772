import { createFolderStorage } from "#lib/storage/folder-storage";
import type { Storage } from "#lib/storage/storage";
import { mediaFolders, type Settings } from "#shared/settings";

export const openStorage = async (settings: Settings): Promise<Storage> => {
  if (!settings.S3_BUCKET) {
    const { root, scratch } = mediaFolders(settings);
    return createFolderStorage(root, scratch);
  }
  // The SDK is slow to load, so only servers that use it do.
  const { createS3Storage } = await import("#lib/storage/s3-storage");
  return createS3Storage({
    bucket: settings.S3_BUCKET,
    region: settings.S3_REGION,
    endpoint: settings.S3_ENDPOINT,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
  });
};
