import { DAY_MS } from "@dfc/rules/time";
import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { hire, ledgerOf } from "#test/hiring";
import { download, upload } from "#test/media";
import { deliver } from "#test/requests";

const community = sharedCommunity();

const statusOf = async (url, person?) => {
  const headers = person ? { authorization: `Bearer ${person.token}` } : {};
  return (await download(community, url, { headers })).status;
};
const urlsOf = ({ feedback }) => feedback.images.map((image) => image.media.url);

/** A delivery drawn on one of the dilemma's photos and on one of the designer's. */
const delivered = async (asking = {}) => {
  const hired = await hire(community, {}, { note: "Secret note", ...asking });
  const { owner, designer, dilemma, request, path } = hired;
  const photo = await upload(owner);
  await owner.patch(`/dilemmas/${dilemma.id}`, { media: [{ id: photo.id }] });
  await owner.post(`${path}/messages`, { body: "Secret message" });
  const images = [photo, await upload(designer)].map(({ id }) => ({ mediaId: id }));
  await deliver(designer, request, { body: "Secret advice", images });
  return hired;
};

test("no route gives a third person a request, its messages or its private feedback", async () => {
  const { owner, designer, dilemma, request, path } = await delivered({ keepPrivate: true });
  const rated = await owner.put(`${path}/rating`, { rating: 5, review: "Secret review" });
  const [, sketch] = rated.feedback.images;
  const { paths } = await community.anonymous.get("/openapi.json");
  const readable = Object.keys(paths).filter((route) => paths[route].get);
  const secrets = new RegExp(`Secret|${request.id}|${sketch.mediaId}`);
  const ids = [request.id, dilemma.id, owner.id, designer.id, sketch.mediaId];
  const addresses = new Set(
    readable.flatMap((route) => ids.map((id) => route.replace("{id}", id))),
  );

  for (const name of ["follower", "moderator"]) {
    const third = await community.join(name, { styles: ["japandi"] });
    for (const { id } of [owner, designer]) await third.put(`/users/${id}/follow`);
    for (const address of addresses)
      expect(JSON.stringify(await third.try.get(address)), address).not.toMatch(secrets);
    for (const step of ["accept", "decline", "cancel", "deliver", "messages"])
      expect((await third.try.post(`${path}/${step}`, { body: "Hello" })).status).toBe(404);
    expect((await third.try.put(`${path}/rating`, { rating: 1 })).status).toBe(404);
    expect(await statusOf(sketch.media.url, third)).toBe(404);
  }
  expect(await statusOf(sketch.media.url.split("?")[0])).toBe(404);
  for (const party of [owner, designer]) expect(await statusOf(sketch.media.url, party)).toBe(200);
});

test.each([
  ["removing the photo", (h) => h.owner.patch(`/dilemmas/${h.dilemma.id}`, { media: [] })],
  ["deleting the dilemma", (h) => h.owner.delete(`/dilemmas/${h.dilemma.id}`)],
  ["a block", (h) => h.designer.put(`/users/${h.owner.id}/block`)],
  ["the designer's account", (h) => h.designer.delete("/me")],
])("a delivery outlives %s and the purge, and can still be rated", async (_, change) => {
  const hired = await delivered();
  await change(hired);
  await community.advance(31 * DAY_MS);
  const kept = await hired.owner.put(`${hired.path}/rating`, { rating: 4 });
  expect(kept).toMatchObject({
    status: "delivered",
    title: hired.dilemma.title,
    refund: null,
    feedback: { body: "Secret advice", rating: 4 },
  });
  expect(await Promise.all(urlsOf(kept).map((url) => statusOf(url)))).toEqual([200, 200]);
});

test("a photo that the owner removes leaves the pinned feedback too", async () => {
  const { owner, dilemma } = await delivered();
  const stranger = await community.join(undefined, { styles: dilemma.styles });
  const pinned = async () => (await stranger.all(`/dilemmas/${dilemma.id}/comments`))[0].images;
  const [photo, sketch] = await pinned();
  expect(await statusOf(photo.media.url)).toBe(200);

  await owner.patch(`/dilemmas/${dilemma.id}`, { media: [] });
  expect(await statusOf(photo.media.url)).toBe(404);
  expect(await pinned()).toMatchObject([{ mediaId: sketch.mediaId }]);
  expect(JSON.stringify(await stranger.all("/feed/designer-feedback"))).not.toContain(
    photo.mediaId,
  );
});

test("a designer who is blocked loses the requester's words and photos", async () => {
  const { owner, designer, path } = await delivered();
  await owner.put(`${path}/rating`, { rating: 1, review: "Secret review" });
  const urls = urlsOf(await designer.get(path));
  await owner.put(`/users/${designer.id}/block`);
  expect(await designer.get(path)).toMatchObject({
    other: null,
    title: null,
    cover: null,
    note: "",
    feedback: { body: "Secret advice", images: [], review: "" },
  });
  expect(await designer.all(`${path}/messages`)).toEqual([]);
  for (const url of urls) expect(await statusOf(url)).toBe(404);
  expect(await owner.get(path)).toMatchObject({ other: null, note: "Secret note" });
});

test("a reason for declining is hidden by a block, and erased with the account", async () => {
  const { owner, designer, request, path } = await hire(community);
  await designer.post(`${path}/decline`, { reason: "Not my style" });
  expect((await owner.get(path)).declineReason).toBe("Not my style");
  await owner.put(`/users/${designer.id}/block`);
  expect(await owner.all("/requests")).toMatchObject([{ declineReason: "" }]);
  await designer.delete("/me");
  const stored = "select decline_reason from feedback_requests where id = $1";
  expect(await community.sql(stored, [request.id])).toEqual([{ decline_reason: "" }]);
});

test.each([
  ["declining", (h) => h.designer.post(`${h.path}/decline`), true],
  ["a block", (h) => h.owner.put(`/users/${h.designer.id}/block`), false],
  ["the requester's account", (h) => h.owner.delete("/me"), false],
])("a ledger row's followers-only title doesn't outlive %s", async (_, change, isNamed) => {
  const hired = await hire(community, { visibility: "followers" });
  const { owner, designer, dilemma } = hired;
  const requester = { id: owner.id };
  expect(await ledgerOf(designer)).toMatchObject([{ title: dilemma.title, requester }]);
  await change(hired);
  expect(await ledgerOf(designer)).toMatchObject([
    { title: null, requester: isNamed ? requester : null, grossMinor: 999 },
  ]);
});
