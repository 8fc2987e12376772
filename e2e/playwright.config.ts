import { defineConfig } from "@playwright/test";
import { LAUNCH, PHONE } from "./support/browser";

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "../test-results",
  globalSetup: "./support/global-setup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE, launchOptions: LAUNCH, actionTimeout: 20_000, screenshot: "only-on-failure" },
});
