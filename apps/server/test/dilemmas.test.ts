import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { comment, DILEMMA, POLL, publish, voteFor } from "#test/dilemmas";
import { upload } from "#test/media";

const community = sharedCommunity();

describe("bad input is refused with its cause", () => {
  test.each([
    [{ title: " Sofa  " }, { title: "Use at least 5 characters." }],
    [
      { title: "Which\u0000 sofa?" },
      { title: "This holds a character that can’t be stored, such as NUL." },
    ],
    [{ styles: [] }, { styles: "Choose at least 1." }],
    [{ styles: ["japandi", "japandi"] }, { styles: "Each can be chosen only once." }],
    [{ roomType: "garden" }, { roomType: "This room doesn’t belong to the chosen space." }],
    [{ poll: { ...POLL, durationDays: 8 } }, { "poll.durationDays": "Must be at most 7." }],
  ])("%j", async (change, fields) => {
    const reply = await (await community.join()).try.post("/dilemmas", { ...DILEMMA, ...change });
    expect(reply).toMatchObject({ status: 400, fields });
  });

  test("broken JSON, a taken handle, and someone else's media", async () => {
    const [first, second] = [await community.join("first"), await community.join()];
    expect(await first.try.post("/dilemmas", '{"title":')).toMatchObject({
      status: 400,
      code: "invalid_json",
    });
    expect(await second.try.patch("/me", { handle: " @First" })).toMatchObject({
      status: 409,
      fields: { handle: "That handle is taken." },
    });
    const id = randomUUID();
    const reply = await second.try.post("/dilemmas", {
      ...DILEMMA,
      id,
      media: [{ id: (await upload(first)).id }],
    });
    expect(reply).toMatchObject({
      code: "media_not_found",
      fields: { "media.0.id": expect.any(String) },
    });
    expect((await second.try.get(`/dilemmas/${id}`)).status).toBe(404);
  });
});

test("a retry after a lost reply makes one dilemma, one comment and one update", async () => {
  const [owner, member] = [await community.join(), await community.join()];
  const fields = { id: randomUUID(), poll: POLL, media: [{ id: (await upload(owner)).id }] };
  const [dilemma, again] = await Promise.all([publish(owner, fields), publish(owner, fields)]);
  expect(await publish(owner, fields)).toEqual(again);
  expect(await owner.all(`/users/${owner.id}/dilemmas`)).toHaveLength(1);
  expect((await owner.try.post("/dilemmas", { ...DILEMMA, id: fields.id })).code).toBe("id_taken");
  expect((await member.try.post("/dilemmas", { ...DILEMMA, id: fields.id })).code).toBe("id_taken");

  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => comment(member, dilemma, "Go green.", { id })));
  await expect(comment(member, dilemma, "Go blue.", { id })).rejects.toThrow("id_taken");
  await Promise.all(
    [1, 2, 3].map(() => owner.post(`/dilemmas/${dilemma.id}/updates`, { id, body: "Painted." })),
  );
  expect(await owner.get(`/dilemmas/${dilemma.id}`)).toMatchObject({
    commentCount: 1,
    updates: [{ body: "Painted." }],
  });
  expect(await owner.all("/notifications")).toHaveLength(1);
});

test("media keeps its composed order, whichever upload came first, also after an edit", async () => {
  const owner = await community.join();
  const [b, c, a] = [await upload(owner), await upload(owner), await upload(owner)];
  const order = (dilemma) => dilemma.media.map((item) => item.id);
  const dilemma = await publish(owner, { media: [a, b, c] });
  expect(order(await owner.patch(`/dilemmas/${dilemma.id}`, { title: "A new title" }))).toEqual([
    a.id,
    b.id,
    c.id,
  ]);
  expect(order(await owner.patch(`/dilemmas/${dilemma.id}`, { media: [c, a] }))).toEqual([
    c.id,
    a.id,
  ]);
  expect((await owner.all(`/users/${owner.id}/dilemmas`))[0].cover.id).toBe(c.id);
});

