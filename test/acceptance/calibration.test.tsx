import {
  getCalibrationCommandNames,
  getCalibrationCommands,
  listStoredCalibrations,
  SETTLING_DURATION_MS,
} from "@test/support/calibration-data";
import { captureNextPoint, startWizard } from "@test/support/calibration-steps";
import { installFakeTimers } from "@test/support/fake-timers";
import {
  advanceTimers,
  applyChange,
  pressButton,
  renderDashboard,
} from "@test/support/render-app";
import { fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

installFakeTimers();

/** Android's back button, or the end of iOS's back gesture. */
async function performSystemBack() {
  await applyChange(() => {
    if (Platform.OS === "android") {
      DeviceEventEmitter.emit("hardwareBackPress");
    } else {
      fireEvent(screen.getByText("Calibrate pH"), "dismissed", {
        nativeEvent: { dismissCount: 1 },
      });
    }
  });
  await advanceTimers(100);
}

it("AC-8 enables Capture only when stable, then commits pH 7.00 and 4.00 and stores an ok record", async () => {
  const { dependencies } = await renderDashboard();
  await startWizard();
  await pressButton("The probe is in the cup");
  await advanceTimers(4000);
  expect(screen.getByText("Settling")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Capture" })).toBeDisabled();

  await advanceTimers(SETTLING_DURATION_MS);
  await pressButton("Capture");
  await captureNextPoint();
  await pressButton("Commit");

  expect(screen.getByLabelText(/^Slope, 57\.\d mV\/pH$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Offset, [23]\.\d mV$/)).toBeOnTheScreen();
  expect(await listStoredCalibrations(dependencies)).toMatchObject([
    {
      probe: "ph",
      mode: "multi",
      status: "ok",
      slope: expect.closeTo(57.6, 0),
    },
  ]);
});

it.each([
  ["the close button", () => pressButton("Close")],
  ["the system's back action", performSystemBack],
])(
  "AC-9 sends cal_cancel and stores a cancelled record after %s",
  async (_, leaveWizard) => {
    const { dependencies, module } = await renderDashboard();
    await startWizard();
    await captureNextPoint();

    await leaveWizard();

    expect(getCalibrationCommandNames(module).at(-1)).toBe("cal_cancel");
    expect(await listStoredCalibrations(dependencies)).toMatchObject([
      { status: "cancelled" },
    ]);
  },
);

it.each([
  ["pH", "One point", "single", [7]],
  ["pH", "Two points", "multi", [7, 4]],
  ["pH", "Three points", "multi", [7, 4, 10]],
  ["EC", "One point", "single", [1.413]],
  ["EC", "Two points", "multi", [1.413, 12.88]],
])("calibrates %s with %s", async (probeLabel, modeLabel, mode, references) => {
  const { module } = await renderDashboard();
  await startWizard(probeLabel, modeLabel);

  for (const _ of references) await captureNextPoint();
  await pressButton("Commit");

  expect(screen.getByText(`${probeLabel} probe calibrated`)).toBeOnTheScreen();
  expect(getCalibrationCommands(module)).toMatchObject([
    { cmd: "cal_start", probe: probeLabel.toLowerCase(), mode },
    ...references.map((reference) => ({ cmd: "cal_point", reference })),
    { cmd: "cal_commit" },
  ]);
});
