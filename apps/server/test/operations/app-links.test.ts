import { expect, test } from "vitest";
import { runCommand } from "#test/server-process";
import { communityWithStores } from "#test/stores";

const fingerprintOf = (byte) => Array(32).fill(byte).join(":");

const { community, apple, google } = await communityWithStores({
  APP_STORE_TEAM_ID: "abcde12345",
  GOOGLE_PLAY_FINGERPRINTS: `${fingerprintOf("a1")}, ${fingerprintOf("B2")}`,
});

const wellKnown = async (name) => {
  const response = await fetch(`${community.url()}/.well-known/${name}`, { redirect: "error" });
  expect(response.headers.get("content-type")).toMatch(/^application\/json/);
  return response.json();
};

test("iOS is told that the app opens shared links, and not a browser's sign-in", async () => {
  expect((await wellKnown("apple-app-site-association")).applinks.details).toEqual([
    {
      appIDs: [`ABCDE12345.${apple.settings.bundleId}`],
      components: [{ "/": "/app/sign-in", exclude: true }, { "/": "/app/*" }],
    },
  ]);
});

test("Android is told the app's package and each signing certificate, in capitals", async () => {
  const [{ target }] = await wellKnown("assetlinks.json");
  expect(target).toMatchObject({
    package_name: google.settings.packageName,
    sha256_cert_fingerprints: [fingerprintOf("A1"), fingerprintOf("B2")],
  });
});

test("a SHA-1 fingerprint, or a team with no app, stops the start and is named", async () => {
  const sha1 = fingerprintOf("A1").slice(0, 59);
  const env = { APP_STORE_TEAM_ID: "ABCDE12345", GOOGLE_PLAY_FINGERPRINTS: sha1 };
  const { status, output } = await runCommand({ env });
  expect(status).toBe(1);
  expect(output).toContain("GOOGLE_PLAY_FINGERPRINTS: must list SHA-256 fingerprints");
  expect(output).toContain("APP_STORE_BUNDLE_ID: is required with APP_STORE_TEAM_ID");
});
