import { installFakeTimers } from "@test/support/fake-timers";
import {
  advanceTimers,
  openTab,
  pressButton,
  renderDashboard,
} from "@test/support/render-app";
import { screen } from "@testing-library/react-native";

installFakeTimers();

it("AC-5 counts down a 5 s pH Up dose and logs one entry as done", async () => {
  const { dependencies } = await renderDashboard();
  await openTab("Dosing");
  for (let runSec = 1; runSec < 5; runSec += 1) {
    await pressButton("Longer pH Up dose");
  }

  await pressButton("Dose pH Up");

  expect(screen.getByText("5 s left of 5")).toBeOnTheScreen();
  await advanceTimers(2250);
  expect(screen.getByText("3 s left of 5")).toBeOnTheScreen();
  await advanceTimers(4000);
  await pressButton("Dose log");
  expect(screen.getByText("pH Up · 5 s")).toBeOnTheScreen();
  expect(screen.getByText("Done")).toBeOnTheScreen();
  expect(
    await dependencies.database.getAllAsync(
      "SELECT pump, result, requested_sec AS requestedSec FROM doses",
      [],
    ),
  ).toEqual([{ pump: "phUp", result: "done", requestedSec: 5 }]);
});

it("AC-6 refuses pH Down with Pump busy while the nutrient pump runs", async () => {
  const { module } = await renderDashboard();
  await openTab("Dosing");
  await pressButton("Dose Nutrient");

  await pressButton("Dose pH Down");

  expect(screen.getByText("Pump busy")).toBeOnTheScreen();
  expect(module.getPumpRuns()).toMatchObject([{ pump: "nutrient" }]);
});
