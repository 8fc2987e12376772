import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { comment, DILEMMA, publish } from "#test/dilemmas";
import { hire } from "#test/hiring";
import { listen } from "#test/live";
import { download, upload } from "#test/media";
import { deliver } from "#test/requests";

const community = sharedCommunity();

const report = (person, targetType, { id }) =>
  person.try.post("/reports", { targetType, targetId: id, reason: "spam" });
const decide = async (action, targetType, { id }) =>
  (await community.join("moderator")).post("/moderation/decisions", {
    targetType,
    targetId: id,
    action,
  });
const casesOn = async ({ id }, list = "queue") =>
  (await (await community.join("moderator")).all(`/moderation/${list}`)).filter(
    (item) => item.targetId === id,
  );

const commented = async () => {
  const [owner, author, ...reporters] = await Promise.all(
    Array.from({ length: 5 }, () => community.join()),
  );
  const dilemma = await publish(owner);
  const remark = await comment(author, dilemma, "Buy my rugs");
  const isShownTo = async (person) =>
    (await person.all(`/dilemmas/${dilemma.id}/comments`)).length > 0;
  return { owner, author, reporters, dilemma, remark, isShownTo };
};

test("check 11: three people's reports hide a comment from all but moderators", async () => {
  const { owner, author, reporters, remark, isShownTo } = await commented();
  const [first, second, third] = reporters;
  for (const person of [first, first, first, second]) await report(person, "comment", remark);
  expect((await report(author, "comment", remark)).code).toBe("not_yourself");
  expect(await isShownTo(owner)).toBe(true);

  await report(third, "comment", remark);
  for (const person of [owner, author, first]) expect(await isShownTo(person)).toBe(false);
  expect(await owner.all("/notifications")).toEqual([]);
  expect(await isShownTo(await community.join("moderator"))).toBe(true);
  expect(await casesOn(remark)).toMatchObject([
    { reportCount: 3, content: { handle: author.handle, text: "Buy my rugs", isHidden: true } },
  ]);
});

test.each(["restore", "dismiss"])("after %s, the same reports hide it no more", async (action) => {
  const { owner, reporters, remark, isShownTo } = await commented();
  for (const person of reporters) await report(person, "comment", remark);
  await decide(action, "comment", remark);
  for (const person of reporters) await report(person, "comment", remark);
  expect(await isShownTo(owner)).toBe(true);
  expect(await casesOn(remark)).toEqual([]);
  expect(await casesOn(remark, "decisions")).toMatchObject([{ action, moderator: "moderator" }]);
});

test("a moderator's hiding outlasts a dismissal, and leaves the requester's copy", async () => {
  const { owner, designer, dilemma, request, path } = await hire(community);
  await deliver(designer, request);
  const [pinned] = await owner.all(`/dilemmas/${dilemma.id}/comments`);
  for (const action of ["hide", "dismiss"]) await decide(action, "comment", pinned);
  expect(await owner.all(`/dilemmas/${dilemma.id}/comments`)).toEqual([]);
  expect((await owner.get(path)).feedback.body).toBe(pinned.body);
});

test("staff can open a followers-only dilemma once someone who sees it reports it", async () => {
  const [owner, follower] = [await community.join(), await community.join()];
  const moderator = await community.join("moderator");
  const dilemma = await publish(owner, { visibility: "followers" });
  expect((await report(follower, "dilemma", dilemma)).status).toBe(404);
  expect((await moderator.try.get(`/dilemmas/${dilemma.id}`)).status).toBe(404);
  await follower.put(`/users/${owner.id}/follow`);
  await report(follower, "dilemma", dilemma);
  expect((await moderator.get(`/dilemmas/${dilemma.id}`)).title).toBe(dilemma.title);
});

test("a hidden person can't sign in or be seen until restored", async () => {
  const [person, other] = [await community.join(), await community.join()];
  const paths = [`/users/${person.id}`, `/dilemmas/${(await publish(person)).id}`];
  await decide("hide", "user", person);
  expect((await person.try.get("/me")).status).toBe(401);
  await expect(community.join(person.handle)).rejects.toThrow("account_hidden");
  for (const path of paths) expect((await other.try.get(path)).status).toBe(404);

  await decide("restore", "user", person);
  expect((await community.join(person.handle)).id).toBe(person.id);
  for (const path of paths) expect((await other.try.get(path)).status).toBe(200);
});

test.each(["comment", "dilemma"])(
  "a hidden %s's author is told once, until it is restored",
  async (kind) => {
    const { owner, author, dilemma, remark } = await commented();
    const [person, target] = kind === "comment" ? [author, remark] : [owner, dilemma];
    const told = async () =>
      (await person.all("/notifications")).filter(({ type }) => type === `${kind}_hidden`);
    for (const action of ["hide", "hide", "dismiss"]) await decide(action, kind, target);
    const notices = await told();
    expect(notices).toMatchObject([{ targetId: target.id, title: dilemma.title, actor: null }]);

    const live = await listen(person);
    await decide("restore", kind, target);
    expect(await told()).toEqual([]);
    await live.next("notification", ({ notificationId }) => notificationId === notices[0].id);
    await decide("hide", kind, target);
    expect(await told()).toMatchObject([{ read: false }]);
  },
);

test("a case on paid feedback holds its photos and annotations, also once hidden", async () => {
  const { owner, designer, dilemma, request } = await hire(community);
  const annotations = [{ type: "pin", x: 0.5, y: 0.5, note: "What a dump" }];
  const images = [{ mediaId: (await upload(designer)).id, annotations }];
  await deliver(designer, request, { images });
  const [pinned] = await owner.all(`/dilemmas/${dilemma.id}/comments`);
  await report(owner, "comment", pinned);
  expect(await casesOn(pinned)).toMatchObject([{ content: { images } }]);
  await decide("hide", "comment", pinned);
  const [{ content }] = await casesOn(pinned, "decisions");
  expect((await download(community, content.images[0].media.url)).status).toBe(200);
});

test("staff see a person's public conduct and record, also once they are hidden", async () => {
  const { owner, author, dilemma, remark } = await commented();
  const moderator = await community.join("moderator");
  await author.patch("/me", { avatarMediaId: (await upload(author)).id });
  const open = await publish(author, { media: [{ id: (await upload(author)).id }] });
  await author.post("/dilemmas", DILEMMA);
  await comment(author, await publish(author, { visibility: "followers" }));
  await author.delete(`/comments/${(await comment(author, dilemma)).id}`);
  await decide("dismiss", "user", owner);
  await decide("hide", "comment", remark);
  const conduct = () => moderator.get(`/moderation/users/${author.id}`);
  expect((await download(community, (await conduct()).dilemmas[0].cover.url)).status).toBe(200);

  await decide("hide", "user", author);
  const { avatar, ...lists } = await conduct();
  expect(lists).toMatchObject({
    dilemmas: [{ id: open.id, title: open.title }],
    comments: [{ body: "Buy my rugs", isHidden: true }],
    decisions: [{ targetId: author.id }, { targetId: remark.id }],
  });
  expect((await download(community, avatar.url)).status).toBe(200);
});
