import { LIVE_SIGNED_OUT } from "@dfc/rules/live";
import { DAY_MS } from "@dfc/rules/time";
import { OAuth2Server } from "oauth2-mock-server";
import { afterAll, expect, test } from "vitest";
import { createCaller } from "#test/caller";
import { sharedCommunity } from "#test/community";
import { listen } from "#test/live";

const provider = new OAuth2Server();
await provider.issuer.keys.generate("RS256");
await provider.start(0, "127.0.0.1");
afterAll(() => provider.stop());

const community = sharedCommunity({
  OIDC_ISSUER: provider.issuer.url,
  OIDC_CLIENT_ID: "app",
  MODERATOR_SUBJECTS: "chief",
});

const idToken = async (claims = {}, issuer = provider.issuer) => {
  const { nonce } = await community.anonymous.post("/auth/nonce");
  return issuer.buildToken({
    scopesOrTransform: (_header, payload) =>
      Object.assign(
        payload,
        { sub: "someone", aud: "app", iss: provider.issuer.url, nonce },
        claims,
      ),
  });
};
const signIn = (credential) => community.anonymous.try.post("/auth/signin", { credential });

test("an ID token signs in once, and its holder is new until they choose a handle", async () => {
  const credential = await idToken();
  const { body } = await signIn(credential);
  expect(body).toMatchObject({ isNew: true, user: { isStaff: false } });
  expect((await signIn(credential)).code).toBe("invalid_credential");
  await createCaller(community.url, body.token).patch("/me", { handle: "someone" });
  expect((await signIn(await idToken())).body).toMatchObject({
    isNew: false,
    user: { id: body.user.id },
  });
  expect((await signIn(await idToken({ sub: "chief" }))).body.user.isStaff).toBe(true);
});

test.each([
  ["another issuer", { iss: "https://elsewhere.example" }],
  ["another audience", { aud: "other" }],
  ["a past expiry", { exp: 1 }],
  ["no expiry", { exp: undefined }],
  ["a nonce that we never gave", { nonce: "made-up" }],
  ["no nonce", { nonce: undefined }],
])("a token with %s is refused", async (_name, claims) => {
  expect(await signIn(await idToken(claims))).toMatchObject({
    status: 401,
    code: "invalid_credential",
  });
});

test("a token signed with another key is refused", async () => {
  const other = new OAuth2Server();
  other.issuer.url = provider.issuer.url;
  await other.issuer.keys.generate("RS256", { kid: provider.issuer.keys.get().kid });
  expect((await signIn(await idToken({}, other.issuer))).code).toBe("invalid_credential");
});

test("signing out ends that sign-in and its socket, and no other", async () => {
  const [phone, tablet] = [
    await community.join("two_devices"),
    await community.join("two_devices"),
  ];
  const [phoneLive, tabletLive] = [await listen(phone), await listen(tablet)];
  await phone.post("/auth/signout");
  expect(await phoneLive.closed).toBe(LIVE_SIGNED_OUT);
  expect((await phone.try.get("/me")).status).toBe(401);
  expect(await (await listen(phone)).closed).toBe(LIVE_SIGNED_OUT);
  await (await community.join()).put(`/users/${tablet.id}/follow`);
  expect(await tabletLive.next("notification")).toBeDefined();
});

test("a token is stored hashed, and lasts 90 days from its last use", async () => {
  const person = await community.join();
  expect(JSON.stringify(await community.sql("select * from sessions"))).not.toContain(person.token);
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [90, 401],
  ]) {
    await community.advance(days * DAY_MS);
    expect((await person.try.get("/me")).status).toBe(status);
  }
});
