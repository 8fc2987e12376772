import { DAY_MS } from "@dfc/rules/time";
import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { comment, publish } from "#test/dilemmas";
import { upload } from "#test/media";
import { credit, creditedAdvice, joinMany } from "#test/reputation";
import { becomeDesigner, deliver, pay } from "#test/requests";

const community = sharedCommunity();

const newDesigner = async (terms = {}, profile = {}) =>
  becomeDesigner(await community.join(undefined, profile), terms);
const earnIn = async (designer, style) =>
  creditedAdvice(await community.join(), designer, { styles: [style] });

/** The order in which a list shows these people, by their names in `people`. */
const orderOf = async (viewer, path, people) => {
  const names = new Map(Object.entries(people).map(([name, person]) => [person.id, name]));
  return (await viewer.all(path)).flatMap(({ id }) => names.get(id) ?? []);
};

test("it ranks by points in the viewer's styles, or in those asked for", async () => {
  const people = {
    coastal: await newDesigner(),
    rustic: await newDesigner(),
    idle: await newDesigner(),
  };
  await earnIn(people.coastal, "coastal");
  for (let count = 0; count < 2; count++) await earnIn(people.rustic, "rustic");
  const [viewer, undecided] = [
    await community.join(undefined, { styles: ["coastal"] }),
    await community.join(),
  ];

  expect(await orderOf(viewer, "/designers", people)).toEqual(["coastal", "rustic", "idle"]);
  expect(await orderOf(undecided, "/designers", people)).toEqual(["rustic", "coastal", "idle"]);
  expect(await orderOf(viewer, "/designers?forStyles=rustic&forStyles=modern", people)).toEqual([
    "rustic",
    "coastal",
    "idle",
  ]);
});

test("one 5 does not beat forty 4.8s, and poor ratings rank below none", async () => {
  const ratings = { forty: [40, 192], one: [1, 5], none: [0, 0], poor: [10, 25] };
  const people = {};
  for (const [name, [count, sum]] of Object.entries(ratings)) {
    people[name] = await newDesigner();
    await community.sql(
      "update designer_profiles set rating_count = $2, rating_sum = $3 where user_id = $1",
      [people[name].id, count, sum],
    );
  }
  expect(await orderOf(await community.join(), "/designers", people)).toEqual(Object.keys(ratings));
});

test("it filters by style, price, turnaround and accepting", async () => {
  const people = {
    cheap: await newDesigner({ priceTierId: "tier_1", turnaroundDays: 7 }, { styles: ["vintage"] }),
    quick: await newDesigner({ priceTierId: "tier_6", turnaroundDays: 1 }),
    away: await newDesigner({ accepting: false }),
    off: await newDesigner({ isDesigner: false }),
  };
  await earnIn(people.quick, "vintage");
  const viewer = await community.join();
  const found = async (query) => (await orderOf(viewer, `/designers?${query}`, people)).sort();

  expect(await found("")).toEqual(["away", "cheap", "quick"]);
  expect(await found("style=vintage")).toEqual(["cheap", "quick"]);
  expect(await found("maxTier=tier_2")).toEqual(["away", "cheap"]);
  expect(await found("maxDays=3")).toEqual(["away", "quick"]);
  expect(await found("accepting=true&maxDays=3")).toEqual(["quick"]);
  for (const query of ["style=gothic", "maxDays=0", "maxTier=free", "cursor=nonsense"])
    expect((await viewer.try.get(`/designers?${query}`)).status).toBe(400);
});

test("pages of equal designers neither repeat nor skip", async () => {
  const designers = await Promise.all(
    (await joinMany(community, 25)).map((person) => becomeDesigner(person)),
  );
  const ids = (await designers[0].all("/designers")).map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
  expect(ids).toEqual(expect.arrayContaining(designers.map(({ id }) => id)));
});

test("a card knows who is followed, and shows each finished room once", async () => {
  const [owner, designer] = [await community.join(), await newDesigner()];
  const { dilemma } = await creditedAdvice(owner, designer);
  await credit(owner, await comment(designer, dilemma));
  const { id } = await upload(owner);
  await owner.post(`/dilemmas/${dilemma.id}/updates`, {
    body: "Done.",
    isResult: true,
    media: [{ id }],
  });
  await owner.put(`/users/${designer.id}/follow`);
  const card = (await owner.all("/designers")).find((each) => each.id === designer.id);
  expect(card).toMatchObject({ isFollowing: true, points: 50, results: [{ id }] });
});

test("rising designers are new and have earned something, most points first", async () => {
  const veteran = await newDesigner();
  await community.advance(61 * DAY_MS);
  const people = {
    veteran,
    second: await newDesigner(),
    first: await newDesigner(),
    idle: await newDesigner(),
  };
  for (const name of ["veteran", "second", "first", "first"]) await earnIn(people[name], "modern");
  expect(await orderOf(await community.join(), "/designers/rising", people)).toEqual([
    "first",
    "second",
  ]);
});

test("the stream has feedback that shares a style or a store with the viewer, newest first", async () => {
  const [owner, designer] = [await community.join(), await newDesigner()];
  for (const [title, style, store] of [
    ["By its style", "cottage", "ikea"],
    ["By its store", "modern", "second-hand"],
    ["By neither", "modern", "ikea"],
  ])
    await deliver(
      designer,
      await pay(owner, designer, await publish(owner, { title, styles: [style], stores: [store] })),
    );
  const viewer = await community.join(undefined, { styles: ["cottage"], stores: ["second-hand"] });
  expect((await viewer.all("/feed/designer-feedback")).map(({ dilemma }) => dilemma.title)).toEqual(
    ["By its store", "By its style"],
  );
});
