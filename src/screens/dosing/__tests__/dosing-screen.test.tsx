import { FakeModule } from "@test/fakes/module/fake-module";
import { openWizard } from "@test/support/calibration-steps";
import { moveClockInBackground } from "@test/support/dose-advice";
import { installFakeTimers } from "@test/support/fake-timers";
import {
  advanceTimers,
  applyChange,
  openModule,
  openTab,
  pressButton,
  renderDashboard,
  restartApp,
} from "@test/support/render-app";
import { fireEvent, screen } from "@testing-library/react-native";

installFakeTimers();

const STOP_NUTRIENT = "Stop Nutrient on Tent A";

function createFrame(ph: number) {
  return JSON.stringify({ ph, ec: 1.6, t: 21, st: [1, 1, 1] });
}

async function renderDosing(ph = 6) {
  const module = new FakeModule();
  module.setReadingFrame(createFrame(ph));
  const { dependencies } = await renderDashboard({ module });
  await openTab("Dosing");
  return { dependencies, module };
}

async function runPhDownDose() {
  await pressButton("Dose pH Down");
  await advanceTimers(2000);
}

it("remembers the run time across a restart", async () => {
  const { dependencies } = await renderDosing();
  await pressButton("Longer Nutrient dose");

  await restartApp(dependencies);
  await openModule();
  await openTab("Dosing");

  expect(screen.getByText("6 s")).toBeOnTheScreen();
});

it.each(["Dosing", "Relays"])(
  "stops the pump with one tap on %s",
  async (tab) => {
    const { module } = await renderDosing();
    await pressButton("Dose Nutrient");
    await openTab(tab);

    await pressButton(STOP_NUTRIENT);

    expect(module.pumps.isRunning).toBe(false);
  },
);

it("offers Stop in a sheet that covers the card", async () => {
  const { dependencies, module } = await renderDosing(5.2);
  await pressButton("Dose pH Down");
  module.pumps.startForeignDose("nutrient", 30);
  await applyChange(() => dependencies.appState.setForeground(false));
  await applyChange(() => dependencies.appState.setForeground(true));
  await advanceTimers(500);

  expect(screen.getByText("Nutrient · 30 s left")).toBeOnTheScreen();
});

it("offers Stop and disables Dose after a dose times out", async () => {
  const { module } = await renderDosing();
  module.setAckMode("silent");

  await pressButton("Dose Nutrient");
  await advanceTimers(3000);

  expect(screen.getByText("Module did not respond")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: STOP_NUTRIENT })).toBeEnabled();
  expect(screen.getByRole("button", { name: "Dose pH Up" })).toBeDisabled();
});

it("says to unplug a pump that does not stop", async () => {
  const { module } = await renderDosing();
  module.pumps.setFault("ignoresStop");

  await pressButton("Dose pH Up");
  await advanceTimers(5000);

  expect(
    screen.getByText("Unplug the pump if it is still running."),
  ).toBeOnTheScreen();
});

it("shows the mixing countdown and keeps the display awake on Dosing only", async () => {
  const { dependencies } = await renderDosing();

  await runPhDownDose();

  expect(screen.getByText(/^Mixing · 4:5\d to go$/)).toBeOnTheScreen();
  expect(dependencies.keepAwake.activeTags.size).toBe(1);
  await openTab("Relays");
  expect(dependencies.keepAwake.activeTags.size).toBe(0);
});

it.each([
  ["Wait", 1],
  ["Dose 1 s anyway", 2],
])(
  "asks while a dose is mixing; %s leaves %i runs",
  async (answer, runCount) => {
    const { module } = await renderDosing();
    await runPhDownDose();

    await pressButton("Dose pH Down");
    expect(screen.getByText("The last dose is still mixing")).toBeOnTheScreen();
    await pressButton(answer);

    expect(module.getPumpRuns()).toHaveLength(runCount);
  },
);

it("sends nothing when the link drops before the confirmation", async () => {
  const { module } = await renderDosing(5.2);
  await pressButton("Dose pH Down");
  await applyChange(() => module.setPowerState("off"));

  await pressButton("Dose 1 s anyway");

  expect(screen.getByText("The module is not connected")).toBeOnTheScreen();
  expect(module.getPumpRuns()).toEqual([]);
});

it("asks again when a safeguard arises that the sheet did not show yet", async () => {
  const { dependencies, module } = await renderDosing(5.2);
  await pressButton("Dose pH Down");
  // The live reading is withdrawn until the next frame.
  await applyChange(() => moveClockInBackground(dependencies, 0));

  await pressButton("Dose 1 s anyway");

  expect(screen.getByText("There is no live pH reading")).toBeOnTheScreen();
  expect(module.getPumpRuns()).toEqual([]);
});

it("disables Dose and names the reason during a calibration", async () => {
  const { module } = await renderDashboard();
  await openWizard();
  module.setAckMode("silent");
  await pressButton("Start");
  await pressButton("Close");
  await pressButton("Back");

  await openTab("Dosing");

  expect(screen.getByText("A probe is being calibrated")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Dose pH Up" })).toBeDisabled();
});

it("shows the Stop bar while the running pump's card is scrolled out of view", async () => {
  await renderDosing();
  await pressButton("Dose Nutrient");
  const card = screen.getByRole("button", { name: STOP_NUTRIENT });

  await applyChange(() =>
    fireEvent(card, "layout", {
      nativeEvent: { layout: { x: 0, y: 2000, width: 390, height: 200 } },
    }),
  );

  expect(screen.getByText("Nutrient · 5 s left")).toBeOnTheScreen();
});

it("suggests a run time from a measured test dose, and Use only sets the stepper", async () => {
  const { dependencies, module } = await renderDosing(7.15);
  expect(screen.getByText("Try a 1 s test dose of pH Down")).toBeOnTheScreen();
  await runPhDownDose();
  module.setReadingFrame(createFrame(6.85));
  await applyChange(() => moveClockInBackground(dependencies, 300_000));
  await advanceTimers(2000);

  await pressButton("Use");

  expect(
    screen.getByText("About 6.25, going by your last measured dose."),
  ).toBeOnTheScreen();
  expect(screen.getByText("2 s")).toBeOnTheScreen();
  expect(module.getPumpRuns()).toHaveLength(1);
});

it("shows the totals in the Dose log", async () => {
  await renderDosing();
  await runPhDownDose();

  await pressButton("Dose log");

  expect(
    screen.getByLabelText("pH Down: 1 s in 24 hours, 1 s in 7 days"),
  ).toBeOnTheScreen();
});
