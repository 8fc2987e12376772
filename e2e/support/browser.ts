import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";
import { findChromium } from "../../scripts/lib/programs";

export const LAUNCH: LaunchOptions = {
  // With none on the PATH, Playwright uses its own.
  executablePath: findChromium(),
  args: ["--use-fake-device-for-media-stream", "--disable-quic", "--disable-sync"],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: "en-US",
  permissions: ["camera", "microphone"],
} satisfies BrowserContextOptions;
