import type { Page } from "@playwright/test";
import type { Simulator } from "../../../dev/simulator";

/** The preview in one browser tab, on a clock that runs normally until a test moves it. */
export class PreviewPage {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** `query` holds launch options, such as "?scenario=demo". The panel is off unless it says `panel=on`. */
  async open(query = ""): Promise<void> {
    const params = new URLSearchParams(query);
    if (!params.has("panel")) params.set("panel", "off");
    await this.page.goto(`/?${params}`);
    await this.page.waitForFunction(
      () => globalThis.simulator?.processStore.getState().isAppRunning,
      null,
      { timeout: 120_000 },
    );
  }

  /** `callback` runs in the browser, so it cannot use variables of the test. */
  async controlSimulator<Result>(
    callback: (simulator: Simulator) => Result,
  ): Promise<Result> {
    const handle = await this.page.evaluateHandle(() => globalThis.simulator);
    return handle.evaluate(callback);
  }

  /** Runs every timer in `durationMs`, so that each 1 Hz reading arrives. */
  async advanceTime(durationMs: number): Promise<void> {
    await this.page.clock.runFor(durationMs);
  }

  /** Jumps ahead at once. Each timer that became due fires one time. */
  async skipTime(durationMs: number): Promise<void> {
    await this.page.clock.fastForward(durationMs);
  }
}
