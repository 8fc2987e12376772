import { readFileSync } from "node:fs";
import { StartUpError } from "#lib/start-up-error";
import { openAppStore } from "#lib/stores/app-store";
import { serviceAccountKey } from "#lib/stores/google-api";
import { openGooglePlay } from "#lib/stores/google-play";
import { sandboxStore } from "#lib/stores/sandbox";
import type { Stores } from "#lib/stores/store";
import type { Settings } from "#shared/settings";

const readNamed = <Value>(setting: string, open: () => Value): Value => {
  try {
    return open();
  } catch (error) {
    throw new StartUpError(`${setting} can't be used: ${(error as Error).message}`);
  }
};

/** The sandbox in local mode, and each real store that the settings name. */
export const openStores = (settings: Settings): Stores => {
  const stores: Stores = settings.MODE === "local" ? { sandbox: sandboxStore } : {};
  const { APP_STORE_BUNDLE_ID: bundleId, GOOGLE_PLAY_PACKAGE: packageName } = settings;
  if (bundleId) {
    stores.app_store = readNamed("APP_STORE_ROOT_CERTIFICATE", () =>
      openAppStore({
        bundleId,
        rootCertificate: readFileSync(settings.APP_STORE_ROOT_CERTIFICATE),
        feePercent: settings.APP_STORE_FEE_PERCENT,
      }),
    );
  }
  if (packageName) {
    stores.google_play = readNamed("GOOGLE_PLAY_KEY_FILE", () =>
      openGooglePlay({
        packageName,
        apiUrl: settings.GOOGLE_PLAY_API_URL,
        serviceAccount: serviceAccountKey.parse(
          JSON.parse(readFileSync(settings.GOOGLE_PLAY_KEY_FILE, "utf8")),
        ),
        feePercent: settings.GOOGLE_PLAY_FEE_PERCENT,
      }),
    );
  }
  return stores;
};
