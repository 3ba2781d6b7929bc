import type { FakeModule } from "@test/fakes/module/fake-module";
import { installFakeTimers } from "@test/support/fake-timers";
import {
  advanceTimers,
  applyChange,
  openTab,
  pressButton,
  renderDashboard,
} from "@test/support/render-app";
import { screen } from "@testing-library/react-native";
import noop from "lodash/noop";
import { createRecord } from "@/domain/calibration/__tests__/create-record";
import { MS_PER_DAY } from "@/domain/common/time";
import { SqlCalibrationRepository } from "@/storage/calibration/sql-calibration-repository";

installFakeTimers();

/** The voltage at pH 4 of an electrode with no offset, at 100% and at 80% of the ideal slope. */
const HEALTHY_MV = 177.5;
const WORN_MV = 142;

function renderCalibratedProbe({ mvAtPh4 = HEALTHY_MV, ageDays = 12 } = {}) {
  return renderDashboard({
    prepareData: ({ database, bleCentral }) => {
      const record = createRecord(
        [
          [7, 0],
          [4, mvAtPh4],
        ],
        {
          moduleId: bleCentral.modules[0].hardwareId,
          completedAt: Date.now() - ageDays * MS_PER_DAY,
        },
      );
      const context = { database, reportChange: noop };
      return new SqlCalibrationRepository(context).saveRecord(record, null);
    },
  });
}

async function sendProbeError(module: FakeModule) {
  module.setReadingFrame('{"ph":null,"ec":1.84,"t":21.4}');
  await advanceTimers(1000);
}

describe("Reading detail", () => {
  it.each([
    [HEALTHY_MV, "Probe is healthy"],
    [WORN_MV, "Replace the probe"],
  ])("after %d mV at pH 4 says %s", async (mvAtPh4, title) => {
    await renderCalibratedProbe({ mvAtPh4 });

    await pressButton(/^pH,/);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it("replaces the grade during a probe error", async () => {
    const { module } = await renderCalibratedProbe();
    await pressButton(/^pH,/);

    await sendProbeError(module);

    expect(screen.getByText("Check the probe")).toBeOnTheScreen();
  });

  it("does not restore the grade when the link drops after a probe error", async () => {
    const { module } = await renderCalibratedProbe();
    await pressButton(/^pH,/);
    await sendProbeError(module);

    await applyChange(() => module.setPowerState("off"));

    expect(screen.getByText("Check the probe")).toBeOnTheScreen();
  });

  it("opens Calibrate from the probe's row", async () => {
    await renderCalibratedProbe();
    await pressButton(/^pH,/);

    await pressButton(/^Probe is healthy/);

    expect(screen.getByRole("button", { name: "Calibrate pH" })).toBeEnabled();
  });
});

describe("Calibrate", () => {
  it("replaces the grade during a probe error", async () => {
    const { module } = await renderCalibratedProbe();
    await pressButton(/^Calibrate,/);

    await sendProbeError(module);

    expect(screen.queryByText("Good")).toBeNull();
  });

  it("is disabled, with the reason, while a pump runs", async () => {
    await renderDashboard();
    await openTab("Dosing");
    await pressButton("Dose pH Up");
    await openTab("Dashboard");

    await pressButton(/^Calibrate,/);

    expect(screen.getByText("Pump busy")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Calibrate pH" })).toBeDisabled();
  });
});

describe("a calibration's detail", () => {
  it("opens from the probe's history", async () => {
    await renderCalibratedProbe();
    await pressButton(/^Calibrate,/);

    await pressButton(/^Calibrated/);

    expect(screen.getByText("Slope 100% of ideal")).toBeOnTheScreen();
  });

  it("opens from the Journal", async () => {
    await renderCalibratedProbe();
    await openTab("Journal");

    await pressButton(/pH calibrated/);

    expect(screen.getByText("Slope 100% of ideal")).toBeOnTheScreen();
  });
});

it("says on the Dashboard that a calibration is due after 30 days", async () => {
  await renderCalibratedProbe({ ageDays: 30 });

  expect(
    screen.getByRole("button", { name: "Calibrate, pH is due" }),
  ).toBeOnTheScreen();
});
