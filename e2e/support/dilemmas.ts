import { publish } from "@dfc/server/test/dilemmas";
import { testPhotos } from "./photos";

export const uploadFile = async (person, buffer, kind = "photo") => {
  const { uploadUrl } = await person.post("/media", { kind, byteSize: buffer.length });
  return (await fetch(person.baseUrl() + uploadUrl, { method: "PUT", body: buffer })).json();
};

/** Publishes a dilemma with this many drawn photos. */
export const publishWithPhotos = async (owner, count = 1, fields = {}) => {
  const media = await Promise.all(
    (await testPhotos(count)).map(({ buffer }) => uploadFile(owner, buffer)),
  );
  return publish(owner, { media: media.map(({ id }) => ({ id })), ...fields });
};
