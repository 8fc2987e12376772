import { defineConfig } from "vitest/config";

const INSTALL_TIMEOUT_MS = 30 * 60_000;

export default defineConfig({
  test: {
    projects: [
      { test: { name: "rules", include: ["{packages/rules,scripts/lib}/**/*.test.ts"] } },
      "apps/server",
      {
        test: {
          name: "package",
          include: ["scripts/package.test.ts"],
          testTimeout: INSTALL_TIMEOUT_MS,
        },
      },
    ],
  },
});
