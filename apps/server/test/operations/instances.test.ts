import { DAY_MS, SECOND_MS } from "@dfc/rules/time";
import { describe, expect, test } from "vitest";
import { createCaller } from "#test/caller";
import { comment, POLL, publish, voteFor } from "#test/dilemmas";
import { listen } from "#test/live";
import { download, putBytes, upload } from "#test/media";
import { POSTGRES_URL } from "#test/postgres";
import { becomeDesigner, pay } from "#test/requests";
import { quarters } from "#test/samples";
import { S3_SETTINGS } from "../media/s3";
import { deploy, scratchSettings } from "./deployment";

/** Started at the same moment on an empty database. With no bucket, they share a media folder. */
const deployTwo = async () => {
  const env = await scratchSettings({ isMigrated: false });
  const own = (name) => S3_SETTINGS && { ...S3_SETTINGS, DATA_DIR: `${env.DATA_DIR}/${name}` };
  return Promise.all(["a", "b"].map((name) => deploy({ ...env, ...own(name) })));
};

const through = (server, person) => ({ ...createCaller(server.url, person.token), id: person.id });

describe.runIf(POSTGRES_URL)("two instances", () => {
  test("serve each other's uploads and signed addresses", async () => {
    const [a, b] = await deployTwo();
    const owner = await a.join();
    const photo = await upload(owner);
    const [fromA, fromB] = [await download(a, photo.url), await download(b, photo.url)];
    expect(fromB.status).toBe(200);
    expect(fromB.bytes).toEqual(fromA.bytes);

    const bytes = await quarters().png().toBuffer();
    const { uploadUrl } = await owner.post("/media", { kind: "photo", byteSize: bytes.length });
    const { body } = await putBytes(createCaller(b.url), uploadUrl, bytes);
    expect((await download(a, body.url)).status).toBe(200);
  });

  test("share live events, new dilemmas and sign-outs", async () => {
    const [a, b] = await deployTwo();
    const [owner, voter] = [await a.join(), await b.join()];
    await voter.patch("/me", { styles: ["japandi"] });
    expect(await voter.all("/feed/for-you")).toEqual([]);
    const dilemma = await publish(owner, { poll: POLL });
    expect(await voter.all("/feed/for-you")).toMatchObject([{ id: dilemma.id }]);

    const live = await listen(owner);
    await voteFor(voter, dilemma.poll, 0);
    const { id } = await comment(voter, dilemma);
    expect((await live.next("vote")).counts[dilemma.poll.options[0].id]).toBe(1);
    expect((await live.next("comment")).commentId).toBe(id);

    await through(b, owner).post("/auth/signout");
    await live.closed;
    expect((await owner.try.get("/me")).status).toBe(401);
  });

  test("sweeping at the same moment end each lapsed request once", async () => {
    const servers = await deployTwo();
    const [owner, designer] = [
      await servers[0].join(),
      await becomeDesigner(await servers[1].join()),
    ];
    for (let count = 0; count < 8; count++) await pay(owner, designer, await publish(owner));

    const advanceSeconds = (10 * DAY_MS) / SECOND_MS;
    await Promise.all(
      servers.map(({ url }) => createCaller(url).post("/sandbox/clock", { advanceSeconds })),
    );

    const told = (await owner.all("/notifications")).map(
      ({ targetId, type }) => `${targetId} ${type}`,
    );
    expect(new Set(told).size).toBe(8);
    expect(told).toHaveLength(8);
    expect(await owner.all("/requests")).toMatchObject(Array(8).fill({ status: "expired" }));
    for (const server of servers) expect(server.output()).not.toContain('"level":50');
  });
});
