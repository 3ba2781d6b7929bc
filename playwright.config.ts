import { defineConfig } from "@playwright/test";
import { findChromium } from "./test/e2e/support/find-chromium";

const port = Number(process.env.PREVIEW_PORT ?? 8081);
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  // The first test waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-gpu",
        "--disable-quic",
        "--no-first-run",
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-sync",
      ],
    },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testDir: "test/screenshots",
      testMatch: "*.spec.ts",
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
