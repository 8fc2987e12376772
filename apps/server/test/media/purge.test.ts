import { mkdir, utimes, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { DAY_MS, HOUR_MS } from "@dfc/rules/time";
import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { publish } from "#test/dilemmas";
import { download, putBytes, storedFiles, upload } from "#test/media";
import { quarters } from "#test/samples";
import { sharedPerson } from "./person";

const community = sharedCommunity();
const owner = sharedPerson(community);

const isStored = async (name) => (await storedFiles(community)).some((path) => path.includes(name));

test("an upload left unattached for 7 days is dropped, and can be sent again", async () => {
  const [left, used] = [await upload(owner), await upload(owner)];
  const { media } = await publish(owner, { media: [{ id: used.id }] });
  await community.advance(7 * DAY_MS - HOUR_MS);
  expect((await owner.get(`/me/media/${left.id}`)).uploadState).toBe("ready");

  await community.advance(HOUR_MS);
  expect((await owner.try.get(`/me/media/${left.id}`)).status).toBe(404);
  expect(await isStored(left.id)).toBe(false);
  expect((await download(community, media[0].url)).status).toBe(200);

  const again = await owner.post("/media", { id: left.id, kind: "photo", byteSize: 1 });
  expect(again.uploadState).toBe("pending");
  const { body } = await putBytes(owner, again.uploadUrl, await quarters().png().toBuffer());
  expect((await download(community, body.url)).status).toBe(200);
});

test("a deleted dilemma's files are purged after 30 days", async () => {
  const photo = await upload(owner);
  const { id } = await publish(owner, { media: [{ id: photo.id }] });
  await owner.delete(`/dilemmas/${id}`);
  await community.advance(30 * DAY_MS - HOUR_MS);
  expect(await isStored(photo.id)).toBe(true);
  await community.advance(HOUR_MS);
  expect(await isStored(photo.id)).toBe(false);
});

test("what a killed process left half done is cleared, and work under way is not", async () => {
  const scratch = join(community.dataDir, "media", ".incoming");
  await mkdir(scratch, { recursive: true });
  for (const name of ["abandoned", "under-way"]) await writeFile(join(scratch, name), "bytes");
  const yesterday = new Date(Date.now() - DAY_MS);
  await utimes(join(scratch, "abandoned"), yesterday, yesterday);
  await community.advance(0);
  expect([await isStored("abandoned"), await isStored("under-way")]).toEqual([false, true]);
});
