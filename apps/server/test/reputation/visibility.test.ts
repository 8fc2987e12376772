import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { comment } from "#test/dilemmas";
import { download, upload } from "#test/media";
import {
  credit,
  historyOf,
  joinMany,
  moderate,
  rate,
  reputationOf,
  startWork,
} from "#test/reputation";
import { becomeDesigner, deliver, pay } from "#test/requests";

const community = sharedCommunity();
const SURFACES = ["history", "portfolio", "reviews", "stream", "card"];

/** A designer with credited advice and a reviewed delivery on one finished dilemma. */
const setUp = async ({ visibility = "public", keepPrivate = false } = {}) => {
  const [owner, designer] = await joinMany(community, 2);
  const viewer = await community.join(undefined, { styles: ["japandi"] });
  await designer.put(`/users/${owner.id}/follow`);
  const [before, after] = [await upload(owner), await upload(owner)];
  const dilemma = await startWork(owner, { visibility, media: [{ id: before.id }] });
  const request = await pay(owner, await becomeDesigner(designer), dilemma, { keepPrivate });
  const annotations = [{ type: "pin", x: 0.5, y: 0.5, note: "Lamp here" }];
  await deliver(designer, request, { images: [{ mediaId: before.id, annotations }] });
  await rate(owner, request, 5, "Just right.");
  await owner.post(`/dilemmas/${dilemma.id}/updates`, {
    body: "Done.",
    isResult: true,
    media: [{ id: after.id }],
  });
  const advice = keepPrivate ? null : await credit(owner, await comment(designer, dilemma));

  const read = async (reader = viewer) => ({
    history: await historyOf(designer, reader),
    portfolio: await reader.all(`/users/${designer.id}/portfolio`),
    reviews: await reader.all(`/users/${designer.id}/reviews`),
    stream: await reader.all("/feed/designer-feedback"),
    card: (await reader.all("/designers")).find(({ id }) => id === designer.id),
  });
  const traces = new RegExp([dilemma.id, owner.id, before.id, after.id].join("|"));
  /** The surfaces that name the dilemma, its owner or its photos. */
  const showing = async (reader = viewer) => {
    const replies = await read(reader);
    return SURFACES.filter((name) => traces.test(JSON.stringify(replies[name])));
  };
  return { owner, designer, viewer, dilemma, advice, before, after, annotations, read, showing };
};

test("public work shows everywhere, with pictures that load", async () => {
  const { owner, dilemma, before, after, annotations, read, showing } = await setUp();
  expect(await showing()).toEqual(SURFACES);
  const { portfolio, reviews, stream, card } = await read();
  expect(portfolio).toMatchObject([{ before: { id: before.id }, after: { id: after.id } }]);
  expect(reviews).toMatchObject([{ rating: 5, review: "Just right.", author: { id: owner.id } }]);
  expect(stream[0]).toMatchObject({ dilemma: { id: dilemma.id }, image: { annotations } });
  for (const media of [portfolio[0].before, card.results[0], stream[0].image.media])
    expect((await download(community, media.url)).status).toBe(200);
});

const staff = () => community.join("moderator", { styles: ["japandi"] });

test.each([
  [
    "is narrowed to followers",
    ({ owner, dilemma }) => owner.patch(`/dilemmas/${dilemma.id}`, { visibility: "followers" }),
  ],
  ["is deleted", ({ owner, dilemma }) => owner.delete(`/dilemmas/${dilemma.id}`)],
  ["is hidden", async ({ dilemma }) => moderate(await staff(), "hide", dilemma, "dilemma")],
  ["has a hidden owner", async ({ owner }) => moderate(await staff(), "hide", owner, "user")],
  ["has an owner who left", ({ owner }) => owner.delete("/me")],
  [
    "has an owner who blocks the viewer",
    ({ owner, viewer }) => owner.put(`/users/${viewer.id}/block`),
  ],
  [
    "has an owner whom the viewer blocks",
    ({ owner, viewer }) => viewer.put(`/users/${owner.id}/block`),
  ],
])("a dilemma that %s shows nowhere, and its points still add up", async (_name, change) => {
  const scene = await setUp();
  await change(scene);
  expect(await scene.showing()).toEqual([]);
  expect((await scene.read()).history.map(({ points }) => points)).toEqual([25, 20, 10]);
  expect((await reputationOf(scene.designer, scene.viewer)).points).toBe(55);
});

test("followers-only work shows to a follower on the profile, and never in the open lists", async () => {
  const { owner, viewer, read, showing } = await setUp({ visibility: "followers" });
  expect(await showing()).toEqual([]);
  await viewer.put(`/users/${owner.id}/follow`);
  expect(await showing()).toEqual(["history", "portfolio", "reviews"]);
  const [{ after }] = (await read()).portfolio;
  expect((await download(community, after.url)).status).toBe(200);
  expect((await download(community, after.url.split("?")[0])).status).toBe(404);
});

test("private feedback counts in the rating, and shows nowhere", async () => {
  const { designer, viewer, showing } = await setUp({ keepPrivate: true });
  expect(await showing()).toEqual([]);
  expect(await reputationOf(designer, viewer)).toMatchObject({ points: 30, ratingAvg: 5 });
});

test("a history line leads to its private request for the designer alone", async () => {
  const { designer, owner, viewer, dilemma } = await setUp({ keepPrivate: true });
  const [{ id }] = await designer.all("/requests");
  const requestsFor = async (reader) =>
    (await historyOf(designer, reader)).map(({ request }) => request);
  expect(await requestsFor(designer)).toEqual(Array(2).fill({ id, title: dilemma.title }));
  for (const reader of [viewer, owner, await staff()])
    expect(await requestsFor(reader)).toEqual([null, null]);
  await owner.put(`/users/${designer.id}/block`);
  expect(await requestsFor(designer)).toEqual(Array(2).fill({ id, title: null }));
});

test("hidden comments leave the portfolio, reviews, stream and card, for staff too", async () => {
  const { owner, dilemma, showing } = await setUp();
  const moderator = await staff();
  for (const each of await owner.all(`/dilemmas/${dilemma.id}/comments`))
    await moderate(moderator, "hide", each);
  expect(await showing()).toEqual(["history"]);
  expect(await showing(moderator)).toEqual(["history"]);
});

test("deleted advice leaves the portfolio and the card", async () => {
  const { designer, advice, showing } = await setUp();
  await designer.delete(`/comments/${advice.id}`);
  expect(await showing()).toEqual(["history", "reviews", "stream"]);
});

test("a blocked designer has no record and is in no list", async () => {
  const { designer, viewer } = await setUp();
  await designer.put(`/users/${viewer.id}/block`);
  for (const path of ["reputation", "reputation/history", "portfolio", "reviews"])
    expect((await viewer.try.get(`/users/${designer.id}/${path}`)).status).toBe(404);
  for (const path of ["/designers", "/designers/rising", "/feed/designer-feedback"])
    expect(JSON.stringify(await viewer.all(path))).not.toContain(designer.id);
});
