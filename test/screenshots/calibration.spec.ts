import type { Page } from "@playwright/test";
import type { PreviewPage } from "../e2e/support/preview-page";
import { openReadingDetail, showChart } from "../e2e/support/reading-detail";
import { expect, test } from "./support/fixtures";

const SETTLING_DURATION_MS = 16_000;

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

async function openCalibrate(app: PreviewPage, nickname = "Tent A") {
  await app.open("?scenario=demo");
  await app.page.getByText(nickname, { exact: true }).click();
  await pressButton(app.page, /^Calibrate,/);
}

async function measurePoint(app: PreviewPage) {
  await pressButton(app.page, "The probe is in the cup");
  await app.advanceTime(SETTLING_DURATION_MS);
  await pressButton(app.page, "Capture");
}

test("pH calibration", async ({ app, page }) => {
  await openCalibrate(app);
  await app.capture("calibrate");
  await pressButton(page, "Calibrate pH");
  await app.capture("calibration-setup");
  await pressButton(page, /^pH 7.00 buffer/);
  await page.getByLabel("Buffer pH").fill("9");
  await pressButton(page, "Save");
  await app.capture("calibration-reference-error");
  await page.getByLabel("Buffer pH").fill("7");
  await pressButton(page, "Save");
  await pressButton(page, "Start");
  await expect(page.getByText("1. Rinse")).toBeVisible();
  await app.capture("calibration-prepare");
  await measurePoint(app);
  await pressButton(page, "The probe is in the cup");
  await app.advanceTime(8000);
  await app.capture("calibration-settling");
  await app.advanceTime(8000);
  await pressButton(page, "Capture");
  await expect(page.getByText("Check and commit")).toBeVisible();
  await app.capture("calibration-review");
  await app.controlSimulator(({ modules }) =>
    modules[0].acks.rejectNextCommand("cal_commit", "bad_points"),
  );
  await pressButton(page, "Commit");
  await expect(page.getByText(/refused the calibration/)).toBeVisible();
  await app.capture("calibration-rejected");
  await pressButton(page, "Retry");
  await expect(page.getByText("pH probe calibrated")).toBeVisible();
  await app.capture("calibration-success");
  await pressButton(page, "Close");
  await app.capture("calibrate-probe-out");
  await page
    .getByRole("button", { name: /^Calibrated/ })
    .first()
    .click();
  await app.capture("calibration-detail");
});

test("pH calibration problems", async ({ app, page }) => {
  await openCalibrate(app);
  await pressButton(page, "Calibrate pH");
  await app.controlSimulator(({ modules: [{ probes }] }) => {
    probes.grower.isEnabled = false;
    probes.setPhCondition("worn");
    probes.moveProbe("ph", "air");
  });
  await pressButton(page, "Start");
  await pressButton(page, "The probe is in the cup");
  await app.advanceTime(121_000);
  await app.capture("calibration-not-settling");
  await app.controlSimulator(({ modules }) =>
    modules[0].probes.moveProbe("ph", 4),
  );
  await app.advanceTime(SETTLING_DURATION_MS);
  await pressButton(page, "Capture");
  await app.capture("calibration-wrong-buffer");
  await pressButton(page, "Rinse and capture again");
  await app.controlSimulator(({ modules }) =>
    modules[0].probes.moveProbe("ph", 7),
  );
  await measurePoint(app);
  await measurePoint(app);
  await app.capture("calibration-same-solution");
  await pressButton(page, "Rinse and capture again");
  await app.controlSimulator(({ modules }) =>
    modules[0].probes.moveProbe("ph", 4),
  );
  await measurePoint(app);
  await expect(page.getByText("Keep the old calibration")).toBeVisible();
  await app.capture("calibration-replace");
  await app.controlSimulator(({ modules }) =>
    modules[0].acks.dropNextAcks(1, "cal_commit"),
  );
  await pressButton(page, "Commit anyway");
  await expect(page.getByText("Module did not respond")).toBeVisible();
  await app.capture("calibration-unconfirmed");
  await pressButton(page, "Retry");
  await expect(page.getByText("1. Rinse")).toBeVisible();
  await app.controlSimulator((simulator) => simulator.setPowerState("off"));
  await app.capture("calibration-link-lost");
  await app.advanceTime(60_000);
  await pressButton(page, "Probe is back in the reservoir");
  await app.capture("calibrate-disconnected");
});

