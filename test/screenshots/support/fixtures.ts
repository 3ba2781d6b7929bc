import { test as base, expect } from "../../e2e/support/fixtures";
import { PreviewPage } from "../../e2e/support/preview-page";

export { expect };

const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
/** `LARGE_TEXT=1` captures 200% text instead, in one size and theme. */
const HAS_LARGE_TEXT = process.env.LARGE_TEXT === "1";
const VIEWPORTS = HAS_LARGE_TEXT
  ? [DEFAULT_VIEWPORT]
  : [DEFAULT_VIEWPORT, SMALL_VIEWPORT];
const COLOR_SCHEMES = HAS_LARGE_TEXT
  ? (["light"] as const)
  : (["light", "dark"] as const);
/** Longer than any of the app's transitions. */
const TRANSITION_MS = 350;
const LAYOUT_PASS_COUNT = 3;
const FRAME_MS = 17;
/** Hides what a phone does not draw: Expo's reload indicator and the focus ring. */
const PHONE_STYLE = `
  .__expo_fast_refresh { display: none !important; }
  :focus-visible { outline: none !important; }`;

class ScreenshotPage extends PreviewPage {
  override open(query = ""): Promise<void> {
    return super.open(HAS_LARGE_TEXT ? `${query}&text=large` : query);
  }

  /**
   * Writes `screenshots/<size>/<name>-<theme>.png` for both sizes and themes.
   * The app's clock advances by under a second, however long this takes.
   */
  async capture(name: string): Promise<void> {
    const { page } = this;
    await this.pauseClock();
    await page.clock.runFor(TRANSITION_MS);
    for (const viewport of VIEWPORTS) {
      const directory = HAS_LARGE_TEXT
        ? "large-text"
        : `${viewport.width}x${viewport.height}`;
      await page.setViewportSize(viewport);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await this.waitForLayout();
        await page.screenshot({
          path: `screenshots/${directory}/${name}-${colorScheme}.png`,
          animations: "disabled",
          style: PHONE_STYLE,
        });
      }
    }
    await page.setViewportSize(DEFAULT_VIEWPORT);
    await page.emulateMedia({ colorScheme: "light" });
    await page.clock.resume();
  }

  /** `pauseAt` rejects a time that has passed, which a slow round trip causes. */
  private async pauseClock(): Promise<void> {
    let marginMs = 25;
    await expect(async () => {
      marginMs *= 2;
      const nowMs = await this.page.evaluate(() => Date.now());
      await this.page.clock.pauseAt(nowMs + marginMs);
    }).toPass({ intervals: [0], timeout: 30_000 });
  }

  /** `onLayout` needs a real browser frame and then a timer, once per level of nesting. */
  private async waitForLayout(): Promise<void> {
    for (let pass = 0; pass < LAYOUT_PASS_COUNT; pass++) {
      await this.page.evaluate(waitForBrowserFrame);
      await this.page.clock.runFor(FRAME_MS);
    }
  }
}

/** Runs in the browser. The paused clock holds `requestAnimationFrame`, but not a `ResizeObserver`. */
function waitForBrowserFrame(): Promise<void> {
  return new Promise((resolve) => {
    const observer = new ResizeObserver(() => {
      observer.disconnect();
      resolve();
    });
    observer.observe(document.body);
  });
}

export const test = base.extend<{ app: ScreenshotPage }>({
  app: ({ page }, use) => use(new ScreenshotPage(page)),
});
