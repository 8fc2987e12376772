import { DAY_MS } from "@dfc/rules/time";
import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { comment, POLL, publish, voteFor } from "#test/dilemmas";
import { hire, ledgerOf } from "#test/hiring";
import { storedFiles, upload } from "#test/media";
import { deliver } from "#test/requests";

const community = sharedCommunity();

const hasFilesOf = async ({ id }) =>
  (await storedFiles(community)).some((file) => file.includes(id));

const tablesHolding = async (word) => {
  const holding = [];
  for (const { tablename } of await community.sql(
    "select * from pg_tables where schemaname = 'public'",
  )) {
    const rows = await community.sql(
      `select 1 from "${tablename}" item where item::text ilike $1`,
      [`%${word}%`],
    );
    if (rows.length > 0) holding.push(tablename);
  }
  return holding;
};

test("deleting an account leaves none of its words or files, and keeps the ledger", async () => {
  const word = "leaver";
  const hired = await hire(community, { title: word }, { note: word });
  const { owner, designer, dilemma, request, path } = hired;
  const [photo, sketch] = [await upload(owner), await upload(designer)];
  await owner.patch("/me", { handle: word, bio: word });
  await owner.put("/me/designer", { payoutContact: word });
  await owner.patch(`/dilemmas/${dilemma.id}`, { media: [{ id: photo.id, caption: word }] });
  await owner.post(`${path}/messages`, { body: word });
  await deliver(designer, request, { images: [{ mediaId: photo.id }, { mediaId: sketch.id }] });
  await owner.put(`${path}/rating`, { rating: 5, review: word });
  const other = await publish(designer, { poll: POLL });
  await voteFor(owner, other.poll, 0);
  await comment(owner, other, word);
  await owner.put(`/users/${designer.id}/follow`);
  const { points } = await designer.get(`/users/${designer.id}/reputation`);
  expect(await tablesHolding(word)).toContain("orders");

  await owner.delete("/me");
  expect(await tablesHolding(word)).toEqual([]);
  expect([await hasFilesOf(photo), await hasFilesOf(sketch)]).toEqual([false, false]);
  expect((await owner.try.get("/me")).status).toBe(401);
  expect((await community.join(owner.handle)).id).not.toBe(owner.id);
  expect(await designer.get(`/dilemmas/${other.id}`)).toMatchObject({
    commentCount: 0,
    poll: { options: [{ voteCount: 0 }, { voteCount: 0 }] },
  });
  expect((await designer.get("/me")).followerCount).toBe(0);
  expect((await designer.get(`/users/${designer.id}/reputation`)).points).toBe(points);
  expect(await ledgerOf(designer)).toMatchObject([{ state: "pending", designerShareMinor: 699 }]);
});

test("a deleted dilemma is gone at once, and purged with its files after 30 days", async () => {
  const [owner, reader] = [await community.join(), await community.join()];
  const photo = await upload(owner);
  const dilemma = await publish(owner, { title: "Purgeable", media: [{ id: photo.id }] });
  await comment(reader, dilemma, "Purgeable");
  const regretted = await comment(reader, await publish(reader), "Purgeable");
  await reader.delete(`/comments/${regretted.id}`);
  await owner.delete(`/dilemmas/${dilemma.id}`);

  const [notice] = await owner.all("/notifications");
  expect(notice.title).toBeNull();
  expect((await owner.try.get(`/dilemmas/${notice.targetId}`)).body.error.message).toBe(
    "This is no longer available.",
  );
  await community.advance(29 * DAY_MS);
  expect([(await tablesHolding("Purgeable")).sort(), await hasFilesOf(photo)]).toEqual([
    ["comments", "dilemmas"],
    true,
  ]);
  await community.advance(DAY_MS);
  expect([await tablesHolding("Purgeable"), await hasFilesOf(photo)]).toEqual([[], false]);
});
