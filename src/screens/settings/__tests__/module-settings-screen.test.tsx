import { installFakeTimers } from "@test/support/fake-timers";
import {
  advanceTimers,
  applyChange,
  enterText,
  openModule,
  pressButton,
  pressControl,
  renderDashboard,
  restartApp,
} from "@test/support/render-app";
import { fireEvent, screen, within } from "@testing-library/react-native";

installFakeTimers();

async function renderModuleSettings() {
  const { dependencies } = await renderDashboard();
  await pressButton("Module settings");
  return dependencies;
}

async function selectCrop(name: RegExp) {
  await pressButton(/^Crop/);
  await pressControl("radio", name);
}

async function saveCustomEcBand() {
  await pressButton(/^Targets/);
  await pressButton(/^EC/);
  enterText("Highest, mS/cm", "2,6");
  await pressButton("Save");
}

it("shows a crop's EC band on the Dashboard after a restart", async () => {
  const dependencies = await renderModuleSettings();

  await selectCrop(/Spinach/);
  await restartApp(dependencies);
  await openModule();

  expect(screen.getByText(/Target 1.8–2.3/)).toBeOnTheScreen();
});

it("shows a crop's pH as a hint beside the unchanged pH band", async () => {
  await renderModuleSettings();

  await selectCrop(/Lettuce/);
  await pressButton(/^Targets/);

  expect(screen.getByRole("button", { name: /^pH/ })).toHaveTextContent(
    /Default.*5.5–6.5.*Lettuce: published pH 6.0–7.0/,
  );
});

it("filters the crops by name", async () => {
  await renderModuleSettings();
  await pressButton(/^Crop/);

  enterText("Search crops", "tomatoes");

  expect(screen.getByRole("radio")).toHaveTextContent(/^Tomato/);
});

it("labels an edited band as custom", async () => {
  await renderModuleSettings();

  await saveCustomEcBand();

  expect(screen.getByRole("button", { name: /^EC/ })).toHaveTextContent(
    /Custom.*1.2–2.6/,
  );
});

it("resets a custom band to the default", async () => {
  await renderModuleSettings();
  await saveCustomEcBand();

  await pressButton(/^EC/);
  await pressButton("Use default, 1.2–2.0 mS/cm");

  expect(screen.getByRole("button", { name: /^EC/ })).toHaveTextContent(
    /1.2–2.0.*Follows the app settings/,
  );
});

it("asks before a crop replaces a custom EC band", async () => {
  await renderModuleSettings();
  await saveCustomEcBand();

  await selectCrop(/Basil/);

  expect(
    screen.getByText(
      "You set 1.2–2.6 mS/cm by hand. Basil changes it to 1.0–1.6 mS/cm.",
    ),
  ).toBeOnTheScreen();
});

it("reports a failed write and keeps the previous crop", async () => {
  const { database } = await renderModuleSettings();
  database.isDiskFull = true;

  await selectCrop(/Basil/);

  expect(screen.getByText(/^Couldn't save\. Free up/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: /No crop/ })).toBeChecked();
});

it("returns to Devices after the module is removed", async () => {
  await renderModuleSettings();

  await pressButton("Remove module");
  const sheet = within(screen.getByLabelText("Remove Tent A?"));
  await applyChange(() => fireEvent.press(sheet.getByText("Remove module")));
  await advanceTimers(100);

  expect(screen.getByText("No modules yet")).toBeOnTheScreen();
});
