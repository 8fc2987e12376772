import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { comment, POLL, publish, voteFor } from "#test/dilemmas";
import { listen } from "#test/live";
import { mark, moderate } from "#test/reputation";

const community = sharedCommunity();

const join = () => community.join(undefined, { styles: ["japandi"] });

test("after a block, neither finds the other anywhere, whatever they did before", async () => {
  const [first, second, host] = [await join(), await join(), await join()];
  const shared = await publish(host);
  const sides = [
    [first, second],
    [second, first],
  ];
  const posts = new Map();
  for (const [one, other] of sides) {
    const dilemma = await publish(other, { poll: POLL });
    posts.set(other, dilemma);
    await comment(one, dilemma);
    await voteFor(one, dilemma.poll, 0);
    for (const { id } of [other, host]) await one.put(`/users/${id}/follow`);
    await comment(one, shared, "Agreed.", { parentId: (await comment(other, shared)).id });
  }
  const pathsFor = (one, other) => [
    "/feed/for-you",
    "/feed/following",
    "/notifications",
    "/search/dilemmas?q=sofa",
    `/search/people?q=${other.handle}`,
    `/users/${other.id}`,
    `/users/${other.id}/dilemmas`,
    `/users/${one.id}/followers`,
    `/users/${host.id}/followers`,
    `/dilemmas/${posts.get(other).id}`,
    `/dilemmas/${posts.get(one).id}/comments`,
    `/dilemmas/${shared.id}/comments`,
  ];
  const sightings = async (one, other) => {
    const paths = pathsFor(one, other);
    const replies = await Promise.all(paths.map(one.try.get));
    return paths.filter((_, at) => JSON.stringify(replies[at]).includes(other.id));
  };
  for (const [one, other] of sides)
    expect(await sightings(one, other)).toEqual(pathsFor(one, other));

  const sockets = [await listen(first, [shared.id]), await listen(second, [shared.id])];
  await first.put(`/users/${second.id}/block`);
  for (const [at, [one, other]] of sides.entries()) {
    await sockets[at].next("resync");
    expect(await sightings(one, other)).toEqual([]);
    expect((await one.try.put(`/users/${other.id}/follow`)).status).toBe(404);
    await expect(comment(one, posts.get(other))).rejects.toThrow("not_found");
    await expect(voteFor(one, posts.get(other).poll, 1)).rejects.toThrow("not_found");

    const [unheard, heard] = [await comment(other, shared), await comment(host, shared)];
    await sockets[at].next("comment", ({ commentId }) => commentId === heard.id);
    expect(JSON.stringify(sockets[at].events)).not.toContain(unheard.id);
  }
});

test("only the blocker lists or lifts a block, and follows do not come back", async () => {
  const [first, second] = [await join(), await join()];
  await second.put(`/users/${first.id}/follow`);
  await first.put(`/users/${second.id}/block`);
  await second.delete(`/users/${first.id}/block`);
  expect(await first.all("/me/blocked")).toMatchObject([{ id: second.id }]);
  expect(await second.all("/me/blocked")).toEqual([]);
  await first.delete(`/users/${second.id}/block`);
  expect((await second.get(`/users/${first.id}`)).isFollowing).toBe(false);
});

test("blocking tells nothing of someone who is out of sight, and counts leave them out", async () => {
  const [person, blocker, hidden, blocked] = await Promise.all([join(), join(), join(), join()]);
  const moderator = await community.join("moderator");
  await hidden.put(`/users/${person.id}/follow`);
  await blocker.put(`/users/${person.id}/block`);
  for (const _ of ["once", "again"]) await person.put(`/users/${blocked.id}/block`);
  for (const each of [hidden, blocked]) await moderate(moderator, "hide", each, "user");

  for (const { id } of [blocker, hidden])
    expect((await person.try.put(`/users/${id}/block`)).status).toBe(404);
  expect(await person.all("/me/blocked")).toEqual([]);
  expect((await person.get("/me")).followerCount).toBe(0);
});

test("people can delete what they posted, also once it is out of their sight", async () => {
  const [owner, author, reader] = await Promise.all([join(), join(), join()]);
  const dilemma = await publish(owner);
  const { id } = await comment(author, dilemma);
  await owner.put(`/users/${author.id}/block`);
  expect((await owner.try.delete(`/comments/${id}`)).status).toBe(404);
  await author.delete(`/comments/${id}`);
  expect(await reader.all(`/dilemmas/${dilemma.id}/comments`)).toEqual([]);

  const moderator = await community.join("moderator");
  await moderate(moderator, "hide", dilemma, "dilemma");
  expect((await reader.try.delete(`/dilemmas/${dilemma.id}`)).status).toBe(404);
  await owner.delete(`/dilemmas/${dilemma.id}`);
  expect((await moderator.try.get(`/dilemmas/${dilemma.id}`)).status).toBe(404);
});

test("a removed follower hears no more of a followers-only dilemma", async () => {
  const [owner, follower] = await Promise.all([join(), join()]);
  await follower.put(`/users/${owner.id}/follow`);
  const dilemma = await publish(owner, { visibility: "followers" });
  const advice = await comment(follower, dilemma);
  await owner.delete(`/me/followers/${follower.id}`);
  await comment(owner, dilemma, "Thanks.", { parentId: advice.id });
  await mark(owner, advice);
  expect(await follower.all("/notifications")).toEqual([]);
});
