import { FakeModule } from "@test/fakes/module/fake-module";
import { installFakeTimers } from "@test/support/fake-timers";
import {
  advanceTimers,
  applyChange,
  pressButton,
  renderDashboard,
} from "@test/support/render-app";
import { screen } from "@testing-library/react-native";
import { FirmwareScreen } from "../firmware-screen";

installFakeTimers();

const UPDATE_DURATION_MS = 5000;

async function renderFirmware(module?: FakeModule) {
  const context = await renderDashboard({ module });
  await pressButton(/^Firmware,/);
  return context;
}

function getNavigation() {
  return screen.UNSAFE_getByType(FirmwareScreen).props.navigation;
}

it("makes no request from the Dashboard", async () => {
  const { dependencies } = await renderDashboard();
  expect(screen.getByText("Version 1.3.0")).toBeOnTheScreen();
  expect(dependencies.releaseSource.checkCount).toBe(0);
});

it("shows the cached release on the Dashboard", async () => {
  await renderFirmware();
  await pressButton("Back");
  expect(screen.getByText("1.4.2 available")).toBeOnTheScreen();
});

it("shows the notes and the restart warning before an update", async () => {
  await renderFirmware();
  expect(screen.getByText("Faster EC settling")).toBeOnTheScreen();
  expect(screen.getByText(/restarts, and its relays may/)).toBeOnTheScreen();
});

it.each([
  ["1.10.0", "Up to date"],
  ["nightly", "This is not a standard version"],
])("offers no update to a module on %s", async (firmwareVersion, text) => {
  await renderFirmware(new FakeModule({ firmwareVersion }));
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Update" })).toBeNull();
});

it("checks again on Retry", async () => {
  const { dependencies } = await renderDashboard();
  dependencies.releaseSource.checkMode = "failing";
  await pressButton(/^Firmware,/);
  dependencies.releaseSource.checkMode = "normal";
  await pressButton("Retry");
  expect(screen.getByText("Update available")).toBeOnTheScreen();
});

it("ignores a back action during an update", async () => {
  await renderFirmware();
  await pressButton("Update");
  await applyChange(() => getNavigation().goBack());
  expect(screen.getByText("Updating Tent A")).toBeOnTheScreen();
});

it("prevents a native dismissal during an update only", async () => {
  await renderFirmware();
  const countLockedScreens = () =>
    screen.UNSAFE_queryAllByProps({ preventNativeDismiss: true }).length;
  await pressButton("Update");
  expect(countLockedScreens()).toBeGreaterThan(0);
  await advanceTimers(UPDATE_DURATION_MS);
  expect(countLockedScreens()).toBe(0);
});

it("returns to the Dashboard with the new version", async () => {
  await renderFirmware();
  await pressButton("Update");
  await advanceTimers(UPDATE_DURATION_MS);
  await pressButton("Done");
  expect(
    screen.getByRole("button", { name: "Firmware, Version 1.4.2" }),
  ).toBeOnTheScreen();
});

it("names the module's version after a dropped link, and finishes on Retry", async () => {
  const { module } = await renderFirmware();
  module.ota.dropLinkAtOffset = 5000;
  await pressButton("Update");
  await advanceTimers(1000);
  expect(
    screen.getByText("The module still has version 1.3.0"),
  ).toBeOnTheScreen();
  await pressButton("Retry");
  await advanceTimers(UPDATE_DURATION_MS);
  expect(screen.getByText("Firmware updated")).toBeOnTheScreen();
});

it("asks for a charger at a low battery level", async () => {
  const { dependencies } = await renderFirmware();
  dependencies.battery.status.levelPercent = 29;
  await pressButton("Update");
  expect(screen.getByText("Charge your phone first")).toBeOnTheScreen();
});

it("downloads while the module is disconnected", async () => {
  const { module } = await renderFirmware();
  await applyChange(() => module.setPowerState("off"));
  await pressButton("Download");
  await advanceTimers(500);
  expect(screen.getByText(/^Downloaded/)).toBeOnTheScreen();
  expect(screen.getByText("Go to the module to install it.")).toBeOnTheScreen();
});

it("claims no version on the Dashboard after an update that is not confirmed", async () => {
  const { module } = await renderFirmware();
  module.reboot = () => module.setPowerState("off");
  await pressButton("Update");
  await advanceTimers(UPDATE_DURATION_MS + 60_000);
  await pressButton("Back");
  expect(
    screen.getByRole("button", { name: "Firmware, Not confirmed" }),
  ).toBeOnTheScreen();
});
