import { HOUR_MS } from "@dfc/rules/time";
import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { DILEMMA, POLL, publish, voteFor } from "#test/dilemmas";
import { listen } from "#test/live";
import { upload } from "#test/media";

const community = sharedCommunity();
const counts = (poll) => poll.options.map((option) => option.voteCount);
const setUp = async (poll = POLL) => {
  const [owner, voter] = [await community.join(), await community.join()];
  const dilemma = await publish(owner, { poll });
  return { owner, voter, dilemma, poll: dilemma.poll, path: `/dilemmas/${dilemma.id}` };
};

test("a changed vote moves, and a repeated one counts once", async () => {
  const { voter, poll } = await setUp();
  expect(counts(await voteFor(voter, poll, 0))).toEqual([1, 0]);
  await voteFor(voter, poll, 1);
  const after = await voteFor(voter, poll, 1);
  expect(after).toMatchObject({ voteCount: 1, myOptionId: poll.options[1].id });
  expect(counts(after)).toEqual([0, 1]);
});

test("the owner and a watcher get counts live, and the owner one nameless notification", async () => {
  const { owner, voter, dilemma, poll } = await setUp();
  const [ownerLive, watcherLive] = [await listen(owner), await listen(voter, [dilemma.id])];
  await voteFor(voter, poll, 1);
  await voteFor(await community.join(), poll, 1);
  for (const live of [ownerLive, watcherLive]) {
    const event = await live.next("vote", ({ counts }) => counts[poll.options[1].id] === 2);
    expect(event.pollId).toBe(poll.id);
  }
  expect(await owner.all("/notifications")).toMatchObject([
    { type: "vote", count: 2, actor: null, title: DILEMMA.title },
  ]);
});

test("an option of another poll is refused", async () => {
  const [{ voter, poll }, other] = [await setUp(), await setUp()];
  const reply = await voter.try.put(`/polls/${poll.id}/vote`, {
    optionId: other.poll.options[0].id,
  });
  expect(reply.code).toBe("option_not_found");
});

test("an edit keeps votes, and can't change an option once there is one", async () => {
  const { owner, voter, path } = await setUp();
  const renamed = { ...POLL, options: [{ label: "Wool" }, { label: "Velvet" }] };
  const { poll } = await owner.patch(path, { poll: renamed });
  await voteFor(voter, poll, 0);
  const edited = await owner.patch(path, { title: "A better title", poll: renamed });
  expect(counts(edited.poll)).toEqual([1, 0]);
  expect(edited.editedAt).not.toBeNull();
  expect((await owner.try.patch(path, { title: "Lost title", poll: POLL })).code).toBe(
    "poll_locked",
  );
  expect((await owner.try.patch(path, { poll: null })).code).toBe("poll_locked");
  expect((await owner.get(path)).title).toBe("A better title");
});

test("a one-day poll edited at hour 23 still closes at hour 24", async () => {
  const { owner, voter, poll, path } = await setUp();
  await community.advance(23 * HOUR_MS);
  const edited = await owner.patch(path, {
    poll: { ...POLL, question: "Which?", durationDays: 7 },
  });
  expect(edited.poll.closesAt).toBe(poll.closesAt);
  await voteFor(voter, edited.poll, 0);
  await community.advance(HOUR_MS);
  await expect(voteFor(voter, edited.poll, 1)).rejects.toThrow("poll_closed");
  const closed = (await voter.get(path)).poll;
  expect(closed.isClosed).toBe(true);
  expect(closed.options.map((option) => option.percent)).toEqual([100, 0]);
});

test("the clock starts at publish, and only the owner closes early", async () => {
  const [owner, other] = [await community.join(), await community.join()];
  const draft = await owner.post("/dilemmas", { ...DILEMMA, poll: POLL });
  await expect(voteFor(owner, draft.poll, 0)).rejects.toThrow("not_published");
  await community.advance(30 * HOUR_MS);
  const { poll } = await owner.post(`/dilemmas/${draft.id}/publish`);
  expect(poll.isClosed).toBe(false);
  expect((await other.try.post(`/polls/${poll.id}/close`)).code).toBe("not_owner");
  expect((await owner.post(`/polls/${poll.id}/close`)).isClosed).toBe(true);
});

test("an option holds 60 emoji and not 61", async () => {
  const owner = await community.join();
  const withEmoji = (count) => ({
    ...DILEMMA,
    poll: { ...POLL, options: [{ label: "🛋".repeat(count) }, { label: "B" }] },
  });
  expect((await owner.try.post("/dilemmas", withEmoji(60))).status).toBe(200);
  expect((await owner.try.post("/dilemmas", withEmoji(61))).fields).toEqual({
    "poll.options.0.label": "Use at most 60 characters.",
  });
});

test("a card with no cover has its poll's options, signed unless it is public", async () => {
  const owner = await community.join();
  const withPicture = async () => ({
    ...POLL,
    options: [{ label: "Linen", mediaId: (await upload(owner)).id }, POLL.options[1]],
  });
  await publish(owner, { poll: await withPicture(), media: [{ id: (await upload(owner)).id }] });
  await community.advance(1000);
  await publish(owner, { poll: await withPicture(), visibility: "followers" });

  const [bare, covered] = await owner.all(`/users/${owner.id}/dilemmas`);
  expect(covered.poll.options).toEqual([]);
  expect(bare.poll.options).toMatchObject([
    { label: "Linen", media: { url: expect.stringContaining("signature=") } },
    { label: "Velvet", media: null },
  ]);
});
