import { once } from "node:events";
import { get } from "node:http";
import { OAuth2Server } from "oauth2-mock-server";
import { describe, expect, onTestFinished, test } from "vitest";
import { createCaller } from "#test/caller";
import { sharedCommunity } from "#test/community";
import { runCommand } from "#test/server-process";
import { deploy, scratchSettings } from "./deployment";

const productionSettings = async () => {
  const provider = new OAuth2Server();
  await provider.issuer.keys.generate("RS256");
  await provider.start(0, "127.0.0.1");
  onTestFinished(() => provider.stop());
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
  const env = {
    MODE: "production",
    LISTEN_ADDRESS: "127.0.0.1",
    PUBLIC_URL: "https://feedback.example",
    OIDC_ISSUER: provider.issuer.url,
    OIDC_CLIENT_ID: "app",
  };
  return { env, provider };
};

describe("production mode", () => {
  test("names every setting that is missing or wrong", async () => {
    const env = {
      MODE: "production",
      PORT: "eighty",
      S3_BUCKET: "media",
      TRUSTED_PROXIES: "nginx",
    };
    const { status, output } = await runCommand({ env });
    expect(status).toBe(1);
    expect(
      output
        .match(/^ {2}\w+/gm)
        .map((name) => name.trim())
        .sort(),
    ).toEqual([
      "OIDC_CLIENT_ID",
      "OIDC_ISSUER",
      "PORT",
      "PUBLIC_URL",
      "S3_ACCESS_KEY_ID",
      "S3_SECRET_ACCESS_KEY",
      "TRUSTED_PROXIES",
    ]);
  });

  test("has no stand-in, sandbox or demo, and sets security headers", async () => {
    const { env, provider } = await productionSettings();
    const server = await deploy({ ...(await scratchSettings()), ...env });
    const anonymous = createCaller(server.url);
    expect((await anonymous.get("/config")).hasStandIn).toBe(false);
    for (const credential of ["local", "local:moderator"]) {
      expect((await anonymous.try.post("/auth/signin", { credential })).status).toBe(401);
    }
    expect((await anonymous.try.post("/sandbox/clock", { advanceSeconds: 1 })).status).toBe(404);
    expect((await runCommand({ env, args: ["--demo"] })).output).toContain("local mode only");

    const { nonce } = await anonymous.post("/auth/nonce");
    const credential = await provider.issuer.buildToken({
      scopesOrTransform: (_header, claims) =>
        Object.assign(claims, { sub: "one", aud: "app", nonce }),
    });
    const { token } = await anonymous.post("/auth/signin", { credential });
    expect((await createCaller(server.url, token).get("/me/billing")).stores).toEqual([]);

    for (const path of ["/health", "/me", "/nothing", "/%"]) {
      const { headers } = await fetch(server.url() + path);
      expect(Object.fromEntries(headers), path).toMatchObject({
        "content-security-policy": expect.stringContaining("frame-ancestors 'none'"),
        "strict-transport-security": expect.stringContaining("max-age="),
        "x-content-type-options": "nosniff",
        "referrer-policy": "no-referrer",
      });
    }
  });
});

test.each([
  ["local", "production"],
  ["production", "local"],
])("a database made in %s mode is refused in %s mode", async (madeIn, openedIn) => {
  const env = { ...(await scratchSettings()), ...(await productionSettings()).env };
  expect(await (await deploy({ ...env, MODE: madeIn })).stop()).toBe(0);
  expect(await runCommand({ env: { ...env, PORT: "0", MODE: openedIn } })).toEqual({
    status: 1,
    output: expect.stringContaining(`made in ${madeIn} mode`),
  });
});

describe("local mode", () => {
  const community = sharedCommunity();
  const statusWith = async (headers) => {
    const [response] = await once(get(`${community.url()}/config`, { headers }), "response");
    return response.resume().statusCode;
  };

  test("answers this machine's own pages", async () => {
    expect(await statusWith({ host: "localhost:3000", origin: "http://localhost:8081" })).toBe(200);
  });

  test.each([
    { "x-forwarded-for": "127.0.0.1" },
    { forwarded: "for=127.0.0.1" },
    { via: "1.1 proxy" },
    { host: "feedback.example" },
    { host: "localhost.feedback.example" },
    { origin: "https://feedback.example" },
    { origin: "null" },
  ])("refuses %j", async (headers) => {
    expect(await statusWith(headers)).toBe(403);
  });
});
