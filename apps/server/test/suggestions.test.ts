import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { publish } from "#test/dilemmas";

const community = sharedCommunity();

test("suggests public posters once each, in the viewer's styles first, and nobody followed or blocked", async () => {
  const viewer = await community.join("viewer", { styles: ["coastal"] });
  const poster = async (name, ...posts) => {
    const person = await community.join(name);
    for (const fields of posts) await publish(person, fields);
    await community.advance(1000);
    return person;
  };
  await poster("kindred", { styles: ["coastal"] }, {});
  await poster("earlier", {});
  await poster("later", {}, {});
  await poster("private", { visibility: "followers" });
  await poster("silent");
  await poster("viewer", {});
  await viewer.put(`/users/${(await poster("followed", {})).id}/follow`);
  await (await poster("blocker", {})).put(`/users/${viewer.id}/block`);

  expect(await viewer.all("/search/suggested-people")).toMatchObject([
    { handle: "kindred", styles: ["coastal"] },
    { handle: "later", styles: ["japandi"] },
    { handle: "earlier" },
  ]);
});
