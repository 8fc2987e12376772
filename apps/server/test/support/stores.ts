import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, afterEach } from "vitest";
import { sharedCommunity } from "./community";
import { mockAppStore } from "./mock-app-store";
import { startMockGooglePlay } from "./mock-google-play";

/** A server set up as an operator would, for mocks of both stores. Await it at the top of a file. */
export const communityWithStores = async (settings = {}) => {
  const apple = mockAppStore();
  const google = await startMockGooglePlay();
  const folder = await mkdtemp(join(tmpdir(), "dfc-stores-"));
  const [rootFile, keyFile] = [join(folder, "root.cer"), join(folder, "key.json")];
  await writeFile(rootFile, apple.settings.rootCertificate);
  await writeFile(keyFile, JSON.stringify(google.settings.serviceAccount));
  afterEach(() => {
    google.outage = "none";
  });
  afterAll(() => Promise.all([google.close(), rm(folder, { recursive: true })]));

  const community = sharedCommunity({
    LOG_LEVEL: "silent",
    APP_STORE_BUNDLE_ID: apple.settings.bundleId,
    APP_STORE_ROOT_CERTIFICATE: rootFile,
    GOOGLE_PLAY_PACKAGE: google.settings.packageName,
    GOOGLE_PLAY_KEY_FILE: keyFile,
    GOOGLE_PLAY_API_URL: google.settings.apiUrl,
    ...settings,
  });
  const appleSays = async (type, claim, signer = apple) =>
    community.anonymous.try.post("/stores/app-store/notices", await signer.notice(type, claim));
  return { community, apple, google, appleSays };
};

export const tryConfirm = (owner, order, claim) =>
  owner.try.post(`/orders/${order.id}/confirm`, claim);
