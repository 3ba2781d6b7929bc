import { test as base, expect } from "@playwright/test";
import { PreviewPage } from "./preview-page";

export { expect };

export const test = base.extend<{ app: PreviewPage }>({
  /** Fails the test on any console error, console warning or uncaught exception. */
  page: async ({ page }, use) => {
    const problems: string[] = [];
    page.on("pageerror", (error) =>
      problems.push(error.stack ?? error.message),
    );
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type())) {
        problems.push(message.text());
      }
    });
    await page.clock.install();
    await use(page);
    expect(problems, "browser console output").toEqual([]);
  },
  app: ({ page }, use) => use(new PreviewPage(page)),
});
