import { DAY_MS } from "@dfc/rules/time";
import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { hire } from "#test/hiring";

const community = sharedCommunity();

const BOTH = ["requester", "designer"];

test.each([
  ["cancelled", ["designer"], ({ owner, path }) => owner.post(`${path}/cancel`)],
  ["unavailable", BOTH, ({ owner, designer }) => owner.put(`/users/${designer.id}/block`)],
  ["expired", BOTH, () => community.advance(2 * DAY_MS)],
  [
    "overdue",
    BOTH,
    ({ designer, path }) =>
      designer.post(`${path}/accept`).then(() => community.advance(3 * DAY_MS)),
  ],
])(
  "the notice of a request that is %s gives the reason, and each reader's role",
  async (reason, roles, end) => {
    const hired = await hire(community);
    await end(hired);
    const notices = [
      ...(await hired.owner.all("/notifications")),
      ...(await hired.designer.all("/notifications")),
    ];
    expect(notices.filter(({ detail }) => detail === reason).map(({ role }) => role)).toEqual(
      roles,
    );
  },
);

test("reading one request's notices leaves the others unread", async () => {
  const { owner, designer, request, path } = await hire(community);
  await owner.post(`${path}/messages`, { body: "The light is from the north." });
  await owner.put(`/users/${designer.id}/follow`);
  expect(await designer.post("/notifications/read", { targetId: request.id })).toEqual({
    count: 1,
  });
  const unread = (await designer.all("/notifications")).filter(({ read }) => !read);
  expect(unread).toMatchObject([{ type: "follow" }]);
});
