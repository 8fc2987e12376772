import { POLL, publish } from "@dfc/server/test/dilemmas";
import { upload } from "@dfc/server/test/media";
import { testPhotos } from "./photos";

/** Publishes a dilemma with this many drawn photos. */
export const publishWithPhotos = async (owner, count = 1, fields = {}) => {
  const media = await Promise.all(
    (await testPhotos(count)).map(({ buffer }) => upload(owner, buffer)),
  );
  return publish(owner, { media: media.map(({ id }) => ({ id })), ...fields });
};

export const picturePoll = async (owner) => ({
  ...POLL,
  options: await Promise.all(
    POLL.options.map(async (option) => ({ ...option, mediaId: (await upload(owner)).id })),
  ),
});
