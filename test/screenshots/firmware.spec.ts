import type { Page } from "@playwright/test";
import type { PreviewPage } from "../e2e/support/preview-page";
import { expect, test } from "./support/fixtures";

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).click();
const expectText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible({
    timeout: 60_000,
  });

async function openDashboard(app: PreviewPage) {
  await app.open("?scenario=demo");
  await app.page.getByText("Tent A").click();
}

async function openFirmware(app: PreviewPage) {
  await pressButton(app.page, /^Firmware,/);
}

test("a successful update", async ({ app, page }) => {
  await openDashboard(app);
  await app.controlSimulator(({ firmware }) => {
    firmware.releaseSource.checkDurationMs = 5000;
    firmware.releaseSource.downloadDurationMs = 5000;
  });
  await openFirmware(app);
  await app.capture("firmware-checking");
  await expectText(page, "Update available");
  await app.capture("firmware-available");

  await pressButton(page, "Update");
  await expectText(page, /s left/);
  await app.capture("firmware-download");
  await expect(
    page.getByRole("progressbar", { name: "Send to the module" }),
  ).toBeVisible();
  await app.advanceTime(2500);
  await app.capture("firmware-transfer");
  await expectText(page, "Up to 1 min left");
  await app.capture("firmware-reboot");
  await expectText(page, "Firmware updated");
  await app.capture("firmware-updated");

  await pressButton(page, "Done");
  await openFirmware(app);
  await expectText(page, "Up to date");
  await app.capture("firmware-up-to-date");
});

test("failed updates", async ({ app, page }) => {
  await openDashboard(app);
  await app.controlSimulator(({ firmware, modules }) => {
    firmware.battery.status.levelPercent = 15;
    firmware.releaseSource.fileMode = "corrupted";
    modules[0].ota.dropLinkAtOffset = 10_000;
  });
  await openFirmware(app);
  await pressButton(page, "Update");
  await expectText(page, "Charge your phone first");
  await app.capture("firmware-battery-low");

  await app.controlSimulator(({ firmware }) => {
    firmware.battery.status.isCharging = true;
  });
  await pressButton(page, "Retry");
  await expectText(page, "The file is damaged");
  await app.capture("firmware-damaged");

  await app.controlSimulator(({ firmware }) => {
    firmware.releaseSource.fileMode = "normal";
  });
  await pressButton(page, "Retry");
  await expectText(page, "The connection dropped");
  await app.capture("firmware-link-lost");

  await app.controlSimulator(({ modules }) => {
    modules[0].reboot = () => modules[0].setPowerState("off");
  });
  await pressButton(page, "Retry");
  await expectText(page, "Up to 1 min left");
  await app.advanceTime(61_000);
  await expectText(page, "The module has not come back");
  await app.capture("firmware-unconfirmed");
  await pressButton(page, "Back");
  await page.getByText("Not confirmed").scrollIntoViewIfNeeded();
  await app.capture("dashboard-firmware-unconfirmed");
});

test("no network, then no module", async ({ app, page }) => {
  await openDashboard(app);
  await app.controlSimulator(({ firmware }) => {
    firmware.network.isConnected = false;
    firmware.releaseSource.downloadDurationMs = 5000;
  });
  await openFirmware(app);
  await expectText(page, "Can't check for updates");
  await app.capture("firmware-offline");

  await app.controlSimulator((simulator) => {
    simulator.firmware.network.isConnected = true;
    simulator.setPowerState("off");
  });
  await pressButton(page, "Retry");
  await expectText(page, "Update available");
  await app.capture("firmware-disconnected");
  await pressButton(page, "Download");
  await expectText(page, /Downloading… [1-9]/);
  await app.capture("firmware-downloading");
  await expectText(page, /^Downloaded/);
  await app.advanceTime(40_000);
  await app.capture("firmware-downloaded");

  await app.controlSimulator((simulator) => {
    simulator.firmware.network.isConnected = false;
    simulator.setPowerState("on");
  });
  await pressButton(page, "Reconnect");
  await pressButton(page, "Back");
  await openFirmware(app);
  await expectText(page, "Can't check for updates");
  await app.capture("firmware-offline-downloaded");
});

test("the longest text", async ({ app, page }) => {
  await app.open("?scenario=demo");
  await app.controlSimulator((simulator) =>
    simulator.restartApp(() => {
      const { release } = simulator.firmware.releaseSource;
      release.version = "10.20.30-rc.12";
      release.notes = "A <b>long</b> release note. ".repeat(30);
      simulator.modules[0].firmwareVersion = "10.20.30-rc.11";
      return simulator.storage.database.execAsync(
        "UPDATE modules SET nickname = 'Greenhouse north wall, bench two' WHERE nickname = 'Tent A'",
      );
    }),
  );
  await page.getByText("Greenhouse north wall, bench two").click();
  await openFirmware(app);
  await expectText(page, "Version 10.20.30-rc.12");
  await app.capture("firmware-longest");
  await pressButton(page, "Update");
  await expectText(page, /s left/);
  await app.capture("firmware-longest-progress");
});

test("a version that is not semver", async ({ app, page }) => {
  await openDashboard(app);
  await expectText(page, /^Connected$/);
  await app.controlSimulator(({ modules: [module] }) => {
    module.firmwareVersion = "nightly";
    module.dropLink();
  });
  await openFirmware(app);
  await expectText(page, "This is not a standard version");
  await app.capture("firmware-unrecognized-version");
});