test("first EC calibration, with the pH probe due", async ({ app, page }) => {
  await openCalibrate(app, "Tomatoes");
  await app.capture("calibrate-due");
  await pressButton(page, "Calibrate EC");
  await pressButton(page, "Start");
  await measurePoint(app);
  await pressButton(page, "The probe is in the cup");
  await app.advanceTime(20_000);
  await app.capture("calibration-ec-stable");
  await pressButton(page, "Capture");
  await pressButton(page, "Commit");
  await expect(page.getByText("EC probe calibrated")).toBeVisible();
  await app.capture("calibration-ec-success");
  await pressButton(page, "Close");
  await pressButton(page, "Back");
  await app.capture("dashboard-probe-out");
});

test("probe health on Reading detail, and a probe error", async ({
  app,
  page,
}) => {
  await app.open("?scenario=demo");
  await openReadingDetail(page, "Tent A", "pH");
  await showChart(page, "24 hours");
  await page.getByText("Probe is healthy").scrollIntoViewIfNeeded();
  await app.capture("probe-health-row");
  await app.controlSimulator(({ modules }) =>
    modules[0].setReadingFrame('{"ph":null,"ec":1.84,"t":21.4}'),
  );
  await page.getByText("Check the probe").scrollIntoViewIfNeeded();
  await app.capture("probe-health-row-error");
  await pressButton(page, /^Check the probe/);
  await app.capture("calibrate-probe-error");
});

test("the longest nickname, other units, and details from the Journal", async ({
  app,
  page,
}) => {
  await app.open("?scenario=demo");
  await app.controlSimulator((simulator) =>
    simulator.restartApp(async () => {
      const { database, settingsStorage } = simulator.storage;
      await settingsStorage.setItem("settings.tempUnit", '"F"');
      await settingsStorage.setItem("settings.nutrientUnit", '"ppm700"');
      await database.execAsync(
        "UPDATE modules SET nickname = 'Greenhouse north wall, bench two' WHERE nickname = 'Tent A'",
      );
    }),
  );
  await page.getByText("Greenhouse north wall, bench two").click();
  await pressButton(page, /^Calibrate,/);
  await pressButton(page, "Calibrate EC");
  await pressButton(page, "Start");
  await pressButton(page, "The probe is in the cup");
  await app.advanceTime(SETTLING_DURATION_MS);
  await app.capture("calibration-longest");
  await pressButton(page, "Close");
  await pressButton(page, "Probe is back in the reservoir");
  await pressButton(page, "Back");

  // The running app has not loaded this row, so its detail is not found.
  await app.controlSimulator(({ storage, modules }) =>
    storage.database.execAsync(
      `INSERT INTO calibrations (id, module_id, probe, mode, points_json, completed_at, status)
       VALUES ('missing', '${modules[0].hardwareId}', 'ph', 'multi', '[]', ${Date.now()}, 'unconfirmed')`,
    ),
  );
  await page.getByRole("tab", { name: "Journal" }).click();
  await page.getByRole("radio", { name: "Probes" }).click();
  await page.getByText("EC calibrated").first().click();
  await app.capture("calibration-detail-longest");
  await pressButton(page, "Back");
  await page.getByText("Unconfirmed").click();
  await expect(page.getByText("Calibration not found")).toBeVisible();
  await app.capture("calibration-not-found");
  await pressButton(page, "Back");
});

test("a running pump", async ({ app, page }) => {
  await openCalibrate(app);
  await expect(
    page.getByRole("button", { name: "Calibrate pH" }),
  ).toBeEnabled();
  await app.controlSimulator(({ modules: [module] }) => {
    module.pumps.executeDose({ cmd: "dose", id: "a1", pump: "phUp", sec: 60 });
    module.dropLink();
  });
  await expect(page.getByText(/once that has finished/)).toBeVisible();
  await app.capture("calibrate-pump-busy");
  await pressButton(page, "Back");
  await pressButton(page, /^Firmware,/);
  await expect(page.getByText(/The update has to wait/)).toBeVisible();
  await app.capture("firmware-pump-busy");
});
