import { STORE_IDS, STYLE_IDS } from "@dfc/rules/catalog";
import { DAY_MS, HOUR_MS } from "@dfc/rules/time";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { createClock } from "#lib/clock";
import { sharedCommunity } from "#test/community";
import { comment, POLL, publish, voteFor } from "#test/dilemmas";

const ids = (items) => items.map((item) => item.id);

describe("with a clock that stands still, so that times are equal", () => {
  const start = Date.now();
  const community = sharedCommunity({}, { clock: createClock(() => start) });

  test("For you and Following equal a naive full sort of random dilemmas", async () => {
    const tags = (styleCount, storeCount) =>
      fc.record({
        styles: fc.shuffledSubarray(STYLE_IDS.slice(0, 7), { minLength: 1, maxLength: styleCount }),
        stores: fc.shuffledSubarray(STORE_IDS.slice(-12), { maxLength: storeCount }),
      });
    const owners = [];
    for (let count = 0; count < 30; count++) owners.push(await community.join());
    const plans = fc.sample(fc.tuple(tags(3, 5), fc.nat(29), fc.nat(9), tags(3, 5)), {
      seed: 7,
      numRuns: 160,
    });

    const posted = [];
    for (const [fields, ownerIndex, luck, newTags] of plans) {
      const owner = owners[ownerIndex];
      if (luck < 3) await community.advance(1000);
      const dilemma = await publish(owner, {
        ...fields,
        visibility: luck % 4 ? "public" : "followers",
      });
      // Reading in between makes the index follow changes, and not only load them.
      await owner.get("/feed/for-you");
      if (luck === 5) await owner.delete(`/dilemmas/${dilemma.id}`);
      else
        posted.unshift(
          luck === 6 ? await owner.patch(`/dilemmas/${dilemma.id}`, newTags) : dilemma,
        );
    }

    for (const [index, interests] of fc.sample(tags(5, 10), { seed: 8, numRuns: 6 }).entries()) {
      const viewer = await community.join(undefined, interests);
      const followed = ids(owners.slice(0, index * 6));
      for (const id of followed) await viewer.put(`/users/${id}/follow`);
      const wanted = [...interests.styles, ...interests.stores];
      const overlap = (item) =>
        [...item.styles, ...item.stores].filter((tag) => wanted.includes(tag)).length;

      const forYou = posted
        .filter(
          (item) =>
            overlap(item) > 0 && (item.visibility === "public" || followed.includes(item.ownerId)),
        )
        .sort((a, b) => overlap(b) - overlap(a));
      expect(forYou.length).toBeGreaterThan(20);
      expect(ids(await viewer.all("/feed/for-you"))).toEqual(ids(forYou));

      const following = posted
        .filter((item) => followed.includes(item.ownerId))
        .sort((a, b) => (a.publishedAt + a.id < b.publishedAt + b.id ? 1 : -1));
      expect(ids(await viewer.all("/feed/following"))).toEqual(ids(following));
    }
  });

  test.each([
    ["vintage", () => "/feed/for-you?"],
    ["cottage", () => "/feed/following?"],
    ["craftsman", () => "/search/dilemmas?style=craftsman&"],
    ["rustic", (owner) => `/users/${owner.id}/dilemmas?`],
  ])("paging while posts are added repeats and skips nothing (%s)", async (style, pathOf) => {
    const fields = { styles: [style], stores: [] };
    const [owner, viewer] = [await community.join(), await community.join(undefined, fields)];
    await viewer.put(`/users/${owner.id}/follow`);
    const before = [];
    for (let count = 0; count < 45; count++) before.push((await publish(owner, fields)).id);

    const seen = [];
    for (let cursor = ""; cursor !== null; ) {
      const page = await viewer.get(`${pathOf(owner)}cursor=${cursor}`);
      seen.push(...ids(page.items));
      cursor = page.nextCursor;
      await publish(owner, fields);
    }
    expect(seen).toEqual(expect.arrayContaining(before));
    expect(new Set(seen).size).toBe(seen.length);
    expect((await viewer.try.get(`${pathOf(owner)}cursor=nonsense`)).code).toBe("invalid_cursor");
  });
});

describe("trends", () => {
  const community = sharedCommunity();

  test("count a week's public dilemmas, votes and comments", async () => {
    const [owner, member] = [await community.join(), await community.join()];
    const old = await publish(owner, { styles: ["coastal"], stores: [] });
    await community.advance(8 * DAY_MS);
    await comment(member, old);
    const lively = await publish(owner, { poll: POLL });
    await voteFor(member, lively.poll, 0);
    await comment(member, lively);
    await member.delete(`/comments/${(await comment(member, lively)).id}`);
    await publish(owner, { styles: ["rustic"], visibility: "followers" });
    await owner.delete(`/dilemmas/${(await publish(owner, { styles: ["modern"] })).id}`);

    await community.advance(HOUR_MS);
    expect(await member.get("/trending")).toEqual({
      styles: [
        { value: "japandi", score: 3 },
        { value: "coastal", score: 1 },
      ],
      stores: [{ value: "ikea", score: 3 }],
    });
  });
});