test("status moves a step at a time, and those who took part hear of it once", async () => {
  const [owner, voter] = [await community.join(), await community.join()];
  const dilemma = await publish(owner, { poll: POLL });
  const path = `/dilemmas/${dilemma.id}`;
  await comment(owner, dilemma);
  expect((await owner.get(path)).stage).toBe("open");
  await voteFor(voter, dilemma.poll, 0);
  expect((await owner.get(path)).stage).toBe("feedback");

  expect((await owner.try.put(`${path}/status`, { status: "done" })).code).toBe("status_step");
  expect((await voter.try.put(`${path}/status`, { status: "in_progress" })).code).toBe("not_owner");
  for (const status of ["in_progress", "done", "in_progress", "done"])
    expect((await owner.put(`${path}/status`, { status })).stage).toBe(status);
  expect((await voter.all("/notifications")).map((item) => item.detail)).toEqual([
    "done",
    "in_progress",
  ]);

  const after = await upload(owner);
  await expect(owner.post(`${path}/updates`, { body: " " })).rejects.toThrow("Write a few words");
  await owner.post(`${path}/updates`, { media: [after] });
  expect((await voter.get(path)).after.id).toBe(after.id);
  const { items } = await voter.get(`/users/${owner.id}/dilemmas`);
  expect(items[0].cover.id).toBe(after.id);
});

test("replies follow their thread across pages, one level deep", async () => {
  const [owner, member] = [await community.join(), await community.join()];
  const dilemma = await publish(owner);
  const roots = [];
  for (let count = 0; count < 25; count++) roots.push((await comment(member, dilemma)).id);
  const reply = await comment(owner, dilemma, "Thanks.", { parentId: roots[19] });
  const answer = await comment(member, dilemma, "Welcome.", { parentId: reply.id });
  expect(answer.parentId).toBe(roots[19]);
  expect((await owner.try.delete(`/comments/${roots[0]}`)).code).toBe("not_owner");
  await member.delete(`/comments/${roots[24]}`);

  const listed = await owner.all(`/dilemmas/${dilemma.id}/comments`);
  expect(listed.map((item) => item.id)).toEqual([
    ...roots.slice(0, 20),
    reply.id,
    answer.id,
    ...roots.slice(20, 24),
  ]);
  expect((await owner.get(`/dilemmas/${dilemma.id}`)).commentCount).toBe(26);
});

test("a pin must be on one of the dilemma's photos", async () => {
  const owner = await community.join();
  const [photo, stray] = [await upload(owner), await upload(owner)];
  const dilemma = await publish(owner, { media: [photo] });
  const pinned = (mediaId, x) => comment(owner, dilemma, "Here.", { pin: { mediaId, x, y: 0.5 } });
  expect((await pinned(photo.id, 1)).pin).toEqual({ mediaId: photo.id, x: 1, y: 0.5 });
  await expect(pinned(stray.id, 0.5)).rejects.toThrow("pin_not_on_photo");
  await expect(pinned(photo.id, 1.1)).rejects.toThrow("pin.x");
});

test("everything is still there after a restart", async () => {
  const [owner, member] = [await community.join(), await community.join()];
  const dilemma = await publish(owner, { poll: POLL, media: [await upload(owner)] });
  await voteFor(member, dilemma.poll, 1);
  await comment(member, dilemma);
  const before = await member.get(`/dilemmas/${dilemma.id}`);
  await community.restart();
  expect(await member.get(`/dilemmas/${dilemma.id}`)).toEqual(before);
  expect((await fetch(community.url() + before.media[0].url)).status).toBe(200);
});

test("an edit keeps the captions and the lines of the brief that it leaves out", async () => {
  const owner = await community.join();
  const [first, second] = [await upload(owner), await upload(owner)];
  const { id } = await publish(owner, {
    brief: { budget: "500", mustKeep: "The piano" },
    media: [first, second].map((item) => ({ id: item.id, caption: "North wall" })),
  });
  const media = [{ id: second.id }, { id: first.id, caption: "" }];
  expect(await owner.patch(`/dilemmas/${id}`, { brief: { budget: "" }, media })).toMatchObject({
    brief: { budget: "", mustKeep: "The piano" },
    media: [{ caption: "North wall" }, { caption: "" }],
  });
});
