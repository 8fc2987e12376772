import { OAuth2Server } from "oauth2-mock-server";
import { button, tab } from "./support/controls";
import { test as base, expect, startWorld } from "./support/fixtures";

const CLIENT_ID = "design-feedback";

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  provider: async ({}, use) => {
    const provider = new OAuth2Server();
    await provider.issuer.keys.generate("RS256");
    await provider.start(0, "127.0.0.1");
    provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
    await use(provider);
    await provider.stop();
  },
  world: async ({ provider }, use) => {
    const world = await startWorld({ OIDC_ISSUER: provider.issuer.url, OIDC_CLIENT_ID: CLIENT_ID });
    await use(world);
    await world.stop();
  },
});

test("signs in through an OpenID Connect provider with PKCE, and returns to the same account", async ({
  provider,
  open,
}) => {
  const asked = [];
  provider.service.on("beforeAuthorizeRedirect", (_redirect, { query }) => asked.push(query));
  const page = await open(null, "/");
  await button(page, "Sign in").click();
  await page.getByRole("textbox", { name: "Handle" }).fill("from_provider");
  await button(page, "Continue").click();
  await tab(page, "Profile").click();
  await button(page, "Settings").click();
  await button(page, "Sign out").click();

  await button(page, "Sign in").click();
  await tab(page, "Profile").click();
  await expect(page.getByText("@from_provider")).toBeVisible();
  const withPkce = { client_id: CLIENT_ID, response_type: "code", code_challenge_method: "S256" };
  expect(asked).toMatchObject([withPkce, withPkce]);
  expect(asked[0].nonce).not.toBe(asked[1].nonce);
});

test("an ID token made for another app is refused, and a second try works", async ({
  provider,
  open,
}) => {
  const misaddress = ({ payload }) => Object.assign(payload, { aud: "another-app" });
  provider.service.on("beforeTokenSigning", misaddress);
  const page = await open(null, "/");
  await button(page, "Sign in").click();
  await expect(page.getByRole("alert")).toHaveText(/could not be verified/);

  provider.service.off("beforeTokenSigning", misaddress);
  await button(page, "Sign in").click();
  await expect(page.getByRole("textbox", { name: "Handle" })).toBeVisible();
});
