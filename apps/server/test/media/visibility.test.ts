import { DAY_MS } from "@dfc/rules/time";
import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { DILEMMA, POLL, publish } from "#test/dilemmas";
import { download, upload } from "#test/media";

const community = sharedCommunity();

const statusOf = async (url, headers = {}) => (await download(community, url, { headers })).status;
const statusesOf = async (urls, headers?) => [
  ...new Set(await Promise.all(urls.map((url) => statusOf(url, headers)))),
];
const unsigned = (url) => url.split("?")[0];
const as = (person) => ({ authorization: `Bearer ${person.token}` });

/** A dilemma with a photo in each place that can hold one. */
const illustrated = async (visibility) => {
  const [owner, follower] = [await community.join(), await community.join()];
  await follower.put(`/users/${owner.id}/follow`);
  const [cover, option, progress] = [await upload(owner), await upload(owner), await upload(owner)];
  const { id } = await publish(owner, {
    visibility,
    media: [{ id: cover.id }],
    poll: { ...POLL, options: [{ label: "This", mediaId: option.id }, { label: "That" }] },
  });
  await owner.post(`/dilemmas/${id}/updates`, { body: "Painted", media: [{ id: progress.id }] });
  const urlsFor = async (person) => {
    const { media, poll, updates } = await person.get(`/dilemmas/${id}`);
    return [...media, poll.options[0].media, ...updates[0].media].flatMap((item) => [
      item.url,
      item.pictures.thumb,
    ]);
  };
  return { id, owner, follower, urlsFor };
};

test("an upload is its owner's alone until its dilemma is published", async () => {
  const [owner, other] = [await community.join(), await community.join()];
  const { id, url } = await upload(owner);
  const expectPrivate = async () => {
    expect(await statusOf(url)).toBe(200);
    expect(await statusOf(unsigned(url))).toBe(404);
    expect(await statusOf(url, as(other))).toBe(404);
    expect(await statusOf(url.replace(owner.id, other.id))).toBe(404);
  };
  await expectPrivate();
  expect((await other.try.get(`/me/media/${id}`)).status).toBe(404);

  const draft = await owner.post("/dilemmas", { ...DILEMMA, media: [{ id }] });
  await expectPrivate();
  await owner.post(`/dilemmas/${draft.id}/publish`);
  expect(await statusOf(unsigned(url))).toBe(200);
});

test("an outsider finds nothing of a followers-only dilemma by its media keys", async () => {
  const { follower, urlsFor } = await illustrated("followers");
  const urls = await urlsFor(follower);
  expect(await statusesOf(urls)).toEqual([200]);
  expect(await statusesOf(urls.map(unsigned))).toEqual([404]);
  expect(await statusesOf(urls, as(await community.join()))).toEqual([404]);
  expect(await statusesOf(urls, as(await community.join("moderator")))).toEqual([404]);

  const borrowed = `${unsigned(urls[0])}?${urls[2].split("?")[1]}`;
  expect(await statusOf(borrowed)).toBe(404);
});

test("an unfollower loses the media at once, and an owner with no followers keeps it", async () => {
  const { owner, follower, urlsFor } = await illustrated("followers");
  const urls = await urlsFor(follower);
  await follower.delete(`/users/${owner.id}/follow`);
  expect(await statusesOf(urls)).toEqual([404]);
  expect(await statusesOf(await urlsFor(owner))).toEqual([200]);
});

test("narrowing to followers closes public addresses, even to a cached copy", async () => {
  const { id, owner, follower, urlsFor } = await illustrated("public");
  const urls = await urlsFor(follower);
  const { etag } = (await download(community, urls[0])).headers;
  await owner.patch(`/dilemmas/${id}`, { visibility: "followers" });
  expect(await statusesOf(urls)).toEqual([404]);
  expect(await statusOf(urls[0], { "if-none-match": etag })).toBe(404);
});

test.each(["public", "followers"])(
  "deleting a %s dilemma closes every address",
  async (audience) => {
    const { id, owner, follower, urlsFor } = await illustrated(audience);
    const urls = [...(await urlsFor(owner)), ...(await urlsFor(follower))];
    await owner.delete(`/dilemmas/${id}`);
    expect(await statusesOf(urls)).toEqual([404]);
    expect(await statusesOf(urls, as(owner))).toEqual([404]);
  },
);

test("a photo that is edited out is closed, and the others stay", async () => {
  const { id, owner, urlsFor } = await illustrated("public");
  const [cover, , ...others] = await urlsFor(owner);
  await owner.patch(`/dilemmas/${id}`, { media: [] });
  expect(await statusOf(cover)).toBe(404);
  expect(await statusesOf(others)).toEqual([200]);
});

test("an avatar is public until it is replaced", async () => {
  const person = await community.join();
  const wear = async () => person.patch("/me", { avatarMediaId: (await upload(person)).id });
  const first = await wear();
  expect(await statusOf(first.avatarUrl)).toBe(200);
  expect(await statusOf((await wear()).avatarUrl)).toBe(200);
  expect(await statusOf(first.avatarUrl)).toBe(404);
});

test("a key that names no stored file answers 404", async () => {
  const { url } = await upload(await community.join());
  const keys = [url.replace("large.webp", "video.mp4"), url.replace("large", "huge"), "/media/x"];
  expect(await statusesOf(keys)).toEqual([404]);
});

test("a signed address expires within a day", async () => {
  const { follower, urlsFor } = await illustrated("followers");
  const urls = await urlsFor(follower);
  await community.advance(DAY_MS);
  expect(await statusesOf(urls)).toEqual([404]);
  expect(await statusesOf(await urlsFor(follower))).toEqual([200]);
});
