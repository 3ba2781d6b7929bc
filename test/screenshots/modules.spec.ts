import { swipeModuleRow } from "../e2e/support/swipe-module-row";
import { expect, test } from "./support/fixtures";

const LONGEST_NICKNAME = "Greenhouse west wall NFT channel";

const pressButton = (app, name) =>
  app.page.getByRole("button", { name }).click();

async function openScan(app, query = "") {
  await app.open(query);
  await pressButton(app, "Allow Bluetooth");
  await pressButton(app, "Add module");
}

async function openTentA(app) {
  await app.open("?scenario=demo");
  await app.page.getByText("Tent A").click();
  await expect(app.page.getByText("Stable").first()).toBeVisible();
}

test("onboarding", async ({ app }) => {
  await app.open();
  await expect(app.page.getByText("Bluetooth only")).toBeVisible();
  await app.capture("onboarding");
  await pressButton(app, "Allow Bluetooth");
  await expect(app.page.getByText("No modules yet")).toBeVisible();
  await app.capture("devices-empty");
});

for (const [name, query] of [
  ["denied", "?permission=denied"],
  ["blocked", "?permission=blocked"],
  ["unsupported", "?bluetooth=unsupported"],
]) {
  test(`onboarding ${name}`, async ({ app }) => {
    await app.open(query);
    await pressButton(app, "Allow Bluetooth");
    await expect(
      app.page.getByText("Continue without Bluetooth"),
    ).toBeVisible();
    await app.capture(`onboarding-${name}`);
  });
}

test("storage error", async ({ app }) => {
  await app.open("?storage=broken");
  await expect(app.page.getByText("Can't open your saved data")).toBeVisible();
  await app.capture("storage-error");
});

test("add module", async ({ app }) => {
  await openScan(app);
  await app.advanceTime(5000);
  await app.capture("add-module-scanning");
  await app.controlSimulator(({ phone }) =>
    phone.bleCentral.failNextConnects(1, "timeout"),
  );
  await pressButton(app, /A41F/);
  await expect(app.page.getByText("Couldn't reach the module")).toBeVisible();
  await app.capture("add-module-failed");
  await pressButton(app, /A41F/);
  await app.page.getByLabel("Name").fill(`${LONGEST_NICKNAME}s`);
  await pressButton(app, "Save module");
  await app.capture("add-module-name-too-long");
  await app.page.getByLabel("Name").fill(LONGEST_NICKNAME);
  await app.controlSimulator((simulator) => simulator.setReadingFrame(""));
  await pressButton(app, "Save module");
  await expect(
    app.page.getByText("Waiting for the first reading").first(),
  ).toBeVisible();
  await app.capture("dashboard-waiting-longest-name");
  await pressButton(app, "Back");
  await app.capture("devices-longest-name");
});

for (const [name, query, text] of [
  ["empty", "?modules=off", "No modules found"],
  ["bluetooth-off", "?bluetooth=off", "Bluetooth is off"],
  ["location-off", "?location=off", "Location is off"],
]) {
  test(`add module ${name}`, async ({ app }) => {
    await openScan(app, query);
    await expect(
      app.page.getByRole("heading", { name: "Add module" }),
    ).toBeVisible();
    await app.skipTime(16_000);
    await expect(app.page.getByText(text).last()).toBeVisible();
    await app.capture(`add-module-${name}`);
  });
}

test("devices", async ({ app }) => {
  await app.open("?scenario=demo");
  await expect(app.page.getByText("Disconnected")).toBeVisible();
  await app.capture("devices");
  await swipeModuleRow(app.page, "Tent A");
  await app.advanceTime(1000);
  await pressButton(app, "Rename or remove Tomatoes");
  await app.capture("devices-actions");
  await app.page
    .getByRole("button", { name: /^Remove$/ })
    .last()
    .click();
  await app.capture("devices-remove");
  await pressButton(app, "Cancel");
  await pressButton(app, "Rename or remove Tomatoes");
  await app.page
    .getByRole("button", { name: /^Rename$/ })
    .last()
    .click();
  await app.capture("devices-rename");
});

test("dashboard", async ({ app }) => {
  await openTentA(app);
  for (const ph of [6.02, 6.05, 6.04, 6.1, 6.14, 6.12]) {
    await app.page.evaluate(
      (value) =>
        globalThis.simulator.modules[0].reservoir.setValues({ ph: value }),
      ph,
    );
    await app.advanceTime(15_000);
  }
  await app.capture("dashboard");
  await app.controlSimulator((simulator) =>
    simulator.setReadingFrame('{"ph":6.81,"ec":1.84,"t":-127,"st":[1,0,0]}'),
  );
  await app.advanceTime(12_000);
  await app.capture("dashboard-out-of-band");
  await app.controlSimulator((simulator) => simulator.setReadingFrame(null));
  await app.advanceTime(2000);
  await app.controlSimulator((simulator) => simulator.setReadingFrame(""));
  await app.advanceTime(6000);
  await app.capture("dashboard-stale");
  await app.controlSimulator((simulator) => simulator.setPowerState("off"));
  await app.capture("dashboard-reconnecting");
  await app.advanceTime(40_000);
  await app.capture("dashboard-disconnected");
  await app.controlSimulator(({ phone }) =>
    phone.bleCentral.setState("poweredOff"),
  );
  await app.capture("dashboard-bluetooth-off");
});

test("relays", async ({ app }) => {
  await openTentA(app);
  await app.page.getByRole("tab", { name: "Relays" }).click();
  await app.controlSimulator((simulator) => simulator.setAckMode("silent"));
  await app.page.getByRole("switch").nth(2).click();
  await app.capture("relays-switching");
  await expect(app.page.getByText("Module did not respond")).toBeVisible();
  await app.capture("relays-timeout");
  await app.advanceTime(7000);
  await app.controlSimulator(({ storage }) => {
    storage.database.isDiskFull = true;
  });
  await pressButton(app, /^Rename Circulation/);
  await app.page.getByLabel("Label").fill("Main circulation pump #1");
  await pressButton(app, "Save");
  await app.capture("relays-rename-disk-full");
  await app.controlSimulator(({ storage }) => {
    storage.database.isDiskFull = false;
  });
  await pressButton(app, "Save");
  await expect(app.page.getByRole("dialog")).toBeHidden();
  await pressButton(app, "Dismiss");
  await app.controlSimulator((simulator) => simulator.setPowerState("off"));
  await app.advanceTime(40_000);
  await app.capture("relays-disconnected");
  await pressButton(app, "Back");
  await app.page.getByText("Herb shelf").click();
  await app.page.getByRole("tab", { name: "Relays" }).click();
  await app.capture("relays-empty");
});
