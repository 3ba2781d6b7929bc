import { installFakeTimers } from "@test/support/fake-timers";
import {
  advanceTimers,
  enterText,
  openTab,
  pressButton,
  renderDashboard,
} from "@test/support/render-app";
import { screen } from "@testing-library/react-native";

installFakeTimers();

async function renderModuleSettings() {
  await renderDashboard();
  await pressButton("Module settings");
}

async function startMeasuringRun() {
  await renderModuleSettings();
  await pressButton(/^Pump flow/);
  await pressButton(/Nutrient/);
  await pressButton("The line is full");
  await pressButton("Run 30 s");
}

async function stopAfter(durationMs: number) {
  await advanceTimers(durationMs);
  await pressButton("Stop Nutrient on Tent A");
}

it.each([
  [/^Mixing time/, "Longer mixing time", "6 min"],
  [/^Daily limits/, "Lower pH Down limit", "120 · 115 · 600 s"],
])("saves a change to %s", async (row, stepButton, expectedValue) => {
  await renderModuleSettings();
  await pressButton(row);

  await pressButton(stepButton);
  await pressButton("Save");

  expect(screen.getByText(expectedValue)).toBeOnTheScreen();
});

it("shows millilitres on the card, from the time that the pump ran", async () => {
  await startMeasuringRun();
  await stopAfter(10_000);

  enterText("Volume", " 12,4 ");
  await pressButton("Save");
  await pressButton("Done");
  await pressButton("Back");
  await openTab("Dosing");

  expect(screen.getByText("6.2 mL")).toBeOnTheScreen();
});

it("asks for another run after one of under 5 s", async () => {
  await startMeasuringRun();

  await stopAfter(2000);

  expect(screen.getByText("That run can't be used")).toBeOnTheScreen();
});

it("refuses an implausible volume", async () => {
  await startMeasuringRun();
  await stopAfter(10_000);

  enterText("Volume", "0");
  await pressButton("Save");

  expect(
    screen.getByText("For 10 s, enter between 0.02 and 100 mL."),
  ).toBeOnTheScreen();
});

it("resets what a pump has learned", async () => {
  await renderDashboard({
    prepareData: ({ database, modules }) =>
      database.runAsync(
        `INSERT INTO doses (
           id, module_id, command_id, kind, pump, requested_sec, actual_sec, started_at, result,
           value_before, value_after, measured_run_sec, measured_from, measured_at
         ) VALUES ('1', ?, '1', 'reservoir', 'phDown', 4, 4, 0, 'done', 6.6, 6.2, 4, 0, 1)`,
        [modules[0]?.hardwareId ?? null],
      ),
  });
  await pressButton("Module settings");
  await pressButton(/^New bottle or volume/);

  await pressButton("Reset pH Down");

  expect(screen.getAllByText("Nothing learned yet")).toHaveLength(3);
});
