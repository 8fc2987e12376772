import type { Api } from "#shared/routes";
import type { Settings } from "#shared/settings";

const UNLISTED = { schema: { hide: true } };

/** Tells iOS and Android which app may open this server's shared links in place of the browser. */
export const serveAppLinks = (app: Api, settings: Settings): void => {
  if (settings.APP_STORE_TEAM_ID) {
    app.get("/.well-known/apple-app-site-association", UNLISTED, () => ({
      applinks: {
        details: [
          {
            appIDs: [`${settings.APP_STORE_TEAM_ID}.${settings.APP_STORE_BUNDLE_ID}`],
            // A sign-in that began in the browser must end there.
            components: [{ "/": "/app/sign-in", exclude: true }, { "/": "/app/*" }],
          },
        ],
      },
    }));
  }
  if (settings.GOOGLE_PLAY_FINGERPRINTS.length > 0) {
    app.get("/.well-known/assetlinks.json", UNLISTED, () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: settings.GOOGLE_PLAY_PACKAGE,
          sha256_cert_fingerprints: settings.GOOGLE_PLAY_FINGERPRINTS,
        },
      },
    ]);
  }
};
