import { createTestDependencies } from "@test/fakes/create-test-dependencies";
import { installFakeTimers } from "@test/support/fake-timers";
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from "@test/support/render-app";
import { seedSettings } from "@test/support/seed-installation";
import { screen } from "@testing-library/react-native";
import type { Settings } from "@/domain/settings/settings";
import { getSettingKey } from "@/domain/settings/settings-service";

installFakeTimers();

async function renderSettings(settings: Partial<Settings> = {}) {
  const dependencies = createTestDependencies({ modules: [] });
  seedSettings(dependencies, { hasCompletedOnboarding: true, ...settings });
  await renderApp(dependencies);
  await pressButton("Settings");
  return dependencies;
}

it("shows the default bands in the selected units", async () => {
  await renderSettings();

  await pressControl("radio", "°F");
  await pressButton(/Nutrients/);
  await pressControl("radio", /700 scale/);

  expect(screen.getByText("64.4–75.2 °F")).toBeOnTheScreen();
  expect(screen.getByText("840–1400 ppm 700")).toBeOnTheScreen();
});

it("keeps the selected theme after a restart", async () => {
  const dependencies = await renderSettings();

  await pressControl("radio", "Dark");
  await restartApp(dependencies);
  await pressButton("Settings");

  expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked();
});

it("reports a failed write and keeps the previous unit", async () => {
  const { settingsStorage } = await renderSettings();
  settingsStorage.isDiskFull = true;

  await pressControl("radio", "°F");

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "°C" })).toBeChecked();
});

it("stores an edited limit in °C and the other limit unchanged", async () => {
  const { settingsStorage } = await renderSettings({
    tempUnit: "F",
    tempBand: { min: 18.3, max: 24 },
  });

  await pressButton(/Water/);
  enterText("Highest, °F", "77");
  await pressButton("Save");

  expect(settingsStorage.items.get(getSettingKey("tempBand"))).toBe(
    '{"min":18.3,"max":25}',
  );
});

it("states the physical range in the display unit", async () => {
  await renderSettings({ nutrientUnit: "ppm500" });

  await pressButton(/600–1000/);
  enterText("Highest, ppm 500", "10,001");
  await pressButton("Save");

  expect(screen.getByText("Enter a value from 0 to 10000.")).toBeOnTheScreen();
});

it("keeps the typed limit when the write fails", async () => {
  const { settingsStorage } = await renderSettings();
  settingsStorage.isDiskFull = true;

  await pressButton(/5.5–6.5/);
  enterText("Lowest", "5,8");
  await pressButton("Save");

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Lowest")).toHaveDisplayValue("5,8");
});

it("keeps the typed limit when discarding is declined", async () => {
  await renderSettings();

  await pressButton(/5.5–6.5/);
  enterText("Lowest", "5,8");
  await pressButton("Cancel");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Lowest")).toHaveDisplayValue("5,8");
});

it("shows the privacy statement in About", async () => {
  await renderSettings();

  await pressButton("About Tankside");

  expect(screen.getByText(/collects no data/)).toBeOnTheScreen();
});
