import {
  getCalibrationCommandNames,
  getCalibrationCommands,
  listStoredCalibrations,
} from "@test/support/calibration-data";
import {
  captureNextPoint,
  openWizard,
  startWizard,
} from "@test/support/calibration-steps";
import { installFakeTimers } from "@test/support/fake-timers";
import {
  advanceTimers,
  applyChange,
  enterText,
  openModule,
  pressButton,
  renderDashboard,
  restartApp,
} from "@test/support/render-app";
import { screen } from "@testing-library/react-native";

installFakeTimers();

const RETURN_LABEL = "Probe is back in the reservoir";

async function renderFirstPoint() {
  const context = await renderDashboard();
  await startWizard();
  return context;
}

async function renderReview(condition: "healthy" | "worn" = "healthy") {
  const context = await renderFirstPoint();
  context.module.probes.setPhCondition(condition);
  await captureNextPoint();
  await captureNextPoint();
  return context;
}

async function editFirstReference(text: string) {
  await pressButton(/^pH 7.00 buffer/);
  enterText("Buffer pH", text);
  await pressButton("Save");
}

it("sends a reference typed with a comma", async () => {
  const { module } = await renderDashboard();
  await openWizard();
  await editFirstReference(" 6,86 ");

  await pressButton("Start");
  await captureNextPoint();

  expect(getCalibrationCommands(module).at(-1)).toMatchObject({
    reference: 6.86,
  });
});

it("names the limits of a reference that is out of range", async () => {
  await renderDashboard();
  await openWizard();

  await editFirstReference("9");

  expect(screen.getByText(/Enter a value from 6.00 to 8.00/)).toBeOnTheScreen();
});

it("refuses a point from the previous solution", async () => {
  const { module } = await renderFirstPoint();
  await captureNextPoint();
  module.probes.moveProbe("ph", 7);

  await captureNextPoint();

  expect(screen.getByText("Still in the last solution?")).toBeOnTheScreen();
});

it.each([
  ["Rinse and capture again", "Move the probe to the pH 7.00 buffer"],
  ["The buffer is right, use it", "Move the probe to the pH 4.00 buffer"],
])("after Wrong buffer?, %s leads to %s", async (answer, nextTitle) => {
  const { module } = await renderFirstPoint();
  module.probes.moveProbe("ph", 4);
  await captureNextPoint();
  expect(screen.getByText("Wrong buffer?")).toBeOnTheScreen();

  await pressButton(answer);

  expect(screen.getByText(nextTitle)).toBeOnTheScreen();
});

it("shows what to try after 2 minutes of settling", async () => {
  const { module } = await renderFirstPoint();
  module.probes.moveProbe("ph", "air");
  await pressButton("The probe is in the cup");
  await advanceTimers(119_000);
  expect(screen.queryByText("Not settling?")).toBeNull();

  await advanceTimers(1000);

  expect(screen.getByText("Not settling?")).toBeOnTheScreen();
});

it("offers to keep the old calibration of a worn probe", async () => {
  const { module } = await renderReview("worn");
  expect(screen.getByText("Replace the probe")).toBeOnTheScreen();

  await pressButton("Keep the old calibration");

  expect(getCalibrationCommandNames(module).slice(3)).toEqual(["cal_cancel"]);
});

it("retries a rejected commit with the same points", async () => {
  const { module, dependencies } = await renderReview();
  module.acks.rejectNextCommand("cal_commit", "flash");
  await pressButton("Commit");

  await pressButton("Retry");

  expect(await listStoredCalibrations(dependencies)).toMatchObject([
    { status: "ok" },
  ]);
});

it("captures the points again after a rejected commit, on request", async () => {
  const { module } = await renderReview();
  module.acks.rejectNextCommand("cal_commit", "bad_points");
  await pressButton("Commit");

  await pressButton("Capture the points again");

  expect(getCalibrationCommandNames(module).slice(-2)).toEqual([
    "cal_cancel",
    "cal_start",
  ]);
});

it("starts again after a commit with no ack, without saying which calibration is in use", async () => {
  const { module } = await renderReview();
  module.acks.dropNextAcks(1, "cal_commit");
  await pressButton("Commit");
  await advanceTimers(3000);
  expect(screen.getByText(/no way to tell which/)).toBeOnTheScreen();

  await pressButton("Retry");

  expect(
    screen.getByText("Move the probe to the pH 7.00 buffer"),
  ).toBeOnTheScreen();
});

it("disables Retry until a lost link is back", async () => {
  const { module } = await renderFirstPoint();

  await applyChange(() => module.dropLink());

  expect(screen.getByRole("button", { name: "Retry" })).toBeDisabled();
  await advanceTimers(3000);
  expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
});

it("offers to return the probe after a cancel", async () => {
  await renderFirstPoint();
  await pressButton("Close");

  await pressButton(RETURN_LABEL);

  expect(screen.queryByRole("button", { name: RETURN_LABEL })).toBeNull();
});

it("records a killed app as failed, and offers to return the probe on the Dashboard", async () => {
  const { dependencies } = await renderFirstPoint();

  await restartApp(dependencies);
  await openModule();

  expect(screen.getByRole("button", { name: RETURN_LABEL })).toBeEnabled();
  expect(await listStoredCalibrations(dependencies)).toMatchObject([
    { status: "failed" },
  ]);
});
