import type { Settings } from "#shared/settings";

const HALF_A_YEAR_SECONDS = 15_552_000;

export const securityHeaders = ({ PUBLIC_URL, OIDC_ISSUER }: Settings): Record<string, string> => ({
  "content-security-policy": [
    "default-src 'self'",
    // React Native Web writes its styles into the page.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "media-src 'self' blob: data:",
    // A provider's token endpoint may be on another host than its issuer.
    `connect-src 'self' blob: data:${OIDC_ISSUER ? ` ${new URL(OIDC_ISSUER).origin} https:` : ""}`,
    "object-src 'none'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join("; "),
  "x-content-type-options": "nosniff",
  "referrer-policy": "no-referrer",
  ...(PUBLIC_URL?.startsWith("https:") && {
    "strict-transport-security": `max-age=${HALF_A_YEAR_SECONDS}`,
  }),
});
