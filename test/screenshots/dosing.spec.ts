import type { Page } from "@playwright/test";
import type { PreviewPage } from "../e2e/support/preview-page";
import { expect, test } from "./support/fixtures";

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name }).click();
}

async function openModule(app: PreviewPage, nickname = "Tent A") {
  await app.open("?scenario=demo");
  await app.page.getByText(nickname).first().click();
}

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

/** The attempt is stored in real time, so the clock must not advance before the pump runs. */
function waitForCountdown(page: Page): Promise<void> {
  return page
    .getByText(/s\sleft/)
    .filter({ visible: true })
    .first()
    .waitFor();
}

async function setFrame(app: PreviewPage, values: object): Promise<void> {
  await app.page.evaluate(
    (frame) => globalThis.simulator.setReadingFrame(frame),
    JSON.stringify({ ph: 6.12, ec: 1.84, t: 21.4, st: [1, 1, 1], ...values }),
  );
  await app.advanceTime(1500);
}

test("suggestion, run, mixing and log", async ({ app, page }) => {
  await openModule(app);
  await openTab(page, "Dosing");
  await setFrame(app, { ph: 6.81, st: [0, 1, 1] });
  await app.capture("dosing-settling");
  await setFrame(app, { ph: 6.81 });
  await pressButton(page, "Use");
  await app.capture("dosing-suggestion");
  await pressButton(page, "Dose pH Down");
  await waitForCountdown(page);
  await app.advanceTime(11_000);
  await app.capture("dosing-mixing");
  await pressButton(page, "Dose pH Down");
  await app.capture("dosing-confirm");
  await pressButton(page, "Wait");
  await setFrame(app, { ec: 1.25 });
  await page
    .getByRole("button", { name: "Longer Nutrient dose" })
    .click({ clickCount: 24 });
  await pressButton(page, "Dose Nutrient");
  await waitForCountdown(page);
  await app.capture("dosing-running");
  await openTab(page, "Dashboard");
  await app.capture("dosing-stop-bar");
  await openTab(page, "Dosing");
  await pressButton(page, "Dose log");
  await app.capture("dose-log");
});

test("unplugged probes, no answer, alert and disconnected", async ({
  app,
  page,
}) => {
  await openModule(app);
  await openTab(page, "Dosing");
  await setFrame(app, { ec: 2.4 });
  await app.capture("dosing-add-water");
  await setFrame(app, { ph: 7, ec: 0, t: -1023 });
  await page
    .getByRole("button", { name: "Longer pH Up dose" })
    .click({ clickCount: 40 });
  await pressButton(page, "Dose pH Up");
  await app.capture("dosing-confirm-several-reasons");
  await app.controlSimulator((simulator) => simulator.setAckMode("silent"));
  await pressButton(page, /anyway/);
  await app.capture("dosing-starting");
  await app.advanceTime(3000);
  await app.capture("dosing-unconfirmed");
  await pressButton(page, /^Stop/);
  await app.capture("dosing-stopping");
  await app.advanceTime(7000);
  await app.capture("dosing-alert");
  await app.controlSimulator((simulator) => simulator.setAckMode("normal"));
  await app.advanceTime(60_000);
  await app.capture("dosing-alert-resolved");
  await pressButton(page, "Dismiss");
  await app.controlSimulator((simulator) => simulator.setPowerState("off"));
  await app.advanceTime(60_000);
  await app.capture("dosing-disconnected");
});

test("no history", async ({ app, page }) => {
  await openModule(app, "Tomatoes");
  await openTab(page, "Dosing");
  await expect(page.getByText(/test dose/)).toBeVisible();
  await app.capture("dosing-test-dose");
  await pressButton(page, "Dose log");
  await app.capture("dose-log-empty");
});

test("calibration", async ({ app, page }) => {
  await openModule(app);
  await pressButton(page, /^Calibrate,/);
  await pressButton(page, "Calibrate pH");
  await pressButton(page, "Start");
  await pressButton(page, "Close");
  await pressButton(page, "Calibrate EC");
  await app.controlSimulator((simulator) => simulator.setAckMode("silent"));
  await pressButton(page, "Start");
  await pressButton(page, "Close");
  await pressButton(page, /^Back$/);
  await openTab(page, "Dosing");
  await expect(page.getByText("A probe is being calibrated")).toBeVisible();
  await app.capture("dosing-calibrating");
});

test("longest text", async ({ app, page }) => {
  await app.open("?scenario=demo");
  await app.controlSimulator((simulator) =>
    simulator.restartApp(async () => {
      const { settingsStorage, database } = simulator.storage;
      await settingsStorage.setItem("settings.nutrientUnit", '"ppm700"');
      await database.execAsync(`
        UPDATE modules SET nickname = 'Greenhouse north wall, bench two' WHERE nickname = 'Tent A';
        UPDATE doses SET value_after = value_before - 1.2, measured_run_sec = 1
        WHERE pump = 'phDown' AND value_after IS NOT NULL`);
    }),
  );
  await page.getByText("Greenhouse north wall").first().click();
  await openTab(page, "Dosing");
  await setFrame(app, { ph: 6.61 });
  await expect(page.getByText("Dilute your pH Down")).toBeVisible();
  await app.capture("dosing-dilute-longest-text");
  await setFrame(app, { ec: 1.05 });
  await app.capture("dosing-suggestion-longest-text");
  await setFrame(app, { ec: 1.99 });
  await pressButton(page, "Dose Nutrient");
  await app.capture("dosing-confirm-longest-text");
  await app.controlSimulator(({ modules: [{ pumps }] }) =>
    pumps.setFault("ignoresStop"),
  );
  await pressButton(page, /anyway/);
  await waitForCountdown(page);
  await pressButton(page, "Dose log");
  await app.capture("dose-log-longest-text");
  await app.advanceTime(11_000);
  await app.capture("dose-log-alert-longest-text");
});

test("settings and pump flow", async ({ app, page }) => {
  await openModule(app);
  await pressButton(page, "Module settings");
  for (const [name, row] of [
    ["mixing-time", /^Mixing time/],
    ["daily-limits", /^Daily limits/],
    ["reset-learning", /^New bottle/],
  ] as const) {
    await pressButton(page, row);
    await app.capture(`dosing-${name}`);
    await pressButton(page, /^(Cancel|Close)$/);
  }
  await pressButton(page, /^Pump flow/);
  await app.capture("pump-flow-list");
  await pressButton(page, /pH Down/);
  await app.capture("pump-flow-priming");
  await app.controlSimulator((simulator) => simulator.setPowerState("off"));
  await app.advanceTime(60_000);
  await app.capture("pump-flow-disconnected");
  await app.controlSimulator((simulator) => simulator.setPowerState("on"));
  await pressButton(page, "Reconnect");
  await pressButton(page, "The line is full");
  await app.capture("pump-flow-collection");
  await pressButton(page, "Run 30 s");
  await waitForCountdown(page);
  await app.capture("pump-flow-running");
  await pressButton(page, /^Stop/);
  await expect(page.getByText("That run can't be used")).toBeVisible();
  await app.capture("pump-flow-unusable-run");
  await pressButton(page, "Run 30 s");
  await waitForCountdown(page);
  await app.advanceTime(31_000);
  await page.getByLabel("Volume").last().fill("3600");
  await pressButton(page, "Save");
  await app.capture("pump-flow-volume-error");
  await page.getByLabel("Volume").last().fill("36");
  await pressButton(page, "Save");
  await app.capture("pump-flow-saved");
});
