import { randomUUID } from "node:crypto";
import { PassThrough } from "node:stream";
import { UPLOAD_QUOTA } from "@dfc/rules/limits";
import { DAY_MS } from "@dfc/rules/time";
import { expect, test, vi } from "vitest";
import { addMedia } from "#domains/media/uploads";
import { sharedCommunity } from "#test/community";
import { DILEMMA } from "#test/dilemmas";
import { download, putBytes, storedFiles, tryUpload, upload } from "#test/media";
import { clip, quarters } from "#test/samples";
import { sharedPerson } from "./person";

const community = sharedCommunity({ RATE_LIMITS: "on" });
const owner = sharedPerson(community);
const photo = await quarters().jpeg().toBuffer();

const announce = (person = owner, more = {}) =>
  person.post("/media", { kind: "photo", byteSize: photo.length, ...more });

const untilWorkInProgressIs = (count) =>
  vi.waitFor(async () => {
    const paths = await storedFiles(community);
    expect(paths.filter((path) => path.includes(".incoming"))).toHaveLength(count);
  }, 15_000);

/** An upload that has sent its first bytes, and waits. */
const beginUpload = (person, uploadUrl) => {
  const body = new PassThrough();
  const reply = putBytes(person, uploadUrl, body);
  body.write(photo.subarray(0, 100));
  return { body, reply, finish: () => body.end(photo.subarray(100)) && reply };
};

test.each(["application/json", "text/plain", "multipart/form-data", "nonsense"])(
  "the upload address needs no token, and takes the type %s",
  async (type) => {
    const { id, uploadUrl, uploadState } = await announce();
    expect(uploadState).toBe("pending");
    const { body } = await putBytes(community.anonymous, uploadUrl, photo, {
      "content-type": type,
    });
    expect(body).toMatchObject({ id, uploadState: "ready" });
    expect((await download(community, body.url)).status).toBe(200);
  },
);

test("only the owner's token or the upload address can send the bytes", async () => {
  const { id, uploadUrl } = await announce();
  const bare = `/media/${id}/bytes`;
  const readQuery = (await owner.get(`/me/media/${id}`)).url.split("?")[1];
  expect((await putBytes(community.anonymous, bare, photo)).status).toBe(401);
  expect((await putBytes(community.anonymous, `${bare}?${readQuery}`, photo)).status).toBe(401);
  expect((await putBytes(await community.join(), uploadUrl, photo)).status).toBe(404);
  expect((await putBytes(owner, bare, photo)).status).toBe(200);
});

test("the bytes decide the kind", async () => {
  expect((await upload(owner, await clip(), "photo")).kind).toBe("video");
  expect((await upload(owner, photo, "video")).kind).toBe("photo");
});

test("repeating either call after a lost reply gives the same item", async () => {
  const id = randomUUID();
  const { uploadUrl } = await announce(owner, { id });
  expect(await announce(owner, { id })).toEqual({ id, uploadUrl, uploadState: "pending" });
  const replies = await Promise.all([1, 2, 3].map(() => putBytes(owner, uploadUrl, photo)));
  replies.push(await putBytes(owner, uploadUrl, await clip()));

  expect(replies[0].body).toMatchObject({ id, kind: "photo", uploadState: "ready" });
  for (const reply of replies) expect(reply).toEqual(replies[0]);
  expect((await announce(owner, { id })).uploadState).toBe("ready");
  expect((await storedFiles(community)).filter((path) => path.includes(id))).toHaveLength(3);
});

test("of different files racing for one item, one is served whole", async () => {
  const { uploadUrl } = await announce();
  const rivals = [photo, await quarters(200, 300).jpeg().toBuffer()];
  const replies = await Promise.all(rivals.map((bytes) => putBytes(owner, uploadUrl, bytes)));
  const { body } = replies.find((reply) => reply.status === 200);
  const { bytes } = await download(community, body.url);
  expect(bytes.readUInt32LE(4) + 8).toBe(bytes.length);
  expect(bytes.readUInt16LE(26)).toBe(body.width);
});

test("an id that is someone else's, or finished with another file, is refused", async () => {
  const { id } = await upload(owner, photo);
  const again = { id, kind: "photo", byteSize: photo.length };
  expect((await (await community.join()).try.post("/media", again)).code).toBe("id_taken");
  expect((await owner.try.post("/media", { ...again, byteSize: 5 })).code).toBe("id_taken");
});

test("a broken connection or a refused file leaves nothing, and the item can be sent again", async () => {
  const { id, uploadUrl } = await announce();
  const { body, reply } = beginUpload(owner, uploadUrl);
  await untilWorkInProgressIs(1);
  body.destroy(new Error("signal lost"));
  await expect(reply).rejects.toThrow();
  await untilWorkInProgressIs(0);

  expect((await putBytes(owner, uploadUrl, "not a photo")).status).toBe(415);
  const attached = await owner.try.post("/dilemmas", { ...DILEMMA, media: [{ id }] });
  expect(attached.code).toBe("media_not_ready");
  expect((await putBytes(owner, uploadUrl, photo)).body.uploadState).toBe("ready");
});

test("the server can add a file itself", async () => {
  const { id } = await addMedia(community.ctx(), owner.id, photo);
  expect(await owner.get(`/me/media/${id}`)).toMatchObject({ kind: "photo", width: 96 });
});

test("one person can have only so many uploads under way", async () => {
  const person = await community.join();
  const { uploadUrl } = await announce(person);
  const held = Array.from({ length: UPLOAD_QUOTA.atOnce }, () => beginUpload(person, uploadUrl));
  await untilWorkInProgressIs(UPLOAD_QUOTA.atOnce);
  expect((await tryUpload(person, photo)).code).toBe("rate_limited");
  expect((await tryUpload(owner, photo)).status).toBe(200);
  await Promise.all(held.map(({ finish }) => finish()));
  expect((await tryUpload(person, photo)).status).toBe(200);
});

test.each([
  ["files", UPLOAD_QUOTA.filesPerDay, 1],
  ["bytes", 4, UPLOAD_QUOTA.bytesPerDay / 4],
])("a day's allowance of %s runs out, and comes back", async (_name, count, byteSize) => {
  const person = await community.join();
  await community.sql(
    `insert into media_items (id, owner_id, kind, upload_state, byte_size, created_at)
     select gen_random_uuid(), $1, 'photo', 'ready', $2, $3 from generate_series(1, $4::int)`,
    [person.id, byteSize, community.ctx().clock.now(), count],
  );
  expect(await tryUpload(person, photo)).toMatchObject({ status: 429, code: "upload_quota" });
  await community.advance(DAY_MS);
  expect((await tryUpload(person, photo)).status).toBe(200);
});
