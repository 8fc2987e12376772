import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";

const community = sharedCommunity();

/** Media bytes are guarded by signed addresses, and Apple's notices by Apple's signature. */
const PUBLIC = [
  "get /catalog",
  "get /config",
  "get /health",
  "get /media/{key}",
  "post /auth/nonce",
  "post /auth/signin",
  "post /sandbox/clock",
  "post /stores/app-store/notices",
];

/** The routes whose path has this start, and which do not answer the caller with this refusal. */
const routesPast = async (code, caller, start = "/") => {
  const { paths } = await community.anonymous.get("/openapi.json");
  const routes = Object.keys(paths).filter((path) => path.startsWith(start));
  expect(routes).not.toEqual([]);
  const past = [];
  for (const path of routes) {
    for (const method of Object.keys(paths[path])) {
      const reply = await caller.try[method](path.replace(/{\w+}/g, randomUUID()));
      if (reply.code !== code) past.push(`${method} ${path}`);
    }
  }
  return past.sort();
};

test("no route answers without a token, but for the public few", async () => {
  expect(await routesPast("signed_out", community.anonymous)).toEqual(PUBLIC);
});

test("no route of the console answers a member", async () => {
  expect(await routesPast("staff_only", await community.join(), "/moderation")).toEqual([]);
});
